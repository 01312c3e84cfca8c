'worklet';

import { JOINT_COUNT } from './joints';
import { MODEL_INPUTS, outputOfLength, sigmoid } from './models';
import { bodyRegion, regionPoint, type Region } from './region';

/** The body's joints, two points that frame the next crop, and four that are unused. */
export const MODEL_POINTS = 39;
/** x, y, z, visibility and presence. */
export const POINT_VALUES = 5;
const HEATMAP_SIZE = 64;
const HEATMAP_REACH = 3;
const HIP_POINT = 33;
const TOP_POINT = 34;

/** One frame's joints before smoothing. Its arrays are reused from frame to frame. */
export interface RawPose {
  /** x, y and z of each joint, in pixels of the upright picture. */
  readonly image: Float64Array;
  readonly world: Float64Array;
  readonly visibility: Float64Array;
}

export function createRawPose(): RawPose {
  return {
    image: new Float64Array(JOINT_COUNT * 3),
    world: new Float64Array(JOINT_COUNT * 3),
    visibility: new Float64Array(JOINT_COUNT),
  };
}

/** A point's place in the picture: the heat-weighted mean around the regressed point, where the heat is sure. */
function locate(points: Float32Array, heatmap: Float32Array, point: number, crop: Region): [number, number] {
  const u = points[point * POINT_VALUES]! / MODEL_INPUTS.landmarks.size;
  const v = points[point * POINT_VALUES + 1]! / MODEL_INPUTS.landmarks.size;
  if (u < 0 || u >= 1 || v < 0 || v >= 1) return regionPoint(crop, u, v);

  const centreColumn = Math.floor(u * HEATMAP_SIZE);
  const centreRow = Math.floor(v * HEATMAP_SIZE);
  const firstColumn = Math.max(0, centreColumn - HEATMAP_REACH);
  const lastColumn = Math.min(HEATMAP_SIZE - 1, centreColumn + HEATMAP_REACH);
  const lastRow = Math.min(HEATMAP_SIZE - 1, centreRow + HEATMAP_REACH);
  let total = 0;
  let peak = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = Math.max(0, centreRow - HEATMAP_REACH); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const heat = sigmoid(heatmap[(row * HEATMAP_SIZE + column) * MODEL_POINTS + point]!);
      total += heat;
      columnSum += heat * column;
      rowSum += heat * row;
      if (heat > peak) peak = heat;
    }
  }
  if (peak < 0.5) return regionPoint(crop, u, v);
  return regionPoint(crop, columnSum / total / HEATMAP_SIZE, rowSum / total / HEATMAP_SIZE);
}

/** Fills `pose` and gives the region to crop next, or null, leaving `pose` alone, when the crop held nobody. */
export function decodeLandmarks(
  outputs: readonly Float32Array[],
  crop: Region,
  pose: RawPose,
): Region | null {
  if (!(outputOfLength(outputs, 1)[0]! > 0.5)) return null;
  const points = outputOfLength(outputs, MODEL_POINTS * POINT_VALUES);
  const heatmap = outputOfLength(outputs, HEATMAP_SIZE * HEATMAP_SIZE * MODEL_POINTS);
  const world = outputOfLength(outputs, MODEL_POINTS * 3);

  const hip = locate(points, heatmap, HIP_POINT, crop);
  const top = locate(points, heatmap, TOP_POINT, crop);
  const next = bodyRegion(hip[0], hip[1], top[0], top[1]);
  // A region that has collapsed, or is not a number, would be tracked for ever.
  if (!(next.side > 1)) return null;

  const cos = Math.cos(crop.angle);
  const sin = Math.sin(crop.angle);
  for (let joint = 0; joint < JOINT_COUNT; joint++) {
    const at = joint * 3;
    const place = locate(points, heatmap, joint, crop);
    pose.image[at] = place[0];
    pose.image[at + 1] = place[1];
    pose.image[at + 2] = (points[joint * POINT_VALUES + 2]! * crop.side) / MODEL_INPUTS.landmarks.size;
    pose.world[at] = cos * world[at]! - sin * world[at + 1]!;
    pose.world[at + 1] = sin * world[at]! + cos * world[at + 1]!;
    pose.world[at + 2] = world[at + 2]!;
    pose.visibility[joint] = sigmoid(points[joint * POINT_VALUES + 3]!);
  }
  return next;
}
