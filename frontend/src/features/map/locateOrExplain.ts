import type { LatLon } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { askForPosition } from '@/features/stations/position';

/** The athlete's position, or null after telling them why there is none. */
export async function locateOrExplain(): Promise<LatLon | null> {
  const { access, position } = await askForPosition();
  if (!position) toast(t(access === 'granted' ? 'map:location.noFix' : 'map:location.refused'), 'caution');
  return position;
}
