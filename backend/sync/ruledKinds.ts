import { attemptRules } from '../races/attempts';
import { runRules } from '../races/runs';

/** Every other kind, known to this release or not, is stored and merged without being looked at. */
export const RULED_KINDS = new Map([runRules, attemptRules].map((rules) => [rules.kind, rules]));
