import { holding, type Motion, negative, postureAt } from '../motion';
import { armTo, footOn, freeLeg, pair, type Posture, trunkUnder } from '../posture';
import { block, parallelBars } from '../props';
import { add, FORWARD, LEFT, lerp, sinDeg, type Vec } from '../vector';
import { elbowAngle, isTucked, PALM_M, shouldersOver, STRAIGHT_DEG, type Tuck } from './stances';

const DIP_HALF_GRIP_M = 0.27;

export const dip: Motion = {
  seconds: 2.4,
  viewDeg: 58,
  stillPhase: 0.36,
  angle: elbowAngle,
  props: parallelBars(1.15, DIP_HALF_GRIP_M),
  posture({ phase, travel, form }) {
    const wrists: Vec = [0, 1.2, 0];
    const shoulders = shouldersOver(
      wrists,
      DIP_HALF_GRIP_M,
      lerp(STRAIGHT_DEG, 76, travel),
      lerp(0.03, 0.17, travel),
    );
    const kick = form.kipping * sinDeg(360 * phase);
    const trunk = trunkUnder(shoulders, {
      pitch: 8 + (20 + form.leanDeg) * travel - 12 * kick,
      nod: -16 * travel,
      roll: 16 * form.asymmetry * travel,
    });
    return {
      trunk,
      legs: pair((side) => freeLeg(trunk, side, 8 + 45 * kick, 100)),
      arms: pair((side) => armTo(add(wrists, LEFT, side * DIP_HALF_GRIP_M), 12, [0, -0.5, 0.5])),
    };
  },
};

export const benchDip: Motion = {
  seconds: 2.2,
  viewDeg: 62,
  stillPhase: 0.4,
  angle: elbowAngle,
  props: [block(-0.8, -0.4, 0.45, 0.9)],
  posture({ travel, form }) {
    const wrists: Vec = [0, 0.45 + PALM_M, -0.46];
    const shoulders = shouldersOver(wrists, 0.23, lerp(STRAIGHT_DEG, 80, travel), lerp(0.1, 0.19, travel));
    return {
      trunk: trunkUnder(shoulders, {
        pitch: lerp(-10, form.leanDeg, travel),
        roll: 16 * form.asymmetry * travel,
      }),
      legs: pair((side) => footOn([side * 0.12, 0, 0.38])),
      arms: pair((side) => armTo(add(wrists, LEFT, side * 0.23), 8, FORWARD)),
    };
  },
};

const STEP_M = 0.28;
const onStep = (posture: Posture): Posture => ({
  ...posture,
  legs: pair((side) => footOn([side * 0.1, STEP_M, -0.12], 30)),
});

export const negativeDip: Motion = {
  ...dip,
  ...negative(
    (travel, moment) => dip.posture({ ...moment, travel }),
    [
      [0.65, onStep(postureAt(dip, 0.5))],
      [0.88, onStep(postureAt(dip, 0.1))],
    ],
  ),
  props: [...parallelBars(1.15, DIP_HALF_GRIP_M), block(-0.25, 0.2, STEP_M, 0.4)],
};

export const supportHold = holding(
  52,
  (breath) => {
    const top = postureAt(dip, 0);
    return { ...top, legs: pair((side) => freeLeg(top.trunk, side, 4 + 2 * breath, 177, 50)) };
  },
  dip.props,
);

const LOW_BARS = parallelBars(0.55, DIP_HALF_GRIP_M);
const LOW_WRISTS: Vec = [0, 0.6, -0.15];
const ON_LOW_BARS = pair((side) => armTo(add(LOW_WRISTS, LEFT, side * DIP_HALF_GRIP_M), 0, [0, -0.5, 0.5]));

export function lSit(tuck: Tuck): Motion {
  return holding(
    62,
    (breath, form) => {
      const shoulders = shouldersOver(LOW_WRISTS, DIP_HALF_GRIP_M, STRAIGHT_DEG - 60 * form.noLockout, 0);
      const trunk = trunkUnder(shoulders, { pitch: 2, curl: 8, nod: -8 });
      const swing = 95 * form.depth - 3 * breath;
      return {
        trunk,
        arms: ON_LOW_BARS,
        legs: pair((side) =>
          isTucked(tuck, side)
            ? freeLeg(trunk, side, swing + 25, 55, 55)
            : freeLeg(trunk, side, swing, 178 - form.kneesBentDeg, 55),
        ),
      };
    },
    LOW_BARS,
  );
}

export const tuckPlanche = holding(
  66,
  (breath) => {
    const trunk = trunkUnder(shouldersOver(LOW_WRISTS, DIP_HALF_GRIP_M, STRAIGHT_DEG, 0.25), {
      pitch: 76 + 2 * breath,
      curl: 22,
      nod: -30,
    });
    return { trunk, arms: ON_LOW_BARS, legs: pair((side) => freeLeg(trunk, side, 48, 34, 60)) };
  },
  LOW_BARS,
);
