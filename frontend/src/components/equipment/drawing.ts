import type { EquipmentId } from '@ows/core/stations/equipment';
import { FRAMES } from './frames';
import { MACHINES } from './machines';
import { OBSTACLES } from './obstacles';
import { add, type Material, type Part, type Vector } from './parts';

const MODELS: Record<EquipmentId, () => Part[]> = { ...FRAMES, ...OBSTACLES, ...MACHINES };

/** Lit from above, from the front, and in shade. */
const TONES: Record<Material, readonly [string, string, string]> = {
  steel: ['#C9CDD2', '#8E949B', '#5F646B'],
  grip: ['#FF7A4D', '#FF3D00', '#B82C00'],
  wood: ['#D9B384', '#B08554', '#7C5A35'],
  rubber: ['#666A70', '#474A4F', '#34363A'],
};
const SHADOW = '#0A0A0A';

export const DRAWING_SIZE = { width: 160, height: 120 } as const;
const MARGIN = 8;

const [SIN, COS, TILT] = [0.5, 0.866, 0.36];
const TOWARDS_EYE: Vector = [SIN, TILT, COS];

/** One SVG path. */
export interface Stroke {
  readonly d: string;
  readonly fill: string;
  readonly stroke: string;
  readonly strokeWidth: number;
}

export interface Drawing {
  readonly ground: { readonly cx: number; readonly cy: number; readonly rx: number; readonly ry: number };
  readonly shadows: readonly Stroke[];
  readonly strokes: readonly Stroke[];
}

type Tracer = (points: readonly Vector[], shift?: number) => string;

const minus = (a: Vector, b: Vector): Vector => add(a, [-b[0], -b[1], -b[2]]);
const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const flatten = ([x, y, z]: Vector): [number, number] => [x * COS - z * SIN, (x * SIN + z * COS) * TILT - y];
const shadowOf = ([x, y, z]: Vector): Vector => [x + y * 0.1, 0, z - y * 0.22];

function cornersOf(part: Part): readonly Vector[] {
  return part.kind === 'tube' ? part.points : part.face.flatMap((point) => [point, add(point, part.sweep)]);
}

function facesOf({ face, sweep }: Extract<Part, { kind: 'prism' }>): (readonly Vector[])[] {
  const sides = face.map((point, index) => {
    const next = face[(index + 1) % face.length]!;
    return [point, next, add(next, sweep), add(point, sweep)];
  });
  return [...sides, face, face.map((point) => add(point, sweep))];
}

/** The unit normal of a convex solid's face, pointing away from the solid. */
function outwardNormal(face: readonly Vector[], corners: readonly Vector[]): Vector {
  const [a, b] = [minus(face[1]!, face[0]!), minus(face[2]!, face[0]!)];
  const cross: Vector = [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
  const inward = corners.reduce((sum, corner) => sum + dot(minus(corner, face[0]!), cross), 0);
  const length = Math.hypot(...cross) * (inward > 0 ? -1 : 1);
  return [cross[0] / length, cross[1] / length, cross[2] / length];
}

function paint(part: Part, trace: Tracer, scale: number): Stroke[] {
  const [light, middle, dark] = TONES[part.material];
  if (part.kind === 'tube') {
    const width = part.width * scale;
    return [
      { d: trace(part.points), fill: 'none', stroke: dark, strokeWidth: width + 0.6 },
      { d: trace(part.points, -width * 0.1), fill: 'none', stroke: middle, strokeWidth: width * 0.75 },
      { d: trace(part.points, -width * 0.2), fill: 'none', stroke: light, strokeWidth: width * 0.25 },
    ];
  }
  const corners = cornersOf(part);
  const pathOfTone = new Map<string, string>();
  for (const face of facesOf(part)) {
    const normal = outwardNormal(face, corners);
    if (dot(normal, TOWARDS_EYE) <= 0) continue;
    const tone = normal[1] > 0.6 ? light : normal[0] > 0.7 || normal[1] < -0.2 ? dark : middle;
    pathOfTone.set(tone, `${pathOfTone.get(tone) ?? ''}${trace(face)}Z`);
  }
  return [...pathOfTone].map(([tone, d]) => ({ d, fill: tone, stroke: tone, strokeWidth: 0.4 }));
}

function castShadow(part: Part, trace: Tracer, scale: number): Stroke {
  if (part.kind === 'tube') {
    return {
      d: trace(part.points.map(shadowOf)),
      fill: 'none',
      stroke: SHADOW,
      strokeWidth: part.width * scale * 0.8,
    };
  }
  const outlines = facesOf(part)
    .filter((face) => dot(outwardNormal(face, cornersOf(part)), [-0.1, 1, 0.22]) > 0)
    .map((face) => `${trace(face.map(shadowOf))}Z`);
  return { d: outlines.join(''), fill: SHADOW, stroke: SHADOW, strokeWidth: 0.4 };
}

function draw(parts: readonly Part[]): Drawing {
  const corners = parts.flatMap(cornersOf);
  const groundRadius = Math.max(...corners.map(shadowOf).map(([x, , z]) => Math.hypot(x, z))) + 0.22;
  const top = Math.min(-groundRadius * TILT, ...corners.map((corner) => flatten(corner)[1] - 0.05));
  const height = groundRadius * TILT - top;
  const scale = Math.min(
    (DRAWING_SIZE.width - 2 * MARGIN) / (2 * groundRadius),
    (DRAWING_SIZE.height - 2 * MARGIN) / height,
  );
  const cx = DRAWING_SIZE.width / 2;
  const cy = DRAWING_SIZE.height / 2 - (top + height / 2) * scale;
  const trace: Tracer = (points, shift = 0) =>
    `M${points
      .map(flatten)
      .map(([x, y]) => `${(cx + x * scale + shift).toFixed(1)} ${(cy + y * scale + shift).toFixed(1)}`)
      .join('L')}`;
  return {
    ground: { cx, cy, rx: groundRadius * scale, ry: groundRadius * TILT * scale },
    shadows: parts.map((part) => castShadow(part, trace, scale)),
    strokes: parts.flatMap((part) => paint(part, trace, scale)),
  };
}

const drawn = new Map<EquipmentId, Drawing>();

export function drawingOf(id: EquipmentId): Drawing {
  const drawing = drawn.get(id) ?? draw(MODELS[id]());
  drawn.set(id, drawing);
  return drawing;
}
