import { getProfile, type Profile, setCredentials } from '@ows/core/contract/api/accounts';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { api } from '@/api/client';
import { ApiError } from '@/api/failure';
import { storeProfile } from '@/api/session';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { EmailField, FormScreen, PasswordField } from './fields';
import { SignedIn } from './SignedIn';
import { useApiForm } from '@/api/useApiForm';

const newPassword = setCredentials.body.shape.password;
/** An empty field keeps the password. */
const changeSchema = setCredentials.body.extend({
  password: z.string().refine((typed) => typed === '' || newPassword.safeParse(typed).success, {
    error: ({ input }) => newPassword.safeParse(input).error?.issues[0]?.message,
  }),
});

async function saveCredentials(body: z.infer<typeof setCredentials.body>): Promise<void> {
  try {
    await storeProfile(await api(setCredentials, { body }));
  } catch (error) {
    // A save whose reply was lost may have set a password, which the form then needs a field for.
    if (error instanceof ApiError && error.field === 'currentPassword')
      await storeProfile(await api(getProfile));
    throw error;
  }
}

function Credentials({ profile: { email } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [saved, setSaved] = useState(false);
  const form = useApiForm(
    email ? changeSchema : setCredentials.body.required({ password: true }),
    { email: email ?? '', password: '', currentPassword: '' },
    async (typed) => {
      await saveCredentials({ ...typed, password: typed.password || undefined });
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
      <PasswordField
        form={form}
        name="password"
        label={t(email ? 'fields.optionalPassword' : 'fields.newPassword')}
        isNew
      />
    </FormScreen>
  );
}

export function CredentialsScreen(): ReactElement {
  return <SignedIn>{(profile) => <Credentials profile={profile} />}</SignedIn>;
}
