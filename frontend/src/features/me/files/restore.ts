import { addressSchema } from '@ows/core/contract/api/sync';
import { trackPointSchema, type TrackPoint } from '@ows/core/contract/race';
import { settingsSchema, type Settings } from '@ows/core/contract/settings';
import { readExport, type ExportRefusal } from '@ows/core/records/exportFile';
import { decodeRecord, formatNumberOf, versionedSchema } from '@ows/core/records/format';
import * as z from 'zod';
import type { Checked, StoredRecord } from '@/data/collection';
import { inBatches } from '@/data/collectionKeys';
import { allTime } from '@/data/history/queries';
import { noteGuestRestore } from '@/data/history/twins';
import { ownerUserId } from '@/data/owner';
import { attempts, writeTrack } from '@/data/races';
import { updateSettings } from '@/data/settings';
import { holdBack } from '@/sync/holdBack';
import { FILE_KINDS, type FileKind } from './kinds';

const BATCH = 500;
const choicesSchema = settingsSchema.pick({ units: true, level: true, voice: true });

export interface KindInFile {
  kind: FileKind;
  /** What this device lacks, by id. */
  missing: Map<string, Checked<StoredRecord>>;
  alreadyHere: number;
}

/** What restoring a file would do. */
export interface RestorePlan {
  userId: string | null;
  exportedAt: string;
  kinds: KindInFile[];
  tracks: Map<string, TrackPoint[]>;
  /** Null where the device has a history, and so choices of its own. */
  choices: Partial<Settings> | null;
  /** Among the missing: stored now, and shown once the app is updated. */
  newer: number;
  /** Left out. */
  damaged: number;
  ofNewerKinds: number;
}

async function sortOut(kind: FileKind, all: readonly unknown[], plan: RestorePlan): Promise<KindInFile> {
  const { collection, arriving, idSchema = addressSchema.shape.id } = kind;
  const found: KindInFile = { kind, missing: new Map(), alreadyHere: 0 };
  const seen = new Set<string>();
  for (const batch of inBatches(all, BATCH)) {
    const records = batch.flatMap((stored) => {
      const versioned = versionedSchema.safeParse(stored).data;
      const id = idSchema.safeParse(versioned?.data.id).data;
      return versioned && id ? [{ id, versioned }] : [];
    });
    plan.damaged += batch.length - records.length;
    const here = await collection.inspect(records.map(({ id }) => id));
    for (const { id, versioned } of records) {
      if (seen.has(id)) continue;
      const decoded = decodeRecord(collection.definition, versioned);
      if (decoded.status === 'damaged') {
        plan.damaged++;
        continue;
      }
      seen.add(id);
      if ((here.get(id)?.decoded.status ?? 'damaged') !== 'damaged') {
        found.alreadyHere++;
      } else if (decoded.status === 'readable') {
        const data = { ...decoded.record, ...arriving?.(plan.userId, { ...decoded.record }) };
        const stored = { format: formatNumberOf(collection.definition), data };
        found.missing.set(id, { stored, decoded: { status: 'readable', record: data } });
      } else {
        plan.newer++;
        found.missing.set(id, { stored: versioned, decoded });
      }
    }
  }
  return found;
}

/** Changes nothing. */
export async function planRestore(text: string): Promise<RestorePlan | ExportRefusal> {
  const file = readExport(
    text,
    FILE_KINDS.map(({ collection }) => collection.definition.name),
  );
  if (typeof file === 'string') return file;
  const isFresh = (await allTime()).totals.workouts === 0;
  const plan: RestorePlan = {
    userId: ownerUserId(),
    exportedAt: file.exportedAt,
    kinds: [],
    tracks: new Map(),
    choices: (isFresh && choicesSchema.safeParse(file.settings).data) || null,
    newer: 0,
    damaged: 0,
    ofNewerKinds: file.ofNewerKinds,
  };
  for (const kind of FILE_KINDS) {
    const found = await sortOut(kind, file.records[kind.collection.definition.name] ?? [], plan);
    if (found.missing.size + found.alreadyHere > 0) plan.kinds.push(found);
    if (kind.collection !== attempts) continue;
    for (const id of found.missing.keys()) {
      const track = z.array(trackPointSchema).safeParse(file.tracks[id] ?? []).data;
      if (track) plan.tracks.set(id, track);
      else plan.damaged++;
    }
  }
  return plan.kinds.length === 0 && plan.damaged > 0 ? 'damaged' : plan;
}

export function countMissing({ kinds }: RestorePlan): number {
  return kinds.reduce((count, { missing }) => count + missing.size, 0);
}

/** Only adds, and to this device only. Cut short at any step, it can be run again and duplicates nothing. */
export async function restore(plan: RestorePlan, onProgress: (share: number) => void): Promise<void> {
  if (plan.userId === null) await noteGuestRestore();
  if (plan.choices) await updateSettings(plan.choices);
  let done = 0;
  for (const { kind, missing } of plan.kinds) {
    for (const batch of inBatches([...missing], BATCH)) {
      const ids = batch.map(([id]) => id);
      for (const id of kind.collection === attempts ? ids : [])
        await writeTrack(id, plan.tracks.get(id) ?? []);
      if (plan.userId !== null) await holdBack(plan.userId, kind.collection.definition.name, ids);
      if (ownerUserId() !== plan.userId) throw new Error('Another account signed in');
      await kind.collection.restore(new Map(batch));
      onProgress((done += batch.length) / countMissing(plan));
    }
  }
}
