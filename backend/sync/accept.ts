import { type SyncRecord, type SyncRefusal, WITHDRAWN } from '@ows/core/contract/api/sync';
import { byKind } from '@ows/core/sync/device';
import { isSameCopy, merge } from '@ows/core/sync/merge';
import { upgradeCopy } from '@ows/core/sync/upgrade';
import { invalid, Refusal, tooLarge } from '../http/refusal';
import { RULED_KINDS } from './ruledKinds';
import {
  type Athlete,
  changeRecords,
  type Changes,
  isDeleted,
  readStored,
  type RuledKind,
  type Stored,
} from './store';

/** A ruled kind's limits count what its tables hold. This bounds the rest. */
const RULED_RECORD_BYTES = 64 * 2 ** 10;

export const withdrawn = (): Refusal =>
  new Refusal(410, WITHDRAWN, 'Its run was deleted, so the server no longer keeps it.');

export function toRecord({ kind, id, format, data, edits, attachment }: Stored): SyncRecord {
  return { kind, id, format, data, edits, attachment };
}

/** The record as the rules have stored it. */
async function applyRules(
  changes: Changes,
  now: string,
  rules: RuledKind,
  record: SyncRecord,
  before?: Stored,
): Promise<SyncRecord> {
  const { userId } = changes;
  if (record.data && before?.withdrawn) throw withdrawn();
  if (record.data && isDeleted(before))
    throw new Refusal(410, WITHDRAWN, 'It was deleted from your account for good.');
  if (JSON.stringify([record.data, record.edits]).length > RULED_RECORD_BYTES)
    throw tooLarge(RULED_RECORD_BYTES);
  await changes.db.transaction((db) =>
    record.data ? rules.save({ db, userId, now }, record) : rules.remove({ db, userId, now }, record.id),
  );
  if (!record.data) return record;
  const own = (await rules.read(changes, [record.id])).get(record.id);
  if (!own) throw withdrawn();
  return { ...record, ...own, data: { ...record.data, ...own.data } };
}

export interface Outcome {
  refused: SyncRefusal[];
  /** The revisions that hold just what the caller sent, which it need not be sent back. */
  echoes: Set<number>;
}

/** Merges each record into the store. One that is refused does not hold up the others. */
export function acceptRecords(
  call: Athlete & { now: string },
  records: readonly SyncRecord[],
): Promise<Outcome> {
  if (new Set(records.map(({ kind, id }) => `${kind}/${id}`)).size < records.length) {
    throw invalid('Send each record once in a call.', 'records');
  }
  return changeRecords(call, async (changes) => {
    const outcome: Outcome = { refused: [], echoes: new Set() };
    for (const [kind, ofKind] of byKind(records)) {
      const rules = RULED_KINDS.get(kind);
      const stored = await readStored(
        changes,
        kind,
        ofKind.map(({ id }) => id),
        rules,
      );
      for (const sent of ofKind) {
        const before = stored.get(sent.id);
        const held = before?.withdrawn ? undefined : before;
        const upgraded = upgradeCopy(kind, sent);
        const merged = { ...sent, ...(held ? merge(held, upgraded) : upgraded) };
        if (held && isSameCopy(held, merged)) continue;
        try {
          if (!rules && sent.attachment !== undefined)
            throw invalid('This kind of record takes no attachment.');
          const copy = rules ? await applyRules(changes, call.now, rules, merged, before) : merged;
          changes.put(sent, copy, before, rules);
          if (isSameCopy(copy, sent) && changes.rows.has(`${kind}/${sent.id}`))
            outcome.echoes.add(changes.totals.revision);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          const standing = rules && held?.data ? toRecord(held) : undefined;
          outcome.refused.push({ kind, id: sent.id, code: error.code, message: error.message, standing });
        }
      }
    }
    return outcome;
  });
}
