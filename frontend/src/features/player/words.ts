import type { Units } from '@ows/core/contract/settings';
import type { ExerciseId } from '@ows/core/exercises/ids';
import { blockAt, type Play, stepAt, tallyOf } from '@ows/core/workouts/player/play';
import { t } from 'i18next';
import { formatAmount } from '@/data/exerciseNames';
import { signedWeight } from '@/data/format';

/** "5 reps · +20 kg". */
export function describeLoad(
  { exerciseId, weightKg }: { exerciseId: ExerciseId; weightKg: number },
  amount: number | undefined,
  units: Units,
): string {
  const words = formatAmount(exerciseId, amount ?? null);
  return weightKg ? `${words} · ${signedWeight(weightKg, units)}` : words;
}

/** An EMOM's minutes are its sets. */
export function minutesOf(play: Play, block: number): { done: number; left: number } {
  const isInBlock = (step: number): boolean => stepAt(play, step)?.block === block;
  return {
    done: play.done.filter(({ step }) => isInBlock(step)).length,
    left: play.queue.filter(isInBlock).length,
  };
}

/** Where the set that is up stands: "Superset · Set 2 of 4", "AMRAP · Round 3". */
export function describePlace(play: Play): string {
  const [index] = play.queue;
  const [step, block] = [stepAt(play, index), blockAt(play, index)];
  if (index === undefined || !step || !block) return '';
  const name = t(`routines:block.name.${block.kind}`);
  if (block.kind === 'amrap')
    return `${name} · ${t('player:clock.amrap', { number: tallyOf(play, index).done + 1 })}`;
  const { done, left } = block.kind === 'emom' ? minutesOf(play, step.block) : tallyOf(play, index);
  const place =
    block.kind === 'emom'
      ? t('player:clock.emom', { number: done + 1, all: done + left })
      : t('player:setOf', { number: done + 1, sets: done + left });
  if (block.kind === 'straight') return done + left > 1 ? place : t('player:upNext');
  return done + left > 1 ? `${name} · ${place}` : name;
}

/** "2 of 5 sets done". */
export function describeTally(play: Play, step: number): string {
  const { done, left } = tallyOf(play, step);
  if (done + left === 0) return t('player:skipped');
  if (blockAt(play, step)?.kind === 'amrap' || left === 0) return t('player:tallyOpen', { count: done });
  if (done === 0) return t('player:tallyAhead', { count: left });
  return t('player:tally', { done, all: done + left });
}
