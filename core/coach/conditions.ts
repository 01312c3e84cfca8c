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

/** Stricter than `meets`: a measure whose joints are unseen proves nothing. */
export function proves(body: Sighting, conditions: readonly Condition[]): boolean {
  return conditions.every(({ measure, min, max }) => {
    const value = MEASURES[measure](body);
    return value >= min && value <= max;
  });
}

/** The stance whose start pose the athlete is in. */
export function stanceOf(body: Sighting, stances: readonly Stance[]): Stance | undefined {
  return stances.find(({ always, atStart }) => meets(body, always) && meets(body, atStart));
}
