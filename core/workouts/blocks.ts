import { factsOf, type Movement } from '../exercises/catalogue';
import { type Block, type BlockKind, isTimed, type RoutineStep } from './routine';

const USUAL: Record<BlockKind, Pick<RoutineStep, 'sets' | 'restSeconds'>> = {
  'warm-up': { sets: 1, restSeconds: 0 },
  straight: { sets: 3, restSeconds: 60 },
  superset: { sets: 3, restSeconds: 90 },
  circuit: { sets: 3, restSeconds: 30 },
  emom: { sets: 1, restSeconds: 0 },
  amrap: { sets: 1, restSeconds: 0 },
};
const USUAL_MINUTES = 10;

export function roundsOf({ steps }: Block): number {
  return Math.max(0, ...steps.map(({ sets }) => sets));
}

export function withRounds(block: Block, sets: number): Block {
  return { ...block, steps: block.steps.map((step) => ({ ...step, sets })) };
}

/** It joins in the block's rounds. In a superset the rest moves to the end. */
export function withMovement(block: Block, { exerciseId, variant }: Movement): Block {
  const { kind, steps } = block;
  const movement = { exerciseId, variant };
  const { sets, restSeconds } = (kind !== 'straight' && steps.at(-1)) || USUAL[kind];
  const before = steps.map((step, at) =>
    kind === 'superset' && at === steps.length - 1 ? { ...step, restSeconds: 0 } : step,
  );
  return {
    ...block,
    steps: [...before, { ...movement, sets, restSeconds, target: factsOf(movement).range[0] }],
  };
}

/** The same exercises done another way. Sets and rests that the clock or a warm-up had no use for get usual values. */
export function blockOf(kind: BlockKind, from?: Block): Block {
  const isPlain = (other: BlockKind): boolean => !isTimed(other) && other !== 'warm-up';
  const keeps = from && (from.kind === kind || (isPlain(from.kind) && isPlain(kind)));
  const steps = (from?.steps ?? []).map((step, at, all) => ({
    ...step,
    ...(keeps ? {} : USUAL[kind]),
    ...(kind === 'superset' && from?.kind !== kind && at < all.length - 1 ? { restSeconds: 0 } : {}),
    target: kind === 'amrap' ? (step.target ?? factsOf(step).range[0]) : step.target,
  }));
  return isTimed(kind) ? { kind, steps, minutes: from?.minutes ?? USUAL_MINUTES } : { kind, steps };
}

/** A step's own weight, or else last time's, which a warm-up does without. */
export function weightFor(
  step: Movement & Pick<RoutineStep, 'weightKg'>,
  kind: BlockKind,
  lastWeightOf: (movement: Movement) => number,
): number {
  return step.weightKg ?? (kind === 'warm-up' ? 0 : lastWeightOf(step));
}
