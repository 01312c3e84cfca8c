import type { Station } from '@ows/core/contract/station';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { standingOf } from './standing';

const STANDINGS = {
  sample: { icon: 'flask', color: 'emberLight' },
  private: { icon: 'lock-closed', color: 'earnedText' },
  pending: { icon: 'help-circle', color: 'caution' },
  removed: { icon: 'close-circle', color: 'faultText' },
  confirmed: { icon: 'checkmark-circle', color: 'good' },
} as const;

export function StationTags({ station, children }: { station: Station; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('stations');
  const standing = standingOf(station);
  return (
    <Row wrap>
      <Tag
        testID="station-type"
        icon={station.type === 'trail' ? 'trail-sign' : 'barbell'}
        label={t(`type.${station.type}`)}
      />
      {children}
      {standing && (
        <Tag testID="station-standing" label={t(`standing.${standing}`)} {...STANDINGS[standing]} />
      )}
    </Row>
  );
}
