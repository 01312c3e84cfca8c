import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  /** The buttons get `<testID>-less` and `<testID>-more`. */
  testID: string;
  /** What is being changed, for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  testID,
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: Props): ReactElement {
  const { t } = useTranslation();
  const move = (by: number): void => onChange(Math.min(max, Math.max(min, value + by)));
  return (
    <Row gap="xs">
      <IconButton
        solid
        repeatable
        testID={`${testID}-less`}
        icon="remove"
        label={t('less', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text
        variant="heading"
        center
        testID={testID}
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {format(value)}
      </Text>
      <IconButton
        solid
        repeatable
        testID={`${testID}-more`}
        icon="add"
        label={t('more', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 56 } });
