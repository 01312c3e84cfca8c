import type { FaultId } from '../coach/faults';
import { isScored } from '../coach/verdict';
import type { ExerciseSet } from '../contract/workout';
import type { ExerciseId } from '../exercises/ids';

export interface Finding {
  exerciseId: ExerciseId;
  fault: FaultId;
  /** Reps with the fault, or seconds of a hold. */
  amount: number;
  /** How much it matters, comparable between reps and holds. */
  weight: number;
}

export type JudgedWork = Pick<ExerciseSet, 'exerciseId' | 'repLog' | 'holdFaults' | 'holdSeconds'>;

const UNCOUNTED_REP_WEIGHT = 2;
const HOLD_SECONDS_PER_REP = 3;
const HABIT_FROM_SHARE = 0.25;

/** Each fault of each exercise, the one that matters most first. A fault that cost a rep matters double. */
export function findingsOf(sets: readonly JudgedWork[]): Finding[] {
  const findings = new Map<string, Finding>();
  function note(exerciseId: ExerciseId, fault: FaultId, amount: number, weight: number): void {
    const key = `${exerciseId} ${fault}`;
    const before = findings.get(key) ?? { amount: 0, weight: 0 };
    findings.set(key, { exerciseId, fault, amount: before.amount + amount, weight: before.weight + weight });
  }
  for (const { exerciseId, repLog, holdFaults } of sets) {
    for (const { counted, faults } of repLog) {
      for (const fault of faults) note(exerciseId, fault, 1, counted ? 1 : UNCOUNTED_REP_WEIGHT);
    }
    for (const { fault, seconds } of holdFaults) {
      if (Math.round(seconds) > 0)
        note(exerciseId, fault, Math.round(seconds), seconds / HOLD_SECONDS_PER_REP);
    }
  }
  return [...findings.values()].sort((a, b) => b.weight - a.weight);
}

/** The share of a set's judged reps, or of its hold, that had the fault. */
export function shareWith(fault: FaultId, set: JudgedWork): number {
  const amount = findingsOf([set]).find((finding) => finding.fault === fault)?.amount ?? 0;
  return amount / Math.max(1, amount, set.repLog.filter(isScored).length, set.holdSeconds);
}

/** Whether one fault ran through so much of the set that no mean score makes it a good one. */
export function hasHabit(set: JudgedWork): boolean {
  return findingsOf([set]).some(({ fault }) => shareWith(fault, set) >= HABIT_FROM_SHARE);
}
