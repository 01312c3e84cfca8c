import type { WeekDay } from '@ows/core/plans/outlook';
import { isTest } from '@ows/core/plans/plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/theme';
import { dayName, workoutName } from './words';

function Day({ day, done, slot, isToday }: WeekDay & { isToday: boolean }): ReactElement {
  const { t } = useTranslation('plans');
  const state = done ? 'done' : slot ? 'planned' : 'rest';
  return (
    <View
      accessible
      role="img"
      testID={`plan-day-${dayName(day, 'ddd')}`}
      aria-label={t(`day.${state}`, { day: dayName(day), name: slot ? workoutName(slot) : '' })}
      style={styles.day}
    >
      <Text
        variant={isToday ? 'smallStrong' : 'small'}
        color={isToday ? 'emberLight' : 'muted'}
        maxFontSizeMultiplier={1.1}
      >
        {dayName(day, 'dd')}
      </Text>
      <View style={[styles.disc, styles[state], isToday && styles.today]}>
        {done && <Icon name="checkmark" size={18} color="onEmber" />}
        {!done && slot && (
          <Icon
            name={isTest(slot) ? 'speedometer' : 'barbell'}
            size={18}
            color={isToday ? 'emberLight' : 'text'}
          />
        )}
        {state === 'rest' && <View style={styles.dot} />}
      </View>
    </View>
  );
}

export function WeekDays({ days, today }: { days: readonly WeekDay[]; today: number }): ReactElement {
  return (
    <View style={styles.week}>
      {days.map((day) => (
        <Day key={day.day} {...day} isToday={day.day === today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  done: { backgroundColor: colors.good, borderColor: colors.good },
  planned: { backgroundColor: colors.inset, borderColor: colors.borderStrong },
  rest: { borderColor: 'transparent' },
  today: { borderColor: colors.ember },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
});
