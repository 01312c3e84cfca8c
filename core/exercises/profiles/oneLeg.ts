import { backWithin, LEANS_ASIDE, ON_FEET, UPRIGHT } from './legs';
import { byTravel, over, type RepProfile, type Rule, under } from './types';

export const NOT_TALL: Rule = {
  fault: 'not-tall',
  measure: 'straighterKnee',
  of: 'highest',
  limit: 145,
  worst: 115,
  marks: ['hip', 'knee'],
};

export const stepUp: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee', 'ankle'],
  bestView: 'side',
  stances: [{ always: ON_FEET }],
  ...byTravel({ joint: 'ankle', lower: true }, { top: 0.07, bottom: 0.14, full: 0.15 }),
  setsOff: [
    over('stride', 35),
    over('footGap', 0.1),
    over('straighterKnee', 135),
    over('hipsOverLowerFoot', 0.55),
    under('handsOverShoulders', 0.25),
  ],
  shortestMs: 500,
  marks: ['ankle'],
  travel: [{ joint: 'hip', rises: 0.06 }],
  side: 'frontLeg',
  rules: [NOT_TALL, backWithin(50)],
};

// On one leg the model's knee angles are noisy and it swaps the legs, so the hips are followed.
export const bulgarianSplitSquat: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee', 'ankle'],
  bestView: 'side',
  stances: [{ always: ON_FEET, atStart: [...UPRIGHT, over('hipsOverLowerFoot', 0.5)] }],
  ...byTravel({ measure: 'hipsOverLowerFoot' }, { top: -0.07, bottom: -0.15, full: -0.25 }),
  setsOff: [over('footGap', 0.25), under('rearFoot', -0.2)],
  marks: ['hip', 'knee'],
  travel: [{ joint: 'hip', rises: -0.05 }],
  side: 'lowerFoot',
  rules: [backWithin(50), { ...LEANS_ASIDE, limit: 16, worst: 30 }],
};

export const pistolSquat: RepProfile = {
  ...bulgarianSplitSquat,
  ...byTravel({ measure: 'hipsOverLowerFoot' }, { top: -0.12, bottom: -0.28, full: -0.42 }),
  // One foot reaches out in front, and the other is not left behind as in a lunge.
  setsOff: undefined,
  shows: [over('footSplit', 0.22), over('frontFoot', 0.5)],
  atFarPoint: [over('rearFoot', -0.1)],
  side: 'moreBentKnee',
  rules: [{ ...LEANS_ASIDE, limit: 25, worst: 40 }],
};

export const benchPistol: RepProfile = {
  ...pistolSquat,
  ...byTravel({ measure: 'hipsOverLowerFoot' }, { top: -0.07, bottom: -0.18, full: -0.26 }),
};

const STANDS_STRAIGHT = [
  under('kneeGap', 0.15),
  under('trunkTilt', 45),
  over('straighterKnee', 140),
  over('hipsOverLowerFoot', 0.55),
  under('handsOverShoulders', 0.3),
];

export const calfRaise: RepProfile = {
  mode: 'reps',
  needs: ['hip', 'knee', 'ankle'],
  stances: [
    { always: [...STANDS_STRAIGHT, under('feetApart', 0.45)] },
    { always: [...STANDS_STRAIGHT, over('footGap', 0.2)] },
  ],
  // The feet are too small in the picture to measure, but the whole body rides on them.
  ...byTravel({ joint: 'hip' }, { top: 0.018, bottom: 0.035, full: 0.045 }),
  onTheSpot: true,
  shortestMs: 500,
  marks: ['ankle'],
  travel: [{ joint: 'ankle', rises: 0.015 }],
  unless: [
    { joint: 'hip', rises: 0.2 },
    { measure: 'straighterKnee', grows: 15 },
    { measure: 'hipsOverLowerFoot', grows: 0.06 },
  ],
  rules: [backWithin(22)],
};

export const oneLegCalfRaise: RepProfile = {
  ...calfRaise,
  side: 'lowerFoot',
};
