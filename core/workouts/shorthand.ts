import { movementOf } from '../exercises/catalogue';
import type { MovementKey } from '../exercises/ids';
import type { Block, BlockKind } from './routine';

// Blocks, written as a coach would on a card.

type Row = readonly [movement: MovementKey, sets: number, target: number | null, restSeconds: number];
export type Turn = readonly [movement: MovementKey, target: number | null, restSeconds?: number];

function block(kind: BlockKind, rows: readonly Row[]): Block {
  const steps = rows.map(([key, sets, target, restSeconds]) => ({
    ...movementOf(key),
    sets,
    target,
    restSeconds,
  }));
  return { kind, steps };
}

export function inRounds(kind: BlockKind, rounds: number, turns: readonly Turn[]): Block {
  return block(
    kind,
    turns.map(([key, target, restSeconds = 0]) => [key, rounds, target, restSeconds]),
  );
}

export const straight = (...rows: Row[]): Block => block('straight', rows);
export const superset = (rounds: number, ...turns: Turn[]): Block => inRounds('superset', rounds, turns);
export const circuit = (rounds: number, ...turns: Turn[]): Block => inRounds('circuit', rounds, turns);
/** Last time's weight has no place in a test, or against the clock. */
const unweighted = (of: Block): Block => ({
  ...of,
  steps: of.steps.map((step) => ({ ...step, weightKg: 0 })),
});
export const allOut = (...rows: Row[]): Block => unweighted(straight(...rows));
export const emom = (minutes: number, ...turns: Turn[]): Block =>
  unweighted({ ...inRounds('emom', 1, turns), minutes });
export const amrap = (minutes: number, ...turns: Turn[]): Block =>
  unweighted({ ...inRounds('amrap', 1, turns), minutes });
