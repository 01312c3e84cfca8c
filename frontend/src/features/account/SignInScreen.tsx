import { requestReset, RESET_LINK_MINUTES, signIn, signUp } from '@ows/core/contract/api/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { api } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { EmailField, FormScreen, NameField, PasswordField } from './fields';
import { signInBy } from './signInFlow';
import { useApiForm } from '@/api/useApiForm';

type Mode = 'signIn' | 'signUp' | 'forgot';

const unused = z.string();
/** The three modes share one form, so that what was typed survives a change of mind. */
const SCHEMAS = {
  signUp: signUp.body,
  signIn: signIn.body.extend({ displayName: unused }),
  forgot: requestReset.body.extend({ displayName: unused, password: unused }),
};

/** One route for all three, so that going back from any of them returns to where the athlete was. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const [mode, setMode] = useState<Mode>('signIn');
  const [resetNotice, setResetNotice] = useState<string>();

  const form = useApiForm(SCHEMAS[mode], { displayName: '', email: '', password: '' }, async (body) => {
    const { email, password } = body;
    if (mode === 'signUp') return signInBy(() => api(signUp, { body }));
    if (mode === 'signIn') return signInBy(() => api(signIn, { body: { email, password } }));
    const { delivery } = await api(requestReset, { body: { email } });
    setResetNotice(t(`forgot.${delivery}`, { email, minutes: RESET_LINK_MINUTES }));
  });

  function switchTo(next: Mode): void {
    form.reset(undefined, { keepValues: true });
    setResetNotice(undefined);
    setMode(next);
  }

  if (mode === 'forgot') {
    return (
      <FormScreen
        testID="forgot-screen"
        title={t('forgot.title')}
        submitLabel={t('forgot.submit')}
        form={form}
        onBack={() => switchTo('signIn')}
      >
        <Text color="textSoft">{t('forgot.intro')}</Text>
        <EmailField form={form} name="email" />
        {resetNotice ? <Notice testID="reset-notice" message={resetNotice} /> : null}
      </FormScreen>
    );
  }

  return (
    <FormScreen
      testID="sign-in-screen"
      title={t('account.title')}
      submitLabel={t(`${mode}.title`)}
      form={form}
    >
      <Segmented
        testID="mode"
        value={mode}
        onChange={switchTo}
        options={[
          { value: 'signIn', label: t('signIn.title') },
          { value: 'signUp', label: t('signUp.title') },
        ]}
      />
      <Text variant="small" color="muted">
        {t('signIn.why')}
      </Text>
      {mode === 'signUp' && <NameField form={form} name="displayName" />}
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" label={t('fields.password')} isNew={mode === 'signUp'} />
      {mode === 'signIn' && (
        <Button testID="forgot" kind="quiet" label={t('signIn.forgot')} onPress={() => switchTo('forgot')} />
      )}
    </FormScreen>
  );
}
