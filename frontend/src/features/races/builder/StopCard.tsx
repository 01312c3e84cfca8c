import { RUN_LIMITS, type RunStop, type Target } from '@ows/core/contract/race';
import type { EquipmentId } from '@ows/core/stations/equipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { StopNumber } from '../StopNumber';
import { lacksEquipment } from './ExercisePicker';
import { TargetRow } from './TargetRow';

interface Props {
  stop: RunStop;
  index: number;
  equipment: readonly EquipmentId[] | null;
  error: string | undefined;
  onTargets: (targets: Target[]) => void;
  onAddExercise: () => void;
  onMoveEarlier: () => void;
  onRemove: () => void;
}

export function StopCard({ stop: { name, targets }, index, equipment, error, ...on }: Props): ReactElement {
  const { t } = useTranslation('races');
  const testID = `stop-${index}`;
  const lacking = new Set(
    targets.map((each) => each.exerciseId).filter((id) => lacksEquipment(id, equipment)),
  );
  return (
    <Card testID={testID}>
      <Column>
        <Row gap="xs">
          <StopNumber index={index} />
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          {index > 0 && (
            <IconButton
              testID={`${testID}-earlier`}
              icon="arrow-up"
              label={t('builder.earlier', { name })}
              onPress={on.onMoveEarlier}
            />
          )}
          <IconButton
            testID={`${testID}-remove`}
            icon="trash"
            color="muted"
            label={t('builder.remove', { name })}
            onPress={on.onRemove}
          />
        </Row>
        {targets.map((target, at) => (
          <TargetRow
            key={at}
            testID={`${testID}-target-${at}`}
            target={target}
            onChange={(changed) =>
              on.onTargets(targets.flatMap((kept, place) => (place === at ? (changed ?? []) : kept)))
            }
          />
        ))}
        {lacking.size > 0 && (
          <Notice
            testID={`${testID}-lacks`}
            kind="caution"
            message={t('builder.lacks', { exercises: [...lacking].map((id) => exerciseName(id)).join(', ') })}
          />
        )}
        {error && <Notice testID={`${testID}-error`} kind="fault" message={error} />}
        {targets.length < RUN_LIMITS.maxTargets && (
          <Button
            testID={`${testID}-add-exercise`}
            kind="quiet"
            icon="add"
            label={t('builder.addExercise')}
            onPress={on.onAddExercise}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
