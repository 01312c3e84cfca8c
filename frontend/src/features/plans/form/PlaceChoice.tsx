import { PLAN_EQUIPMENT } from '@ows/core/plans/goals';
import type { PlanChoices } from '@ows/core/plans/plan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { useStation } from '@/data/stations/useStationIndex';
import { PlaceSheet } from '../PlaceSheet';

type Where = Pick<PlanChoices, 'stationId' | 'equipment'>;

/** A station fills in the equipment, which the athlete may know better than the map. */
export function PlaceChoice({
  stationId,
  equipment,
  onChange,
}: Where & { onChange: (where: Where) => void }): ReactElement {
  const { t } = useTranslation(['plans', 'equipment']);
  const { station } = useStation(stationId ?? undefined);
  const [isPicking, setIsPicking] = useState(false);
  function pick(where: Where): void {
    setIsPicking(false);
    onChange(where);
  }
  return (
    <>
      <RowGroup>
        <ListRow
          testID="pick-station"
          icon="location"
          title={station?.name ?? t('place.pick')}
          detail={t(station ? 'place.check' : 'place.pickHint')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <Row wrap style={styles.pieces}>
        {PLAN_EQUIPMENT.map((piece) => (
          <Chip
            key={piece}
            testID={`piece-${piece}`}
            label={t(`equipment:${piece}`)}
            selected={equipment.includes(piece)}
            onPress={() =>
              onChange({
                stationId,
                equipment: PLAN_EQUIPMENT.filter((id) => (id === piece) !== equipment.includes(id)),
              })
            }
          />
        ))}
      </Row>
      {isPicking && (
        <PlaceSheet
          onClose={() => setIsPicking(false)}
          onPick={({ id, equipment: pieces }) =>
            pick({
              stationId: id,
              equipment:
                pieces.length > 0 ? PLAN_EQUIPMENT.filter((piece) => pieces.includes(piece)) : equipment,
            })
          }
        >
          {stationId && (
            <RowGroup>
              <ListRow
                testID="place-no-station"
                icon="close"
                title={t('place.noStation')}
                onPress={() => pick({ stationId: null, equipment })}
              />
            </RowGroup>
          )}
        </PlaceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pieces: { rowGap: 0 } });
