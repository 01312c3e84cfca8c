import type { NearbyStation } from '@ows/core/stations/nearest';
import { answerTo, type Wish } from '@ows/core/stations/wishes';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import type { ListedStation, StationSection } from './StationList';
import type { VisibleStations } from './useVisibleStations';

interface Listing {
  readonly sections: StationSection[];
  readonly listed: (nearby: NearbyStation) => ListedStation;
}

/** The words of the list under the map: the matches, then the near misses with what each lacks. */
export function useListing(
  { nearest, countInView, isFromAthlete }: VisibleStations,
  wishes: readonly Wish[],
): Listing {
  const { t } = useTranslation('map');
  const units = useSettings((settings) => settings.units);
  const from = t(isFromAthlete ? 'measured.fromYou' : 'measured.fromCentre');
  const listed = ({ station, distanceM }: NearbyStation): ListedStation => ({
    station,
    distance: formatDistance(distanceM, units),
    from,
  });
  const withLack = (nearby: NearbyStation): ListedStation => {
    const lacks = wishes.flatMap((wish) => {
      const answer = answerTo(wish, nearby.station);
      return answer === 'yes' ? [] : t(`wish.${wish}.${answer}`);
    });
    return { ...listed(nearby), note: [...new Set(lacks)].join(' · ') };
  };
  const title = countInView > 0 ? t('inView', { count: countInView }) : t('further');
  return {
    listed,
    sections: [
      { key: 'full', testID: 'station-count', title, data: nearest.full.map(listed) },
      {
        key: 'partial',
        testID: 'partial-matches',
        title: t('filter.partial'),
        data: nearest.partial.map(withLack),
      },
      {
        key: 'unknown',
        testID: 'unknown-matches',
        title: t('filter.unknown'),
        data: nearest.unknown.map(withLack),
      },
    ],
  };
}
