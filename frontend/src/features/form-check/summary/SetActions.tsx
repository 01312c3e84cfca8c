import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { modeOf } from '@ows/core/exercises/ids';
import { amountOf } from '@ows/core/workouts/records';
import { parseAmount } from '@ows/core/workouts/sets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { AmountField } from '../AmountField';
import { correctSet, deleteSet } from './edits';
import { VariantChoice } from './VariantChoice';

export function SetActions({ workout, set }: { workout: Workout; set: ExerciseSet }): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  // Null while the sheet is closed.
  const [text, setText] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  const amount = text === null ? null : parseAmount(text, set.exerciseId);
  const title = t(`correct.${modeOf(set.exerciseId)}`);

  async function save(corrected: number): Promise<void> {
    const saved = corrected === amountOf(set) || (await correctSet(workout, set.id, corrected));
    // A toast would be behind the sheet.
    setRefused(!saved);
    if (saved) setText(null);
  }

  return (
    <Column gap="sm">
      <Button
        testID="correct-count"
        kind="secondary"
        icon="create"
        label={title}
        onPress={() => setText(String(amountOf(set)))}
      />
      <VariantChoice workout={workout} set={set} />
      <Button
        testID="delete-set"
        kind="danger"
        icon="trash"
        label={t('deleteSet.action')}
        onPress={() => deleteSet(workout, set.id)}
      />
      {text !== null && (
        <Sheet
          testID="correct-sheet"
          title={title}
          onClose={() => setText(null)}
          footer={
            <Button
              testID="save-correction"
              label={t('common:save')}
              disabled={amount === null}
              onPress={() => amount !== null && save(amount)}
            />
          }
        >
          <AmountField testID="corrected-amount" exerciseId={set.exerciseId} text={text} onChange={setText} />
          <Text variant="small" color={refused ? 'faultText' : 'muted'} center>
            {t(refused ? 'common:saveFailed' : 'correct.note')}
          </Text>
        </Sheet>
      )}
    </Column>
  );
}
