/** The form rules that a rep or a hold can break. Ids are stored, so they are never renamed or removed. */
export const FAULT_IDS = [
  'depth',
  'back-angle',
  'symmetry',
  'hips-sag',
  'hips-pike',
  'knees-cave',
  'lockout',
  'chin-under-bar',
  'kipping',
  'knees-bent',
  'head-drop',
  'too-fast',
  'not-tall',
  'arching',
  'feet-far',
  'chest-turned',
  'legs-high',
  'legs-low',
  'shoulders-down',
  'body-line',
] as const;

export type FaultId = (typeof FAULT_IDS)[number];
