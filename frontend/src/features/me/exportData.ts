import { t } from 'i18next';
import { useSession } from '@/api/session';
import { toast } from '@/components/ui/toast';
import { GUEST, useOwner } from '@/data/owner';
import { attempts, readTrack } from '@/data/races';
import { useSettings } from '@/data/settings';
import { fetchMyExport } from '@/features/account/serverData';
import { writeFile } from '@/platform/files';
import { shareFile } from '@/platform/share';
import { listKeys, readValues } from '@/platform/storage';
import { loadAchievements } from './earned';
import { EXPORT_FILE } from './exportFile';

/** A damaged record goes out as the text that is stored, so that the export loses nothing. */
function dataOf(text: string | null): unknown {
  try {
    return (JSON.parse(text ?? '') as { data: unknown }).data;
  } catch {
    return text;
  }
}

/** Found by their keys, so that a new kind of record is exported without being listed here. */
async function ownRecords(): Promise<Record<string, unknown[]>> {
  const owners = [GUEST, useOwner.getState().owner];
  const keys = (await listKeys('')).filter((key) => owners.includes(key.split('/')[1] ?? '')).sort();
  const texts = await readValues(keys);
  const records: Record<string, unknown[]> = {};
  keys.forEach((key, index) => (records[key.split('/')[0] ?? ''] ??= []).push(dataOf(texts[index] ?? null)));
  return records;
}

/** Opens the share sheet on one JSON file with everything that the athlete has here and on the server. */
export async function exportData(): Promise<void> {
  const signedIn = useSession.getState().token !== null;
  const server = signedIn ? await fetchMyExport().catch(() => null) : null;
  const tracks = await Promise.all(
    (await attempts.ids()).map(async (id) => [id, await readTrack(id).catch(() => null)]),
  );
  const device = {
    settings: useSettings.getState(),
    ...(await ownRecords()),
    tracks: Object.fromEntries(tracks),
    achievements: (await loadAchievements()).filter(({ unlockedAt }) => unlockedAt),
  };
  await writeFile(
    EXPORT_FILE,
    JSON.stringify({ format: 1, exportedAt: new Date().toISOString(), device, server }),
  );
  await shareFile(EXPORT_FILE, t('me:profile.export'));
  if (signedIn && !server) toast(t('me:profile.exportPartial'), 'caution');
}
