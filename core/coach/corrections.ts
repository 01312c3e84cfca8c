import type { FaultId } from './faults';
import type { Cue } from './types';

/** Rations corrections, on a scale of reps or of seconds. */
export class Corrections {
  private saidAt = -Infinity;
  private open: FaultId | null = null;
  private lastSeenAt = 0;

  constructor(
    /** The least distance between two corrections. */
    private readonly spacing: number,
    /** How long a corrected fault must stay away to be called fixed. */
    private readonly proof: number,
  ) {}

  /** `faults` has the most important first. A fault that is no longer `judged` is not thereby fixed. */
  next(at: number, faults: readonly FaultId[], judged: readonly FaultId[]): Cue | null {
    const { open } = this;
    if (open && (faults.includes(open) || !judged.includes(open))) this.lastSeenAt = at;
    if (open && at - this.lastSeenAt >= this.proof) {
      this.open = null;
      return { kind: 'fixed', fault: open };
    }
    const [fault] = faults;
    if (!fault || at - this.saidAt < this.spacing) return null;
    this.said(at, fault);
    return { kind: 'correction', fault };
  }

  /** Notes a fault that another cue has named. */
  said(at: number, fault: FaultId): void {
    this.saidAt = this.lastSeenAt = at;
    this.open = fault;
  }
}
