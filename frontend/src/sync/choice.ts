import type { Address } from '@ows/core/contract/api/sync';
import { choose, switchBackup, uploadable } from '@ows/core/sync/choice';
import { byKind, type Device } from '@ows/core/sync/device';
import { inBatches } from '@/data/collectionKeys';
import { runs } from '@/data/races';
import { tellOtherTabs } from '@/platform/storageTabs';
import { catchUp } from './catchUp';
import { openDevice, showLedger } from './device';
import { OFFER_PARTS, type OfferPart, SYNCED_KINDS } from './kinds';
import { startSharingPreferences } from './preferences';

const CLAIMED_AT_ONCE = 200;

/** What is on this device and not in the account. */
export interface Offer {
  parts: Record<OfferPart, Address[]>;
  runTitles: string[];
}

async function offerOf(device: Device): Promise<Offer> {
  const parts: Offer['parts'] = { workouts: [], runs: [], attempts: [], routines: [], places: [] };
  for (const [kind, { collection, part }] of SYNCED_KINDS) {
    if (!part) continue;
    const ids = await uploadable(device, kind, await collection.ids());
    parts[part] = parts[part].concat(ids.map((id) => ({ kind, id })));
  }
  const ownRuns = (await runs.getMany(parts.runs.map(({ id }) => id))).records.filter(({ mine }) => mine);
  return {
    parts: { ...parts, runs: ownRuns.map(({ id }) => ({ kind: 'runs', id })) },
    runTitles: ownRuns.map(({ title }) => title),
  };
}

export async function readOffer(): Promise<Offer> {
  return offerOf(await openDevice());
}

export function partsOf({ parts }: Offer): OfferPart[] {
  return OFFER_PARTS.filter((part) => parts[part].length > 0);
}

/** Makes the records the account's, and resolves once they wait to be sent. Sending starts by itself. */
export async function upload(chosen: readonly Address[]): Promise<void> {
  const device = await openDevice();
  await choose(device, chosen);
  for (const [kind, ofKind] of byKind(chosen)) {
    for (const batch of inBatches(ofKind, CLAIMED_AT_ONCE)) {
      await device.kinds.get(kind)?.rewrite(
        batch.map(({ id }) => id),
        (_, stored) => stored ?? undefined,
      );
    }
  }
  await showLedger(device);
  void catchUp();
}

export function acceptOffer({ parts }: Offer, chosen: readonly OfferPart[]): Promise<void> {
  return upload(chosen.flatMap((part) => parts[part]));
}

export async function setAutomaticBackup(on: boolean): Promise<void> {
  const device = await openDevice();
  await switchBackup(device, on, on ? Object.values((await offerOf(device)).parts).flat() : []);
  if (on) await startSharingPreferences();
  await showLedger(device);
  tellOtherTabs('sync', []);
}
