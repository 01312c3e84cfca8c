import type { LatLon } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { askForPosition } from '@/data/stations/position';
import { canOpenLocationSettings } from '@/platform/location';
import { needsHttps } from '@/platform/needsHttps';

/** The athlete's position, or null after telling them why there is none. */
export async function locateOrExplain(): Promise<LatLon | null> {
  const { access, position } = await askForPosition();
  const refusal = needsHttps ? 'needsHttps' : canOpenLocationSettings ? 'refused' : 'blockedInBrowser';
  if (!position) toast(t(`map:location.${access === 'granted' ? 'noFix' : refusal}`), 'caution');
  return position;
}
