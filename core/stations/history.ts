import type { Station } from '../contract/station';
import { applyPatch, keepParts, partsOf, type StationPatch, unmetParts } from './changes';

export type HistoryKind =
  | 'added'
  | 'confirmed'
  | 'withdrawn'
  | 'edited'
  | 'editRejected'
  | 'marked'
  | 'photoHidden'
  | 'tipHidden'
  | 'removed'
  | 'restored'
  | 'undone';

export interface HistoryEntry {
  readonly kind: HistoryKind;
  readonly before: StationPatch;
  readonly after: StationPatch;
  readonly undoneAt: string | null;
}

/**
 * The station without the entries that are marked as undone. A part that anyone else, or an import, has changed
 * since stays as they left it. The result is the same in whatever order the entries were marked.
 */
export function withoutUndone(station: Station, newestFirst: readonly HistoryEntry[]): Station {
  const settled = new Set<string>();
  let result = station;
  let vouchedFor = false;
  for (const { kind, before, after, undoneAt } of newestFirst) {
    if (kind === 'undone') continue;
    if (undoneAt === null) {
      for (const part of partsOf(after).keys()) settled.add(part);
      vouchedFor ||= kind === 'restored' || kind === 'added';
      continue;
    }
    const changedSince = partsOf(unmetParts(result, after));
    const reversal = keepParts(before, (part) => !settled.has(part) && !changedSince.has(part));
    result = applyPatch(result, reversal);
    // A confirmation does not keep it: that may be the same person's second account.
    if (kind === 'added' && !vouchedFor) return { ...result, status: 'removed' };
  }
  return result;
}
