import { jointsAt, type Motion } from './motion';
import { REPS_PER_LANE } from './scenes';
import { add, cosDeg, cross, dot, rotate, sinDeg, subtract, unit, UP, type Vec } from './vector';

export interface Camera {
  /** 0 faces the athlete, 90 looks at their left side and 180 at their back. */
  readonly yawDeg: number;
  /** Along the floor, from the point that the camera aims at. */
  readonly distanceM: number;
  readonly heightM: number;
  readonly aim: Vec;
  /** A phone that is not level. */
  readonly rollDeg: number;
  readonly width: number;
  readonly height: number;
  /** Field of view along the picture's longer side. */
  readonly fovDeg: number;
}

const PROPPED_PHONE = { distanceM: 3, heightM: 0.7, rollDeg: 0, width: 720, height: 1280, fovDeg: 68 };
/** How much of the picture the athlete may take up. */
const FRAME_SHARE = 0.84;

export function focalPx({ width, height, fovDeg }: Camera): number {
  return ((Math.max(width, height) / 2) * cosDeg(fovDeg / 2)) / sinDeg(fovDeg / 2);
}

/** Where the phone stands, for a scene that walks up to it. */
export function positionOf({ aim, yawDeg, distanceM, heightM }: Camera): Vec {
  return [aim[0] + distanceM * sinDeg(yawDeg), heightM, aim[2] + distanceM * cosDeg(yawDeg)];
}

/** Turns stage points into metres from the lens: x right, y down and z away. */
export function viewFrom(camera: Camera): (point: Vec) => Vec {
  const position = positionOf(camera);
  const away = unit(subtract(camera.aim, position));
  const right = rotate(unit(cross(away, UP)), away, camera.rollDeg);
  const down = cross(away, right);
  return (point) => {
    const offset = subtract(point, position);
    return [dot(offset, right), dot(offset, down), dot(offset, away)];
  };
}

/** A propped-up phone aimed at the motion. Unless its distance is given, it backs off until everything fits. */
export function cameraFor(motion: Motion, choices: Partial<Camera> = {}): Camera {
  const laneM = ((motion.strideM ?? 0) * (REPS_PER_LANE - 1)) / 2;
  const points = Array.from({ length: 20 }, (_, step) => jointsAt(motion, step / 20))
    .flat()
    .flatMap((point) => [add(point, [0, 0, laneM]), add(point, [0, 0, -laneM])]);
  const middle = (axis: 0 | 1 | 2): number => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  let camera: Camera = {
    ...PROPPED_PHONE,
    yawDeg: motion.phoneDeg ?? motion.viewDeg,
    aim: [0, middle(1), middle(2)],
    ...choices,
  };
  const fits = (): boolean => {
    const reach = (2 * focalPx(camera)) / FRAME_SHARE;
    return points
      .map(viewFrom(camera))
      .every(
        ([x, y, z]) => reach * Math.abs(x) < camera.width * z && reach * Math.abs(y) < camera.height * z,
      );
  };
  while (choices.distanceM === undefined && !fits())
    camera = { ...camera, distanceM: camera.distanceM + 0.2 };
  return camera;
}
