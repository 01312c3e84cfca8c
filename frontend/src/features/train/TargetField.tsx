import { factsOf, type Movement } from '@ows/core/exercises/catalogue';
import { modeOf } from '@ows/core/exercises/ids';
import { ROUTINE_LIMITS } from '@ows/core/workouts/routine';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/data/format';
import { space } from '@/theme';

export function StepperField({
  hint,
  ...stepper
}: ComponentProps<typeof Stepper> & { hint?: string }): ReactElement {
  return (
    <Row>
      <View style={styles.words}>
        <Text variant="strong">{stepper.label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Stepper {...stepper} />
    </Row>
  );
}

export const formatSeconds = (seconds: number): string => formatDuration(seconds * 1000);

const SHORT_HOLD_SECONDS = 15;
const LONG_HOLD_SECONDS = 120;

interface Props {
  movement: Movement;
  /** Null is an open-ended set. */
  value: number | null;
  /** An open-ended set is not offered. */
  required?: boolean;
  onChange: (target: number | null) => void;
}

export function TargetField({ movement, value, required, onChange }: Props): ReactElement {
  const { t } = useTranslation('train');
  const [first] = factsOf(movement).range;
  const [lastTarget, setLastTarget] = useState(first);
  const mode = modeOf(movement.exerciseId);
  const step = mode === 'reps' ? 1 : first >= LONG_HOLD_SECONDS ? 30 : first < SHORT_HOLD_SECONDS ? 1 : 5;

  function setOpenEnded(openEnded: boolean): void {
    if (value !== null) setLastTarget(value);
    onChange(openEnded ? null : lastTarget);
  }

  return (
    <>
      {!required && (
        <View style={styles.flush}>
          <ToggleRow
            testID="max-set"
            title={t('set.max')}
            detail={t(`set.maxHint.${mode}`)}
            value={value === null}
            onChange={setOpenEnded}
          />
        </View>
      )}
      {value !== null && (
        <StepperField
          testID="target"
          label={t(`set.amount.${mode}`)}
          value={value}
          onChange={onChange}
          min={step}
          max={ROUTINE_LIMITS.target}
          step={step}
          format={mode === 'hold' ? formatSeconds : String}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  flush: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
