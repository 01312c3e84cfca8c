import { modeOf, type ExerciseId } from '@ows/core/exercises/ids';
import { largestAmount, parseAmount } from '@ows/core/workouts/sets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { buzz } from '@/platform/haptics';
import { colors, fonts, radius } from '@/theme';

interface Props {
  /** The buttons get `<testID>-less` and `<testID>-more`. */
  testID: string;
  exerciseId: ExerciseId;
  text: string;
  onChange: (text: string) => void;
}

/** Reps or seconds, to be typed or stepped with tired hands. */
export function AmountField({ testID, exerciseId, text, onChange }: Props): ReactElement {
  const { t } = useTranslation(['formCheck', 'common']);
  const amount = parseAmount(text, exerciseId);
  const max = largestAmount(exerciseId);
  const label = t(modeOf(exerciseId) === 'hold' ? 'manual.seconds' : 'manual.reps');
  const stepButton = (way: 'less' | 'more', to: number): ReactElement => (
    <IconButton
      solid
      repeatable
      testID={`${testID}-${way}`}
      icon={way === 'less' ? 'remove' : 'add'}
      label={t(`common:${way}`, { label })}
      disabled={to < 0 || to > max}
      style={styles.step}
      onPress={() => {
        buzz('tick');
        onChange(String(to));
      }}
    />
  );
  return (
    <Column gap="sm">
      <Row gap="md">
        {stepButton('less', (amount ?? 0) - 1)}
        <TextInput
          testID={testID}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          inputMode="numeric"
          keyboardAppearance="dark"
          selectionColor={colors.ember}
          selectTextOnFocus
          allowFontScaling={false}
          style={[styles.input, text.length > 3 && styles.long, amount === null && styles.invalid]}
        />
        {stepButton('more', (amount ?? 0) + 1)}
      </Row>
      {amount === null ? (
        <Text variant="small" color="faultText" role="alert" center>
          {t('manual.invalid', { max })}
        </Text>
      ) : (
        <Text variant="label" color="muted" center>
          {label}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { width: 64, height: 64 },
  input: {
    flex: 1,
    minWidth: 0,
    height: 132,
    padding: 0,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.display,
    fontSize: 104,
    textAlign: 'center',
  },
  long: { fontSize: 72 },
  invalid: { borderColor: colors.fault },
});
