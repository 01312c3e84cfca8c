import { type HoldProfile, over, type RepProfile, type Rule, type Travel, under, within } from './types';

const KNEE = {
  kind: 'limb',
  root: 'hip',
  joint: 'knee',
  end: 'ankle',
  straightFrom: 145,
  mostOverread: 35,
} as const;

export const backWithin = (limit: number): Rule => ({
  fault: 'back-angle',
  measure: 'trunkTilt',
  of: 'highest',
  limit,
  worst: limit + 20,
  view: 'side',
  marks: ['shoulder', 'hip'],
});

export const KNEES_CAVE: Rule = {
  fault: 'knees-cave',
  measure: 'kneeSpread',
  limit: 0.92,
  worst: 0.6,
  unit: 'percent',
  side: 'kneeFurtherIn',
  view: 'front',
  viewWithinDeg: 30,
  marks: ['knee'],
};

export const LEANS_ASIDE: Rule = {
  fault: 'symmetry',
  measure: 'sideLean',
  of: 'range',
  throughout: true,
  limit: 12,
  worst: 25,
  view: 'front',
  marks: ['shoulder', 'hip'],
};

export const HIPS_DROP: Travel = { joint: 'hip', rises: -0.12, planted: 'ankle' };
export const ON_FEET = [under('trunkTilt', 85), under('bodyTilt', 55)];
export const UPRIGHT = [under('trunkTilt', 45)];

export const squat: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee'],
  needsToStart: ['ankle'],
  stances: [{ always: [...ON_FEET, under('thighSplit', 45)], atStart: UPRIGHT }],
  tracked: { ...KNEE, lowerLean: 0.4 },
  top: 160,
  bottom: 100,
  full: 85,
  marks: ['knee'],
  // A hand-held phone can hide the drop of the hips, but not the chest tipping forward over them.
  travel: [
    // Knees that cave in sink in the picture, so then only the feet stay put.
    { ...HIPS_DROP, onlyIfSeen: true },
    { ...HIPS_DROP, planted: 'knee' },
    { measure: 'chestDown', grows: 0.35 },
  ],
  rules: [
    KNEES_CAVE,
    { ...backWithin(62), viewWithinDeg: 55 },
    {
      ...LEANS_ASIDE,
      measure: 'shouldersAgainstFeet',
      of: 'mean',
      throughout: false,
      limit: 11,
      side: 'lowerShoulder',
    },
  ],
};

export const lunge: RepProfile = {
  ...squat,
  // From the side only the near leg may be seen, and a rear thigh alone tells nothing.
  needs: ['hip', 'knee', 'ankle'],
  stances: [{ always: ON_FEET, atStart: UPRIGHT }],
  tracked: { ...KNEE, oneSided: true },
  top: 150,
  bottom: 110,
  full: 98,
  // Towards the lower foot, so that a step off a box is no drop. Legs tucked in a pull-up near the hips too, rising.
  travel: [{ measure: 'hipsOverLowerFoot', grows: -0.12 }],
  unless: [{ joint: 'hip', rises: 0.12 }],
  // With no foot behind the hips it is a pistol, and with the front foot up a step-up.
  atFarPoint: [over('stride', 20), under('rearFoot', 0), under('frontFootLift', 0.2)],
  shows: [under('rearFoot', -0.22)],
  side: 'frontLeg',
  rules: [backWithin(30), LEANS_ASIDE],
};

export const wallSit: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'hip', 'knee', 'ankle'],
  stances: [
    {
      always: [
        under('trunkTilt', 45),
        within('kneeAngle', 55, 145),
        within('thighTilt', 42, 115),
        over('hipsOverAnkles', 0.15),
        under('thighSplit', 35),
        under('straighterKnee', 150),
        under('footGap', 0.25),
        over('rearFoot', -0.05),
      ],
    },
  ],
  still: 'hip',
  rules: [
    {
      fault: 'depth',
      measure: 'kneeAngle',
      limit: 125,
      worst: 140,
      marks: ['knee'],
      stops: true,
    },
    KNEES_CAVE,
    { fault: 'depth', measure: 'kneeAngle', limit: 115, worst: 125, marks: ['knee'] },
    backWithin(20),
  ],
};
