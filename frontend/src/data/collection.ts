import {
  decodeRecord,
  encodeRecord,
  upgradeRecord,
  versionedSchema,
  type Decoded,
  type RecordFormat,
  type Versioned,
} from '@ows/core/records/format';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { listKeys, readValues, withLock, writeBatch } from '@/platform/storage';
import { askToKeepStorage } from '@/platform/storageEviction';
import { tellOtherTabs, watchOtherTabs } from '@/platform/storageTabs';
import type { Writes } from '@/platform/storageTypes';
import { changeNotePrefix, inBatches, parseStored, recordKey } from './collectionKeys';
import { newId } from './ids';
import { GUEST, useOwner } from './owner';

export { changeNotePrefix };

/** A long list is read in batches, so that the screen can draw between them. */
const READ_BATCH = 100;

export interface StoredRecord {
  id: string;
}

/** One of an owner's records before and after a write. Null where there was or is none. */
export interface Rewritten<T> {
  id: string;
  before: Decoded<T> | null;
  after: Decoded<T> | null;
}

interface Definition<T> extends RecordFormat<T> {
  /** Part of every key, so it never changes. */
  name: string;
  /**
   * `athlete`: the current account's records, and those made as a guest that no account has claimed.
   * `account`: the current owner's alone. `device`: everybody's.
   */
  scope: 'athlete' | 'account' | 'device';
  /** Fills in what a record gets from being saved here. */
  complete?: (record: T) => T;
  /** What must change along with an owner's records, in the same transaction. */
  index?: (owner: string, changes: Rewritten<T>[]) => Promise<Writes>;
}

export interface Listing<T> {
  /** Highest id first. That is no order of dates. */
  records: T[];
  /** Records that could not be read. They stay in storage. */
  damaged: number;
  /** Records from a later release. They stay in storage, untouched. */
  newer: number;
}

/** Where a change came from, when the athlete did not just make it here. */
type Origin = 'sync' | 'restore' | 'tab';

/** `record` is null for a removal. A null change means that anything may differ, as when the owner changes. */
export type Change<T> = { id: string; record: T | null; origin?: Origin } | null;

interface Found<T> {
  owner: string;
  stored: unknown;
  decoded: Decoded<T>;
}

/** A record to store, and what it decodes to. */
export interface Checked<T> {
  stored: Versioned;
  decoded: Decoded<T>;
}

/** Null removes the record, and undefined leaves it. */
type Outcome<T> = Checked<T> | null | undefined;

/** One storage key a record: a write costs the same however many there are, and damage stays in its record. */
export class Collection<T extends StoredRecord> {
  private readonly listeners = new Set<(change: Change<T>) => void>();

  constructor(readonly definition: Definition<T>) {
    if (definition.scope !== 'device') {
      useOwner.subscribe((now, before) => now.owner !== before.owner && this.announce(null));
    }
    watchOtherTabs(definition.name, (ids) => this.followOtherTab(ids).catch(() => this.announce(null)));
  }

  subscribe(listener: (change: Change<T>) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Whose records are in view. The first is the one that new records get. */
  owners(): [own: string] | [own: string, guest: string] {
    const { scope } = this.definition;
    if (scope === 'device') return ['device'];
    const { owner } = useOwner.getState();
    return scope === 'athlete' && owner !== GUEST ? [owner, GUEST] : [owner];
  }

  async get(id: string): Promise<T | null> {
    return (await this.getMany([id])).records[0] ?? null;
  }

  /** In the order asked for, without the missing ones. */
  async getMany(ids: readonly string[]): Promise<Listing<T>> {
    const listing: Listing<T> = { records: [], damaged: 0, newer: 0 };
    for (const { decoded } of (await this.inspect(ids)).values()) {
      if (decoded.status === 'readable') listing.records.push(decoded.record);
      else listing[decoded.status]++;
    }
    return listing;
  }

  /** The same by id, as stored and as decoded, unreadable ones included. */
  async inspect(ids: readonly string[]): Promise<Map<string, Found<T>>> {
    const owners = this.owners();
    const inView = new Map<string, Found<T>>();
    for (const batch of inBatches(ids, READ_BATCH))
      (await this.find(owners, batch)).forEach(([found], place) => found && inView.set(batch[place]!, found));
    return inView;
  }

  /** Highest first, unreadable records included. */
  async ids(): Promise<string[]> {
    const lists = await Promise.all(this.owners().map((owner) => this.idsOf(owner)));
    return [...new Set(lists.flat())].sort().reverse();
  }

  /** Without a guest's that the account has not claimed. */
  ownIds(): Promise<string[]> {
    return this.idsOf(this.owners()[0]);
  }

  async list(): Promise<Listing<T>> {
    return this.getMany(await this.ids());
  }

  /** Rejects when the record breaks its schema, would replace a newer one, or storage refuses it. */
  put(record: T): Promise<void> {
    return this.putMany([record]);
  }

  /** All of them or none. */
  putMany(records: readonly T[]): Promise<void> {
    const byId = new Map(records.map((record) => [record.id, record]));
    return this.write([...byId.keys()], (id, found) => this.encode(byId.get(id)!, found));
  }

  /** Reads and writes with no other write between. Resolves to null when there is no such record. */
  async update(id: string, change: (record: T) => T): Promise<T | null> {
    let changed: T | null = null;
    await this.write([id], (_, found) =>
      found?.decoded.status === 'readable'
        ? this.encode((changed = change(found.decoded.record)), found)
        : undefined,
    );
    return changed;
  }

  remove(id: string): Promise<void> {
    return this.removeMany([id]);
  }

  removeMany(ids: readonly string[]): Promise<void> {
    return this.write(ids, () => null);
  }

  /** Gives a guest's record to the signed-in account, after which no other owner sees it. */
  claim(id: string): Promise<void> {
    return this.rewrite([id], (_, stored) => stored ?? undefined);
  }

  /**
   * For sync, which also carries records that this release cannot read. `change` gets each one migrated but
   * unchecked, and what it returns is stored as it is, as the account's: null removes, undefined leaves.
   * A record that is not even JSON is passed over. Rejects if the owner changes first.
   */
  rewrite(
    ids: readonly string[],
    change: (id: string, stored: Versioned | null) => Versioned | null | undefined,
  ): Promise<void> {
    const [owner] = this.owners();
    const decide = (id: string, found?: Found<T>): Outcome<T> => {
      if (this.owners()[0] !== owner) throw new Error('Another account signed in');
      const before = found ? versionedSchema.safeParse(found.stored).data : null;
      if (before === undefined) return undefined;
      const stored = change(id, before && upgradeRecord(this.definition, before));
      return stored && { stored, decoded: decodeRecord(this.definition, stored) };
    };
    return this.write(ids, decide, 'sync');
  }

  /** Stores records from a file as they are, but only where there is none or a damaged one. */
  restore(records: ReadonlyMap<string, Checked<T>>): Promise<void> {
    const decide = (id: string, found?: Found<T>): Outcome<T> =>
      found && found.decoded.status !== 'damaged' ? undefined : records.get(id);
    return this.write([...records.keys()], decide, 'restore');
  }

  private encode(record: T, found?: Found<T>): Outcome<T> {
    const { name, complete } = this.definition;
    if (found?.decoded.status === 'newer') throw new Error(`A later release wrote ${name}/${record.id}`);
    const replaces = found?.decoded.status === 'readable' ? found.decoded.record : undefined;
    const stored = encodeRecord(this.definition, complete?.(record) ?? record, replaces);
    return { stored, decoded: { status: 'readable', record: stored.data as T } };
  }

  /** Every write comes through here, as one transaction. */
  private write(
    ids: readonly string[],
    decide: (id: string, found?: Found<T>) => Outcome<T>,
    origin?: Origin,
  ): Promise<void> {
    const { name, index } = this.definition;
    const owners = this.owners();
    const isAthletesWork = name in RECORD_KINDS && origin !== 'sync';
    const uniqueIds = [...new Set(ids)];
    return withLock(name, async () => {
      const writes: Writes = new Map();
      const rewritten = new Map(owners.map((owner) => [owner, [] as Rewritten<T>[]]));
      const changed = new Map<string, Decoded<T> | null>();
      (await this.find(owners, uniqueIds)).forEach((copies, place) => {
        const id = uniqueIds[place]!;
        const outcome = decide(id, copies[0]);
        if (outcome === undefined) return;
        changed.set(id, outcome && outcome.decoded);
        const keeper = (origin !== 'sync' && copies[0]?.owner) || owners[0];
        for (const owner of owners) {
          const before = copies.find((copy) => copy.owner === owner)?.decoded ?? null;
          const kept = owner === keeper ? outcome : null;
          if (!before && !kept) continue;
          const text = kept && JSON.stringify({ format: kept.stored.format, owner, data: kept.stored.data });
          writes.set(recordKey(name, owner, id), text);
          if (isAthletesWork && owner !== GUEST) writes.set(changeNotePrefix(owner, name) + id, newId());
          rewritten.get(owner)!.push({ id, before, after: kept && kept.decoded });
        }
      });
      for (const [owner, changes] of rewritten) {
        if (index && changes.length > 0)
          (await index(owner, changes)).forEach((value, key) => writes.set(key, value));
      }
      if (writes.size > 0) {
        await writeBatch(writes);
        tellOtherTabs(name, [...changed.keys()]);
        if (isAthletesWork) void askToKeepStorage();
      }
      // After a change of owner, a guest's record may still be in view.
      if (this.owners()[0] === owners[0]) this.announceAll(changed, origin);
      else this.announce(null);
    });
  }

  /** For each id its copies, the one in view first. */
  private async find(owners: readonly string[], ids: readonly string[]): Promise<Found<T>[][]> {
    const texts = await readValues(
      owners.flatMap((owner) => ids.map((id) => recordKey(this.definition.name, owner, id))),
    );
    return ids.map((_, place) =>
      owners.flatMap((owner, rank) => {
        const text = texts[rank * ids.length + place] ?? null;
        if (text === null) return [];
        const stored = parseStored(text);
        return [{ owner, stored, decoded: decodeRecord(this.definition, stored) }];
      }),
    );
  }

  private async idsOf(owner: string): Promise<string[]> {
    const prefix = recordKey(this.definition.name, owner, '');
    return (await listKeys(prefix)).map((key) => key.slice(prefix.length));
  }

  private async followOtherTab(ids: string[]): Promise<void> {
    if (this.listeners.size === 0) return;
    const found = await this.find(this.owners(), ids);
    this.announceAll(new Map(ids.map((id, place) => [id, found[place]?.[0]?.decoded ?? null])), 'tab');
  }

  private announceAll(changed: ReadonlyMap<string, Decoded<T> | null>, origin?: Origin): void {
    let hasUnreadable = false;
    for (const [id, decoded] of changed) {
      if (decoded && decoded.status !== 'readable') hasUnreadable = true;
      else this.announce({ id, record: decoded && decoded.record, origin });
    }
    if (hasUnreadable) this.announce(null);
  }

  private announce(change: Change<T>): void {
    for (const listener of this.listeners) listener(change);
  }
}
