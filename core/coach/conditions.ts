import type { Condition, Stance } from '../exercises/profiles/types';
import { MEASURES } from './measures';
import type { Sighting } from './sighting';

export function meets(body: Sighting, conditions: readonly Condition[] = []): boolean {
  for (let i = 0; i < conditions.length; i++) {
    const { measure, min, max } = conditions[i] as Condition;
    const value = MEASURES[measure](body);
    if (value < min || value > max) return false;
  }
  return true;
}

/** The stance whose start pose the athlete is in. */
export function stanceOf(body: Sighting, stances: readonly Stance[]): Stance | undefined {
  return stances.find(({ always, atStart }) => meets(body, always) && meets(body, atStart));
}
