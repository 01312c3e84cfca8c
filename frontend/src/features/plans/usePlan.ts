import { type Outlook, outlookOf } from '@ows/core/plans/outlook';
import type { Plan } from '@ows/core/plans/plan';
import { type Standing, standingOf } from '@ows/core/plans/replay';
import { dayNumberOf } from '@ows/core/progress/days';
import { weekStreakOf } from '@ows/core/progress/streaks';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { allTime, listWorkouts } from '@/data/history/queries';
import { type LiveHistory, useHistory } from '@/data/history/useHistory';
import { plans } from '@/data/plans';
import { type LiveRecord, useRecords } from '@/data/useRecords';
import { useInForeground } from '@/platform/foreground';

export function usePlan(): LiveRecord<Plan> {
  const { status, records, reload } = useRecords(plans);
  return { status, record: records[0] ?? null, reload };
}

const readDay = (): number => dayNumberOf({ startedAt: new Date().toISOString() });

/** Follows midnight, which a phone's timers sleep through in the background. */
export function useToday(): number {
  const [today, setToday] = useState(readDay);
  const isInForeground = useInForeground();
  useEffect(() => {
    const update = (): void => setToday(readDay());
    const timers = [0, dayjs().endOf('day').diff() + 1000].map((ms) => setTimeout(update, ms));
    return () => timers.forEach(clearTimeout);
  }, [isInForeground, today]);
  return today;
}

export interface PlanState extends Outlook {
  readonly plan: Plan;
  readonly standing: Standing;
  readonly today: number;
  readonly weekStreak: number;
}

export async function readPlanState(plan: Plan, today: number): Promise<PlanState> {
  // From before the plan, since a hard day then still needs its rest.
  const from = dayjs(plan.createdAt).subtract(2, 'day').toISOString();
  const [history, { days }] = await Promise.all([listWorkouts({ from }), allTime()]);
  const standing = standingOf(plan, history);
  const weekStreak = weekStreakOf(days, new Date().toISOString());
  return { plan, standing, today, weekStreak, ...outlookOf(plan, standing, today) };
}

export function usePlanState(plan: Plan): LiveHistory<PlanState> {
  return useHistory(readPlanState, plan, useToday());
}
