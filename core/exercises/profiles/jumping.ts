import { over, type RepProfile, under } from './types';

export const jumpingJack: RepProfile = {
  mode: 'reps',
  needs: ['elbow', 'shoulder', 'hip'],
  bestView: 'front',
  stances: [
    {
      always: [under('trunkTilt', 45), under('thighTilt', 50)],
      atStart: [under('handsOverShoulders', -0.15)],
    },
  ],
  tracked: { kind: 'absolute', measure: 'armsDown' },
  top: 120,
  bottom: 70,
  full: 50,
  marks: ['wrist'],
  travel: [
    { measure: 'feetApart', grows: 0.08 },
    { joint: 'hip', rises: -0.05 },
  ],
  atFarPoint: [under('armGap', 70)],
  rules: [
    {
      fault: 'symmetry',
      measure: 'armGap',
      side: 'lowerHand',
      limit: 25,
      worst: 50,
      view: 'front',
      marks: ['wrist'],
    },
  ],
};

export const burpee: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'hip'],
  bestView: 'side',
  stances: [{ always: [over('chestDown', -0.6)] }],
  tracked: { kind: 'absolute', measure: 'uprightness' },
  top: 135,
  bottom: 117,
  full: 112,
  marks: ['hip'],
  travel: [{ measure: 'bodyTilt', grows: 30 }],
  atFarPoint: [over('chestDown', 0.3)],
  // Peeling up from the floor, hips last, is how a burpee is done, so its hip line is not judged.
  rules: [],
};
