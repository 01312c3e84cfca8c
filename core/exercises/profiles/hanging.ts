import { ELBOW, SWINGS } from './support';
import { type HoldProfile, over, type RepProfile, under } from './types';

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
