import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Each segment gets `<testID>-<value>`. */
  testID: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** More letters than this fill a small phone's width, and larger text would break inside a word. */
const ROOMY_LETTERS = 22;

export function Segmented<Value extends string>({
  testID,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const letters = options.reduce((sum, { label }) => sum + label.length, 0);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="smallStrong"
              color={chosen ? 'onEmber' : 'textSoft'}
              center
              maxFontSizeMultiplier={letters > ROOMY_LETTERS ? 1.1 : 1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: colors.ember },
});
