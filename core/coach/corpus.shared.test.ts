import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { framesOfRecording } from './recording';
import { coached, said } from './testing';

it('flags the knees on the first three real squats of squat-20, and not on the last three', () => {
  const file = new URL('../../../shared/corpus/recordings/squat-20.json.gz', import.meta.url);
  const frames = framesOfRecording(JSON.parse(gunzipSync(readFileSync(file)).toString()));
  const set = coached(frames, { exerciseId: 'squat' });
  expect(set.repLog.map(({ faults }) => faults)).toEqual([...Array(3).fill(['knees-cave']), [], [], []]);
  expect(said(set)).toEqual(expect.arrayContaining(['correction knees-cave', 'fixed knees-cave']));
});
