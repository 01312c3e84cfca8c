import { movementOf } from '@ows/core/exercises/catalogue';
import { featOf, GOAL_IDS, type GoalId } from '@ows/core/plans/goals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/figure/Thumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme';

export function GoalChoice({
  value,
  onChange,
}: {
  value: GoalId;
  onChange: (goal: GoalId) => void;
}): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <View role="radiogroup" aria-label={t('form.goal')}>
      <Grid>
        {GOAL_IDS.map((goal) => (
          <TouchableCard
            key={goal}
            testID={`goal-${goal}`}
            role="radio"
            aria-checked={goal === value}
            onPress={() => onChange(goal)}
            style={[styles.goal, goal === value && styles.chosen]}
          >
            <Thumbnail movement={featOf(goal) ?? movementOf('squat')} />
            <Text variant="smallStrong" maxFontSizeMultiplier={1.2} style={styles.name}>
              {t(`goal.${goal}`)}
            </Text>
          </TouchableCard>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  name: { flex: 1 },
  chosen: { borderColor: colors.ember, backgroundColor: colors.emberDeep },
});
