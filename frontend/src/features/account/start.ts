import { startOutbox } from '@/api/outboxSender';
import { revokeFormerTokens } from '@/api/revocation';
import { followSessionOfOtherTabs, loadSession } from '@/api/session';
import { useConnection } from '@/data/connection';
import { restartApp } from '@/platform/restart';
import { watchOtherTabs } from '@/platform/storageTabs';
import { startSync } from '@/sync/start';

export default async function start(loadOutboxJobs: () => Promise<unknown>): Promise<void> {
  await loadSession();
  followSessionOfOtherTabs();
  watchOtherTabs('erased', () => void restartApp());
  startOutbox(loadOutboxJobs);
  startSync();
  useConnection.subscribe((now, before) => now.online && !before.online && revokeFormerTokens());
  void revokeFormerTokens();
}
