import type { Address, Copy, SyncRecord, SyncRefusal } from '../contract/api/sync';

export interface KeyValueStore {
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  listKeys(prefix: string): Promise<string[]>;
  /** All or nothing. Null removes. */
  writeBatch(entries: Map<string, string | null>): Promise<void>;
}

/** What a device notes of each record, beside the record itself. */
interface Shelves {
  /** As it last stood in sync. The record's difference from it is the athlete's edit. */
  copy: Copy;
  /** Its copy is a deletion. Noted apart, so that listing what the account has reads no copies. */
  deleted: true;
  /** The server may lack it, or an edit to it. */
  waiting: true;
  /** It was here before backup was switched on, or came from a file, so it goes only by choice. */
  earlier: true;
  refused: Pick<SyncRefusal, 'code' | 'message'>;
  /** Of a kind that this release does not know. */
  foreign: SyncRecord;
}
type Shelf = keyof Shelves;

interface Values {
  cursor: string;
  /** The backup switch. */
  automatic: boolean;
  /** The switch was turned on in release 0.1.0, where it read "Back up new workouts". */
  workoutsOnly: boolean;
  /** The device has once taken all that the account holds. */
  complete: boolean;
  /** What release 0.1.0 knew of the account has been taken over. */
  inherited: boolean;
}

export type Entry = [key: string, text: string | null];

function parsed<T>(text: string | null | undefined): T | undefined {
  try {
    return (JSON.parse(text ?? 'null') as T | null) ?? undefined;
  } catch {
    // Everything here can be learned again from the server or the athlete.
    return undefined;
  }
}

/** One account's sync state on one device. Its keys name the account, so a sign-out midway misplaces nothing. */
export class Ledger {
  constructor(
    private readonly store: KeyValueStore,
    private readonly userId: string,
  ) {}

  /** By id. */
  async read<S extends Shelf>(
    shelf: S,
    kind: string,
    ids: readonly string[],
  ): Promise<Map<string, Shelves[S]>> {
    const texts = await this.store.readValues(ids.map((id) => this.key(shelf, kind, id)));
    const found = new Map<string, Shelves[S]>();
    ids.forEach((id, index) => {
      const value = parsed<Shelves[S]>(texts[index]);
      if (value) found.set(id, value);
    });
    return found;
  }

  async list(shelf: Shelf, kind?: string): Promise<Address[]> {
    const keys = await this.store.listKeys(kind ? this.key(shelf, kind, '') : this.key(shelf, ''));
    return keys.map((key) => {
      const [kind = '', ...id] = key.slice(this.key(shelf, '').length).split('/');
      return { kind, id: id.join('/') };
    });
  }

  entry<S extends Shelf>(shelf: S, { kind, id }: Address, value: Shelves[S] | null): Entry {
    return [this.key(shelf, kind, id), value && JSON.stringify(value)];
  }

  copyEntries(address: Address, copy: Copy): Entry[] {
    return [this.entry('copy', address, copy), this.entry('deleted', address, copy.data ? null : true)];
  }

  async value<Name extends keyof Values>(name: Name): Promise<Values[Name] | undefined> {
    return parsed((await this.store.readValues([this.key(name)]))[0]);
  }

  valueEntry<Name extends keyof Values>(name: Name, value: Values[Name]): Entry {
    return [this.key(name), JSON.stringify(value)];
  }

  async write(entries: readonly Entry[]): Promise<void> {
    if (entries.length > 0) await this.store.writeBatch(new Map(entries));
  }

  private key(...parts: string[]): string {
    return ['sync', this.userId, ...parts].join('/');
  }
}
