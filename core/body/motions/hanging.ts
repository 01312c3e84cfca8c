import { type Moment, type Motion, throughKeys } from '../motion';
import { type Arm, armTo, freeLeg, type Pair, pair, type Posture, SIZE, trunkUnder } from '../posture';
import { crossbar, post, SIDES, tube } from '../props';
import { add, cosDeg, ease, LEFT, lerp, remainder, sinDeg, UP, type Vec } from '../vector';
import { armSpan, bridge, elbowAngle, hipAngle, STRAIGHT_DEG } from './stances';

const BAR_M = 2.3;
const WRISTS: Vec = [0, BAR_M - 0.06, 0];
const HIGH_BAR = crossbar(BAR_M, 0);

interface Grip {
  readonly halfWidth: number;
  readonly flare: number;
  /** How far the shoulders are behind the bar at the top. */
  readonly clearance: number;
}
const OVERHAND: Grip = { halfWidth: 0.31, flare: 48, clearance: 0.135 };
const UNDERHAND: Grip = { halfWidth: 0.2, flare: 6, clearance: 0.178 };

function gripping(grip: Grip): Pair<Arm> {
  return pair((side) => armTo(add(WRISTS, LEFT, side * grip.halfWidth), grip.flare, UP));
}

function shouldersBelow(grip: Grip, elbow: number, behind: number): Vec {
  return add(WRISTS, [0, -remainder(armSpan(elbow), grip.halfWidth - SIZE.halfShoulders, behind), -behind]);
}

function pulling(grip: Grip, { phase, travel, form }: Moment): Posture {
  const kick = form.kipping * sinDeg(360 * phase);
  const shoulders = shouldersBelow(grip, lerp(STRAIGHT_DEG, 37, travel), grip.clearance * travel);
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

function overBar(shoulders: Vec, pitch: number, legSwing: number, flare: number): Posture {
  const trunk = trunkUnder(add([0, BAR_M, 0], shoulders), { pitch, nod: -pitch / 2 });
  return {
    trunk,
    arms: pair((side) => armTo([side * OVERHAND.halfWidth, BAR_M + 0.045, -0.02], flare, [0, -0.5, 0.8])),
    legs: pair((side) => freeLeg(trunk, side, legSwing, 172, 40)),
  };
}

export const muscleUp: Motion = {
  seconds: 4,
  viewDeg: 42,
  stillPhase: 0.4,
  props: HIGH_BAR,
  posture(moment) {
    const hang = pulling(OVERHAND, { ...moment, travel: 0 });
    const high = pulling(OVERHAND, { ...moment, travel: 1 });
    const turned = overBar([0, 0.26, 0.08], 48, 28, 30);
    const locked = overBar([0, 0.585, 0.02], 20, 10, 20);
    const wayUp = 0.5 - Math.abs(moment.phase - 0.5);
    return throughKeys(wayUp, hang, [0.2, high], [0.32, turned], [0.47, locked]);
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

export const row: Motion = {
  seconds: 2.4,
  viewDeg: 62,
  stillPhase: 0.34,
  props: crossbar(1.05, -0.42, 1.05),
  posture({ travel }) {
    const wrists: Vec = [0, 0.99, -0.41];
    const heels: Vec = [0, 0.085, 0.68];
    const reachM = remainder(armSpan(lerp(STRAIGHT_DEG, 52, travel)), 0.1);
    return {
      trunk: { ...bridge({ pivot: heels, support: wrists, reachM }), nod: 10 },
      arms: pair((side) => armTo(add(wrists, LEFT, side * 0.29), 32)),
      legs: pair((side) => ({ ankle: add(heels, LEFT, side * SIZE.halfHips), flare: 0, footPitch: -45 })),
    };
  },
};
