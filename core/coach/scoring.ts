import type { Measurement } from '../contract/rep';
import type { Rule } from '../exercises/profiles/types';
import type { JointIndex } from '../pose/joints';
import type { FaultId } from './faults';
import { MEASURES } from './measures';
import { jointsOf, Pair, type PairName, type Sighting } from './sighting';

export type Limit = Pick<Rule, 'fault' | 'limit' | 'worst' | 'unit' | 'marks'>;

/** A fault that is named is beyond doubt, so even the least leaves a rep under the 80 that shows green. */
const LEAST_POINTS = 25;
export const MOST_POINTS = 50;

/** Under 0 within the limit, and 1 at the rule's worst. */
export const excessOf = ({ limit, worst }: Limit, value: number): number => (value - limit) / (worst - limit);

/** The points that `value` costs: 0 within the limit, and when it is unknown. */
export function deduction(rule: Limit, value: number): number {
  const excess = excessOf(rule, value);
  return excess > 0 ? LEAST_POINTS + (MOST_POINTS - LEAST_POINTS) * Math.min(1, excess) : 0;
}

/** NaN when this view cannot show the rule. */
export function readRule({ view, viewWithinDeg, measure }: Rule, body: Sighting): number {
  return view && !body.shows(view, viewWithinDeg) ? NaN : MEASURES[measure](body);
}

export function measurementOf({ fault, limit, unit }: Limit, value: number, worstAt: number): Measurement {
  const scale = unit === 'cm' || unit === 'percent' ? 100 : 1;
  const steps = unit === 'seconds' ? 10 : 1;
  // Rounded away from the target, so that a fault never reads as having met it.
  const round = value > limit ? Math.ceil : Math.floor;
  return {
    fault,
    value: round(value * scale * steps) / steps,
    target: Math.round(limit * scale),
    unit: unit ?? 'degrees',
    worstAtMs: Math.round(worstAt),
  };
}

/** A fault, with the joints to mark on the skeleton. */
export interface Finding {
  readonly fault: FaultId;
  readonly joints: readonly JointIndex[];
}

export function findingOf(fault: FaultId, marks: readonly PairName[]): Finding {
  return { fault, joints: marks.flatMap((name) => jointsOf(Pair[name])) };
}
