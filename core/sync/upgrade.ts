import type { Copy } from '../contract/api/sync';
import { type RecordFormat, upgradeRecord } from '../records/format';
import { RECORD_KINDS } from '../records/kinds';

const FORMATS = new Map<string, RecordFormat<unknown>>(Object.entries(RECORD_KINDS));

/** In today's format, where this release knows the kind. A migration is no edit, so the counts stay. */
export function upgradeCopy(kind: string, { format, data, edits }: Copy): Copy {
  const known = FORMATS.get(kind);
  return known && data ? { ...upgradeRecord(known, { format, data }), edits } : { format, data, edits };
}
