import type { Run, RunStop } from '@ows/core/contract/race';
import { runLinkPath } from '@ows/core/races/link';
import { createURL } from 'expo-linking';
import { t } from 'i18next';
import { API_ORIGIN } from '@/api/address';
import { confirm } from '@/components/ui/confirm';
import { shareMessage } from '@/components/ui/shareMessage';
import type { SavedRun } from '@/data/races';

/** Private spots, and the sample park that is put beside the athlete, give away where they live or train. */
export async function mayPublish(stops: readonly RunStop[]): Promise<boolean> {
  const names = [...new Set(stops.filter((stop) => stop.origin === 'private').map((stop) => stop.name))];
  const warnings = [
    names.length > 0 && t('races:share.spotsMessage', { names: names.join(', ') }),
    stops.some((stop) => stop.origin === 'sample') && t('races:share.samplesMessage'),
  ].filter(Boolean);
  if (warnings.length === 0) return true;
  return confirm({
    title: t(names.length > 0 ? 'races:share.spotsTitle' : 'races:share.samplesTitle'),
    message: warnings.join(' '),
    confirmLabel: t('share'),
  });
}

export async function shareRunLink(run: Run, saved: SavedRun | null): Promise<void> {
  const path = runLinkPath(run, saved && !saved.mine ? saved.asOfMs : Date.now());
  const url = `${API_ORIGIN ?? createURL('').replace(/\/$/, '')}${path}`;
  await shareMessage(t('races:share.message', { title: run.title, url }));
}
