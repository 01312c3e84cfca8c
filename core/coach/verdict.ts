import { clamp } from '../body/vector';
import type { Measurement, Miss, RepRecord } from '../contract/rep';
import type { Rule } from '../exercises/profiles/types';
import type { FaultId } from './faults';
import type { Movement } from './movement';
import { deduction, type Finding, findingOf, type Limit, measurementOf, MOST_POINTS } from './scoring';

/** A rep this near full depth may well have reached it. */
const ANGLE_ERROR_DEG = 10;
/** The most that a rep which is called short can be shown to have covered. */
const SHORT_PERCENT = 95;

export interface Verdict {
  readonly record: RepRecord;
  /** The most important first. */
  readonly findings: readonly Finding[];
  readonly judged: readonly FaultId[];
}

interface Reading {
  readonly rule: Limit;
  readonly value: number;
  readonly at: number;
  readonly side?: Pick<Measurement, 'side'>;
}

/** Turns a reading of tracked travel back into the distance from the start pose. */
function inMetres({ rule, value, at }: Reading, fullM: number): Reading {
  const metres = (angle: number): number => ((180 - angle) * fullM) / 90;
  return {
    rule: { ...rule, limit: metres(rule.limit), worst: metres(rule.worst), unit: 'cm' },
    value: metres(value),
    at,
  };
}

/** The rules that every rep has. A miss is measured against the threshold that it fell short of. */
function rangeReadings(movement: Movement, t: number, missedFor: Miss | null): Reading[] {
  const { top, bottom, full, lockout = 0, marks, tracked, lowersFor } = movement.profile;
  const { deepest, deepestAt, rebound, startAngle, startedAt } = movement;
  const depth: Limit = {
    fault: 'depth',
    limit: Math.min(bottom, full + ANGLE_ERROR_DEG),
    worst: (top + bottom) / 2,
    marks,
  };
  const start: Limit = { fault: 'lockout', limit: lockout, worst: bottom, marks };
  const readings = [
    { rule: depth, value: deepest, at: deepestAt },
    missedFor === 'lockout'
      ? { rule: { ...start, limit: top }, value: Math.max(rebound, bottom), at: t }
      : { rule: start, value: lockout ? startAngle : 0, at: startedAt },
  ].map((reading) => (tracked.kind === 'travel' ? inMetres(reading, Math.abs(tracked.metres)) : reading));
  if (!lowersFor || missedFor) return readings;
  const slow: Limit = { fault: 'too-fast', limit: lowersFor, worst: 0, unit: 'seconds', marks };
  return [{ rule: slow, value: movement.tempo(t).outMs / 1000, at: deepestAt }, ...readings];
}

function depthPercent({ profile, deepest, journey }: Movement, isShort: boolean): number {
  const share = clamp((180 - deepest) / (180 - profile.full), 0, 1);
  return Math.round(isShort ? Math.min(SHORT_PERCENT, 100 * share, 100 * journey.share) : 100 * share);
}

/** Whether a listed try says anything of the athlete's form. One that the camera lost or refused does not. */
export function isScored({ missedFor }: RepRecord): boolean {
  return missedFor === undefined || missedFor === 'depth' || missedFor === 'lockout';
}

/** Scores a movement that ended at `t`, by `rules`. With null for them, only its count is trusted. */
export function verdictOn(
  movement: Movement,
  t: number,
  missedFor: Miss | null,
  rules: readonly Rule[] | null,
): Verdict {
  const tempo = movement.tempo(t);
  const record: RepRecord = {
    atMs: Math.round(t),
    durationMs: tempo.outMs + tempo.pauseMs + tempo.backMs,
    counted: !missedFor,
    score: 0,
    depth: depthPercent(movement, false),
    faults: [],
    ...(missedFor && { missedFor }),
    ...(movement.profile.tracked.kind !== 'travel' && {
      rangeDeg: Math.round(clamp(movement.startAngle - movement.deepest, 0, 180)),
    }),
    tempo,
    ...movement.side.result(),
  };
  if (!rules || !isScored(record)) return { record, findings: [], judged: [] };

  const readings = movement.tallies
    .filter(({ rule }) => rules.includes(rule))
    .map((tally): Reading => ({
      rule: tally.rule,
      value: tally.result(),
      at: tally.worstAt,
      side: tally.side.result(),
    }))
    .concat(rangeReadings(movement, t, missedFor))
    .filter(({ value }) => !Number.isNaN(value));
  const pointsOf = ({ rule, value }: Reading): number =>
    rule.fault === missedFor ? MOST_POINTS : deduction(rule, value);
  const broken = readings
    .filter((reading) => pointsOf(reading) > 0)
    .sort((a, b) => Number(b.rule.fault === missedFor) - Number(a.rule.fault === missedFor));
  const faults = broken.map(({ rule }) => rule.fault);
  // A try can be shallow by the body's travel alone, and then its angle shows nothing.
  const measurements = broken
    .filter(({ rule, value }) => deduction(rule, value) > 0)
    .map(({ rule, value, at, side }) => ({ ...measurementOf(rule, value, at), ...side }));
  return {
    record: {
      ...record,
      score: Math.max(0, Math.round(broken.reduce((score, reading) => score - pointsOf(reading), 100))),
      depth: depthPercent(movement, faults.includes('depth')),
      faults,
      ...(measurements.length > 0 && { measurements }),
    },
    findings: broken.map(({ rule }) => findingOf(rule.fault, rule.marks)),
    judged: readings.map(({ rule }) => rule.fault),
  };
}
