import type { VariantId } from '../exercises/ids';
import { easierVariantOf, profileOf } from '../exercises/profiles/profiles';
import type { EasierVariant, Rule } from '../exercises/profiles/types';
import { proves } from './conditions';
import type { Sighting } from './sighting';
import type { CoachOptions } from './types';

/** The share of a rep's telling frames that must agree. */
const CLEAR_SHARE = 0.6;
const EASIER_IN_A_ROW = 2;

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
  private readonly easier: EasierVariant | undefined;
  private readonly chosen: VariantId;
  private readonly harder: VariantId;
  private easierReps = 0;
  private harderReps = 0;
  private inARow = 0;

  constructor(private readonly options: CoachOptions) {
    this.easier = easierVariantOf(options.exerciseId);
    this.chosen = options.variant ?? 'standard';
    const isPlain = this.chosen === 'standard' || this.chosen === this.easier?.variant;
    this.harder = isPlain ? (this.easier?.harder ?? 'standard') : this.chosen;
    this.rules = [...new Set([this.chosen, this.harder, this.ofRep(true)].flatMap((id) => this.rulesOf(id)))];
  }

  /** A set that was finished the easier way is an easier set, or it would set a false record. */
  get ofSet(): VariantId {
    const { easierReps, harderReps, inARow } = this;
    if (easierReps + harderReps === 0) return this.chosen;
    return this.ofRep(inARow >= EASIER_IN_A_ROW || easierReps >= harderReps);
  }

  newVote(): VariantVote {
    return new VariantVote(this.easier);
  }

  ofRep(isEasier: boolean | null): VariantId {
    if (isEasier === null) return this.ofSet;
    return isEasier && this.easier ? this.easier.variant : this.harder;
  }

  rulesOf(variant: VariantId): readonly Rule[] {
    return profileOf(this.options.exerciseId, variant).rules;
  }

  /** A race asks for the chosen variant or a harder one. */
  allows(variant: VariantId): boolean {
    return this.options.mode !== 'race' || variant === this.chosen || variant === this.harder;
  }

  count(isEasier: boolean | null): void {
    if (isEasier === null) return;
    if (isEasier) this.easierReps++;
    else this.harderReps++;
    if (this.inARow < EASIER_IN_A_ROW) this.inARow = isEasier ? this.inARow + 1 : 0;
  }
}
