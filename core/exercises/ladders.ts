import { factsOf, keyOf, type Movement, movementOf } from './catalogue';
import type { LibraryKey } from './ids';

/** Each from its easiest rung up. A movement stands on one ladder at most; machines and drills stand on none. */
const LADDERS = {
  pull: [
    'dead-hang',
    'scapular-pull',
    'pull-up/assisted',
    'flexed-hang',
    'pull-up/negative',
    'pull-up',
    'pull-up/high',
    'muscle-up',
  ],
  row: ['row/incline', 'row/knee', 'row', 'row/decline', 'row/archer'],
  push: [
    'push-up/wall',
    'push-up/incline',
    'push-up/knee',
    'push-up/negative',
    'push-up',
    'push-up/diamond',
    'push-up/decline',
    'push-up/archer',
  ],
  dip: ['dip/bench', 'support-hold', 'dip/negative', 'dip', 'dip/straight-bar'],
  squat: [
    'squat/bench',
    'squat',
    'split-squat',
    'lunge/reverse',
    'bulgarian-split-squat',
    'pistol-squat/bench',
    'pistol-squat/assisted',
    'pistol-squat',
  ],
  hinge: ['glute-bridge', 'hip-thrust', 'glute-bridge/one-leg', 'one-leg-deadlift', 'nordic-curl'],
  core: [
    'dead-bug',
    'plank',
    'hollow-hold/tuck',
    'hollow-hold',
    'leg-raise',
    'leg-raise/knee',
    'leg-raise/hanging',
    'leg-raise/toes-to-bar',
  ],
  'l-sit': ['l-sit/tuck', 'l-sit/one-leg', 'l-sit'],
  handstand: [
    'pike-push-up',
    'pike-hold',
    'pike-push-up/decline',
    'handstand',
    'handstand/free',
    'handstand-push-up',
  ],
  planche: ['planche-lean', 'crow', 'tuck-planche'],
  'front-lever': ['front-lever/tuck', 'front-lever/one-leg', 'front-lever'],
  'back-lever': ['german-hang', 'back-lever/tuck', 'back-lever/one-leg', 'back-lever'],
} satisfies Record<string, LibraryKey[]>;

export type LadderId = keyof typeof LADDERS;
export const LADDER_IDS = Object.keys(LADDERS) as LadderId[];

export function rungsOf(ladder: LadderId): Movement[] {
  return LADDERS[ladder].map(movementOf);
}

export interface Rung {
  readonly ladder: LadderId;
  readonly index: number;
}

const RUNGS = new Map<string, Rung>(
  LADDER_IDS.flatMap((ladder) => LADDERS[ladder].map((key, index) => [key, { ladder, index }] as const)),
);

export function rungOf(movement: Movement): Rung | null {
  return RUNGS.get(keyOf(movement)) ?? null;
}

/** The rungs over a movement, the next one first. */
export function rungsAbove(movement: Movement): Movement[] {
  const rung = rungOf(movement);
  return rung ? rungsOf(rung.ladder).slice(rung.index + 1) : [];
}

export function easierThan(movement: Movement): Movement | null {
  const rung = rungOf(movement);
  const key = (rung && LADDERS[rung.ladder][rung.index - 1]) ?? factsOf(movement).easier;
  return key ? movementOf(key) : null;
}

export interface Prerequisite extends Movement {
  /** Reps or seconds in one set. */
  readonly amount: number;
}

export function prerequisitesOf(movement: Movement): Prerequisite[] {
  const required = Object.entries(factsOf(movement).requires ?? {}) as [LibraryKey, number][];
  return required.map(([key, amount]) => ({ ...movementOf(key), amount }));
}
