import type { Movement } from '@ows/core/exercises/catalogue';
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

/** Without a target the set is open-ended. */
export function startSet(
  movement: Movement,
  target: number | null = null,
  weightKg = 0,
  station?: string,
): void {
  openFormCheck(movement, {
    target: target?.toString(),
    weightKg: weightKg ? String(weightKg) : undefined,
    station,
  });
}

export function watchDemo(movement: Movement, station?: string): void {
  openFormCheck(movement, { demo: '1', station });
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
