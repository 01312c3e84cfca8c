import type { Run, RunStop } from '@ows/core/contract/race';
import { runLinkPath } from '@ows/core/races/link';
import { createURL } from 'expo-linking';
import { t } from 'i18next';
import { API_ORIGIN } from '@/api/address';
import { confirm } from '@/components/ui/confirm';
import { shareMessage } from '@/components/ui/shareMessage';

/** Sharing a run gives away its private spots, so that is asked about by name. */
export async function mayPublish(stops: readonly RunStop[]): Promise<boolean> {
  const names = [...new Set(stops.filter((stop) => stop.origin === 'private').map((stop) => stop.name))];
  if (names.length === 0) return true;
  return confirm({
    title: t('races:share.spotsTitle'),
    message: t('races:share.spotsMessage', { names: names.join(', ') }),
    confirmLabel: t('share'),
  });
}

export async function shareRunLink(run: Run): Promise<void> {
  const url = `${API_ORIGIN ?? createURL('').replace(/\/$/, '')}${runLinkPath(run)}`;
  await shareMessage(t('races:share.message', { title: run.title, url }));
}
