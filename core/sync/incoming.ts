import isEqual from 'fast-deep-equal';
import type { SyncRecord, SyncRefusal } from '../contract/api/sync';
import {
  byKind,
  copyNow,
  type Device,
  type DeviceKind,
  withDeviceFields,
  withoutDeviceFields,
} from './device';
import type { Entry } from './ledger';
import { isSameCopy, merge } from './merge';
import { withSetsSettled } from './uncountedSets';
import { upgradeCopy } from './upgrade';

/** `replace` drops this device's edits, for a copy that the server will not let change. */
type Manner = 'merge' | 'replace';

async function takeKnown(
  device: Device,
  name: string,
  kind: DeviceKind,
  records: readonly SyncRecord[],
  manner: Manner,
): Promise<void> {
  const { ledger } = device;
  const arrived = new Map(
    records.map((record) => [record.id, withoutDeviceFields(kind, upgradeCopy(name, record))]),
  );
  const ids = [...arrived.keys()];
  const copies = await ledger.read('copy', name, ids);
  for (const { id, attachment } of records) {
    if (attachment !== undefined) await kind.attachment?.write(id, attachment);
  }

  const entries: Entry[] = [];
  const gone: string[] = [];
  await kind.rewrite(ids, (id, stored) => {
    const [address, theirs, last] = [{ kind: name, id }, arrived.get(id)!, copies.get(id)];
    const known = last ? merge(theirs, last) : theirs;
    if (stored && !last?.data && !known.data) {
      // The account deleted it, and the athlete has since restored it here from a file.
      entries.push(...ledger.copyEntries(address, known));
      return undefined;
    }
    const ours = manner === 'merge' ? copyNow(name, kind, last, stored) : undefined;
    const merged = ours ? merge(theirs, withSetsSettled(ours, theirs)) : theirs;
    entries.push(
      ...ledger.copyEntries(address, merged),
      ledger.entry('earlier', address, null),
      ledger.entry('waiting', address, isSameCopy(merged, theirs) ? null : true),
      ledger.entry('refused', address, null),
    );
    if (!merged.data) gone.push(id);
    const next = withDeviceFields(kind, merged, stored);
    // Writing also takes a guest's record into the account.
    return isEqual(next, stored) && (last || !next) ? undefined : next;
  });
  for (const id of gone) await kind.attachment?.remove(id);
  // After the records: cut short here, what arrived looks like edits, which tie with the server's and so yield.
  await ledger.write(entries);
}

async function keepForeign({ ledger }: Device, name: string, records: readonly SyncRecord[]): Promise<void> {
  const kept = await ledger.read(
    'foreign',
    name,
    records.map(({ id }) => id),
  );
  await ledger.write(
    records.flatMap((theirs) => {
      const merged = { ...theirs, ...merge(theirs, kept.get(theirs.id) ?? theirs) };
      return [
        ledger.entry('foreign', theirs, merged),
        ledger.entry('waiting', theirs, isSameCopy(merged, theirs) ? null : true),
      ];
    }),
  );
}

/** Merges copies that the server holds into the device. What it then has beyond them waits to be sent. */
export async function takeRecords(
  device: Device,
  records: readonly SyncRecord[],
  manner: Manner = 'merge',
): Promise<void> {
  for (const [name, ofKind] of byKind(records)) {
    const kind = device.kinds.get(name);
    await (kind ? takeKnown(device, name, kind, ofKind, manner) : keepForeign(device, name, ofKind));
  }
}

/** A refused record goes back to the server's copy, or else stays as it is, on this device only. */
export async function takeRefusals(device: Device, refusals: readonly SyncRefusal[]): Promise<void> {
  const { ledger, kinds } = device;
  await takeRecords(
    device,
    refusals.flatMap(({ standing }) => standing ?? []),
    'replace',
  );
  for (const { standing, code, message, ...address } of refusals) {
    if (standing) continue;
    const kind = kinds.get(address.kind);
    let isHere = false;
    await kind?.rewrite([address.id], (_, stored) => {
      isHere = stored !== null;
      return stored && kind.whenRefused
        ? { ...stored, data: { ...stored.data, ...kind.whenRefused } }
        : undefined;
    });
    await ledger.write([
      ledger.entry('waiting', address, null),
      ledger.entry('refused', address, isHere ? { code, message } : null),
    ]);
  }
}

/** Opens what an earlier release kept without knowing its kind. */
export async function takeNewlyKnownKinds(device: Device): Promise<void> {
  const { ledger, kinds } = device;
  for (const [name, kept] of byKind(await ledger.list('foreign'))) {
    if (!kinds.has(name)) continue;
    const records = await ledger.read(
      'foreign',
      name,
      kept.map(({ id }) => id),
    );
    await takeRecords(device, [...records.values()]);
    await ledger.write(kept.map((one) => ledger.entry('foreign', one, null)));
  }
}
