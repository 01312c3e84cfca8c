import { Ledger } from '@ows/core/sync/ledger';
import { listKeys, readValues, writeBatch } from '@/platform/storage';

/** For records that are about to arrive from outside the account: the backup switch leaves them to the upload offer. */
export function holdBack(userId: string, kind: string, ids: readonly string[]): Promise<void> {
  const ledger = new Ledger({ readValues, listKeys, writeBatch }, userId);
  return ledger.write(ids.map((id) => ledger.entry('earlier', { kind, id }, true)));
}
