import { focusOn, type PlanChoices, USUAL_WEEKDAYS, weekdaysSchema } from '@ows/core/plans/plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, TOUCH_TARGET } from '@/theme';
import { weekdayName } from '../words';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function DaysChoice({
  choices,
  onChange,
}: {
  choices: PlanChoices;
  onChange: (weekdays: number[]) => void;
}): ReactElement {
  const { t } = useTranslation('plans');
  const { weekdays } = choices;
  const isValid = weekdaysSchema.safeParse(weekdays).success;
  const isSplit = isValid && weekdays.some((weekday) => focusOn(choices, weekday) !== 'full');
  return (
    <>
      <Segmented
        testID="days-a-week"
        options={USUAL_WEEKDAYS.map(({ length }) => ({
          value: String(length),
          label: t('form.daysAWeek', { count: length }),
        }))}
        value={String(weekdays.length)}
        onChange={(count) => onChange([...USUAL_WEEKDAYS.find(({ length }) => String(length) === count)!])}
      />
      <Row gap="xs">
        {WEEKDAYS.map((weekday) => {
          const isChosen = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              testID={`weekday-${weekday}`}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={weekdayName(weekday)}
              onPress={() => onChange(WEEKDAYS.filter((day) => (day === weekday) !== weekdays.includes(day)))}
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text
                variant="smallStrong"
                color={isChosen ? 'onEmber' : 'textSoft'}
                maxFontSizeMultiplier={1.2}
              >
                {weekdayName(weekday, 'dd')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="small" color={isValid ? 'muted' : 'faultText'} testID="days-hint">
        {t(!isValid ? 'form.daysError' : isSplit ? 'form.daysRunning' : 'form.daysApart')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.ember },
});
