import { type Profile, setCredentials } from '@ows/core/contract/api/accounts';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { storeProfile } from '@/api/session';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { EmailField, FormScreen, PasswordField } from './fields';
import { SignedIn } from './SignedIn';
import { useApiForm } from '@/api/useApiForm';

function Credentials({ profile: { email } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [saved, setSaved] = useState(false);
  const form = useApiForm(
    setCredentials.body,
    { email: email ?? '', password: '', currentPassword: '' },
    async (body) => {
      await storeProfile(await api(setCredentials, { body }));
      toast(t('account.saved'), 'good');
      setSaved(true);
    },
  );
  useLeaveGuard(form.dirty && !saved);
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  return (
    <FormScreen
      testID="credentials-screen"
      title={t('account.changeCredentials')}
      submitLabel={t('common:save')}
      form={form}
    >
      {email ? <Text color="textSoft">{t('account.credentialsIntro')}</Text> : null}
      <EmailField form={form} name="email" />
      {email ? (
        <PasswordField form={form} name="currentPassword" label={t('fields.currentPassword')} />
      ) : null}
      <PasswordField form={form} name="password" label={t('fields.newPassword')} isNew />
    </FormScreen>
  );
}

export function CredentialsScreen(): ReactElement {
  return <SignedIn>{(profile) => <Credentials profile={profile} />}</SignedIn>;
}
