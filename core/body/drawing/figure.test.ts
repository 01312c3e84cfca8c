import { expect, it } from 'vitest';
import { exerciseOf, MOVEMENTS } from '../../exercises/catalogue';
import { motionOf } from '../motions';
import { figureOf } from './figure';

const figureFor = ({ exerciseId, variant }: (typeof MOVEMENTS)[number], framing: 'still' | 'loop') =>
  figureOf(motionOf(exerciseId, variant), exerciseOf(exerciseId).muscles, framing);

it.each(MOVEMENTS)('keeps $exerciseId ($variant) inside its frame and its layers in order', (movement) => {
  const { viewBox, shapesAt } = figureFor(movement, 'loop');
  const [left, top, width, height] = viewBox.split(' ').map(Number) as [number, number, number, number];
  const tones = shapesAt(0).map((shape) => shape.tone);
  for (let cycle = 0.05; cycle < 2; cycle += 0.21) {
    const shapes = shapesAt(cycle);
    expect(shapes.map((shape) => shape.tone)).toEqual(tones);
    const paths = shapes
      .filter(({ tone }) => tone !== 'ground' && tone !== 'shadow')
      .map(({ path }) => path)
      .join('');
    expect(paths).toMatch(/^[MLQZ\d -]+$/);
    const outside = paths
      .match(/-?\d+/g)!
      .map(Number)
      .filter((value, index) =>
        index % 2 === 0 ? value < left || value > left + width : value < top || value > top + height,
      );
    expect(outside).toEqual([]);
  }
});

it('shows the hardest worked muscle in every still', () => {
  const hidden = MOVEMENTS.filter((movement) => {
    const { shapesAt, stillCycle } = figureFor(movement, 'still');
    return !shapesAt(stillCycle).some(({ tone, path }) => tone === 'nearMuscle' && path);
  });
  expect(hidden).toEqual([]);
});
