import { over, type RepProfile, type Rule, type Stance, under } from './types';

const TWISTS: Rule = {
  fault: 'symmetry',
  measure: 'trunkTwist',
  limit: 20,
  worst: 35,
  view: 'front',
  marks: ['shoulder'],
};

export const sitUp: RepProfile = {
  mode: 'reps',
  needs: ['ear', 'shoulder', 'hip'],
  bestView: 'side',
  stances: [
    {
      always: [over('kneesOverHips', -0.15), under('chestDown', 0.8)],
      atStart: [under('chestDown', -0.55)],
    },
  ],
  tracked: { kind: 'relative', measure: 'spineTilt' },
  top: 162,
  bottom: 142,
  full: 132,
  marks: ['shoulder'],
  travel: [{ joint: 'shoulder', rises: 0.1, planted: 'hip' }],
  rules: [TWISTS],
};

export const crunch: RepProfile = {
  ...sitUp,
  top: 173,
  bottom: 168,
  full: 163,
  travel: [{ joint: 'shoulder', rises: 0.025 }],
};

const LYING: Stance = { always: [under('chestDown', -0.6)] };
const HANGING: Stance = { always: [under('trunkTilt', 60), over('handsOverShoulders', 0.2)] };
const ON_FOREARMS: Stance = {
  always: [under('trunkTilt', 50), over('forearmTilt', 50), under('elbowsOverShoulders', -0.1)],
};

const LEGS_BEND: Rule = {
  fault: 'knees-bent',
  measure: 'kneeAngle',
  limit: 125,
  worst: 90,
  marks: ['knee'],
};
const UNEVEN_LEGS: Rule = {
  fault: 'symmetry',
  measure: 'thighSplit',
  limit: 26,
  worst: 45,
  marks: ['knee'],
};

export const legRaise: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'hip', 'knee'],
  bestView: 'side',
  stances: [LYING, HANGING, ON_FOREARMS],
  tracked: { kind: 'absolute', measure: 'hipAngle' },
  top: 145,
  bottom: 120,
  full: 105,
  marks: ['hip'],
  travel: [{ joint: 'knee', rises: 0.1, planted: 'hip' }],
  atFarPoint: [under('thighSplit', 50)],
  rules: [LEGS_BEND, UNEVEN_LEGS],
};

export const hangingLegRaise: RepProfile = {
  ...legRaise,
  stances: [HANGING, ON_FOREARMS],
  rules: [
    {
      fault: 'kipping',
      measure: 'sideLean',
      of: 'range',
      throughout: true,
      limit: 32,
      worst: 55,
      view: 'side',
      marks: ['hip'],
    },
    ...legRaise.rules,
  ],
};
