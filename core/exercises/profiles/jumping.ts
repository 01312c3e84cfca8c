import { backWithin, HIPS_DROP, KNEES_CAVE, ON_FEET, UPRIGHT } from './legs';
import { NOT_TALL, stepUp } from './oneLeg';
import { byTravel, over, type RepProfile, under } from './types';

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
  unless: [{ joint: 'hip', rises: -0.4 }],
  atFarPoint: [under('armGap', 70)],
  // The elbows rise as far in a dip, but behind the back.
  shows: [over('handsOverShoulders', -0.05)],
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
  // To the floor and back.
  shortestMs: 800,
  marks: ['hip'],
  travel: [{ measure: 'bodyTilt', grows: 30 }],
  atFarPoint: [over('chestDown', 0.3)],
  // Peeling up from the floor, hips last, is how a burpee is done, so its hip line is not judged.
  rules: [],
};

export const jumpSquat: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee', 'ankle'],
  stances: [{ always: ON_FEET, atStart: [...UPRIGHT, over('hipsOverLowerFoot', 0.5)] }],
  ...byTravel({ measure: 'hipsOverLowerFoot' }, { top: -0.07, bottom: -0.17, full: -0.26 }),
  // Rising on the toes lifts the ankles by about 7 cm.
  thenJumps: 0.09,
  marks: ['knee'],
  travel: [{ ...HIPS_DROP, rises: -0.06 }],
  atFarPoint: [under('thighSplit', 45)],
  rules: [KNEES_CAVE, backWithin(65)],
};

export const boxJump: RepProfile = {
  ...stepUp,
  stances: [{ always: [under('trunkTilt', 85)] }],
  setsOff: [
    under('straighterKnee', 150),
    under('footGap', 0.15),
    under('stride', 25),
    under('handsOverShoulders', 0.2),
  ],
  // No jump stays in the air this long.
  shortestMs: 850,
  // Legs that neither tuck nor straighten hang from dip bars, and hips that sink go into a burpee.
  travel: [
    { measure: 'straighterKnee', grows: -35 },
    { measure: 'straighterKnee', grows: 35 },
  ],
  unless: [{ joint: 'hip', rises: -0.3 }],
  atFarPoint: ON_FEET,
  side: undefined,
  rules: [{ ...NOT_TALL, measure: 'moreBentKnee', afterMs: 300, limit: 138 }, KNEES_CAVE],
};

export const highKnees: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee'],
  stances: [{ always: [under('trunkTilt', 55), over('hipsOverLowerFoot', 0.5), over('rearFoot', -0.45)] }],
  ...byTravel({ measure: 'kneeGap', from: 0 }, { top: 0.1, bottom: 0.17, full: 0.25 }),
  alternates: { swing: 40, lead: 'kneeLead' },
  marks: ['knee'],
  travel: [],
  // With the hips rising or sinking too it is a step on a box.
  unless: [
    { joint: 'hip', rises: 0.2 },
    { joint: 'hip', rises: -0.2 },
  ],
  // A straight leg is being swung.
  reaches: [under('moreBentKnee', 125)],
  side: 'higherKnee',
  rules: [backWithin(25)],
};
