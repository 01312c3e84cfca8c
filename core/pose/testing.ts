import type { Landmark, PoseFrame } from './frame';
import { Joint, JOINT_COUNT } from './joints';

interface Waving {
  readonly hands?: readonly ('left' | 'right')[];
  readonly sideways?: boolean;
  /** Clockwise quarter turns by which the camera gets the picture wrong. */
  readonly turns?: number;
}

/** A second and a half of someone who faces the camera with a hand up, at ten frames a second. */
export function filmWave({ hands = ['left'], sideways = false, turns = 0 }: Waving = {}): PoseFrame[] {
  let landmarks = Array.from({ length: JOINT_COUNT }, (): Landmark => [0.5, 0.7, 0, 1]);
  for (const side of ['left', 'right'] as const) {
    const out = side === 'left' ? 1 : -1;
    landmarks[Joint[`${side}Ear`]] = [0.5 + 0.04 * out, 0.3, 0, 1];
    landmarks[Joint[`${side}Shoulder`]] = [0.5 + 0.1 * out, 0.4, 0, 1];
    landmarks[Joint[`${side}Wrist`]] = [0.5 + 0.2 * out, hands.includes(side) ? 0.2 : 0.7, 0, 1];
  }
  for (let turn = 0; turn < turns; turn++)
    landmarks = landmarks.map(([x, y, z, seen]) => [1 - y, x, z, seen]);
  const size = sideways ? { width: 640, height: 480 } : { width: 480, height: 640 };
  return Array.from({ length: 16 }, (_, index) => ({ t: index * 100, ...size, landmarks, world: [] }));
}
