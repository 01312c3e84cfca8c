import { expect, test } from 'vitest';

import { choosePerson, createAthleteMemory, leftBehind, remember, shouldSearch } from './athlete';

const PICTURE = { width: 640, height: 480 };
const body = (x, side = 400, y = 260) => ({ x, y, side, angle: 0 });
const person = (region) => ({ score: 0.9, faceX: region.x, faceY: region.y - 120, region });
const [HERE, THERE] = [body(150), body(450, 500)];

/** Each step is a body, or null for nobody, and the seconds for which it is seen. */
function watch(...steps) {
  const memory = createAthleteMemory();
  let t = 0;
  for (const [region, seconds] of steps) {
    if (!region) memory.followed = false;
    for (const end = t + seconds * 1000; t < end; t += 100) remember(memory, region, PICTURE, t);
  }
  return { memory, t };
}

test('neither passing through nor a close-up at the phone makes a spot', () => {
  expect(watch([HERE, 1], [THERE, 1], [HERE, 1]).memory.spot).toBeNull();
  expect(watch([body(320, 1500, 900), 10]).memory.spot).toBeNull();
});

test('the detector rests through a squat, and looks twice a second once tracking has left the spot', () => {
  const { memory, t } = watch([HERE, 3]);
  expect(shouldSearch(memory, body(170, 330, 350), t)).toBe(false);
  memory.lastSearchT = t;
  expect([400, 500].map((ms) => shouldSearch(memory, THERE, t + ms))).toEqual([false, true]);
});

test('the spot moves with an athlete who walks off and settles', () => {
  expect(watch([HERE, 3], [THERE, 5]).memory.spot).toBe(THERE);
});

test('someone found elsewhere gets the spot only after 20 s', () => {
  const { memory } = watch([HERE, 3], [null, 1], [THERE, 18]);
  expect(choosePerson(memory, [person(THERE), person(HERE)]).region).toBe(HERE);
  expect(watch([HERE, 3], [null, 1], [THERE, 20]).memory.spot).toBe(THERE);
});

test('the tracked person is not mistaken for someone left on the spot', () => {
  const { memory } = watch([HERE, 3]);
  const found = person(HERE);
  expect(leftBehind(memory, [found], found.faceX + 10, found.faceY)).toBeUndefined();
  expect(leftBehind(memory, [found], 450, found.faceY)).toBe(found);
});
