import { holding, type Motion } from '../motion';
import { armTo, freeLeg, pair, SIZE, trunkUnder } from '../posture';
import { crossbar } from '../props';
import { add, LEFT, remainder, type Vec } from '../vector';
import { armSpan, isTucked, STRAIGHT_DEG, type Tuck } from './stances';

const BAR_M = 1.75;
const BAR = crossbar(BAR_M, 0, 0.7);
const WRISTS: Vec = [0, BAR_M - 0.06, 0];
const HALF_GRIP_M = 0.24;
const GRIP = pair((side) => armTo(add(WRISTS, LEFT, side * HALF_GRIP_M)));

/** The body's weight hangs under the bar, so a longer body puts the shoulders further from it. */
const SHOULDERS_OUT_M: Record<Tuck, number> = { both: 0.22, one: 0.32, none: 0.4 };

const hungAt = (aheadM: number): Vec =>
  add(WRISTS, [0, -remainder(armSpan(STRAIGHT_DEG), HALF_GRIP_M - SIZE.halfShoulders, aheadM), aheadM]);

export function frontLever(tuck: Tuck): Motion {
  return holding(
    74,
    (breath) => {
      const curl = tuck === 'both' ? 18 : 0;
      const trunk = trunkUnder(hungAt(-SHOULDERS_OUT_M[tuck]), {
        pitch: -90 - curl / 2 + 2 * breath,
        curl,
        nod: 10,
      });
      const legs = pair((side) =>
        isTucked(tuck, side)
          ? freeLeg(trunk, side, 205, 50, 55)
          : freeLeg(trunk, side, 90 - 2 * breath, 178, 55),
      );
      return { trunk, arms: GRIP, legs };
    },
    BAR,
  );
}

export function backLever(tuck: Tuck): Motion {
  return holding(
    80,
    (breath) => {
      const curl = tuck === 'both' ? 18 : 0;
      const trunk = trunkUnder(hungAt(SHOULDERS_OUT_M[tuck]), {
        pitch: 90 - curl / 2 - 2 * breath,
        curl,
        nod: -18,
      });
      const legs = pair((side) =>
        isTucked(tuck, side)
          ? freeLeg(trunk, side, 28, 45, 55)
          : freeLeg(trunk, side, -90 + 2 * breath, 178, 55),
      );
      return { trunk, arms: GRIP, legs };
    },
    BAR,
  );
}

export const germanHang = holding(
  80,
  (breath) => {
    const trunk = trunkUnder(hungAt(0.2), { pitch: 50 - 3 * breath, curl: 8, nod: -20 });
    return { trunk, arms: GRIP, legs: pair((side) => freeLeg(trunk, side, 22, 80, 45)) };
  },
  BAR,
);
