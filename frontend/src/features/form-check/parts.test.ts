import { filmSet } from '@ows/core/body/film';
import { replay } from '@ows/core/coach/recording';
import { MOVEMENTS } from '@ows/core/exercises/catalogue';
import { isCameraMovement } from '@ows/core/exercises/ids';
import { Joint } from '@ows/core/pose/joints';
import { parseAmount } from '@ows/core/workouts/sets';
import { findingsOf } from '@ows/core/review/findings';
import { demoFrames } from './demo/script';
import { readLink } from './link';
import { NO_PATH, skeletonPaths } from './live/skeletonPaths';
import { faultWords } from './words';

/** From the side, only their range is judged. */
const RANGE_ONLY = ['sit-up', 'crunch', 'burpee'];

test.each(MOVEMENTS.filter(isCameraMovement))(
  'the demo of $exerciseId, $variant has work to count and a fault to catch',
  ({ exerciseId, variant }) => {
    const result = replay(demoFrames(exerciseId, variant), { exerciseId, variant });
    expect(result.reps + result.holdSeconds).toBeGreaterThanOrEqual(4);
    const repLog = result.repLog.filter(({ counted }) => counted || RANGE_ONLY.includes(exerciseId));
    expect(findingsOf([{ ...result, repLog, exerciseId }])).not.toEqual([]);
  },
);

describe('the skeleton', () => {
  const facing = (camera: object) =>
    filmSet('squat', { amount: 1, fps: 1, camera: { yawDeg: 0, ...camera } })[0];
  function markX(frame, view, mirrored: boolean) {
    const { marks } = skeletonPaths(frame, [Joint.leftKnee], view, mirrored);
    const [, left, radius] = /^M(\S+) [\d.]+A(\S+)/.exec(marks);
    return Number(left) + Number(radius);
  }

  test.each([
    ['portrait', { width: 720, height: 1280 }],
    ['landscape', { width: 1280, height: 720 }],
  ])('marks the left knee on the left of a %s mirror, and on the right of the back camera', (_, picture) => {
    const view = { width: 400, height: 300 };
    const frame = facing(picture);
    expect(markX(frame, view, true)).toBeLessThan(200);
    expect(markX(frame, view, false) + markX(frame, view, true)).toBeCloseTo(400, 0);
  });

  test('leaves out joints that are guessed outside the picture', () => {
    const frame = facing({});
    const landmarks = frame.landmarks.map(([x, y, z]) => [x, y + 1, z, 1]);
    expect(skeletonPaths({ ...frame, landmarks }, [Joint.leftKnee], frame, false)).toEqual({
      bones: NO_PATH,
      marks: NO_PATH,
    });
  });
});

test("an exercise's own words come before the general ones", () => {
  expect(faultWords('depth', 'cue', 'push-up')).toBe('Chest lower');
  expect(faultWords('depth', 'cue', 'squat')).toBe('Go lower');
});

test('a link is read whatever its case, and its nonsense is named', () => {
  expect(readLink({ exercise: 'Push-Up', variant: 'KNEE', target: '12', weightKg: '-2.5' })).toEqual({
    exerciseId: 'push-up',
    variant: 'knee',
    target: 12,
    weightKg: -2.5,
    demo: false,
  });
  expect(readLink({ exercise: 'squat', demo: '' })).toMatchObject({ demo: true });
  expect(readLink({ exercise: 'own:reps:Sandbag Carry' })).toMatchObject({
    exerciseId: 'own:reps:Sandbag Carry',
  });
  expect(readLink({ exercise: 'yoga' })).toBe('exercise');
  expect(readLink({ exercise: 'squat', variant: 'knee' })).toBe('variant');
  for (const target of ['-1', '1.5', 'ten', '1e9'])
    expect(readLink({ exercise: 'squat', target })).toBe('target');
  for (const weightKg of ['heavy', '999']) expect(readLink({ exercise: 'squat', weightKg })).toBe('weightKg');
});

test('a typed count is a whole number within the limit', () => {
  const typed = [' 12 ', '007', '0', '', '1.5', '-1', '2001', '1e2'];
  expect(typed.map((text) => parseAmount(text, 'squat'))).toEqual([12, 7, 0, null, null, null, null, null]);
});
