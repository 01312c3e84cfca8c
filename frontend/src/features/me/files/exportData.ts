import { writeExport, type ExportedKind, type ExportParts } from '@ows/core/records/exportFile';
import { formatNumberOf } from '@ows/core/records/format';
import { t } from 'i18next';
import { useSession } from '@/api/session';
import { toast } from '@/components/ui/toast';
import { ownerUserId } from '@/data/owner';
import { attempts, readTrack } from '@/data/races';
import { useSettings } from '@/data/settings';
import { fetchMyExport } from '@/features/account/serverData';
import { writeFile } from '@/platform/files';
import { shareFile } from '@/platform/share';
import { loadAchievements } from '../earned';
import { EXPORT_FILE, SETS_FILE } from '../exportFile';
import { FILE_KINDS, type FileKind } from './kinds';
import { setsCsv } from './setsCsv';

async function exported({ collection }: FileKind): Promise<[string, ExportedKind]> {
  const kind: ExportedKind = { format: formatNumberOf(collection.definition), readable: [], unreadable: [] };
  for (const { stored, decoded } of (await collection.inspect((await collection.ids()).reverse())).values()) {
    if (decoded.status === 'readable') kind.readable.push(decoded.record);
    else kind.unreadable.push(stored);
  }
  return [collection.definition.name, kind];
}

async function serverPart(): Promise<Pick<ExportParts, 'server' | 'serverMissing'>> {
  const hasSession = (): boolean => useSession.getState().token !== null;
  const isGuest = ownerUserId() === null;
  const server = hasSession() ? await fetchMyExport().catch(() => null) : null;
  if (server || isGuest) return { server, serverMissing: null };
  // Asked again, since that very request may have been the one to find the session expired.
  return { server, serverMissing: hasSession() ? 'unreachable' : 'session-expired' };
}

async function shareEverything(): Promise<void> {
  const { server, serverMissing } = await serverPart();
  const tracks = await Promise.all(
    (await attempts.ids()).map(async (id) => [id, await readTrack(id).catch(() => null)]),
  );
  const text = writeExport({
    exportedAt: new Date().toISOString(),
    kinds: Object.fromEntries(await Promise.all(FILE_KINDS.map(exported))),
    extras: {
      settings: useSettings.getState(),
      tracks: Object.fromEntries(tracks),
      achievements: (await loadAchievements()).filter(({ unlockedAt }) => unlockedAt),
    },
    server,
    serverMissing,
  });
  await writeFile(EXPORT_FILE, text);
  await shareFile(EXPORT_FILE, t('me:profile.export'));
  if (serverMissing) toast(t(`me:profile.exportWithout.${serverMissing}`), 'caution');
}

async function shareSets(): Promise<void> {
  const { text, leftOut } = await setsCsv();
  await writeFile(SETS_FILE, text);
  await shareFile(SETS_FILE, t('me:profile.exportSets'));
  if (leftOut > 0) toast(t('me:profile.exportLeftOut', { count: leftOut }), 'caution');
}

const reportFailure = (): void => toast(t('me:profile.exportFailed'), 'fault');

/** Opens the share sheet on one JSON file with everything that the athlete has here and on the server. */
export const exportData = (): Promise<void> => shareEverything().catch(reportFailure);

export const exportSets = (): Promise<void> => shareSets().catch(reportFailure);
