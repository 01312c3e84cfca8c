import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, space, type ColorName } from '@/theme';
import type { Tone } from './live/readout';

// A solid block of colour carries further in sunlight than coloured letters do.
const LOOKS: Record<Tone, { ground: ColorName; ink: ColorName; icon?: IconName }> = {
  quiet: { ground: 'text', ink: 'page' },
  guide: { ground: 'text', ink: 'page', icon: 'scan' },
  good: { ground: 'good', ink: 'page', icon: 'checkmark-circle' },
  caution: { ground: 'caution', ink: 'page', icon: 'warning' },
  fault: { ground: 'fault', ink: 'page', icon: 'close-circle' },
};
const LONGEST_ON_ONE_LINE = 18;

export function CueBanner({ message, tone }: { message: string; tone: Tone }): ReactElement {
  const { ground, ink, icon } = LOOKS[tone];
  const isLong = message.length > LONGEST_ON_ONE_LINE;
  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={34} color={ink} />}
      <Text
        testID="cue"
        variant="title"
        color={ink}
        aria-live="polite"
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={[styles.words, isLong && styles.long]}
      >
        {isLong ? message.replace('. ', '.\n') : message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 76,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1, fontSize: 38, lineHeight: 46, textTransform: 'uppercase' },
  long: { fontSize: 30, lineHeight: 33 },
});
