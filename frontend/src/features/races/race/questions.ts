import { t } from 'i18next';
import { confirm } from '@/components/ui/confirm';
import { act } from '../live/liveRace';

export async function askToAbort(): Promise<void> {
  const agreed = await confirm({
    title: t('races:race.endTitle'),
    message: t('races:race.endMessage'),
    confirmLabel: t('races:race.end'),
    cancelLabel: t('races:race.keepRacing'),
    destructive: true,
  });
  if (agreed) act({ type: 'abort' });
}

export async function askToSkip(): Promise<void> {
  const agreed = await confirm({
    title: t('races:race.skipTitle'),
    message: t('races:race.skipMessage'),
    confirmLabel: t('races:race.skip'),
    destructive: true,
  });
  if (agreed) act({ type: 'skip-target' });
}
