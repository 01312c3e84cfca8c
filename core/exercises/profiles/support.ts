import {
  byTravel,
  type EasierVariant,
  type HoldProfile,
  over,
  type RepProfile,
  type Rule,
  under,
  within,
} from './types';

export const ELBOW = {
  kind: 'limb',
  root: 'shoulder',
  joint: 'elbow',
  end: 'wrist',
  straightFrom: 125,
} as const;

export const UNEVEN_ARMS: Rule = {
  fault: 'symmetry',
  measure: 'shouldersAgainstHands',
  side: 'lowerShoulder',
  limit: 10,
  worst: 22,
  view: 'front',
  marks: ['shoulder'],
};

export const SWINGS: Rule = {
  fault: 'kipping',
  measure: 'thighTilt',
  of: 'range',
  throughout: true,
  limit: 45,
  worst: 80,
  marks: ['hip', 'knee'],
};

export const AT_HIPS = { measure: 'hipLine', view: 'side', marks: ['hip'] } as const;
const SAG: Rule = { ...AT_HIPS, fault: 'hips-sag', of: 'highest', throughout: true, limit: 14, worst: 30 };
const PIKE: Rule = { ...AT_HIPS, fault: 'hips-pike', of: 'lowest', throughout: true, limit: -23, worst: -40 };

const HEAD_DROP: Rule = {
  fault: 'head-drop',
  measure: 'headDrop',
  throughout: true,
  limit: 40,
  worst: 60,
  view: 'side',
  viewWithinDeg: 25,
  marks: ['ear'],
};

export const pushUp: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'elbow'],
  bestView: 'side',
  stances: [
    {
      always: [over('chestDown', 0.25), over('bodyTilt', 35)],
      // With the hips far over the shoulders it is a pike push-up.
      atStart: [under('handsOverShoulders', -0.2), over('shouldersOverHips', -0.28)],
    },
    // On a waist-high bar the body is as steep as in a dip, but the arms reach forward from it.
    {
      always: [over('chestDown', 0.25), over('bodyTilt', 15), over('kneeAngle', 135)],
      atStart: [under('handsOverShoulders', -0.12), under('armsDown', 125), under('trunkTilt', 90)],
    },
  ],
  tracked: ELBOW,
  top: 145,
  bottom: 105,
  full: 90,
  lockout: 155,
  marks: ['elbow'],
  travel: [{ joint: 'shoulder', rises: -0.07, planted: 'wrist' }],
  rules: [SAG, PIKE, HEAD_DROP, UNEVEN_ARMS],
};

export const kneePushUp: RepProfile = {
  ...pushUp,
  rules: [
    { ...SAG, measure: 'kneeLine' },
    { ...PIKE, measure: 'kneeLine', limit: -32, worst: -55 },
    HEAD_DROP,
    UNEVEN_ARMS,
  ],
};

export const ON_KNEES: EasierVariant = {
  variant: 'knee',
  shownBy: [under('kneeClearance', 0.02), under('kneeInProfile', 150)],
  ruledOutBy: [over('kneeClearance', 0.05), over('kneeInProfile', 155)],
  near: 'start',
};

export const dip: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'elbow', 'wrist'],
  stances: [
    {
      always: [under('trunkTilt', 65), under('forearmTilt', 70), under('thighSplit', 45)],
      atStart: [under('handsOverShoulders', -0.2)],
    },
  ],
  tracked: ELBOW,
  top: 145,
  bottom: 110,
  full: 95,
  lockout: 155,
  marks: ['elbow'],
  travel: [{ joint: 'shoulder', rises: -0.07, planted: 'wrist' }],
  // Hands that sink with the body hold nothing.
  unless: [{ joint: 'wrist', rises: -0.22 }],
  rules: [
    SWINGS,
    {
      fault: 'back-angle',
      measure: 'trunkTilt',
      limit: 45,
      worst: 60,
      view: 'side',
      marks: ['shoulder', 'hip'],
    },
    UNEVEN_ARMS,
  ],
};

/** The time is taken between the thresholds, which a lowering of three seconds passes in under two. */
export const LOWERS_FOR_S = 1.2;

export const negativePushUp: RepProfile = {
  ...pushUp,
  top: 155,
  lockout: undefined,
  lowersFor: LOWERS_FOR_S,
  rules: [{ ...SAG, of: 'mean' }, UNEVEN_ARMS],
};
export const negativeDip: RepProfile = {
  ...dip,
  top: 155,
  lockout: undefined,
  lowersFor: LOWERS_FOR_S,
  rules: [UNEVEN_ARMS],
};

export const pikePushUp: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'wrist', 'hip', 'knee'],
  bestView: 'side',
  stances: [
    {
      always: [over('trunkTilt', 105), under('hipAngle', 150), under('handsOverShoulders', -0.05)],
      atStart: [under('handsOverShoulders', -0.3), over('trunkTilt', 115), under('shouldersOverHips', -0.2)],
    },
  ],
  // The head hides the elbows.
  ...byTravel({ measure: 'armReach' }, { top: -0.045, bottom: -0.09, full: -0.125 }),
  marks: ['elbow'],
  travel: [{ joint: 'shoulder', rises: -0.04, planted: 'wrist' }],
  rules: [
    { fault: 'hips-sag', measure: 'trunkSlope', limit: 30, worst: 15, view: 'side', marks: ['hip'] },
    UNEVEN_ARMS,
  ],
};

export const mountainClimber: RepProfile = {
  mode: 'reps',
  needs: ['shoulder', 'hip', 'knee'],
  bestView: 'side',
  stances: [{ always: [over('chestDown', 0.5), over('bodyTilt', 45), under('elbowsOverShoulders', -0.1)] }],
  tracked: { kind: 'absolute', measure: 'moreBentHip' },
  alternates: { swing: 20 },
  top: 130,
  bottom: 110,
  full: 92,
  marks: ['knee'],
  travel: [],
  reaches: [over('hipGap', 25)],
  rules: [{ fault: 'hips-pike', measure: 'trunkSlope', limit: 18, worst: 35, view: 'side', marks: ['hip'] }],
};

/** The hips fold in a bench dip, so that is no kip. */
export const benchDip: RepProfile = {
  ...dip,
  rules: dip.rules
    .filter((rule) => rule !== SWINGS)
    .map((rule) => (rule === UNEVEN_ARMS ? rule : { ...rule, limit: 25, worst: 45 })),
};

/** On bars the thighs hang under the hips. From a bench they reach forward to feet not far under the hands. */
export const ON_BENCH: EasierVariant = {
  variant: 'bench',
  shownBy: [over('thighTilt', 50), within('handsOverAnkles', 0.1, 0.65)],
  ruledOutBy: [under('thighTilt', 30)],
  near: 'far-point',
};

const PLANK_LINE = { ...AT_HIPS, measure: 'plankLine' } as const;

const ON_ARMS = [
  within('bodyTilt', 60, 115),
  over('chestDown', 0.4),
  under('elbowsOverShoulders', -0.1),
  // Hips folded this far are a pike push-up's.
  over('hipAngle', 100),
  under('hipGap', 40),
  over('kneeAngle', 120),
];
/** Arms that lie along the ground carry nothing. */
const ARMS_UNDER = under('upperArmTilt', 42);

export const plank: HoldProfile = {
  mode: 'hold',
  needs: ['shoulder', 'hip', 'knee'],
  bestView: 'side',
  // A knee on the floor is both bent and low. A sagging plank's is only low, and a misread one only bent.
  stances: [
    { always: [...ON_ARMS, ARMS_UNDER, over('kneeInProfile', 150)] },
    { always: [...ON_ARMS, ARMS_UNDER, over('kneeClearance', 0.04)] },
    // High hips push the shoulders back behind the elbows.
    { always: [...ON_ARMS, under('hipAngle', 145), over('kneeInProfile', 150)] },
  ],
  still: 'shoulder',
  rules: [
    { ...PLANK_LINE, fault: 'hips-sag', limit: 15, worst: 25, stops: true },
    { ...PLANK_LINE, fault: 'hips-pike', limit: -15, worst: -25, stops: true },
    { ...HEAD_DROP, limit: 45 },
  ],
};
