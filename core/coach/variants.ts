import type { VariantId } from '../exercises/ids';
import { easierVariantOf, profileOf } from '../exercises/profiles/profiles';
import type { EasierVariant, Rule } from '../exercises/profiles/types';
import { proves } from './conditions';
import type { Sighting } from './sighting';
import type { CoachOptions } from './types';

/** The share of a rep's telling frames that must agree. */
const CLEAR_SHARE = 0.6;
/** One rep can be misread, so it takes this many to overrule the athlete. */
const PROOF_REPS = 2;

/** What one rep shows of the easier variant. */
export class VariantVote {
  private shown = 0;
  private ruledOut = 0;
  private frames = 0;

  constructor(private readonly easier: EasierVariant | undefined) {}

  /** Null when the view could not tell. */
  get isEasier(): boolean | null {
    if (Math.max(this.shown, this.ruledOut) <= this.frames * CLEAR_SHARE) return null;
    return this.shown > this.ruledOut;
  }

  add(body: Sighting, near: EasierVariant['near']): void {
    if (this.easier?.near !== near) return;
    this.frames++;
    if (proves(body, this.easier.shownBy)) this.shown++;
    else if (proves(body, this.easier.ruledOutBy)) this.ruledOut++;
  }
}

/** Decides which variant each rep, and the set, was. */
export class Variants {
  /** The rules of every variant that a rep may turn out to be. */
  readonly rules: readonly Rule[];
  /** What the counted reps have shown beyond doubt. An easier set stays one, or it would set a false record. */
  private proven: 'easier' | 'harder' | null = null;
  private readonly easier: EasierVariant | undefined;
  private readonly chosen: VariantId;
  private readonly harder: VariantId;
  private readonly reps = { easier: 0, harder: 0, all: 0 };
  /** Easier reps, counted or refused, since the last harder one. */
  private inARow = 0;

  constructor(private readonly options: CoachOptions) {
    this.easier = easierVariantOf(options.exerciseId);
    this.chosen = options.variant ?? 'standard';
    const isPlain = this.chosen === 'standard' || this.chosen === this.easier?.variant;
    this.harder = isPlain ? (this.easier?.harder ?? 'standard') : this.chosen;
    this.rules = [...new Set([this.chosen, this.harder, this.ofRep(true)].flatMap((id) => this.rulesOf(id)))];
  }

  /** The chosen variant, until the reps have proven another. */
  get announced(): VariantId {
    return this.proven ? this.ofRep(this.proven === 'easier') : this.chosen;
  }

  /** A set that is too short for proof goes by most of its reps. */
  get ofSet(): VariantId {
    const { easier, harder, all } = this.reps;
    return this.proven || 2 * (easier + harder) <= all ? this.announced : this.ofRep(easier >= harder);
  }

  newVote(): VariantVote {
    return new VariantVote(this.easier);
  }

  ofRep(isEasier: boolean | null): VariantId {
    if (isEasier === null) return this.inARow >= PROOF_REPS ? this.ofRep(true) : this.ofSet;
    return isEasier && this.easier ? this.easier.variant : this.harder;
  }

  rulesOf(variant: VariantId): readonly Rule[] {
    return profileOf(this.options.exerciseId, variant).rules;
  }

  /** A race asks for the chosen variant or a harder one. */
  allows(variant: VariantId): boolean {
    return this.options.mode !== 'race' || variant === this.chosen || variant === this.harder;
  }

  /** A full rep that a race did not allow. It is no part of the set, but tells what the next unclear one is. */
  refuse(): void {
    this.inARow++;
  }

  count(isEasier: boolean | null): void {
    const { reps } = this;
    reps.all++;
    if (isEasier === null) return;
    reps[isEasier ? 'easier' : 'harder']++;
    this.inARow = isEasier ? this.inARow + 1 : 0;
    if (this.inARow >= PROOF_REPS || reps.easier >= Math.max(PROOF_REPS, reps.harder)) this.proven = 'easier';
    else if (reps.harder >= PROOF_REPS && 2 * reps.harder > reps.all) this.proven ??= 'harder';
  }
}
