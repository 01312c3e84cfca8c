import type { SyncRecord, SyncReply, SyncRequest } from '@ows/core/contract/api/sync';
import { merge } from '@ows/core/sync/merge';

/** The account's side of `POST /sync`. Each reply has all that it holds. */
export class FakeSyncServer {
  readonly records = new Map<string, SyncRecord>();

  add(kind: string, data: { id: string }, format = 1): void {
    this.records.set(`${kind}/${data.id}`, { kind, id: data.id, format, data, edits: {} });
  }

  /** Without the deleted ones. */
  idsOf(kind: string): string[] {
    return [...this.records.values()]
      .filter((record) => record.kind === kind && record.data)
      .map(({ id }) => id);
  }

  answer({ records }: SyncRequest): SyncReply {
    for (const sent of records) {
      const key = `${sent.kind}/${sent.id}`;
      this.records.set(key, { ...sent, ...merge(this.records.get(key) ?? sent, sent) });
    }
    return { records: [...this.records.values()], refused: [], cursor: 'all', more: false, restarted: false };
  }
}
