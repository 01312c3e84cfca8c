import { idSchema } from '@ows/core/contract/fields';
import { copyNow, type Device } from '@ows/core/sync/device';
import type { Entry } from '@ows/core/sync/ledger';
import { deletedCopy } from '@ows/core/sync/merge';
import { editedThroughout } from '@ows/core/sync/uncountedSets';
import * as z from 'zod';
import { type OutboxItem, outboxItems } from '@/api/outboxStore';
import { Collection } from '@/data/collection';
import { inBatches } from '@/data/collectionKeys';
import { attempts, runs } from '@/data/races';
import { workouts } from '@/data/workouts';

// Release 0.1.0 kept its backup state in these two, in flags on runs and results, and in the outbox.
const backupState = new Collection({
  name: 'backupState',
  scope: 'account',
  schema: z.object({ id: z.string(), automaticAfterId: idSchema.nullable().default(null) }),
});
const backedUp = new Collection({ name: 'backedUp', scope: 'account', schema: z.object({ id: idSchema }) });

/** How a record stood with the account. */
type Standing = 'uploaded' | 'edited' | 'deleted';

const OUTBOX_KINDS = new Map<string, [kind: string, Standing]>([
  ['backUpWorkouts', ['workouts', 'edited']],
  ['deleteWorkout', ['workouts', 'deleted']],
  ['run', ['runs', 'edited']],
  ['runDeletion', ['runs', 'deleted']],
  ['attempt', ['attempts', 'uploaded']],
  ['attemptDeletion', ['attempts', 'deleted']],
]);
const payloadIds = z
  .union([
    z.array(idSchema),
    idSchema.transform((id) => [id]),
    z.object({ id: idSchema }).transform(({ id }) => [id]),
  ])
  .catch([]);

async function readStandings(
  queued: OutboxItem[],
  automaticAfterId: string | null,
): Promise<Map<string, Map<string, Standing>>> {
  const uploaded = (ids: string[]): Map<string, Standing> => new Map(ids.map((id) => [id, 'uploaded']));
  const flagged = ({ records }: { records: { id: string; uploaded: boolean; mine?: boolean }[] }): string[] =>
    records.filter((record) => record.uploaded && record.mine !== false).map(({ id }) => id);
  // That release would have sent these at its next launch.
  const due = automaticAfterId ? (await workouts.ownIds()).filter((id) => id > automaticAfterId) : [];
  const standings = new Map([
    ['workouts', uploaded([...(await backedUp.ids()), ...due])],
    ['runs', uploaded(flagged(await runs.getMany(await runs.ownIds())))],
    ['attempts', uploaded(flagged(await attempts.getMany(await attempts.ownIds())))],
  ]);
  for (const item of queued) {
    const [kind, standing] = OUTBOX_KINDS.get(item.kind)!;
    for (const id of payloadIds.parse(item.payload)) standings.get(kind)?.set(id, standing);
  }
  return standings;
}

/** Each waits until the server's feed shows that it is there. */
async function takeOver(
  { ledger, kinds }: Device,
  name: string,
  standings: Map<string, Standing>,
): Promise<void> {
  const kind = kinds.get(name)!;
  for (const ids of inBatches([...standings.keys()], 200)) {
    const entries: Entry[] = [];
    await kind.rewrite(ids, (id, stored) => {
      const [address, standing] = [{ kind: name, id }, standings.get(id)];
      const first = standing === 'deleted' ? undefined : copyNow(name, kind, undefined, stored);
      const copy = first && standing === 'edited' ? editedThroughout(first) : first;
      entries.push(
        ...ledger.copyEntries(address, copy ?? deletedCopy()),
        ledger.entry('waiting', address, true),
      );
      // That release queued a deletion before it removed the record, and may have been killed between.
      return standing === 'deleted' ? null : undefined;
    });
    await ledger.write(entries);
  }
}

/** Turns what release 0.1.0 knew of an account into sync state, once. Cut short, it starts again. */
export async function takeOverFirstRelease(device: Device): Promise<void> {
  const { ledger } = device;
  const queued = (await outboxItems.list()).records.filter(({ kind }) => OUTBOX_KINDS.has(kind)).reverse();
  if (!(await ledger.value('inherited'))) {
    const automaticAfterId = (await backupState.get('state'))?.automaticAfterId ?? null;
    const standings = await readStandings(queued, automaticAfterId);
    for (const [kind, ofKind] of standings) await takeOver(device, kind, ofKind);
    const wasOn = automaticAfterId !== null;
    const earlier = wasOn ? (await workouts.ids()).filter((id) => !standings.get('workouts')?.has(id)) : [];
    await ledger.write([
      ...earlier.map((id) => ledger.entry('earlier', { kind: 'workouts', id }, true)),
      ledger.valueEntry('automatic', wasOn),
      ledger.valueEntry('workoutsOnly', wasOn),
      ledger.valueEntry('inherited', true),
    ]);
    await backedUp.removeMany(await backedUp.ids());
    await backupState.remove('state');
  }
  await outboxItems.removeMany(queued.map(({ id }) => id));
}
