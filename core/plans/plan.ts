import * as z from 'zod';
import { idSchema, instantSchema } from '../contract/fields';
import { LEVELS } from '../contract/settings';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { GOAL_IDS, leadingHalfOf } from './goals';

const DAYS_A_WEEK = { min: 2, max: 4 } as const;

/** Monday is 0. */
export const weekdaysSchema = z
  .array(z.int().min(0).max(6))
  .min(DAYS_A_WEEK.min)
  .max(DAYS_A_WEEK.max)
  .refine((days) => new Set(days).size === days.length, 'Name each day once');

/** Only what the athlete chose. Targets are worked out from history, so they follow its corrections. */
export const planSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  goal: z.enum(GOAL_IDS),
  /** Picks the baseline's exercises and the number of sets. */
  level: z.enum(LEVELS),
  weekdays: weekdaysSchema,
  stationId: idSchema.nullable(),
  equipment: z.array(z.enum(EQUIPMENT_IDS)).max(EQUIPMENT_IDS.length),
});
export type Plan = z.infer<typeof planSchema>;
export type PlanChoices = Omit<Plan, 'id' | 'createdAt'>;

/** Days that leave room to make up a missed one. */
export const USUAL_WEEKDAYS = [
  [0, 3],
  [0, 2, 4],
  [0, 1, 3, 4],
] as const;

/** Whether results so far still place the athlete: other days or another station with the same pieces change nothing. */
export function continues(plan: Plan, choices: PlanChoices): boolean {
  const pieces = ({ equipment }: PlanChoices): string => [...equipment].sort().join();
  return plan.goal === choices.goal && plan.level === choices.level && pieces(plan) === pieces(choices);
}

const FOCUSES = ['full', 'upper', 'lower'] as const;
export type Focus = (typeof FOCUSES)[number];

const KINDS = ['baseline', 'build', 'easy', 'retest'] as const;

/** What a day of the plan is for. A saved workout keeps it, as `planDay.day`. */
export interface DayType {
  readonly kind: (typeof KINDS)[number];
  readonly focus: Focus;
}

export const labelOf = ({ kind, focus }: DayType): string => `${kind}:${focus}`;

const DAY_TYPES = KINDS.flatMap((kind) => FOCUSES.map((focus) => ({ kind, focus })));

export const dayTypeOf = (label: string): DayType | undefined =>
  DAY_TYPES.find((type) => labelOf(type) === label);

export const isTest = ({ kind }: DayType): boolean => kind === 'baseline' || kind === 'retest';

export const overlap = (a: Focus, b: Focus): boolean => a === b || a === 'full' || b === 'full';

/** A day on its own trains the whole body. Days running take turns, the goal's half first. */
export function focusOn({ goal, weekdays }: Pick<Plan, 'goal' | 'weekdays'>, weekday: number): Focus {
  const trains = (offset: number): boolean => weekdays.includes((weekday + offset + 7) % 7);
  if (!trains(-1) && !trains(1)) return 'full';
  const daysBefore = [1, 2, 3, 4].findIndex((back) => !trains(-back));
  return (daysBefore % 2 === 0) === (leadingHalfOf(goal) === 'lower') ? 'lower' : 'upper';
}
