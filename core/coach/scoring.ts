import type { Rule } from '../exercises/profiles/types';
import type { JointIndex } from '../pose/joints';
import type { FaultId } from './faults';
import { MEASURES } from './measures';
import { Pair, type PairName, type Sighting } from './sighting';

export type Limit = Pick<Rule, 'fault' | 'limit' | 'worst' | 'points' | 'marks'>;

/** A rule that is only just broken costs this share of its points. */
const LEAST_SHARE = 0.3;
const BORDERLINE_SHARE = 0.25;

/** The points that `value` costs: 0 within the limit, and when it is unknown. */
export function deduction({ limit, worst, points }: Limit, value: number): number {
  const excess = (value - limit) / (worst - limit);
  return excess > 0 ? points * (LEAST_SHARE + (1 - LEAST_SHARE) * Math.min(1, excess)) : 0;
}

/** Whether `value` is so little past the limit that the model's own error could have put it there. */
export function isBorderline({ limit, worst }: Limit, value: number): boolean {
  return (value - limit) / (worst - limit) < BORDERLINE_SHARE;
}

/** NaN when this view cannot show the rule. */
export function readRule({ view, viewWithinDeg, measure }: Rule, body: Sighting): number {
  return view && !body.shows(view, viewWithinDeg) ? NaN : MEASURES[measure](body);
}

/** A fault, with the joints to mark on the skeleton. */
export interface Finding {
  readonly fault: FaultId;
  readonly joints: readonly JointIndex[];
}

export function findingOf(fault: FaultId, marks: readonly PairName[]): Finding {
  return { fault, joints: marks.flatMap((name) => [Pair[name], (Pair[name] + 1) as JointIndex]) };
}
