import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { framesOfRecording } from '../coach/recording';
import { Joint } from '../pose/joints';
import { hasHabit } from './findings';
import { stageOf } from './stage';
import { takeOfRep } from './take';
import { taped } from './testing';

it('opens a real squat on its caving knees, under a best rep whose knees are out', () => {
  const file = new URL('../../../shared/corpus/judging/recordings/a-squat-02.json.gz', import.meta.url);
  const { set, clip } = taped(
    framesOfRecording(JSON.parse(gunzipSync(readFileSync(file)).toString())),
    'squat',
  );
  const width = (body, left) => Math.abs(body[left][0] - body[left + 1][0]);
  const spread = (body) => (100 * width(body, Joint.leftKnee)) / width(body, Joint.leftAnkle);

  const take = takeOfRep(set, 3, clip);
  const stage = stageOf(take);
  expect(take).toMatchObject({ acted: false, shown: { fault: 'knees-cave', marks: ['knee'] } });
  expect(Math.abs(spread(stage.bodyAt(take.opensAtMs)) - take.shown.measurement.value)).toBeLessThan(10);
  expect(spread(stage.bestAt(take.opensAtMs))).toBeGreaterThan(take.shown.measurement.target);
  expect(takeOfRep(set, 0, clip).remarks).toEqual([]);
  expect(hasHabit(set)).toBe(true);
});
