import { expect, it } from 'vitest';
import { replay } from '../coach/recording';
import { CAMERA_EXERCISE_IDS, modeOf, cameraVariantsOf } from '../exercises/ids';
import { cameraFor } from './camera';
import { framesOf } from './film';
import { motionOf } from './motions';
import { freeze, getInto, getOutOf, hold, placed, reps, rest, sequence, swingArms } from './scenes';

const movements = CAMERA_EXERCISE_IDS.flatMap((exerciseId) =>
  cameraVariantsOf(exerciseId).map((variant) => ({ exerciseId, variant })),
);

// The figure teaches this very motion, so an athlete who copies it must not be corrected.
it.each(movements)('the coach finds no fault with $exerciseId ($variant) as it is drawn', (movement) => {
  const motion = motionOf(movement.exerciseId, movement.variant);
  const isHold = modeOf(movement.exerciseId) === 'hold';
  const work = isHold ? hold(motion, 8) : sequence([rest(motion, 2), reps(motion, 3)]);
  // Sliding down a wall is already part of the hold, so it is kept short.
  const seconds = isHold ? 1 : 2.5;
  const afterwards = motion.strideM ? freeze(work, 1) : getOutOf(motion, seconds);
  const warmUp = placed(swingArms(3.2), { at: [0, 0, -(motion.strideM ?? 0)] });
  const scenes = [warmUp, getInto(motion, seconds), work, afterwards];

  const result = replay(framesOf(scenes, cameraFor(motion), { fps: 15 }), movement);
  if (isHold) expect(Math.abs(result.holdSeconds - 8)).toBeLessThan(1.5);
  else expect(result.reps).toBe(3);
  expect(result.repLog.filter((rep) => rep.counted).flatMap((rep) => rep.faults)).toEqual([]);
  expect(result.formScore).toBeGreaterThanOrEqual(95);
});
