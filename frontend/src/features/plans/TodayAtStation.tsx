import type { Station } from '@ows/core/contract/station';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/data/history/useHistory';
import { colors } from '@/theme';
import { placeAt } from './place';
import { type PlanState, readPlanState, usePlan, useToday } from './usePlan';
import { workoutName } from './words';
import { type Due, StartButton, WorkoutBrief } from './WorkoutBrief';

const readIfAny = async (plan: PlanState['plan'] | null, today: number): Promise<PlanState | null> =>
  plan && readPlanState(plan, today);

/** Today's workout on a station's working equipment. Null without a plan, or on a day off. */
export function useDueAt(station: Station): Due | null {
  const { data: state } = useHistory(readIfAny, usePlan().record, useToday());
  return state && state.next.day === state.today ? { state, place: placeAt(state.plan, station) } : null;
}

export function DueCard(due: Due): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <Card testID="plan-at-station" style={{ borderColor: colors.earned }}>
      <Text variant="label" color="earnedText">
        {t('forToday')}
      </Text>
      <WorkoutBrief {...due} />
      <StartButton {...due} kind="secondary" testID="start-plan-here" />
    </Card>
  );
}

export function DueFooter(due: Due): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <>
      <Text variant="caption" color="textSoft" center numberOfLines={1}>
        {t('todayIs', { name: workoutName(due.state.next) })}
      </Text>
      <StartButton {...due} />
    </>
  );
}
