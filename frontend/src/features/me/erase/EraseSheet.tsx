import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/failure';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { allTime } from '@/data/history/queries';
import { ownerUserId } from '@/data/owner';
import { deleteOnServer } from '@/features/account/serverData';
import { openSignIn } from '@/components/SignInPrompt';
import { healthStore } from '@/platform/health';
import { restartApp } from '@/platform/restart';
import { eraseDevice, eraseHealthRecords } from './eraseDevice';

type Step = { name: 'ask' | 'deviceFailed' | 'healthKept' } | { name: 'serverFailed'; reason: string };

export function EraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const signedIn = useSignedIn();
  // An account whose session has expired still has data on the server.
  const [hasAccount] = useState(() => ownerUserId() !== null);
  const [step, setStep] = useState<Step>({ name: 'ask' });
  const [busy, setBusy] = useState(false);

  async function eraseHere(): Promise<void> {
    setBusy(true);
    try {
      const wroteToHealth = healthStore !== null && (await allTime()).inHealthStore > 0;
      const healthErased = await eraseHealthRecords();
      await eraseDevice();
      if (wroteToHealth && !healthErased) setStep({ name: 'healthKept' });
      else return await restartApp();
    } catch {
      setStep({ name: 'deviceFailed' });
    }
    setBusy(false);
  }

  async function eraseEverywhere(): Promise<void> {
    setBusy(true);
    try {
      if (hasAccount) await deleteOnServer();
    } catch (error) {
      setStep({ name: 'serverFailed', reason: messageOf(error) });
      return setBusy(false);
    }
    await eraseHere();
  }

  function signInFirst(): void {
    onClose();
    openSignIn();
  }

  const close = step.name === 'healthKept' ? restartApp : onClose;
  return (
    <Sheet testID="erase" title={t('erase.title')} onClose={() => busy || close()}>
      {step.name === 'ask' && (
        <>
          <Text color="textSoft">{t('erase.device')}</Text>
          {hasAccount && <Text color="textSoft">{t('erase.server')}</Text>}
          <Button
            testID="erase-confirm"
            kind="danger"
            icon="trash"
            label={t('erase.confirm')}
            busy={busy}
            onPress={eraseEverywhere}
          />
          <Button
            testID="erase-cancel"
            kind="secondary"
            label={t('common:cancel')}
            disabled={busy}
            onPress={onClose}
          />
        </>
      )}
      {step.name === 'serverFailed' && (
        <>
          <Notice
            testID="erase-server-failed"
            kind="fault"
            message={t('erase.serverFailed', { reason: step.reason })}
          />
          {signedIn ? (
            <Button testID="erase-retry" label={t('common:retry')} busy={busy} onPress={eraseEverywhere} />
          ) : (
            <Button testID="erase-sign-in" label={t('profile.signIn')} onPress={signInFirst} />
          )}
          <Text variant="small" color="muted">
            {t('erase.deviceOnlyDetail')}
          </Text>
          <Button
            testID="erase-device-only"
            kind="danger"
            label={t('erase.deviceOnly')}
            disabled={busy}
            onPress={eraseHere}
          />
        </>
      )}
      {step.name === 'deviceFailed' && (
        <>
          <Notice kind="fault" message={t('erase.deviceFailed')} />
          <Button testID="erase-retry" label={t('common:retry')} busy={busy} onPress={eraseHere} />
        </>
      )}
      {step.name === 'healthKept' && (
        <>
          <Notice testID="erase-health-kept" kind="caution" message={t('erase.healthKept')} />
          <Button testID="erase-done" label={t('common:done')} onPress={restartApp} />
        </>
      )}
    </Sheet>
  );
}
