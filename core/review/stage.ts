import { SIZE, TORSO_M } from '../body/posture';
import { add, between, clamp, lerp, subtract, type Vec } from '../body/vector';
import { Pair, type PairName } from '../coach/sighting';
import { Joint } from '../pose/joints';
import type { Take } from './take';
import { type Body, bodyAt, type Clip } from './tape';

/** Metres, with x to the right and y down. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** A take at life size. Its bodies are in metres from the picture's top left corner. */
export interface Stage {
  /** What the athlete moves within. */
  readonly bounds: Box;
  readonly picture: Box;
  readonly bodyAt: (atMs: number) => Body | null;
  /** The athlete's best at the matching moment, standing or hanging in the same place. */
  readonly bestAt: (atMs: number) => Body | null;
}

const SAMPLES = 24;
const MARGIN_M = 0.26;
/** A best rep is turned round only if it then fits this much better: a walking lunge changes direction. */
const TURNED_IF_UNDER = 0.5;

export const middleAt = (body: Body, name: PairName): Vec =>
  between(body[Pair[name]]!, body[Pair[name] + 1]!);
export const flatDistance = (a: Vec, b: Vec): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

function samplesOf(clip: Clip, momentAt: (share: number) => number): Body[] {
  return Array.from({ length: SAMPLES + 1 }, (_, step) => bodyAt(clip, momentAt(step / SAMPLES))).filter(
    (body) => body !== null,
  );
}

/** The size of a metre in the picture. A bone that points at the camera looks short, so the longest tells. */
function metreIn(bodies: readonly Body[]): number {
  const sizes = bodies.map((body) => {
    const bone = (from: PairName, to: PairName): number =>
      flatDistance(middleAt(body, from), middleAt(body, to));
    return Math.max(
      bone('shoulder', 'hip') / TORSO_M,
      bone('hip', 'knee') / SIZE.thigh,
      flatDistance(body[Joint.leftShoulder]!, body[Joint.rightShoulder]!) / (2 * SIZE.halfShoulders),
    );
  });
  return sizes.sort((a, b) => a - b)[Math.floor(0.7 * sizes.length)] || 1;
}

const scaled = (body: Body, metre: number): Body => body.map(([x, y, z]) => [x / metre, y / metre, z]);

/** The pair that moves least, which the athlete stands on or hangs from. */
function plantedIn(bodies: readonly Body[]): PairName {
  const travel = (name: PairName): number =>
    Math.max(0, ...bodies.map((body) => flatDistance(middleAt(body, name), middleAt(bodies[0]!, name))));
  return (['ankle', 'wrist', 'hip'] as const).reduce((least, name) =>
    travel(name) < travel(least) ? name : least,
  );
}

function placedOn(own: Body, other: Body, planted: PairName): (body: Body) => Body {
  const [to, from] = [middleAt(own, planted), middleAt(other, planted)];
  const [same, turned] = [1, -1].map(
    (way) =>
      (body: Body): Body =>
        body.map((point) => {
          const [x, y, z] = subtract(point, from);
          return add(to, [way * x, y, z]);
        }),
  ) as [(body: Body) => Body, (body: Body) => Body];
  const misfit = (body: Body): number =>
    (['ear', 'hip', 'knee', 'toe'] as const).reduce(
      (sum, name) => sum + Math.abs(middleAt(body, name)[0] - middleAt(own, name)[0]),
      0,
    );
  const isSideOn = flatDistance(own[Joint.leftShoulder]!, own[Joint.rightShoulder]!) < SIZE.halfShoulders;
  return isSideOn && misfit(turned(other)) < TURNED_IF_UNDER * misfit(same(other)) ? turned : same;
}

export function stageOf({ clip, fromMs, toMs, peakMs, opensAtMs, best }: Take): Stage {
  const momentAt = (share: number): number => lerp(fromMs, toMs, share);
  const samples = samplesOf(clip, momentAt);
  const metre = metreIn(samples);
  const lifeSize = (from: Clip, atMs: number, size: number): Body | null => {
    const body = bodyAt(from, atMs);
    return body && scaled(body, size);
  };
  const ownAt = (atMs: number): Body | null => lifeSize(clip, atMs, metre);
  const picture = { x: 0, y: 0, width: clip.picture[0] / metre, height: clip.picture[1] / metre };

  const points = [...samples.map((body) => scaled(body, metre)), ownAt(opensAtMs) ?? []].flat();
  const reach = (axis: 0 | 1, size: number): [start: number, length: number] => {
    const values = points.length > 0 ? points.map((point) => clamp(point[axis], 0, size)) : [0, size];
    return [Math.min(...values) - MARGIN_M, Math.max(...values) - Math.min(...values) + 2 * MARGIN_M];
  };
  const [[x, width], [y, height]] = [reach(0, picture.width), reach(1, picture.height)];

  function overlay(): Stage['bestAt'] {
    if (!best) return () => null;
    // The athlete may have stood nearer for it. A hold's best is one moment, at the hold's own distance.
    const size =
      best.index === null ? metre : metreIn(samplesOf(best.clip, (share) => best.momentAt(momentAt(share))));
    const otherAt = (atMs: number): Body | null => lifeSize(best.clip, best.momentAt(atMs), size);
    const [own, other] = [ownAt(peakMs), otherAt(peakMs)];
    if (!own || !other) return () => null;
    const place = placedOn(own, other, plantedIn(samples));
    return (atMs) => {
      const body = otherAt(atMs);
      return body && place(body);
    };
  }
  return { bounds: { x, y, width, height }, picture, bodyAt: ownAt, bestAt: overlay() };
}

/** The smallest box of a shape, width over height, with `bounds` in its middle. */
export function framing({ x, y, width, height }: Box, shape: number): Box {
  const [wide, high] = [Math.max(width, height * shape), Math.max(height, width / shape)];
  return { x: x - (wide - width) / 2, y: y - (high - height) / 2, width: wide, height: high };
}
