import { type Address, WITHDRAWN } from '../contract/api/sync';
import type { Device } from './device';
import type { Entry } from './ledger';

/** The athlete has chosen these for the account. From now on their edits and deletions follow. */
export function choose({ ledger, exclusively }: Device, chosen: readonly Address[]): Promise<void> {
  return exclusively(() =>
    ledger.write(
      chosen.flatMap((one) => [ledger.entry('waiting', one, true), ledger.entry('refused', one, null)]),
    ),
  );
}

/** `present` is what the device alone holds now. Noting that, and not a time, keeps clocks out of what may go. */
export function switchBackup(
  { ledger, exclusively }: Device,
  on: boolean,
  present: readonly Address[],
): Promise<void> {
  return exclusively(() =>
    ledger.write([
      ...present.map((one) => ledger.entry('earlier', one, true)),
      ledger.valueEntry('automatic', on),
      ledger.valueEntry('workoutsOnly', false),
    ]),
  );
}

/** Queues those of the athlete's changes that may go, in one write with `alongside`. */
export function noteChanges(
  { ledger, exclusively }: Device,
  kind: string,
  ids: readonly string[],
  alongside: readonly Entry[] = [],
): Promise<void> {
  return exclusively(async () => {
    const [copies, earlier, automatic, workoutsOnly] = await Promise.all([
      ledger.read('copy', kind, ids),
      ledger.read('earlier', kind, ids),
      ledger.value('automatic'),
      ledger.value('workoutsOnly'),
    ]);
    const isCovered = automatic && (!workoutsOnly || kind === 'workouts');
    const mayGo = ids.filter((id) => copies.get(id)?.data || (isCovered && !earlier.has(id)));
    await ledger.write([...mayGo.map((id) => ledger.entry('waiting', { kind, id }, true)), ...alongside]);
  });
}

/** Those of `ids` that are neither in the account nor on their way, and that it may still take. */
export async function uploadable(
  { ledger }: Device,
  kind: string,
  ids: readonly string[],
): Promise<string[]> {
  const idsOn = async (shelf: 'copy' | 'deleted' | 'waiting' | 'refused'): Promise<Set<string>> =>
    new Set((await ledger.list(shelf, kind)).map(({ id }) => id));
  const [copied, deleted, waiting] = [await idsOn('copy'), await idsOn('deleted'), await idsOn('waiting')];
  const refusals = await ledger.read('refused', kind, [...(await idsOn('refused'))]);
  return ids.filter((id) => {
    const refusal = refusals.get(id);
    return !waiting.has(id) && (refusal ? refusal.code !== WITHDRAWN : !copied.has(id) || deleted.has(id));
  });
}
