import type { Sight } from '@ows/core/pose/cameraCheck';
import type { CameraFacing } from '@/platform/pose/types';

/** In this order, each takes one turn of the wrist from the last. */
export const STEPS = [
  { id: 'frontUpright', facing: 'front', sideways: false },
  { id: 'frontSideways', facing: 'front', sideways: true },
  { id: 'backSideways', facing: 'back', sideways: true },
  { id: 'backUpright', facing: 'back', sideways: false },
] as const satisfies readonly { id: string; facing: CameraFacing; sideways: boolean }[];

export type Step = (typeof STEPS)[number];

export interface StepResult {
  readonly outcome: Sight | 'noFrames' | 'cameraFailed' | 'modelFailed' | 'noCamera' | 'skipped';
  readonly framesPerSecond: number | null;
}

export type Results = Partial<Record<Step['id'], StepResult>>;

export const notRead = (outcome: StepResult['outcome']): StepResult => ({ outcome, framesPerSecond: null });
