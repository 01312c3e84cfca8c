import { type Level, LEVELS } from '@ows/core/contract/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { type ColorName, colors, radius, space } from '@/theme';

const LEVEL_COLOR: Record<Level, ColorName> = {
  beginner: 'good',
  intermediate: 'caution',
  advanced: 'faultText',
};

/** One, two or three rising bars. */
export function LevelBars({ level }: { level: Level }): ReactElement {
  return (
    <View aria-hidden style={styles.bars}>
      {LEVELS.map((step, index) => {
        const color = index <= LEVELS.indexOf(level) ? LEVEL_COLOR[level] : 'borderStrong';
        return (
          <View key={step} style={[styles.bar, { height: 5 + 3 * index, backgroundColor: colors[color] }]} />
        );
      })}
    </View>
  );
}

export function LevelBadge({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation('exercises');
  return (
    <View style={styles.badge}>
      <LevelBars level={level} />
      <Text variant="caption" color="textSoft" maxFontSizeMultiplier={1.3}>
        {t(`level.${level}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
});
