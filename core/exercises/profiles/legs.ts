import { type HoldProfile, over, type RepProfile, type Rule, under, within } from './types';

const KNEE = { kind: 'limb', root: 'hip', joint: 'knee', end: 'ankle', straightFrom: 145 } as const;

const backWithin = (limit: number): Rule => ({
  fault: 'back-angle',
  measure: 'trunkTilt',
  limit,
  worst: limit + 20,
  points: 25,
  view: 'side',
  marks: ['shoulder', 'hip'],
});

const KNEES_CAVE: Rule = {
  fault: 'knees-cave',
  measure: 'kneeSpread',
  limit: 0.8,
  worst: 0.5,
  points: 30,
  view: 'front',
  marks: ['knee'],
};

const LEANS_ASIDE: Rule = {
  fault: 'symmetry',
  measure: 'sideLean',
  of: 'range',
  limit: 12,
  worst: 25,
  points: 20,
  view: 'front',
  marks: ['shoulder', 'hip'],
};

export const squat: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee', 'ankle'],
  stances: [{ always: [under('trunkTilt', 85), under('bodyTilt', 50)], atStart: [under('trunkTilt', 45)] }],
  tracked: KNEE,
  top: 160,
  bottom: 100,
  full: 85,
  marks: ['knee'],
  travel: [{ joint: 'hip', rises: -0.12, planted: 'ankle' }],
  atFarPoint: [under('thighSplit', 30)],
  rules: [
    KNEES_CAVE,
    backWithin(52),
    { ...LEANS_ASIDE, measure: 'shouldersAgainstFeet', of: 'far-point', limit: 10 },
  ],
};

export const lunge: RepProfile = {
  ...squat,
  tracked: { ...KNEE, oneSided: true },
  top: 150,
  bottom: 110,
  full: 98,
  atFarPoint: [over('thighSplit', 25)],
  rules: [backWithin(25), LEANS_ASIDE],
};

export const wallSit: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'hip', 'knee', 'ankle'],
  stances: [
    {
      always: [
        under('trunkTilt', 45),
        within('kneeAngle', 55, 145),
        within('thighTilt', 35, 115),
        over('hipsOverAnkles', 0.15),
        under('thighSplit', 35),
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
      points: 30,
      marks: ['knee'],
      stops: true,
    },
    KNEES_CAVE,
    { fault: 'depth', measure: 'kneeAngle', limit: 108, worst: 125, points: 30, marks: ['knee'] },
    backWithin(20),
  ],
};
