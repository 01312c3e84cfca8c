import { LEGS_BEND } from './trunk';
import { type HoldProfile, over, under, within } from './types';

const SIDE_LINE = { measure: 'hipLine', view: 'front', viewWithinDeg: 55, marks: ['hip'] } as const;

export const sidePlank: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'hip', 'knee'],
  bestView: 'front',
  stances: [
    {
      always: [
        over('shoulderRoll', 40),
        within('bodyTilt', 45, 100),
        over('shouldersOverLowerElbow', 0.2),
        over('hipAngle', 130),
      ],
    },
  ],
  still: 'shoulder',
  rules: [
    { ...SIDE_LINE, fault: 'hips-sag', limit: 15, worst: 25, stops: true },
    { ...SIDE_LINE, fault: 'hips-pike', limit: -25, worst: -40 },
    { fault: 'chest-turned', measure: 'shoulderRoll', limit: 50, worst: 40, marks: ['shoulder'] },
  ],
};

export const lSit: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'wrist', 'hip', 'knee'],
  bestView: 'side',
  stances: [
    {
      always: [
        under('trunkTilt', 45),
        // Sitting on the ground reads about 110°, with the hips down at the hands.
        under('hipAngle', 101),
        within('hipsOverHands', 0.02, 0.25),
        within('thighTilt', 60, 135),
        over('kneeAngle', 115),
        over('elbowAngle', 135),
        under('handsOverShoulders', -0.35),
      ],
    },
  ],
  still: 'shoulder',
  rules: [
    { ...LEGS_BEND, limit: 138, worst: 115 },
    { fault: 'legs-low', measure: 'legDrop', limit: 20, worst: 30, marks: ['knee', 'ankle'] },
  ],
};

export const hollowHold: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'hip', 'knee', 'ankle'],
  bestView: 'side',
  stances: [
    {
      always: [
        under('chestDown', -0.6),
        // Feet that are merely further from the phone look higher too, but leave the body's line straight.
        under('hipsOverAnkles', 0),
        over('hipLine', 5),
        under('thighTilt', 160),
        over('kneeAngle', 120),
        under('handsOverShoulders', 0.6),
      ],
    },
  ],
  still: 'ankle',
  rules: [
    {
      fault: 'shoulders-down',
      measure: 'spineTilt',
      limit: 86,
      worst: 95,
      view: 'side',
      marks: ['shoulder'],
    },
    { fault: 'legs-high', measure: 'legLift', limit: 50, worst: 70, marks: ['ankle'] },
    { ...LEGS_BEND, limit: 140, worst: 120 },
  ],
};

export const handstand: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'hip', 'knee'],
  stances: [
    {
      always: [
        over('trunkTilt', 135),
        over('tiltOverKnees', 135),
        under('handsOverShoulders', -0.2),
        over('kneesOverHips', 0.1),
      ],
    },
  ],
  still: 'shoulder',
  rules: [
    { fault: 'lockout', measure: 'elbowAngle', limit: 132, worst: 110, marks: ['elbow'] },
    { fault: 'body-line', measure: 'hipAngle', limit: 148, worst: 125, view: 'side', marks: ['hip'] },
    { ...LEGS_BEND, limit: 135, worst: 100 },
  ],
};
