import { holding, type Moment, momentAt, type Motion, negative, throughKeys } from '../motion';
import {
  type Arm,
  armTo,
  blend,
  footOn,
  freeLeg,
  moved,
  type Pair,
  pair,
  type Posture,
  SIZE,
  trunkUnder,
} from '../posture';
import { block, crossbar, post, SIDES, tube } from '../props';
import { add, cosDeg, ease, LEFT, lerp, remainder, sinDeg, UP, type Vec } from '../vector';
import { archer, ARCHER_HALF_GRIP_M, armSpan, elbowAngle, hipAngle, STRAIGHT_DEG } from './stances';

const BAR_M = 2.3;
const WRISTS: Vec = [0, BAR_M - 0.06, 0];
const HIGH_BAR = crossbar(BAR_M, 0);

interface Grip {
  readonly halfWidth: number;
  readonly flare: number;
  /** How far the shoulders are behind the bar at the top. */
  readonly clearance: number;
  /** The elbow's angle at the top. */
  readonly topDeg: number;
}
const OVERHAND: Grip = { halfWidth: 0.31, flare: 48, clearance: 0.135, topDeg: 37 };
const UNDERHAND: Grip = { halfWidth: 0.2, flare: 6, clearance: 0.178, topDeg: 37 };
const WIDE: Grip = { halfWidth: 0.43, flare: 68, clearance: 0.12, topDeg: 57 };

function gripping(grip: Grip): Pair<Arm> {
  return pair((side) => armTo(add(WRISTS, LEFT, side * grip.halfWidth), grip.flare, UP));
}

function shouldersBelow(grip: Grip, elbow: number, behind: number): Vec {
  return add(WRISTS, [0, -remainder(armSpan(elbow), grip.halfWidth - SIZE.halfShoulders, behind), -behind]);
}

function pulling(grip: Grip, { phase, travel, form }: Moment): Posture {
  const kick = form.kipping * sinDeg(360 * phase);
  const shoulders = shouldersBelow(grip, lerp(STRAIGHT_DEG, grip.topDeg, travel), grip.clearance * travel);
  const trunk = trunkUnder(shoulders, {
    pitch: -12 * travel - 20 * kick,
    nod: -6 * travel,
    roll: 16 * form.asymmetry * travel,
  });
  const swing = 4 + 12 * travel + 55 * kick;
  const knee = 168 - form.kneesBentDeg - 40 * Math.abs(kick);
  return { trunk, arms: gripping(grip), legs: pair((side) => freeLeg(trunk, side, swing, knee, 35)) };
}

function pullUpWith(grip: Grip): Motion {
  return {
    seconds: 2.8,
    viewDeg: 158,
    phoneDeg: 28,
    stillPhase: 0.45,
    angle: elbowAngle,
    props: HIGH_BAR,
    posture: (moment) => pulling(grip, moment),
  };
}

export const pullUp = pullUpWith(OVERHAND);
export const chinUp: Motion = { ...pullUpWith(UNDERHAND), viewDeg: 56, stillPhase: 0.42 };

export const widePullUp: Motion = { ...pullUpWith(WIDE), viewDeg: 172, stillPhase: 0.34 };

const withKnees = (posture: Posture, swing: number, knee: number): Posture => ({
  ...posture,
  legs: pair((side) => freeLeg(posture.trunk, side, swing, knee, 35)),
});
const pulledTo = (travel: number, grip = OVERHAND): Posture => pulling(grip, { ...momentAt(0), travel });

export const highPullUp: Motion = {
  ...pullUp,
  viewDeg: 126,
  stillPhase: 0.5,
  posture(moment) {
    const { trunk, arms, legs } = pulling(OVERHAND, moment);
    const beyond = ease(moment.travel, 0.6, 1);
    return { ...moved({ trunk, arms, legs }, [0, 0.13 * beyond, -0.03 * beyond]), arms };
  },
};

const JUMP_BOX_M = 0.42;
const ON_JUMP_BOX: Posture = {
  ...pulledTo(0.05),
  legs: pair((side) => footOn([side * 0.11, JUMP_BOX_M, 0])),
};

export const negativePullUp: Motion = {
  ...pullUp,
  ...negative(
    (share, moment) => withKnees(pulling(OVERHAND, { ...moment, travel: 1 - share }), 8, 95),
    [
      [0.68, ON_JUMP_BOX],
      [0.82, ON_JUMP_BOX],
    ],
  ),
  viewDeg: 122,
  props: [...HIGH_BAR, block(-0.2, 0.3, JUMP_BOX_M, 0.6)],
};

const LOW_BAR_M = 1.35;
const toLowBar = (posture: Posture): Posture => moved(posture, [0, LOW_BAR_M - BAR_M, 0]);

export const assistedPullUp: Motion = {
  seconds: 2.8,
  viewDeg: 118,
  stillPhase: 0.28,
  props: crossbar(LOW_BAR_M, 0),
  posture: (moment) => ({
    ...toLowBar(pulling(OVERHAND, moment)),
    legs: pair((side) => footOn([side * 0.14, 0, 0.36], 0, 10)),
  }),
};

export const archerPullUp: Motion = {
  seconds: 3.4,
  viewDeg: 170,
  props: crossbar(BAR_M, 0, 0.8),
  posture({ travel, lead }) {
    const { reachM, asideM } = archer(travel, 0.15);
    const behind = 0.13 * travel;
    const trunk = trunkUnder(add(WRISTS, [lead * asideM, -remainder(reachM, behind), -behind]), {
      pitch: -10 * travel,
    });
    const arms = pair((side) => armTo(add(WRISTS, LEFT, side * ARCHER_HALF_GRIP_M), 25, UP));
    return { trunk, arms, legs: pair((side) => freeLeg(trunk, side, 4 + 10 * travel, 170, 35)) };
  },
};

export const flexedHang = holding(
  122,
  (breath) => withKnees(pulledTo(1 - 0.02 * breath, UNDERHAND), 10, 172),
  HIGH_BAR,
);

export const scapularPull: Motion = {
  seconds: 2.6,
  viewDeg: 164,
  props: HIGH_BAR,
  posture({ travel }) {
    const shrugM = lerp(0.08, -0.02, travel);
    const chest = add(shouldersBelow(OVERHAND, STRAIGHT_DEG, 0.06 * travel), UP, -shrugM);
    const trunk = trunkUnder(chest, { curl: -12 * travel, shrugM });
    return { trunk, arms: gripping(OVERHAND), legs: pair((side) => freeLeg(trunk, side, 3, 172, 35)) };
  },
};

export const deadHang: Motion = {
  seconds: 4,
  viewDeg: 24,
  props: HIGH_BAR,
  posture({ phase, form }) {
    const sway = { ...form, kipping: Math.max(0.04, form.kipping) };
    return pulling(OVERHAND, { phase, travel: form.noLockout, lead: 1, form: sway });
  },
};

export const hangingLegRaise: Motion = {
  seconds: 2.8,
  viewDeg: 52,
  angle: hipAngle,
  props: HIGH_BAR,
  posture({ phase, travel, form }) {
    const kick = form.kipping * sinDeg(360 * phase);
    const trunk = trunkUnder(shouldersBelow(OVERHAND, STRAIGHT_DEG, 0.12 * travel), {
      pitch: -12 * travel - 25 * kick,
      nod: 10 * travel,
    });
    const swing = (side: number): number => 3 + (97 - 15 * form.asymmetry * (1 - side)) * travel + 20 * kick;
    return {
      trunk,
      arms: gripping(OVERHAND),
      legs: pair((side) => freeLeg(trunk, side, swing(side), 177 - form.kneesBentDeg * travel, 45)),
    };
  },
};

export const hangingKneeRaise: Motion = {
  ...hangingLegRaise,
  seconds: 2.4,
  posture: (moment) =>
    hangingLegRaise.posture({
      ...moment,
      travel: 1.1 * moment.travel,
      form: { ...moment.form, kneesBentDeg: 100 },
    }),
};

export const toesToBar: Motion = {
  seconds: 3.4,
  viewDeg: 68,
  stillPhase: 0.44,
  props: HIGH_BAR,
  posture({ travel }) {
    const roll = travel * travel;
    const trunk = trunkUnder(shouldersBelow(OVERHAND, STRAIGHT_DEG, 0.3 * roll), {
      pitch: -58 * roll,
      curl: 22 * roll,
      nod: 14 * roll,
    });
    return {
      trunk,
      arms: gripping(OVERHAND),
      legs: pair((side) => freeLeg(trunk, side, 3 + 171 * travel, 176, lerp(45, 15, travel))),
    };
  },
};

function overBar(shoulders: Vec, pitch: number, legSwing: number, flare: number): Posture {
  const trunk = trunkUnder(add([0, BAR_M, 0], shoulders), { pitch, nod: -pitch / 2 });
  return {
    trunk,
    arms: pair((side) => armTo([side * OVERHAND.halfWidth, BAR_M + 0.045, -0.02], flare, [0, -0.5, 0.8])),
    legs: pair((side) => freeLeg(trunk, side, legSwing, 172, 40)),
  };
}

const TURNED = overBar([0, 0.26, 0.08], 48, 28, 30);
const LOCKED = overBar([0, 0.585, 0.02], 20, 10, 20);

export const straightBarDip: Motion = {
  seconds: 2.8,
  viewDeg: 54,
  stillPhase: 0.36,
  props: crossbar(LOW_BAR_M, 0),
  posture: ({ travel }) => toLowBar(blend(LOCKED, TURNED, 0.85 * travel)),
};

export const muscleUp: Motion = {
  seconds: 4,
  viewDeg: 42,
  stillPhase: 0.4,
  props: HIGH_BAR,
  posture(moment) {
    const hang = pulling(OVERHAND, { ...moment, travel: 0 });
    const high = pulling(OVERHAND, { ...moment, travel: 1 });
    const wayUp = 0.5 - Math.abs(moment.phase - 0.5);
    return throughKeys(
      wayUp,
      hang,
      [0.2, high],
      [0.32, TURNED],
      [0.47, blend(TURNED, LOCKED, Math.min(1, moment.form.depth))],
    );
  },
};

const RUNG_GAP_M = 0.4;
const RUNGS_Z = [-2, -1, 0, 1, 2].map((rung) => rung * RUNG_GAP_M);

/** One hand goes a rung ahead and comes back, so the picture loops in place. */
export const monkeyBars: Motion = {
  seconds: 2.4,
  viewDeg: 64,
  props: [
    ...SIDES.flatMap((side) => [
      post(side * 0.36, -1, BAR_M),
      post(side * 0.36, 1, BAR_M),
      tube(0.026, [side * 0.36, BAR_M, -1], [side * 0.36, BAR_M, 1]),
    ]),
    ...RUNGS_Z.map((z) => tube(0.016, [-0.36, BAR_M, z], [0.36, BAR_M, z])),
  ],
  posture({ phase, lead }) {
    const ahead = ease(phase, 0.05, 0.4) - ease(phase, 0.6, 0.95);
    const reached: Vec = [0, -0.12 * sinDeg(180 * ahead), RUNG_GAP_M * ahead];
    const trunk = trunkUnder(add(WRISTS, [0, -0.5, (RUNG_GAP_M / 2) * ahead]), {
      pitch: -8 * sinDeg(360 * phase),
      twist: -lead * 24 * ahead,
      nod: -12,
    });
    return {
      trunk,
      arms: pair((side) => armTo(add(add(WRISTS, LEFT, side * 0.2), reached, side === lead ? 1 : 0), 30, UP)),
      legs: pair((side) => freeLeg(trunk, side, 14 - side * lead * 11 * (1 - cosDeg(360 * phase)), 125)),
    };
  },
};
