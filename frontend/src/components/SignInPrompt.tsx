import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './ui/Button';
import { Empty } from './ui/States';

/** Opens sign-in above the current screen, which is in view again once it is done. */
export function openSignIn(): void {
  router.push('/account/sign-in');
}

interface Props {
  /** What an account is needed for here. */
  message: string;
  title?: string;
  /** Runs before sign-in opens, such as to close the sheet that holds this prompt. */
  onOpen?: () => void;
}

export function SignInPrompt({ message, title, onOpen }: Props): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Empty testID="sign-in-prompt" icon="person-circle" title={title ?? t('prompt.title')} message={message}>
      <Button
        testID="open-sign-in"
        label={t('signIn.title')}
        onPress={() => {
          onOpen?.();
          openSignIn();
        }}
      />
    </Empty>
  );
}
