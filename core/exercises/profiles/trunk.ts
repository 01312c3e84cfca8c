import { KNEES_CAVE } from './legs';
import {
  byTravel,
  type EasierVariant,
  over,
  type RepProfile,
  type Rule,
  type Stance,
  under,
  within,
} from './types';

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
  // With the hips rising too it is a row.
  unless: [{ joint: 'hip', rises: 0.08 }],
};

const LYING: Stance = { always: [under('chestDown', -0.6)] };
const HANGING: Stance = { always: [under('trunkTilt', 60), over('handsOverShoulders', 0.2)] };
const ON_FOREARMS: Stance = {
  always: [under('trunkTilt', 50), over('forearmTilt', 50), under('elbowsOverShoulders', -0.1)],
};

export const LEGS_BEND: Rule = {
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
  // A swing folds the hips too, but leaves the knees low.
  reaches: [over('kneesOverHips', -0.12)],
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

export const kneeRaise: RepProfile = {
  ...hangingLegRaise,
  rules: hangingLegRaise.rules.filter((rule) => rule !== LEGS_BEND),
};

export const KNEES_TUCKED: EasierVariant = {
  variant: 'knee',
  harder: 'hanging',
  shownBy: [under('trunkTilt', 60), under('kneeAngle', 100)],
  ruledOutBy: [under('trunkTilt', 60), over('kneeAngle', 125)],
  near: 'far-point',
};

export const gluteBridge: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'hip', 'knee'],
  bestView: 'side',
  stances: [{ always: [under('chestDown', -0.5), over('trunkTilt', 70), under('moreBentKnee', 140)] }],
  ...byTravel({ joint: 'hip' }, { top: 0.05, bottom: 0.09, full: 0.14 }),
  marks: ['hip'],
  travel: [{ measure: 'trunkTilt', grows: 5 }],
  unless: [{ joint: 'shoulder', rises: 0.12 }],
  atFarPoint: [over('hipAngle', 120)],
  rules: [
    {
      fault: 'feet-far',
      measure: 'moreBentKnee',
      limit: 118,
      worst: 140,
      view: 'side',
      marks: ['knee', 'ankle'],
    },
    { ...KNEES_CAVE, limit: 0.7, worst: 0.4 },
  ],
};

export const oneLegBridge: RepProfile = {
  ...gluteBridge,
  side: 'moreBentKnee',
  rules: gluteBridge.rules.filter(({ fault }) => fault !== 'knees-cave'),
};

export const backExtension: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'hip', 'knee'],
  bestView: 'side',
  // Whoever bends over on their feet has them under the hips.
  stances: [
    { always: [over('chestDown', -0.25), under('frontFoot', -0.1)], atStart: [under('trunkTilt', 105)] },
  ],
  ...byTravel({ measure: 'shouldersOverHips' }, { top: -0.12, bottom: -0.22, full: -0.3 }),
  marks: ['shoulder', 'hip'],
  travel: [{ measure: 'trunkTilt', grows: 18 }],
  unless: [{ joint: 'hip', rises: -0.25 }],
  atFarPoint: [under('thighTilt', 115)],
  shows: [under('hipAngle', 150)],
  rules: [
    {
      fault: 'arching',
      measure: 'hipLine',
      of: 'highest',
      inStartPose: true,
      limit: 15,
      worst: 35,
      view: 'side',
      marks: ['hip'],
    },
  ],
};

export const superman: RepProfile = {
  mode: 'reps',
  needs: ['ear', 'shoulder', 'hip'],
  bestView: 'side',
  stances: [{ always: [over('chestDown', 0.5), within('trunkTilt', 55, 115)] }],
  ...byTravel({ joint: 'ear' }, { top: 0.06, bottom: 0.1, full: 0.12 }),
  marks: ['shoulder'],
  travel: [{ joint: 'shoulder', rises: 0.02 }],
  // With the hips rising or the arms underneath it is a push-up.
  unless: [{ joint: 'hip', rises: 0.08 }],
  atFarPoint: [over('elbowsOverShoulders', -0.13)],
  rules: [{ ...LEGS_BEND, limit: 120, view: 'side', viewWithinDeg: 25 }],
};
