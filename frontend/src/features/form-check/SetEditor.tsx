import type { ExerciseSet } from '@ows/core/contract/workout';
import { variantsOf } from '@ows/core/exercises/ids';
import type { SetEdit } from '@ows/core/workouts/edits';
import { amountOf } from '@ows/core/workouts/records';
import { parseAmount } from '@ows/core/workouts/sets';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WeightField } from '@/components/WeightField';
import { exerciseName } from '@/data/exerciseNames';
import { AmountField } from './AmountField';

interface Props {
  set: ExerciseSet;
  onSave: (edit: SetEdit) => void;
  onClose: () => void;
  /** More that can be done with the set. */
  children?: ReactNode;
}

/** A set's count, weight and variant. */
export function SetEditor({ set, onSave, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { exerciseId } = set;
  const [text, setText] = useState(String(amountOf(set)));
  const [variant, setVariant] = useState(set.variant);
  const [weightKg, setWeightKg] = useState(set.weightKg);
  const amount = parseAmount(text, exerciseId);
  const variants = variantsOf(exerciseId);
  const losesScore = set.formScore !== null && amount !== amountOf(set);

  return (
    <Sheet
      testID="correct-sheet"
      title={exerciseName(exerciseId, variant)}
      onClose={onClose}
      footer={
        <Button
          testID="save-correction"
          label={t('common:save')}
          disabled={!amount}
          onPress={() => amount && onSave({ amount, variant, weightKg })}
        />
      }
    >
      <AmountField testID="corrected-amount" exerciseId={exerciseId} text={text} onChange={setText} />
      {(amount === 0 || losesScore) && (
        <Text variant="small" color="muted" center>
          {t(amount === 0 ? 'edit.nothing' : 'edit.losesScore')}
        </Text>
      )}
      <WeightField exerciseId={exerciseId} valueKg={weightKg} onChange={setWeightKg} />
      {variants.length > 1 && (
        <Row wrap role="radiogroup" style={{ rowGap: 0 }}>
          {variants.map((option) => (
            <Chip
              key={option}
              testID={`saved-as-${option}`}
              role="radio"
              label={exerciseName(exerciseId, option)}
              selected={option === variant}
              onPress={() => setVariant(option)}
            />
          ))}
        </Row>
      )}
      {children}
    </Sheet>
  );
}
