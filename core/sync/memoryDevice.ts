import type { SyncRefusal, SyncReply, SyncRequest } from '../contract/api/sync';
import type { Versioned } from '../records/format';
import { noteChanges } from './choice';
import type { Device, DeviceKind } from './device';
import { exchangeAll } from './exchange';
import { Ledger } from './ledger';

const throughJson = <T>(value: T): T => JSON.parse(JSON.stringify(value)) as T;

/** A device for tests and benchmarks. */
export class MemoryDevice implements Device {
  readonly kinds = new Map<string, DeviceKind>();
  readonly ledger: Ledger;
  readonly refusals: SyncRefusal[] = [];
  readonly attachments = new Map<string, unknown>();
  private readonly records = new Map<string, Versioned>();

  constructor(kinds: readonly string[]) {
    const values = new Map<string, string>();
    this.ledger = new Ledger(
      {
        readValues: async (keys) => keys.map((key) => values.get(key) ?? null),
        listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
        writeBatch: async (entries) =>
          entries.forEach((text, key) => (text === null ? values.delete(key) : values.set(key, text))),
      },
      'athlete',
    );
    for (const kind of kinds) this.learn(kind);
  }

  readonly exclusively = <T>(step: () => Promise<T>): Promise<T> => step();

  /** As an update of the app does. */
  learn(kind: string): void {
    const attachment: DeviceKind['attachment'] = {
      read: async (id) => this.attachments.get(id),
      write: async (id, value) => void this.attachments.set(id, value),
      remove: async (id) => void this.attachments.delete(id),
    };
    this.kinds.set(kind, {
      rewrite: async (ids, change) => {
        for (const id of ids) {
          const next = change(id, this.records.get(`${kind}/${id}`) ?? null);
          if (next !== undefined) this.store(kind, id, next);
        }
      },
      ...(kind === 'attempts' && { attachment }),
    });
  }

  get(kind: string, id: string): Versioned['data'] | undefined {
    return this.records.get(`${kind}/${id}`)?.data;
  }

  /** The athlete's write. Null deletes. */
  save(kind: string, id: string, data: object | null, format = 1): Promise<void> {
    this.store(kind, id, data && { format, data: { ...data } });
    return noteChanges(this, kind, [id]);
  }

  sync(send: (request: SyncRequest) => Promise<SyncReply>): Promise<void> {
    return exchangeAll(
      this,
      async (request) => throughJson(await send(throughJson(request))),
      (refusals) => this.refusals.push(...refusals),
    );
  }

  private store(kind: string, id: string, record: Versioned | null): void {
    if (record) this.records.set(`${kind}/${id}`, throughJson(record));
    else this.records.delete(`${kind}/${id}`);
  }
}
