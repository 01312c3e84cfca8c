import type { Station } from '@ows/core/contract/station';
import type { Cluster } from '@ows/core/stations/clusters';
import type { LatLon } from '@ows/core/stations/geo';
import type { MapPin, PinKind } from '@ows/core/stations/mapMessages';
import { t } from 'i18next';

export function pinKindOf({ origin, status, type }: Station): PinKind {
  if (origin === 'sample' || origin === 'private') return origin;
  return status === 'pending' ? 'pending' : type;
}

/** "87", "1.2k", "34k". */
function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return t('map:thousands', { value: Number((count / 1000).toFixed(count < 10_000 ? 1 : 0)) });
}

function pinOf({ key, lat, lon, count, station }: Cluster, selectedId: string | undefined): MapPin {
  if (!station) {
    return {
      key,
      lat,
      lon,
      kind: 'cluster',
      text: shortCount(count),
      label: t('map:cluster', { size: shortCount(count) }),
      selected: false,
    };
  }
  const text = station.origin === 'sample' ? t('stations:standing.sample') : '';
  return {
    key,
    lat,
    lon,
    kind: pinKindOf(station),
    text,
    label: station.name,
    selected: station.id === selectedId,
  };
}

export function pinsFor(
  clusters: readonly Cluster[],
  position: LatLon | null,
  selectedId?: string,
): MapPin[] {
  const pins = clusters.map((cluster) => pinOf(cluster, selectedId));
  if (!position) return pins;
  return [...pins, { ...position, key: 'you', kind: 'you', text: '', label: t('map:you'), selected: false }];
}
