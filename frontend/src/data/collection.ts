import { Mutex } from 'async-mutex';
import { listKeys, readValue, readValues, removeValues, writeValue } from '@/platform/storage';
import { GUEST, useOwner } from './owner';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';

/** A long history is read in batches, so that the screen can draw between them. */
const READ_BATCH = 100;

export interface StoredRecord {
  id: string;
}

interface Definition<T> extends RecordFormat<T> {
  /** Part of every key, so it never changes. */
  name: string;
  /**
   * `athlete`: the current account's records, and those made as a guest that no account has claimed.
   * `account`: the current owner's alone. `device`: everybody's.
   */
  scope: 'athlete' | 'account' | 'device';
}

export interface Listing<T> {
  /** Highest id first, which is newest first for ids from `newId`. */
  records: T[];
  /** Records that could not be read. They stay in storage. */
  damaged: number;
}

/** `record` is null for a removal. A null change means that another owner's records are now in view. */
export type Change<T> = { id: string; record: T | null } | null;

/** One storage key a record: a write costs the same however many there are, and damage stays in its record. */
export class Collection<T extends StoredRecord> {
  private readonly listeners = new Set<(change: Change<T>) => void>();
  private readonly writes = new Mutex();

  constructor(private readonly definition: Definition<T>) {
    if (definition.scope !== 'device') {
      useOwner.subscribe((now, before) => now.owner !== before.owner && this.announce(null));
    }
  }

  subscribe(listener: (change: Change<T>) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async get(id: string): Promise<T | null> {
    return (await this.getMany([id])).records[0] ?? null;
  }

  /** In the order asked for, without the missing ones. */
  async getMany(ids: readonly string[]): Promise<Listing<T>> {
    const found = await Promise.all(
      this.owners().map((owner) => readValues(ids.map((id) => this.key(owner, id)))),
    );
    const texts = ids.flatMap((_, index) => found[0]?.[index] ?? found[1]?.[index] ?? []);
    const records = texts.flatMap((text) => decodeRecord(this.definition, text) ?? []) as T[];
    return { records, damaged: texts.length - records.length };
  }

  /** Highest first. */
  async ids(): Promise<string[]> {
    const lists = await Promise.all(this.owners().map((owner) => this.idsOf(owner)));
    return [...new Set(lists.flat())].sort().reverse();
  }

  async list(): Promise<Listing<T>> {
    const ids = await this.ids();
    const listing: Listing<T> = { records: [], damaged: 0 };
    for (let start = 0; start < ids.length; start += READ_BATCH) {
      const { records, damaged } = await this.getMany(ids.slice(start, start + READ_BATCH));
      listing.records.push(...records);
      listing.damaged += damaged;
    }
    return listing;
  }

  /** Rejects when the record breaks its schema or storage refuses it. */
  put(record: T): Promise<void> {
    const owners = this.owners();
    return this.writes.runExclusive(() => this.write(owners, record));
  }

  /** Reads and writes with no other write between. Resolves to null when there is no such record. */
  update(id: string, change: (record: T) => T): Promise<T | null> {
    return this.writes.runExclusive(async () => {
      const owners = this.owners();
      const stored = await this.get(id);
      const changed = stored && change(stored);
      if (changed) await this.write(owners, changed);
      return changed;
    });
  }

  remove(id: string): Promise<void> {
    const keys = this.owners().map((owner) => this.key(owner, id));
    return this.writes.runExclusive(async () => {
      await removeValues(keys);
      this.announce({ id, record: null });
    });
  }

  /** Gives a guest's record to the signed-in account, after which no other owner sees it. */
  claim(id: string): Promise<void> {
    const [account, guest] = this.owners();
    return this.writes.runExclusive(async () => {
      const record = guest && (await this.get(id));
      if (!record) return;
      await this.write([account], record);
      await removeValues([this.key(guest, id)]);
    });
  }

  private async write([own, guest]: [string, string?], unchecked: T): Promise<void> {
    const record = this.definition.schema.parse(unchecked);
    const isGuests =
      guest !== undefined &&
      (await readValue(this.key(guest, record.id))) !== null &&
      (await readValue(this.key(own, record.id))) === null;
    const owner = isGuests ? guest : own;
    await writeValue(this.key(owner, record.id), encodeRecord(this.definition, owner, record));
    if (this.owners().includes(owner)) this.announce({ id: record.id, record });
  }

  private owners(): [own: string] | [own: string, guest: string] {
    const { scope } = this.definition;
    if (scope === 'device') return ['device'];
    const { owner } = useOwner.getState();
    return scope === 'athlete' && owner !== GUEST ? [owner, GUEST] : [owner];
  }

  private async idsOf(owner: string): Promise<string[]> {
    const prefix = this.key(owner, '');
    return (await listKeys(prefix)).map((key) => key.slice(prefix.length));
  }

  private key(owner: string, id: string): string {
    return `${this.definition.name}/${owner}/${id}`;
  }

  private announce(change: Change<T>): void {
    for (const listener of this.listeners) listener(change);
  }
}
