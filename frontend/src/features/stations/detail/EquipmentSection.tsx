import type { Station } from '@ows/core/contract/station';
import { exercisesOn, keyOf } from '@ows/core/exercises/catalogue';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EquipmentDrawing } from '@/components/equipment/EquipmentDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MovementRow } from '@/features/train/MovementRow';
import { EquipmentGrid, EquipmentTile } from '../EquipmentGrid';

interface PieceProps {
  piece: EquipmentId;
  stationId: string;
  onClose: () => void;
}

function PieceSheet({ piece, stationId, onClose }: PieceProps): ReactElement {
  const { t } = useTranslation(['stations', 'equipment']);
  return (
    <Sheet testID="equipment-sheet" title={t(`equipment:${piece}`)} onClose={onClose}>
      <View style={styles.drawing}>
        <EquipmentDrawing id={piece} width={200} />
      </View>
      <Section title={t('equipment.canDo')}>
        <RowGroup>
          {exercisesOn(piece).map((movement) => (
            <MovementRow key={keyOf(movement)} movement={movement} stationId={stationId} />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}

export function EquipmentSection({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation('stations');
  const [opened, setOpened] = useState<EquipmentId | null>(null);
  // The sheet steps aside for an exercise's page, and is there again on the way back.
  const focused = useIsFocused();
  const canCorrect = station.origin !== 'sample' && station.status !== 'removed';
  return (
    <Section title={t('equipment.title')}>
      {station.equipment.length > 0 ? (
        <EquipmentGrid>
          {station.equipment.map((piece) => (
            <EquipmentTile
              key={piece}
              piece={piece}
              testID={`equipment-${piece}`}
              onPress={() => setOpened(piece)}
            >
              <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.3}>
                {t('equipment.exercises', { count: exercisesOn(piece).length })}
              </Text>
            </EquipmentTile>
          ))}
        </EquipmentGrid>
      ) : (
        <Card testID="equipment-not-listed">
          <Text variant="strong">{t('equipment.notListed')}</Text>
          <Text variant="small" color="muted">
            {t(canCorrect ? 'equipment.invite' : 'equipment.noneNeeded')}
          </Text>
          {canCorrect && (
            <Button
              testID="list-equipment"
              kind="secondary"
              icon="add"
              label={t('equipment.add')}
              onPress={() => router.push(`/station/${station.id}/edit`)}
            />
          )}
        </Card>
      )}
      {opened && focused && (
        <PieceSheet piece={opened} stationId={station.id} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center' } });
