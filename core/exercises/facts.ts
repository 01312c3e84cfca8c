import type { Level } from '../contract/settings';
import type { EquipmentId } from '../stations/equipment';
import type { LibraryExerciseId, LibraryKey, VariantId } from './ids';

export const GROUPS = ['legs', 'push', 'pull', 'core', 'cardio', 'mobility', 'own'] as const;
export type Group = (typeof GROUPS)[number];

export type Muscle =
  | 'quads'
  | 'hamstrings'
  | 'glutes'
  | 'calves'
  | 'chest'
  | 'shoulders'
  | 'triceps'
  | 'biceps'
  | 'forearms'
  | 'upper-back'
  | 'lower-back'
  | 'abs';

export interface VariantFacts {
  readonly level: Level;
  /** Reps or seconds: a first target, and what shows that it is time for something harder. */
  readonly range: readonly [first: number, mastered: number];
  /** Any one of these will do. Nothing is needed when it is left out. */
  readonly needs?: readonly EquipmentId[];
  /** Equipment that suits an exercise that needs none. */
  readonly suits?: readonly EquipmentId[];
  /** The step down, where no ladder has a rung below it. */
  readonly easier?: LibraryKey;
  /** Reps or seconds that the athlete must have shown, unassisted, before this is suggested. */
  readonly requires?: Partial<Record<LibraryKey, number>>;
  /** What to do where the equipment is missing, the closest first. */
  readonly instead?: readonly LibraryKey[];
}

export interface ExerciseFacts {
  readonly group: Group;
  /** The hardest worked first. */
  readonly muscles: readonly Muscle[];
  /** Whether weight can be added, or also taken off with a band. */
  readonly weight?: 'added' | 'added-or-assisted';
  readonly variants: { readonly standard: VariantFacts } & Partial<Record<VariantId, VariantFacts>>;
}

export type FactsById = Partial<Record<LibraryExerciseId, ExerciseFacts>>;
