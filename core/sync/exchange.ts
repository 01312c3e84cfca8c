import type { Address, SyncRecord, SyncRefusal, SyncReply, SyncRequest } from '../contract/api/sync';
import type { Device } from './device';
import { takeNewlyKnownKinds, takeRecords, takeRefusals } from './incoming';
import { nextPage } from './outgoing';

const keyOf = ({ kind, id }: Address): string => `${kind}/${id}`;

async function takeReply(device: Device, sent: readonly SyncRecord[], reply: SyncReply): Promise<void> {
  const { ledger } = device;
  if (reply.restarted) {
    // The feed, begun again, clears each that the server still has. The rest refill it.
    const known = [...(await ledger.list('copy')), ...(await ledger.list('foreign'))];
    await ledger.write(known.map((one) => ledger.entry('waiting', one, true)));
  }
  const answered = new Set([...reply.refused, ...reply.records].map(keyOf));
  const accepted = sent
    .filter((record) => !answered.has(keyOf(record)))
    .map((record) => (device.kinds.has(record.kind) ? { ...record, attachment: undefined } : record));
  await takeRecords(device, [...accepted, ...reply.records]);
  await takeRefusals(device, reply.refused);
  await ledger.write([
    ledger.valueEntry('cursor', reply.cursor),
    ...(reply.more ? [] : [ledger.valueEntry('complete', true)]),
  ]);
}

/**
 * Takes what the account has, then sends what waits. Cut short anywhere, it can be run again and loses nothing.
 * The caller runs one at a time.
 */
export async function exchangeAll(
  device: Device,
  send: (request: SyncRequest) => Promise<SyncReply>,
  onRefused: (refusals: readonly SyncRefusal[]) => void,
): Promise<void> {
  const { ledger, exclusively } = device;

  async function sendAndCatchUp(first: SyncRecord[]): Promise<void> {
    for (let records = first, more = true; more; records = []) {
      const reply = await send({ cursor: (await ledger.value('cursor')) ?? null, records });
      await exclusively(() => takeReply(device, records, reply));
      onRefused(reply.refused);
      ({ more } = reply);
    }
  }

  await exclusively(() => takeNewlyKnownKinds(device));
  await sendAndCatchUp([]);
  for (let queue = await ledger.list('waiting'); queue.length > 0;) {
    const { records, unsendable } = await exclusively(() => nextPage(device, queue));
    await exclusively(() => takeRefusals(device, unsendable));
    onRefused(unsendable);
    if (records.length > 0) await sendAndCatchUp(records);
    if (queue.length === 0) queue = await ledger.list('waiting');
  }
}
