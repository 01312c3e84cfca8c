import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { framesOfRecording } from './recording';
import { coached } from './testing';

function real(path, exerciseId) {
  const file = new URL(`../../../shared/corpus/${path}.json.gz`, import.meta.url);
  return coached(framesOfRecording(JSON.parse(gunzipSync(readFileSync(file)).toString())), { exerciseId });
}

it('leaves squats with turned-out toes alone', () => {
  expect(real('recordings/squat-20', 'squat')).toMatchObject({ reps: 6, formScore: 100 });
});

it('names the knees on the three real squats that cave, with what it measured', () => {
  const { repLog } = real('judging/recordings/a-squat-02', 'squat');
  expect(repLog.flatMap(({ faults }, i) => faults.map((fault) => `${i + 1} ${fault}`))).toEqual(
    [4, 5, 10].map((rep) => `${rep} knees-cave`),
  );
  expect(repLog[3].measurements[0].value).toBeLessThan(85);
});

it('starts a real plank only once the knees have left the floor', () => {
  const [first] = real('judging/recordings/a-plank-06', 'plank').holdTimeline;
  expect(first.fromMs).toBeGreaterThan(2700);
});
