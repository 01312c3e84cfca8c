import { t } from 'i18next';
import type { View } from 'react-native';

import { toast } from '@/components/ui/toast';
import { attemptFolder } from '@/data/races';
import { writeFile } from '@/platform/files';
import { shareFile } from '@/platform/share';
import { saveToGallery } from '@/platform/video/gallery';

import type { Recap } from './story';

const reportShareFailure = (): void => toast(t('shareFailed'), 'fault');

export function shareReel(path: string, { title }: Recap): Promise<void> {
  return shareFile(path, title).catch(reportShareFailure);
}

export async function keepReel(path: string): Promise<void> {
  const outcome = await saveToGallery(path).catch(() => 'failed' as const);
  toast(t(`reel:gallery.${outcome}`), outcome === 'denied' || outcome === 'failed' ? 'fault' : 'good');
}

export async function shareCard(card: View, { attempt, title }: Recap): Promise<void> {
  try {
    const { snapshot } = await import('@/platform/video/snapshot');
    const path = `${attemptFolder(attempt.id)}/result.png`;
    await writeFile(path, await snapshot(card));
    await shareFile(path, title);
  } catch {
    reportShareFailure();
  }
}
