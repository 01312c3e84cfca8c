import { createCoach } from '../coach/coach';
import type { CoachOptions, SetResult, SetupHint } from '../coach/types';
import { EVERY_FRAME, type PoseDemand } from '../pose/demand';
import type { PoseFrame } from '../pose/frame';
import { Tape } from '../review/tape';

/** The poses of a video, read forwards. Times are the video's own. */
export interface VideoPoses {
  readonly endMs: number;
  /** The first frame from `fromMs` on, or null past the last. */
  next(fromMs: number, demand: PoseDemand): Promise<PoseFrame | null>;
}

export interface FilmedSet {
  readonly result: SetResult;
  readonly tape: Tape;
  /** Where in the video the set's own clock starts. */
  readonly fromMs: number;
}

export interface VideoFindings {
  /** In the video's order. Tries that did not count make a set only where nothing counted at all. */
  readonly sets: FilmedSet[];
  /** What most kept the coach from counting, for a video with no set. */
  readonly obstacle: SetupHint;
}

export interface VideoProgress {
  /** From 0 to 1. */
  readonly share: number;
  /** Reps or seconds so far, over all sets. */
  readonly amount: number;
}

/** No camera gives the coach more than 30 frames a second, so slow motion costs no more runs of the model. */
const LEAST_GAP_MS = 30;

const amountOf = ({ reps, holdSeconds }: SetResult): number => reps + holdSeconds;

/** Coaches a whole video on the frames that a camera would be asked for. A long rest begins another set. */
export async function checkVideo(
  video: VideoPoses,
  options: Pick<CoachOptions, 'exerciseId' | 'variant'>,
  onProgress: (progress: VideoProgress) => void,
): Promise<VideoFindings> {
  const sets: FilmedSet[] = [];
  const hintMs = new Map<SetupHint, number>();
  let frame = await video.next(0, EVERY_FRAME);
  while (frame) {
    const [coach, tape, fromMs] = [createCoach(options), new Tape(), frame.t];
    const before = sets.reduce((sum, { result }) => sum + amountOf(result), 0);
    for (let ended = false; frame && !ended;) {
      tape.add(frame);
      const { phase, hint, reps, holdMs, demand } = coach.push(frame);
      ended = phase === 'ended';
      onProgress({ share: frame.t / video.endMs, amount: before + reps + Math.floor(holdMs / 1000) });
      const gapMs = Math.max(LEAST_GAP_MS, demand.restMs);
      const shown = frame.landmarks ? (hint ?? 'take-start-pose') : hint === 'too-dark' ? hint : 'nobody';
      hintMs.set(shown, (hintMs.get(shown) ?? 0) + gapMs);
      frame = await video.next(frame.t + gapMs, ended ? EVERY_FRAME : demand);
    }
    const result = coach.result();
    if (amountOf(result) > 0) sets.push({ result, tape, fromMs });
    else if (sets.length === 0 && result.repLog.length > 0) {
      sets.push({ result: { ...result, formScore: null }, tape, fromMs });
    }
  }
  return { sets, obstacle: chiefOf(hintMs) };
}

/** A stray sighting in an empty video lasts less than this. */
const SEEN_MS = 1500;

function chiefOf(hintMs: ReadonlyMap<SetupHint, number>): SetupHint {
  const longestFirst = [...hintMs].sort((a, b) => b[1] - a[1]);
  const withSomebody = longestFirst.find(([hint, ms]) => hint !== 'nobody' && ms >= SEEN_MS);
  return (withSomebody ?? longestFirst[0])?.[0] ?? 'nobody';
}
