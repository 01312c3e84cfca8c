import { resetPassword } from '@ows/core/contract/api/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { Text } from '@/components/ui/Text';
import { FormScreen, PasswordField } from './fields';
import { signInBy } from './signInFlow';
import { useApiForm } from '@/api/useApiForm';

const schema = resetPassword.body.pick({ password: true });

export function ResetScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { token } = useLocalSearchParams<{ token: string }>();
  const form = useApiForm(schema, { password: '' }, async ({ password }) =>
    signInBy(() => api(resetPassword, { body: { token, password } })),
  );
  return (
    <FormScreen testID="reset-screen" title={t('reset.title')} submitLabel={t('reset.submit')} form={form}>
      <Text color="textSoft">{t('reset.intro')}</Text>
      <PasswordField form={form} name="password" label={t('fields.newPassword')} isNew />
    </FormScreen>
  );
}
