import type { PoseFrame } from '../pose/frame';
import { Pair, type Sighting, type View } from './sighting';
import type { Cue, SetupHint } from './types';

const DARK_UNDER = 0.12;
/** An athlete is too small to read when a metre takes less than this share of the picture's longer side. */
const SMALLEST_METRE = 0.09;
const STEADY_MS = 400;
const SAID_AFTER_MS = 1000;
const BETWEEN_HINTS_MS = 3000;
const REPEATED_MS = 10_000;

const isCutOff = (body: Sighting, pair: number): boolean =>
  body.left(pair).outside && body.right(pair).outside;

/** What is wrong with the picture, the most basic first. `usable` says that the needed joints are seen. */
export function framingHint(
  frame: PoseFrame,
  body: Sighting | null,
  usable: boolean,
  bestView: View | undefined,
): SetupHint | null {
  if (!usable && (frame.brightness ?? 1) < DARK_UNDER) return 'too-dark';
  if (!body) return 'nobody';
  const head = isCutOff(body, Pair.ear);
  const feet = isCutOff(body, Pair.ankle);
  if (head && feet) return 'step-back';
  if (feet) return 'feet-cut-off';
  if (head) return 'head-cut-off';
  if (isCutOff(body, Pair.wrist)) return 'hands-cut-off';
  if (body.pixelsPerMetre < SMALLEST_METRE * Math.max(frame.width, frame.height)) return 'come-closer';
  return !usable || (bestView && !body.shows(bestView)) ? 'turn' : null;
}

/** Keeps hints from flickering on screen and from nagging aloud. */
export class SetupGuide {
  shown: SetupHint | null = null;
  private latest: SetupHint | null = null;
  private since = 0;
  private said: SetupHint | null = null;
  private saidAt = -Infinity;

  show(hint: SetupHint | null, t: number): void {
    if (hint !== this.latest) this.since = t;
    this.latest = hint;
    if (!hint || !this.shown || t - this.since >= STEADY_MS) this.shown = hint;
  }

  say(t: number, cues: Cue[]): void {
    const hint = this.latest;
    if (!hint || cues.length > 0 || t - this.since < SAID_AFTER_MS) return;
    if (t - this.saidAt < (hint === this.said ? REPEATED_MS : BETWEEN_HINTS_MS)) return;
    this.said = hint;
    this.saidAt = t;
    cues.push({ kind: 'setup', hint });
  }

  /** Leaves room for another cue to be heard. */
  keepQuiet(t: number): void {
    this.saidAt = t;
  }
}
