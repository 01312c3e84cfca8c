import { RUN_LIMITS, targetSchema, type Target } from '@ows/core/contract/race';
import { modeOf } from '@ows/core/exercises/ids';
import { parseAmount } from '@ows/core/workouts/sets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { exerciseName } from '@/data/exerciseNames';
import { fonts } from '@/theme';

const HOLD_STEP_SECONDS = 5;

interface Props {
  testID: string;
  target: Target;
  /** Null removes it. Text that is no amount gives a target of 0, which the form refuses. */
  onChange: (target: Target | null) => void;
}

export function TargetRow({ testID, target: { exerciseId, target }, onChange }: Props): ReactElement {
  const { t } = useTranslation(['races', 'common']);
  const [typed, setTyped] = useState(String(target));
  const name = exerciseName(exerciseId);
  const step = modeOf(exerciseId) === 'hold' ? HOLD_STEP_SECONDS : 1;
  const amountOf = (text: string): number => parseAmount(text, exerciseId) ?? 0;

  function change(text: string): void {
    setTyped(text);
    onChange({ exerciseId, target: amountOf(text) });
  }

  const stepButton = (way: 'less' | 'more', to: number): ReactElement => (
    <IconButton
      repeatable
      testID={`${testID}-${way}`}
      icon={way === 'less' ? 'remove' : 'add'}
      label={t(`common:${way}`, { label: name })}
      disabled={way === 'less' ? to < 1 : target >= RUN_LIMITS.maxTarget}
      onPress={() => change(String(Math.min(to, RUN_LIMITS.maxTarget)))}
    />
  );
  return (
    <TextField
      testID={testID}
      label={t(`builder.unit.${modeOf(exerciseId)}`, { name })}
      // Moving or removing a stop hands this row another target.
      value={amountOf(typed) === target ? typed : String(target)}
      onChangeText={change}
      error={targetSchema.shape.target.safeParse(target).error?.issues[0]?.message}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.amount}
      leading={stepButton('less', target - step)}
      trailing={
        <>
          {stepButton('more', target + step)}
          <IconButton
            testID={`${testID}-remove`}
            icon="close"
            color="muted"
            label={t('builder.remove', { name })}
            onPress={() => onChange(null)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: { textAlign: 'center', fontFamily: fonts.display, fontSize: 24 },
});
