import { AT_HIPS, ELBOW, LOWERS_FOR_S, SWINGS, UNEVEN_ARMS } from './support';
import { byTravel, type HoldProfile, over, type RepProfile, under } from './types';

export const pullUp: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'elbow'],
  stances: [
    {
      always: [over('handsOverShoulders', -0.25)],
      atStart: [over('handsOverShoulders', 0.2), over('elbowsOverShoulders', 0)],
    },
  ],
  tracked: { ...ELBOW, hangs: true },
  top: 135,
  bottom: 90,
  full: 75,
  lockout: 150,
  marks: ['elbow'],
  travel: [{ joint: 'shoulder', rises: 0.1, planted: 'wrist' }],
  // With the body out level it is a row.
  atFarPoint: [under('tiltOverKnees', 60)],
  mayLetGo: true,
  rules: [
    {
      fault: 'chin-under-bar',
      measure: 'mouthOverHands',
      of: 'highest',
      throughout: true,
      limit: -0.05,
      worst: -0.2,
      unit: 'cm',
      marks: ['mouth'],
    },
    SWINGS,
  ],
};

export const negativePullUp: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'elbow', 'wrist'],
  stances: [
    {
      always: [over('handsOverShoulders', -0.25), under('trunkTilt', 50)],
      atStart: [under('elbowsOverShoulders', 0.03)],
    },
  ],
  ...byTravel({ measure: 'handsOverShoulders', from: 0 }, { top: 0.18, bottom: 0.29, full: 0.32 }),
  lowersFor: LOWERS_FOR_S,
  marks: ['elbow'],
  travel: [{ joint: 'shoulder', rises: -0.08, planted: 'wrist' }],
  rules: [UNEVEN_ARMS],
};

export const muscleUp: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'wrist'],
  stances: [{ always: [under('trunkTilt', 85)] }],
  // From a hang, with the hands 0.45 m over the shoulders, to a support with them nearly as far under.
  ...byTravel({ measure: 'handsOverShoulders', from: 0.45 }, { top: -0.4, bottom: -0.75, full: -0.9 }),
  marks: ['elbow'],
  // Arms that are only lowered leave the shoulders where they were.
  travel: [
    { joint: 'shoulder', rises: 0.15, planted: 'wrist' },
    { joint: 'shoulder', rises: 0.25 },
  ],
  setsOff: [over('handsOverShoulders', 0.22), over('elbowAngle', 120)],
  setsOffMs: 4000,
  shows: [under('elbowAngle', 130)],
  mayLetGo: true,
  rules: [
    {
      fault: 'symmetry',
      measure: 'elbowGap',
      of: 'highest',
      throughout: true,
      limit: 0.22,
      worst: 0.4,
      unit: 'cm',
      view: 'front',
      marks: ['elbow'],
    },
    { ...SWINGS, limit: 70, worst: 110 },
  ],
};

export const row: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'wrist', 'hip'],
  bestView: 'side',
  stances: [
    {
      always: [under('chestDown', 0.15), over('handsOverShoulders', -0.3)],
      // With the arms overhead, and not in front of the chest, it is a pull-up.
      atStart: [
        over('trunkTilt', 30),
        over('armsDown', 62),
        under('chestDown', -0.15),
        over('handsOverShoulders', 0.1),
        over('armReach', 0.28),
      ],
    },
  ],
  ...byTravel({ measure: 'armReach' }, { top: -0.06, bottom: -0.13, full: -0.19 }),
  marks: ['elbow'],
  travel: [
    { joint: 'shoulder', rises: 0.05, planted: 'wrist' },
    { measure: 'trunkTilt', grows: -5 },
  ],
  // With the hips left behind it is a sit-up.
  atFarPoint: [over('hipAngle', 115)],
  rules: [
    { ...AT_HIPS, fault: 'hips-sag', measure: 'kneeLine', limit: 32, worst: 50 },
    { ...UNEVEN_ARMS, limit: 15, worst: 28 },
  ],
};

export const deadHang: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'elbow', 'wrist'],
  stances: [
    {
      always: [
        over('handsOverShoulders', 0.2),
        over('elbowsOverShoulders', 0.05),
        under('armsDown', 50),
        under('trunkTilt', 40),
        under('hangTilt', 14),
        under('feetApart', 0.45),
      ],
    },
  ],
  still: 'wrist',
  rules: [
    {
      fault: 'lockout',
      measure: 'elbowAngle',
      limit: 120,
      worst: 100,
      marks: ['elbow'],
      stops: true,
    },
    { fault: 'lockout', measure: 'elbowAngle', limit: 140, worst: 120, marks: ['elbow'] },
    { ...SWINGS, measure: 'bodyTilt', limit: 20, worst: 35 },
  ],
};
