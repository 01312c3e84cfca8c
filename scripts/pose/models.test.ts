import { blankInput } from '@ows/core/pose/asyncPipeline';
import { cropInto } from '@ows/core/pose/crop';
import { MODEL_INPUTS } from '@ows/core/pose/models';
import { aimWarp, createWarpInputs, WARP_CAPACITY } from '@ows/core/pose/warp';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dropOutput } from './dropOutput';
import { MODEL_FILES, publishedWeights } from './modelFiles';
import { loadNodeModel } from './nodeModels';

test('without its mask, the landmark model gives its other outputs bit for bit', async () => {
  const input = [blankInput('landmarks').map((_, at) => (at % 251) / 251).buffer];
  const published = (await loadNodeModel(publishedWeights('pose_landmark_full.tflite'))).runSync(input);
  const stripped = (await loadNodeModel(MODEL_FILES.landmarks())).runSync(input);

  const expected = published.filter(({ byteLength }) => byteLength !== 256 * 256 * 4);
  expect([published.length, stripped.length]).toEqual([5, 4]);
  expect(stripped.map((output, at) => Buffer.from(output).equals(Buffer.from(expected[at])))).not.toContain(
    false,
  );
});

test('a model without the output to drop stops the build', () => {
  expect(() => dropOutput(MODEL_FILES.detector(), () => false)).toThrow('Exactly one output');
});

test.each(['detector', 'landmarks'])("the %s's warp model crops as JavaScript does", async (name) => {
  const warp = await loadNodeModel(MODEL_FILES[`${name}Warp`]());
  const bytes = new Uint8Array(WARP_CAPACITY * 4);
  const inputs = createWarpInputs(bytes, MODEL_INPUTS[name]);
  const expected = blankInput(name);

  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const regions = fc.record({
    x: fc.integer({ min: -100, max: 400 }),
    y: fc.integer({ min: -100, max: 400 }),
    side: between(20, 900),
    angle: fc.integer({ min: -31, max: 31 }).map((tenths) => tenths / 10),
  });
  const sensors = fc.record({ turns: fc.nat(3), mirrored: fc.boolean(), blueFirst: fc.boolean() });
  fc.assert(
    fc.property(regions, sensors, fc.boolean(), (region, sensor, dim) => {
      for (let at = 0; at < 320 * 240 * 4; at++) bytes[at] = Math.imul(at, 2654435761) >>> (dim ? 27 : 24);
      const picture = { bytes, width: 300, height: 240, stride: 320, ...sensor };
      cropInto(expected, picture, region, MODEL_INPUTS[name]);
      aimWarp(inputs, picture, region, MODEL_INPUTS[name]);
      const actual = new Float32Array(warp.runSync(Object.values(inputs).map(({ buffer }) => buffer))[0]);
      expect(actual).toHaveLength(expected.length);
      const unlike = actual.filter((value, at) => !(Math.abs(value - expected[at]) < 0.002));
      // A dim sample steps at each pixel's edge, and one within rounding of an edge may fall on either side.
      expect(unlike.length).toBeLessThanOrEqual(dim ? 0.001 * actual.length : 0);
    }),
    { seed: 1, numRuns: 10 },
  );
});
