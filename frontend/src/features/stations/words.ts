import type { EquipmentId } from '@ows/core/stations/equipment';
import type { LatLon } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { openDirections } from '@/platform/directions';

/** "Pull-up bar, Rings", or that nothing is listed. */
export function equipmentLine(equipment: readonly EquipmentId[]): string {
  return equipment.map((id) => t(`equipment:${id}`)).join(', ') || t('stations:equipment.notListed');
}

export function showDirections(to: LatLon): void {
  openDirections(to).catch(() => toast(t('stations:noMapsApp'), 'fault'));
}

/** To about a metre. */
export function coordinatesOf({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** For a long field that may hold no line break: it wraps, and the return key ends it. The web reads `blurOnSubmit`. */
export const ONE_WRAPPED_LINE = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  blurOnSubmit: true,
} as const;
