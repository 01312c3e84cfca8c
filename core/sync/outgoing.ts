import isEqual from 'fast-deep-equal';
import {
  type Address,
  addressSchema,
  SYNC_LIMITS,
  type SyncRecord,
  type SyncRefusal,
} from '../contract/api/sync';
import { byKind, copyNow, type Device, withDeviceFields } from './device';

/** The records as they stand, with their edits counted. That is saved before sending, so a lost reply counts none twice. */
async function standing({ ledger, kinds }: Device, name: string, ids: string[]): Promise<SyncRecord[]> {
  const kind = kinds.get(name);
  if (!kind) return [...(await ledger.read('foreign', name, ids)).values()];
  const copies = await ledger.read('copy', name, ids);
  const records: SyncRecord[] = [];
  await kind.rewrite(ids, (id, stored) => {
    const isOthers = stored && kind.isOwn?.(stored.data) === false;
    const copy = isOthers ? undefined : copyNow(name, kind, copies.get(id), stored);
    if (!copy) return undefined;
    records.push({ kind: name, id, ...copy });
    const next = withDeviceFields(kind, copy, stored);
    return isEqual(next, stored) && copies.has(id) ? undefined : next;
  });
  await ledger.write(records.flatMap(({ kind, id, ...copy }) => ledger.copyEntries({ kind, id }, copy)));
  return records;
}

interface Page {
  records: SyncRecord[];
  /** Those that cannot go, with a code and no message. */
  unsendable: SyncRefusal[];
}

/** Takes from the front of `queue` as many waiting records as one call carries. */
export async function nextPage(device: Device, queue: Address[]): Promise<Page> {
  const { ledger, kinds } = device;
  const page: Page = { records: [], unsendable: [] };
  const putBack: Address[] = [];
  let characters = 0;
  for (const [name, addresses] of byKind(queue.splice(0, SYNC_LIMITS.pageRecords))) {
    const found = new Map(
      (
        await standing(
          device,
          name,
          addresses.map(({ id }) => id),
        )
      ).map((record) => [record.id, record]),
    );
    await ledger.write(
      addresses.filter(({ id }) => !found.has(id)).map((one) => ledger.entry('waiting', one, null)),
    );
    const attachments = kinds.get(name)?.attachment;
    for (const [id, record] of found) {
      if (characters >= SYNC_LIMITS.pageBytes) {
        putBack.push({ kind: name, id });
        continue;
      }
      const needsAttachment = attachments && record.data;
      if (needsAttachment) record.attachment = await attachments.read(id);
      const size = JSON.stringify(record).length;
      // An id that the contract refuses would fail the whole call, every time.
      const isDamaged =
        !addressSchema.safeParse(record).success || (needsAttachment && record.attachment === undefined);
      if (isDamaged || size > SYNC_LIMITS.recordBytes) {
        page.unsendable.push({ kind: name, id, code: isDamaged ? 'damaged' : 'tooLarge', message: '' });
      } else {
        page.records.push(record);
        characters += size;
      }
    }
  }
  queue.unshift(...putBack);
  return page;
}
