import type { Station } from '@ows/core/contract/station';
import { answerTo, WISHES } from '@ows/core/stations/wishes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme';

const MARKS = {
  yes: { name: 'checkmark-circle', color: 'good' },
  no: { name: 'close-circle', color: 'muted' },
  unknown: { name: 'help-circle-outline', color: 'muted' },
} as const;

/** The map's filter questions, answered for one station. */
export function Glance({ station }: { station: Station }): ReactElement | null {
  const { t } = useTranslation(['stations', 'map']);
  const answers = WISHES.map((wish) => ({
    wish,
    label: t(`map:wish.${wish}.label`),
    answer: answerTo(wish, station),
  }));
  if (answers.every(({ answer }) => answer === 'unknown')) return null;
  return (
    <Card testID="station-glance" style={styles.card}>
      {answers.map(({ wish, label, answer }, index) => (
        <View
          key={wish}
          testID={`glance-${wish}`}
          accessible
          role="img"
          aria-label={t(`glance.${answer}`, { label })}
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Icon size={26} {...MARKS[answer]} />
          <Text
            variant="caption"
            color={answer === 'yes' ? 'text' : 'muted'}
            center
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: space.md },
  cell: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
