import { wayOf } from '@ows/core/plans/outlook';
import type { Plan } from '@ows/core/plans/plan';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme';
import { GoalHeading } from './GoalHeading';
import { usePlace } from './place';
import { type PlanState, usePlanState } from './usePlan';
import { WeekDays } from './WeekDays';
import { whenIs, workoutName } from './words';
import { StartButton, WorkoutBrief } from './WorkoutBrief';

function DayOff({ days, next, today }: PlanState): ReactElement {
  const { t } = useTranslation('plans');
  const done = days.find(({ day }) => day === today)?.done;
  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading" testID="plan-today">
          {t(done ? 'done' : 'rest')}
        </Text>
        {!done && (
          <Text variant="small" color="muted">
            {t('restWhy')}
          </Text>
        )}
        <Text variant="strong" testID="plan-next">
          {t('next', { name: workoutName(next), day: whenIs(next.day, today) })}
        </Text>
      </Column>
      {done && (
        <Button
          testID="plan-summary"
          kind="secondary"
          label={t('seeWorkout')}
          onPress={() =>
            router.navigate({ pathname: '/summary/[workoutId]', params: { workoutId: done.workoutId } })
          }
        />
      )}
    </>
  );
}

/** `children` stand right under the card. */
export function TodayCard({ plan, children }: { plan: Plan; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('plans');
  const { status, data: state, reload } = usePlanState(plan);
  const place = usePlace(plan);
  if (!state)
    return status === 'failed' ? <Failed message={t('unreadable')} onRetry={reload} /> : <Loading />;
  return (
    <>
      <Card testID="today-card" style={styles.card}>
        <GoalHeading {...state} />
        <WeekDays days={state.days} today={state.today} />
        <View style={styles.rule} />
        {state.next.day === state.today ? (
          <>
            <WorkoutBrief state={state} place={place} />
            <StartButton state={state} place={place} />
          </>
        ) : (
          <DayOff {...state} />
        )}
      </Card>
      {children}
      <RowGroup>
        {wayOf(plan, state.standing)?.isReached && (
          <ListRow
            testID="plan-new-goal"
            icon="trophy"
            color="earnedText"
            title={t('way.newGoal')}
            detail={t('way.reachedNext')}
            onPress={() => router.navigate('/plan/edit')}
          />
        )}
        <ListRow
          testID="open-plan"
          icon="calendar"
          title={t('title')}
          detail={t('detailsHint')}
          onPress={() => router.navigate('/plan')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  rule: { height: 1, backgroundColor: colors.border },
});
