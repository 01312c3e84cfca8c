import { exerciseOf } from '@ows/core/exercises/catalogue';
import type { ExerciseId } from '@ows/core/exercises/ids';
import { inUnits, parseWeight, steppedWeight, weightLimitsOf } from '@ows/core/workouts/weights';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { formatWeight, signedWeight } from '@/data/format';
import { useSettings } from '@/data/settings';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';

interface Props {
  exerciseId: ExerciseId;
  valueKg: number;
  onChange: (kg: number) => void;
}

const WAYS = ['added', 'help'] as const;

/** A phone's decimal pad has no minus, so a band's help is a switch. */
function WeightSheet({
  exerciseId,
  valueKg,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['train', 'common']);
  const units = useSettings((settings) => settings.units);
  const { minKg, maxKg } = weightLimitsOf(exerciseId);
  const [text, setText] = useState(valueKg ? String(inUnits(Math.abs(valueKg), units)) : '');
  const [way, setWay] = useState<(typeof WAYS)[number]>(valueKg < 0 ? 'help' : 'added');
  const [error, setError] = useState<string>();

  function save(): void {
    const typed = parseWeight(text, units);
    if (typed === null) return setError(t('weight.unreadable'));
    const kg = way === 'help' && typed > 0 ? -typed : typed;
    if (Math.abs(kg) > maxKg) return setError(t('weight.tooHeavy', { most: formatWeight(maxKg, units) }));
    if (kg < minKg) return setError(t('weight.noHelp'));
    onChange(kg);
    onClose();
  }

  return (
    <Sheet
      testID="weight-sheet"
      title={t('set.weight')}
      onClose={onClose}
      footer={<Button testID="weight-done" label={t('common:done')} onPress={save} />}
    >
      {minKg < 0 && (
        <Segmented
          testID="weight-way"
          options={WAYS.map((value) => ({ value, label: t(`weight.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      <TextField
        testID="weight-input"
        label={t(`weight.in.${units}`)}
        placeholder="0"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
        error={error}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}

/** Steps by the athlete's plates, and takes any weight when its figure is tapped. */
export function WeightField(props: Props): ReactElement | null {
  const { exerciseId, valueKg, onChange } = props;
  const { t } = useTranslation(['train', 'common']);
  const units = useSettings((settings) => settings.units);
  const [typing, setTyping] = useState(false);
  const { weight } = exerciseOf(exerciseId);
  if (!weight) return null;

  const { minKg, maxKg } = weightLimitsOf(exerciseId);
  const label = t('set.weight');
  const shown = signedWeight(valueKg, units);
  const stepButton = (way: 'less' | 'more'): ReactElement => {
    const kg = steppedWeight(valueKg, way === 'less' ? -1 : 1, units);
    return (
      <IconButton
        solid
        testID={`weight-${way}`}
        icon={way === 'less' ? 'remove' : 'add'}
        label={t(`common:${way}`, { label })}
        disabled={kg < minKg || kg > maxKg}
        onPress={() => onChange(kg)}
      />
    );
  };
  return (
    <Row>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color="muted">
          {t(`set.weightHint.${weight}`)}
        </Text>
      </View>
      <Row gap="xs">
        {stepButton('less')}
        <Touchable
          testID="weight"
          aria-label={t('weight.type', { weight: shown })}
          onPress={() => setTyping(true)}
          style={styles.figure}
        >
          <Text variant="heading" center aria-live="polite" maxFontSizeMultiplier={1.2}>
            {shown}
          </Text>
        </Touchable>
        {stepButton('more')}
      </Row>
      {typing && <WeightSheet {...props} onClose={() => setTyping(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  figure: {
    minWidth: 84,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
