import { MM_PER_M, oval } from '../body/drawing/outlines';
import { add, between, subtract, type Vec } from '../body/vector';
import type { FaultId } from '../coach/faults';
import { Pair, type PairName } from '../coach/sighting';
import type { Remark } from './remarks';
import { flatDistance, middleAt } from './stage';
import type { Body } from './tape';

// What a coach draws over a picture of the athlete, as SVG paths in millimetres.

const HEAD_MM = 105;
const MARK_MM = 95;
const HAND_TO_FOOT: readonly PairName[] = ['wrist', 'elbow', 'shoulder', 'hip', 'knee', 'ankle', 'toe'];

const line = (points: readonly Vec[]): string =>
  `M${points.map(([x, y]) => `${Math.round(x * MM_PER_M)} ${Math.round(y * MM_PER_M)}`).join('L')}`;
const ring = ([x, y]: Vec, radiusMm: number): string =>
  oval([x * MM_PER_M, y * MM_PER_M], radiusMm, radiusMm);
const both = (body: Body, name: PairName): [Vec, Vec] => [body[Pair[name]]!, body[Pair[name] + 1]!];

export function stickFigure(body: Body): string {
  const sides = [0, 1].map((side) => line(HAND_TO_FOOT.map((name) => body[Pair[name] + side]!)));
  return [
    ...sides,
    line(both(body, 'shoulder')),
    line(both(body, 'hip')),
    ring(middleAt(body, 'ear'), HEAD_MM),
  ].join('');
}

/** The joints to mark, the one to point at first. Two that hide each other take one mark. */
export function markedPoints(body: Body, { marks, measurement }: Remark): Vec[] {
  return marks.flatMap((name) => {
    const [left, right] = both(body, name);
    if (flatDistance(left, right) * MM_PER_M < MARK_MM) return [between(left, right)];
    return measurement?.side === 'right' ? [right, left] : [left, right];
  });
}

export const marksOn = (points: readonly Vec[]): string =>
  points.map((point) => ring(point, MARK_MM)).join('');

type Guide = (body: Body, remark: Remark) => Vec[][];

const plumb = (base: Vec, top: Vec): Vec[] => [base, add(base, [0, -1.2 * flatDistance(base, top), 0])];
const level = (through: Vec, halfM: number): Vec[] => [
  add(through, [-halfM, 0, 0]),
  add(through, [halfM, 0, 0]),
];
const bodyLine: Guide = (body, { measure }) => [
  [middleAt(body, 'shoulder'), middleAt(body, measure === 'kneeLine' ? 'knee' : 'ankle')],
];

/** The line that the marked joint is held against. */
const GUIDES: Partial<Record<FaultId, Guide>> = {
  'hips-sag': bodyLine,
  'hips-pike': bodyLine,
  'knees-cave': (body) => both(body, 'ankle').map((ankle, side) => plumb(ankle, both(body, 'knee')[side]!)),
  'knees-bent': (body) => [[middleAt(body, 'hip'), middleAt(body, 'ankle')]],
  'back-angle': (body) => [plumb(middleAt(body, 'hip'), middleAt(body, 'shoulder'))],
  'chin-under-bar': (body) => [level(middleAt(body, 'wrist'), 0.5)],
  symmetry: (body, { marks: [name = 'shoulder'] }) => [level(middleAt(body, name), 0.4)],
  'head-drop': (body) => {
    const [hips, shoulders] = [middleAt(body, 'hip'), middleAt(body, 'shoulder')];
    return [[hips, add(shoulders, subtract(shoulders, hips), 0.7)]];
  },
};

export function guideFor(body: Body, remark: Remark): string {
  return (GUIDES[remark.fault]?.(body, remark) ?? []).map(line).join('');
}

const ANGLES: Partial<Record<NonNullable<Remark['measure']>, readonly PairName[]>> = {
  kneeAngle: ['hip', 'knee', 'ankle'],
  elbowAngle: ['shoulder', 'elbow', 'wrist'],
  hipAngle: ['shoulder', 'hip', 'knee'],
};

/** The two bones of a joint whose angle was measured, on the side nearer the camera. */
export function angleFor(body: Body, { measure }: Remark): string {
  const names = measure && ANGLES[measure];
  const [left, right] = both(body, 'shoulder');
  return names ? line(names.map((name) => body[Pair[name] + Number(right[2] < left[2])]!)) : '';
}
