import { ELBOW, SWINGS, UNEVEN_ARMS } from './support';
import { type HoldProfile, over, type RepProfile, type Rule, under } from './types';

/** Seen from below, perspective tips the bar against the shoulders unless the phone faces it squarely. */
const UNEVEN_HANG: Rule = { ...UNEVEN_ARMS, viewWithinDeg: 20 };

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
  rules: [
    {
      fault: 'chin-under-bar',
      measure: 'mouthOverHands',
      of: 'highest',
      throughout: true,
      limit: 0,
      worst: -0.12,
      points: 30,
      marks: ['mouth'],
    },
    SWINGS,
    UNEVEN_HANG,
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
      points: 30,
      marks: ['elbow'],
      stops: true,
    },
    { fault: 'lockout', measure: 'elbowAngle', limit: 140, worst: 120, points: 30, marks: ['elbow'] },
    { ...SWINGS, measure: 'bodyTilt', limit: 20, worst: 35 },
    UNEVEN_HANG,
  ],
};
