import type { Profile } from '@ows/core/contract/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetSession, useSession } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { reportSave } from '@/components/ui/toast';
import { GUEST, useOwner } from '@/data/owner';
import { SignInPrompt } from '@/components/SignInPrompt';

/** An account's screen, or the sign-in prompt in its place. */
export function SignedIn({ children }: { children: (profile: Profile) => ReactElement }): ReactElement {
  const { t } = useTranslation('account');
  const profile = useSession((session) => session.profile);
  const hasExpired = useOwner(({ owner }) => owner !== GUEST);
  if (profile) return children(profile);
  return (
    <DetailScreen testID="account-screen" title={t('account.title')}>
      <SignInPrompt
        title={t('account.signedOut')}
        message={t(hasExpired ? 'account.expired' : 'account.prompt')}
      />
      {hasExpired && (
        <Button
          testID="continue-as-guest"
          kind="quiet"
          label={t('account.asGuest')}
          onPress={() => reportSave(forgetSession())}
        />
      )}
    </DetailScreen>
  );
}
