import type { Movement } from '@ows/core/exercises/catalogue';
import type { LadderId } from '@ows/core/exercises/ladders';
import type { SetAim } from '@ows/core/workouts/progression';
import { router } from 'expo-router';

type Params = Record<string, string | undefined>;

/** The router would write a missing value into the address as "undefined". */
function given(params: Params): Params {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));
}

const variantParam = ({ variant }: Movement): Params => ({
  variant: variant === 'standard' ? undefined : variant,
});

export function openExercise(movement: Movement, station?: string): void {
  router.push({
    pathname: '/exercise/[id]',
    params: { id: movement.exerciseId, ...given({ ...variantParam(movement), station }) },
  });
}

/** `navigate`, so that a double tap cannot open the camera twice. */
function openFormCheck(movement: Movement, params: Params): void {
  router.navigate({
    pathname: '/form-check/[exercise]',
    params: { exercise: movement.exerciseId, ...given({ ...variantParam(movement), ...params }) },
  });
}

const aimParams = ({ target, weightKg }: SetAim): Params => ({
  target: target?.toString(),
  weightKg: weightKg ? String(weightKg) : undefined,
});

export function startSet(movement: Movement, aim: SetAim, station?: string): void {
  openFormCheck(movement, { ...aimParams(aim), station });
}

/** The demo ends with an offer to try it, which starts the set that `aim` describes. */
export function watchDemo(movement: Movement, aim: SetAim, station?: string): void {
  openFormCheck(movement, { demo: '1', ...aimParams(aim), station });
}

export function openVideoCheck(movement: Movement): void {
  router.navigate({
    pathname: '/video-check/[exercise]',
    params: { exercise: movement.exerciseId, ...given(variantParam(movement)) },
  });
}

export function openLadder(id: LadderId, station?: string): void {
  router.navigate({ pathname: '/ladder/[id]', params: { id, ...given({ station }) } });
}

/** Edits an entry of the athlete's own library, or adds one. */
export function openOwnExercise(params: { id?: string; name?: string }): void {
  router.navigate({ pathname: '/exercise/own', params: given(params) });
}

export function openRoutine(id: string, station?: string): void {
  router.push({ pathname: '/routine/[id]', params: { id, ...given({ station }) } });
}

export function playRoutine(routineId: string, station?: string): void {
  router.navigate({ pathname: '/play/[routineId]', params: { routineId, ...given({ station }) } });
}

/** Edits one of the athlete's own routines, or starts from a copy of a built-in one. */
export function openBuilder(from?: string): void {
  router.push({ pathname: '/routine/build', params: given({ from }) });
}
