import { markPiece } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { exercisesOn, keyOf } from '@ows/core/exercises/catalogue';
import { applyPatch } from '@ows/core/stations/changes';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '@/api/client';
import { messageOf } from '@/api/failure';
import { useSignedIn } from '@/api/session';
import { EquipmentDrawing } from '@/components/equipment/EquipmentDrawing';
import { openSignIn } from '@/components/SignInPrompt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MovementRow } from '@/features/train/MovementRow';
import { saveSpot, takeIn } from '../contribute';
import { EquipmentGrid, EquipmentTile } from '../EquipmentGrid';
import { canBeCorrected } from '../standing';

interface PieceProps {
  piece: EquipmentId;
  station: Station;
  onClose: () => void;
}

async function mark(station: Station, piece: EquipmentId, broken: boolean): Promise<void> {
  if (station.origin === 'private')
    await saveSpot(station.id, applyPatch(station, { broken: { [piece]: broken } }));
  else await takeIn(api(markPiece, { params: { id: station.id, piece }, body: { broken } }));
}

function MarkButton({ piece, station, onClose }: PieceProps): ReactElement {
  const { t } = useTranslation('stations');
  const mayMark = useSignedIn() || station.origin === 'private';
  const isBroken = station.broken?.includes(piece) === true;
  const action = isBroken ? 'repaired' : 'broken';
  const marking = useMutation({
    mutationFn: () => mark(station, piece, !isBroken),
    onSuccess: onClose,
  });
  return (
    <>
      {marking.error && <Notice kind="fault" message={messageOf(marking.error)} />}
      <Button
        testID={`mark-${action}`}
        kind="secondary"
        icon={isBroken ? 'checkmark' : 'construct'}
        label={t(`equipment.${mayMark ? 'mark' : 'signInToMark'}.${action}`)}
        busy={marking.isPending}
        onPress={mayMark ? () => marking.mutate() : openSignIn}
      />
    </>
  );
}

function PieceSheet({ piece, station, onClose }: PieceProps): ReactElement {
  const { t } = useTranslation(['stations', 'equipment']);
  return (
    <Sheet
      testID="equipment-sheet"
      title={t(`equipment:${piece}`)}
      onClose={onClose}
      footer={canBeCorrected(station) && <MarkButton piece={piece} station={station} onClose={onClose} />}
    >
      {station.broken?.includes(piece) && <Notice kind="caution" message={t('equipment.brokenNotice')} />}
      <View style={styles.drawing}>
        <EquipmentDrawing id={piece} width={200} />
      </View>
      {exercisesOn(piece).length > 0 && (
        <Section title={t('equipment.canDo')}>
          <RowGroup>
            {exercisesOn(piece).map((movement) => (
              <MovementRow key={keyOf(movement)} movement={movement} stationId={station.id} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}

export function EquipmentSection({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation('stations');
  const [opened, setOpened] = useState<EquipmentId | null>(null);
  // The sheet steps aside for an exercise's page, and is there again on the way back.
  const focused = useIsFocused();
  const canCorrect = canBeCorrected(station);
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
              {station.broken?.includes(piece) ? (
                <Row gap="xs" style={styles.broken}>
                  <Icon name="warning" size={12} color="caution" />
                  <Text variant="caption" color="caution" maxFontSizeMultiplier={1.3}>
                    {t('equipment.broken')}
                  </Text>
                </Row>
              ) : (
                <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.3}>
                  {exercisesOn(piece).length > 0 &&
                    t('equipment.exercises', { count: exercisesOn(piece).length })}
                </Text>
              )}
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
      {opened && focused && <PieceSheet piece={opened} station={station} onClose={() => setOpened(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center' }, broken: { justifyContent: 'center' } });
