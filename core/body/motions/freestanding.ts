import type { Motion } from '../motion';
import { footOn, freeArm, freeLeg, pair, trunkAt } from '../posture';
import { crossbar, post, tube } from '../props';
import { add, between, cosDeg, LEFT, lerp, ORIGIN, sinDeg, type Vec } from '../vector';
import { pelvisOver, standing, STRAIGHT_DEG } from './stances';

export const deadlift: Motion = {
  seconds: 3.2,
  viewDeg: 58,
  stillPhase: 0.36,
  posture({ travel }) {
    const legs = pair((side) => footOn([side * 0.15, 0, 0], 0, 8));
    const pelvis = pelvisOver(legs[0], lerp(STRAIGHT_DEG, 104, travel), -0.27 * travel);
    const trunk = trunkAt(pelvis, { pitch: 66 * travel, nod: -22 * travel });
    return { trunk, legs, arms: pair((side) => freeArm(trunk, side, lerp(16, 2, travel), 176, 8)) };
  },
  held({ arms }) {
    const middle = add(between(arms[0].index, arms[1].index), [0, -0.05, 0.02]);
    return [tube(0.075, add(middle, LEFT, -0.62), add(middle, LEFT, 0.62))];
  },
};

const ROPE_ANCHOR: Vec = [0, 0.1, 1.7];
const ROPE_POINTS = 24;
const ropePhase = (phase: number, side: number): number => 360 * phase + (side === 1 ? 0 : 180);

export const battleRopes: Motion = {
  seconds: 0.8,
  viewDeg: 66,
  stillPhase: 0.2,
  props: [post(0, ROPE_ANCHOR[2], 0.45)],
  posture({ phase }) {
    const { trunk } = standing(ORIGIN, 0.55);
    return {
      trunk,
      legs: pair((side) => footOn([side * 0.22, 0, 0], 0, 14)),
      arms: pair((side) => freeArm(trunk, side, 18 + 26 * sinDeg(ropePhase(phase, side)), 118)),
    };
  },
  held: ({ arms }, { phase }) =>
    arms.map((arm, index) => {
      const points = Array.from({ length: ROPE_POINTS + 1 }, (_, step) => {
        const share = step / ROPE_POINTS;
        const wave = sinDeg(ropePhase(phase, index === 0 ? 1 : -1) - 720 * share) - 1;
        return add(between(arm.index, ROPE_ANCHOR, share), [0, 0.13 * wave * sinDeg(180 * share), 0]);
      });
      return tube(0.018, ...points);
    }),
};

export const stretch: Motion = {
  seconds: 5,
  viewDeg: 70,
  props: crossbar(0.74, 0.68, 0.45),
  posture({ phase }) {
    const planted = footOn([-0.1, 0, -0.14]);
    const reach = (1 - cosDeg(360 * phase)) / 2;
    const trunk = trunkAt(pelvisOver(planted, 172, -0.16), { pitch: 14 + 16 * reach, curl: 10 + 14 * reach });
    const raised = freeLeg(trunk, 1, 83, 176, 0);
    return {
      trunk,
      legs: [raised, planted],
      arms: pair((side) => freeArm(trunk, side, 22 + 22 * reach, 160, side === 1 ? -5 : -22)),
    };
  },
};
