import type { Level } from '../contract/settings';
import { canDoWith, factsOf, keyOf, type Movement, movementOf } from '../exercises/catalogue';
import type { LibraryKey } from '../exercises/ids';
import { rungsOf } from '../exercises/ladders';
import { type EquipmentId, inCatalogueOrder } from '../stations/equipment';

export type Half = 'upper' | 'lower';

/** The ladders that plans climb, and the rung on which the baseline tests each level. */
const LADDERS = {
  pull: { half: 'upper', beginner: 'dead-hang', intermediate: 'pull-up', advanced: 'pull-up' },
  row: { half: 'upper', beginner: 'row/incline', intermediate: 'row/knee', advanced: 'row' },
  push: { half: 'upper', beginner: 'push-up/knee', intermediate: 'push-up', advanced: 'push-up' },
  dip: { half: 'upper', beginner: 'support-hold', intermediate: 'dip', advanced: 'dip' },
  squat: { half: 'lower', beginner: 'squat', intermediate: 'split-squat', advanced: 'lunge/reverse' },
  hinge: {
    half: 'lower',
    beginner: 'glute-bridge',
    intermediate: 'glute-bridge/one-leg',
    advanced: 'one-leg-deadlift',
  },
  core: { half: 'lower', beginner: 'plank', intermediate: 'hollow-hold', advanced: 'leg-raise' },
} as const satisfies Record<string, { half: Half } & Record<Level, LibraryKey>>;

export type PlanLadder = keyof typeof LADDERS;

export const halfOf = (ladder: PlanLadder): Half => LADDERS[ladder].half;

export const GOAL_IDS = [
  'first-pull-up',
  'first-push-up',
  'first-dip',
  'ten-pull-ups',
  'muscle-up',
  'pistol-squat',
  'strength',
] as const;
export type GoalId = (typeof GOAL_IDS)[number];

interface Goal {
  /** In the order of a workout. The first leads, and the others are paired off. */
  readonly ladders: readonly [PlanLadder, ...PlanLadder[]];
  /** The one set that reaches it, and the baseline's rungs on the leading ladder, hardest first. */
  readonly feat?: { key: LibraryKey; amount: number; tests: readonly LibraryKey[] };
  /** A step that the way cannot leave out. */
  readonly alsoNeeds?: LibraryKey;
}

const PULLING = ['pull', 'push', 'row', 'squat', 'core', 'hinge'] as const;

const GOALS: Record<GoalId, Goal> = {
  'first-pull-up': {
    ladders: PULLING,
    feat: { key: 'pull-up', amount: 1, tests: ['flexed-hang', 'dead-hang'] },
  },
  'first-push-up': {
    ladders: ['push', 'row', 'squat', 'core', 'hinge'],
    feat: { key: 'push-up', amount: 1, tests: ['push-up/knee', 'push-up/wall'] },
  },
  'first-dip': {
    ladders: ['dip', 'row', 'push', 'squat', 'core', 'hinge'],
    feat: { key: 'dip', amount: 1, tests: ['support-hold'] },
    alsoNeeds: 'dip/negative',
  },
  'ten-pull-ups': {
    ladders: PULLING,
    feat: { key: 'pull-up', amount: 10, tests: ['pull-up', 'flexed-hang'] },
  },
  'muscle-up': {
    ladders: ['pull', 'dip', 'row', 'squat', 'core', 'hinge'],
    feat: { key: 'muscle-up', amount: 1, tests: ['pull-up'] },
    alsoNeeds: 'dip',
  },
  'pistol-squat': {
    ladders: ['squat', 'push', 'row', 'hinge', 'core', 'pull'],
    feat: { key: 'pistol-squat', amount: 2, tests: ['pistol-squat/assisted', 'split-squat'] },
  },
  strength: { ladders: PULLING },
};

export const leadingHalfOf = (goal: GoalId): Half => halfOf(GOALS[goal].ladders[0]);

export interface Feat extends Movement {
  readonly amount: number;
}

/** Null for general strength, which has no finish line. */
export function featOf(goal: GoalId): Feat | null {
  const { feat } = GOALS[goal];
  return feat ? { ...movementOf(feat.key), amount: feat.amount } : null;
}

/** A movement that the goal cannot be trained without, and the equipment does not allow. */
export function lackingFor(goal: GoalId, equipment: readonly EquipmentId[]): Movement | null {
  const { feat, alsoNeeds } = GOALS[goal];
  const needed = [feat?.key, alsoNeeds].flatMap((key) => (key ? movementOf(key) : []));
  return needed.find((movement) => !canDoWith(movement, equipment)) ?? null;
}

/** A ladder as one plan climbs it. */
export interface Path {
  readonly ladder: PlanLadder;
  /** The rungs that the plan's equipment allows, easiest first. */
  readonly rungs: readonly Movement[];
  /** The baseline's rungs, as indexes into `rungs`, hardest first. */
  readonly tests: readonly number[];
  /** The rung on which beginners are tested. */
  readonly base: number;
  readonly leads: boolean;
}

/** Something for the back where there is nothing to row on, the best first. */
export const WITHOUT_A_BAR: readonly Movement[] = [movementOf('pull-down'), movementOf('superman')];

/** The pieces that make a difference to a plan. */
export const PLAN_EQUIPMENT = inCatalogueOrder(
  [...(Object.keys(LADDERS) as PlanLadder[]).flatMap(rungsOf), ...WITHOUT_A_BAR].flatMap(
    (movement) => factsOf(movement).needs ?? [],
  ),
);

export function pathsOf(plan: { goal: GoalId; level: Level; equipment: readonly EquipmentId[] }): Path[] {
  const { ladders, feat } = GOALS[plan.goal];
  const isAtHand = (movement: Movement): boolean => canDoWith(movement, plan.equipment);
  const paths = ladders.map((ladder, place) => {
    const aim = place === 0 ? feat : undefined;
    const all = rungsOf(ladder);
    const upTo = (key?: LibraryKey): Movement[] =>
      all.slice(0, key ? all.findIndex((rung) => keyOf(rung) === key) + 1 : undefined).filter(isAtHand);
    const rungs = upTo(aim?.key);
    const tests = (aim?.tests ?? [LADDERS[ladder][plan.level]]).map((key) =>
      Math.max(0, upTo(key).length - 1),
    );
    const standIn = ladder === 'row' ? WITHOUT_A_BAR.filter(isAtHand).slice(0, 1) : [];
    return {
      ladder,
      rungs: rungs.length > 0 ? rungs : standIn,
      tests: [...new Set(tests)],
      base: upTo(LADDERS[ladder].beginner).length - 1,
    };
  });
  return paths
    .filter(({ rungs }) => rungs.length > 0)
    .map((path, place) => ({ ...path, leads: place === 0 }));
}
