import type { Landmark, PoseFrame } from '@ows/core/pose/frame';
import { Joint, type JointIndex } from '@ows/core/pose/joints';
import { pictureBox, previewPoint, type Size } from '@/platform/pose/previewGeometry';

type Bone = readonly [JointIndex, JointIndex];

const BONES: readonly Bone[] = [
  [Joint.leftShoulder, Joint.rightShoulder],
  [Joint.leftHip, Joint.rightHip],
  ...(['left', 'right'] as const).flatMap((side): Bone[] => [
    [Joint[`${side}Shoulder`], Joint[`${side}Elbow`]],
    [Joint[`${side}Elbow`], Joint[`${side}Wrist`]],
    [Joint[`${side}Shoulder`], Joint[`${side}Hip`]],
    [Joint[`${side}Hip`], Joint[`${side}Knee`]],
    [Joint[`${side}Knee`], Joint[`${side}Ankle`]],
    [Joint[`${side}Ankle`], Joint[`${side}Toe`]],
  ]),
];

/** Lower than the coach's gate, so that the far limbs of a side view do not flicker. */
const DRAWN_FROM_VISIBILITY = 0.3;
const HEAD_SHARE_OF_TORSO = 0.2;
/** A mark shrinks with a distant athlete, whom it would otherwise cover. */
const MARK = { shareOfTorso: 0.16, smallest: 7, largest: 14 };

/** SVG path data. */
export interface SkeletonPaths {
  bones: string;
  marks: string;
}

export const NO_PATH = 'M0 0';

const inPicture = (share: number): boolean => share >= 0 && share <= 1;
const isDrawn = ([x, y, , visibility]: Landmark): boolean =>
  visibility >= DRAWN_FROM_VISIBILITY && inPicture(x) && inPicture(y);

type Point = readonly [x: number, y: number];

const at = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

function circle([x, y]: Point, radius: number): string {
  const arc = `A${at([radius, radius])} 0 1 0`;
  return `M${at([x - radius, y])}${arc} ${at([x + radius, y])}${arc} ${at([x - radius, y])}`;
}

export function skeletonPaths(
  frame: PoseFrame,
  marked: readonly JointIndex[],
  view: Size,
  mirrored: boolean,
): SkeletonPaths {
  const box = pictureBox(frame, view);
  const pointOf = (joint: JointIndex): Point | null => {
    const landmark = frame.landmarks?.[joint];
    return landmark && isDrawn(landmark) ? previewPoint(landmark[0], landmark[1], box, mirrored) : null;
  };

  let bones = '';
  let longest = 0;
  for (const [first, second] of BONES) {
    const from = pointOf(first);
    const to = pointOf(second);
    if (!from || !to) continue;
    bones += `M${at(from)}L${at(to)}`;
    longest = Math.max(longest, Math.hypot(from[0] - to[0], from[1] - to[1]));
  }
  const left = pointOf(Joint.leftEar);
  const right = pointOf(Joint.rightEar);
  if (left && right) {
    bones += circle([(left[0] + right[0]) / 2, (left[1] + right[1]) / 2], longest * HEAD_SHARE_OF_TORSO);
  }

  const markRadius = Math.min(MARK.largest, Math.max(MARK.smallest, longest * MARK.shareOfTorso));
  const marks = marked.map(pointOf).map((point) => (point ? circle(point, markRadius) : ''));
  return { bones: bones || NO_PATH, marks: marks.join('') || NO_PATH };
}
