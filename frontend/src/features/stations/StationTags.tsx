import type { Station } from '@ows/core/contract/station';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { unansweredShares } from '@/data/stations/records';
import { useRecord } from '@/data/useRecords';
import { standingOf } from './standing';

const STANDINGS = {
  sample: { icon: 'flask', color: 'emberLight' },
  private: { icon: 'lock-closed', color: 'earnedText' },
  maybeShared: { icon: 'help-circle', color: 'caution' },
  pending: { icon: 'help-circle', color: 'caution' },
  removed: { icon: 'close-circle', color: 'faultText' },
  confirmed: { icon: 'checkmark-circle', color: 'good' },
} as const;

export function StationTags({ station, children }: { station: Station; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('stations');
  const mayBeShared = useRecord(unansweredShares, station.id).record !== null;
  const standing = station.origin === 'private' && mayBeShared ? 'maybeShared' : standingOf(station);
  return (
    <Row wrap>
      <Tag
        testID="station-type"
        icon={station.type === 'trail' ? 'trail-sign' : 'barbell'}
        label={
          station.trail
            ? t('trail.tag', { stop: station.trail.stop, stops: station.trail.stops })
            : t(`type.${station.type}`)
        }
      />
      {children}
      {standing && (
        <Tag testID="station-standing" label={t(`standing.${standing}`)} {...STANDINGS[standing]} />
      )}
    </Row>
  );
}
