import { amountOf } from '@ows/core/workouts/records';
import type { PlannedSet } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { exerciseName, formatAmount } from '@/data/exerciseNames';
import { colors, scoreColor, space } from '@/theme';
import type { Progress } from './progress';

const SETS_AHEAD = 4;

/** The set just done in green, the next outlined in ember, and a few that follow. */
export function SetStrip({
  plan,
  results,
}: Pick<Progress, 'results'> & { plan: readonly PlannedSet[] }): ReactElement {
  const { t } = useTranslation(['player', 'formCheck']);
  const first = Math.max(0, results.length - 1);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
      {plan
        .slice(first, results.length + SETS_AHEAD)
        .map(({ exerciseId, variant, target, setNumber }, offset) => {
          const index = first + offset;
          const result = results[index];
          const isNext = index === results.length;
          return (
            <Card
              key={index}
              testID={result ? 'done-set' : 'planned-set'}
              style={[styles.set, result && styles.done, isNext && styles.next]}
            >
              <Icon
                name={result ? 'checkmark-circle' : 'ellipse-outline'}
                color={result ? 'good' : isNext ? 'ember' : 'muted'}
              />
              <Text variant="smallStrong" maxFontSizeMultiplier={1.2} style={styles.name}>
                {`${exerciseName(exerciseId, variant)} · ${t('set', { number: setNumber })}`}
              </Text>
              {typeof result?.formScore === 'number' && (
                <Text variant="smallStrong" color={scoreColor(result.formScore)} maxFontSizeMultiplier={1.2}>
                  {`${t('formCheck:form')} ${result.formScore}`}
                </Text>
              )}
              <Text variant="heading" maxFontSizeMultiplier={1}>
                {formatAmount(exerciseId, result ? amountOf(result) : target)}
              </Text>
            </Card>
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  set: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md, paddingVertical: space.sm },
  done: { borderColor: colors.good },
  next: { borderColor: colors.ember },
  name: { flex: 1 },
});
