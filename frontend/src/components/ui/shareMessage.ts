import { t } from 'i18next';
import { shareText } from '@/platform/share';
import { toast } from './toast';

/** Opens the share sheet on some text, and says so when it was copied instead or could not be shared. */
export async function shareMessage(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') toast(t('copied'), 'good');
  } catch {
    toast(t('shareFailed'), 'fault');
  }
}
