import type { Copy } from '../contract/api/sync';
import type { Versioned } from '../records/format';
import type { Ledger } from './ledger';
import { firstCopy, revise } from './merge';
import { upgradeCopy } from './upgrade';

type Data = Versioned['data'];

/** One kind of record on a device. */
export interface DeviceKind {
  /** Reads and writes with no other write between. `change` gives undefined to leave a record, and null to remove it. */
  rewrite(
    ids: readonly string[],
    change: (id: string, stored: Versioned | null) => Versioned | null | undefined,
  ): Promise<void>;
  /** The fields that never leave the device, as they stand once the account has the record. */
  deviceFields?(stored: Data): Data;
  /** What changes in a record that the account turns out not to have. */
  whenRefused?: Data;
  /** False for a record that is someone else's. */
  isOwn?(stored: Data): boolean;
  attachment?: {
    /** Undefined when it is damaged. */
    read(id: string): Promise<unknown>;
    write(id: string, attachment: unknown): Promise<void>;
    remove(id: string): Promise<void>;
  };
}

/** One account's records on one device. */
export interface Device {
  kinds: ReadonlyMap<string, DeviceKind>;
  ledger: Ledger;
  /** Runs steps that touch the ledger one at a time. */
  exclusively<T>(step: () => Promise<T>): Promise<T>;
}

export function withoutDeviceFields<T extends Copy | Versioned>(kind: DeviceKind, record: T): T {
  if (!record.data || !kind.deviceFields) return record;
  const own = kind.deviceFields(record.data);
  const shared = Object.entries(record.data).filter(([name]) => !Object.hasOwn(own, name));
  return { ...record, data: Object.fromEntries(shared) };
}

/** What the device stores for a copy. */
export function withDeviceFields(
  kind: DeviceKind,
  { format, data }: Copy,
  stored: Versioned | null,
): Versioned | null {
  return data && { format, data: { ...data, ...kind.deviceFields?.(stored?.data ?? {}) } };
}

/** The copy with the edits that the athlete has made since `last`. */
export function copyNow(
  name: string,
  kind: DeviceKind,
  last: Copy | undefined,
  stored: Versioned | null,
): Copy | undefined {
  const shared = stored && withoutDeviceFields(kind, stored);
  if (last) return revise(upgradeCopy(name, last), shared);
  return shared ? firstCopy(shared) : undefined;
}

export function byKind<T extends { kind: string }>(all: readonly T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const one of all) {
    const group = groups.get(one.kind);
    if (group) group.push(one);
    else groups.set(one.kind, [one]);
  }
  return groups;
}
