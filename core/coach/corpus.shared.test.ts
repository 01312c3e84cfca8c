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

it('tells a real athlete who arches, and one who stays crouched on the box', () => {
  const faults = (clip, exerciseId) =>
    real(`moves/recordings/${clip}`, exerciseId).repLog.map((rep) => rep.faults);
  expect(faults('b-backext-02', 'back-extension')).toEqual([['arching']]);
  expect(faults('b-boxjump-02', 'box-jump')).toEqual([['not-tall']]);
});

it.each([
  ['b-superman-01', 'plank'],
  ['b-row-01', 'crunch'],
  ['b-row-01', 'pull-up'],
  ['b-stepup-05', 'lunge'],
  ['b-pistol-04', 'lunge'],
])('counts %s as no %s', (clip, exerciseId) => {
  expect(real(`moves/recordings/${clip}`, exerciseId)).toMatchObject({ reps: 0, holdSeconds: 0 });
});

it('takes a kipping swing for no leg raise', () => {
  expect(real('moves/recordings/b-legraise-02', 'leg-raise').reps).toBe(5);
});
