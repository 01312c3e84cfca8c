import { type ExerciseId, modeOf, type VariantId } from '../exercises/ids';
import type { Landmark, PoseFrame, WorldPoint } from '../pose/frame';
import { Joint } from '../pose/joints';
import { type Camera, cameraFor, focalPx, viewFrom } from './camera';
import { motionOf } from './motions';
import { freeze, hold, reps, type RepsOptions, rest, type Scene, sequence } from './scenes';
import { add, between, clamp, ease, lerp, ORIGIN, subtract, unit, type Vec } from './vector';

export interface FilmOptions {
  readonly fps?: number;
  readonly startMs?: number;
  readonly seed?: number;
  /** Standard deviation of each point's error, in metres. Real footage has about 0.01. */
  readonly noiseM?: number;
  /** The share of frames in which nobody is found. */
  readonly dropouts?: number;
  /** The share of points that are reported unseen, at a wrong place. */
  readonly jointDropouts?: number;
  /** Visibility of the far arm and leg when seen exactly from the side. */
  readonly farSideVisibility?: number;
  /** Visibility of points outside the picture. The real model often stays sure of them. */
  readonly outsideVisibility?: number;
  readonly brightness?: number;
}

/** The Park-Miller generator: numbers in (0, 1) that depend on the seed alone. */
function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(Math.trunc(seed)) * 7919 + 104_729) % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

const NEAREST_M = 0.2;
const LOST_JOINT = { errorM: 0.15, visibility: 0.1 };

const isLimb = (joint: number): boolean =>
  joint >= Joint.leftElbow && joint !== Joint.leftHip && joint !== Joint.rightHip;

/** What the pose model would report of the scenes, one frame at a time. */
export function* framesOf(
  scenes: readonly Scene[],
  camera: Camera,
  options: FilmOptions = {},
): Generator<PoseFrame> {
  const {
    fps = 30,
    startMs = 0,
    seed = 1,
    noiseM = 0,
    dropouts = 0,
    jointDropouts = 0,
    brightness,
  } = options;
  const { farSideVisibility = 0.4, outsideVisibility = 0.1 } = options;
  const { width, height } = camera;
  const view = viewFrom(camera);
  const focal = focalPx(camera);
  const random = seededRandom(seed);
  const gaussian = (): number => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const jitter = (point: Vec, metres: number): Vec =>
    metres === 0 ? point : add(point, [gaussian(), gaussian(), gaussian()], metres);

  function detect(joints: readonly Vec[]): Pick<PoseFrame, 'landmarks' | 'world'> {
    const points = joints.map(view);
    const [leftHip = ORIGIN, rightHip = ORIGIN] = points.slice(Joint.leftHip);
    const hips = between(leftHip, rightHip);
    const leftIsAway = unit(subtract(leftHip, rightHip))[2];
    const landmarks: Landmark[] = [];
    const world: WorldPoint[] = [];
    points.forEach((exact, joint) => {
      const lost = random() < jointDropouts;
      const point = jitter(exact, lost ? LOST_JOINT.errorM : noiseM);
      const pxPerM = focal / Math.max(NEAREST_M, point[2]);
      const x = 0.5 + (point[0] * pxPerM) / width;
      const y = 0.5 + (point[1] * pxPerM) / height;
      const hidden = isLimb(joint) ? ease(joint % 2 === 1 ? leftIsAway : -leftIsAway, 0.8, 1) : 0;
      const inside = x === clamp(x, 0, 1) && y === clamp(y, 0, 1);
      const visibility = inside ? lerp(0.99, farSideVisibility, hidden) : outsideVisibility;
      const offset = subtract(point, hips);
      landmarks.push([x, y, (offset[2] * pxPerM) / width, lost ? LOST_JOINT.visibility : visibility]);
      world.push(offset);
    });
    return { landmarks, world };
  }

  const whole = sequence(scenes);
  for (let frame = 0; frame <= whole.seconds * fps; frame++) {
    const joints = random() < dropouts ? null : whole.jointsAt(frame / fps);
    const found = joints ? detect(joints) : { landmarks: null, world: null };
    yield { t: startMs + (frame * 1000) / fps, width, height, brightness, ...found };
  }
}

export function film(scenes: readonly Scene[], camera: Camera, options?: FilmOptions): PoseFrame[] {
  return [...framesOf(scenes, camera, options)];
}

export interface SetOptions extends RepsOptions, FilmOptions {
  readonly variant?: VariantId;
  /** Reps, or seconds for a hold. */
  readonly amount?: number;
  readonly camera?: Partial<Camera>;
  /** Seconds in the start pose before and after the reps. A hold has neither. */
  readonly leadInSeconds?: number;
  readonly leadOutSeconds?: number;
}

/** A whole set. For a hold, a `form` function is asked once for each second. */
export function filmSet(exerciseId: ExerciseId, options: SetOptions = {}): PoseFrame[] {
  const { amount = 10, form, leadInSeconds = 2, leadOutSeconds = 1 } = options;
  const motion = motionOf(exerciseId, options.variant);
  const camera = cameraFor(motion, options.camera);
  if (modeOf(exerciseId) === 'hold') {
    const scenes =
      typeof form === 'function'
        ? Array.from({ length: amount }, (_, second) => hold(motion, 1, form(second)))
        : [hold(motion, amount, form)];
    return film(scenes, camera, options);
  }
  const work = reps(motion, amount, options);
  return film([rest(motion, leadInSeconds), work, freeze(work, leadOutSeconds)], camera, options);
}
