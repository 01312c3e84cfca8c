import { listFriends, requestFriend } from '@ows/core/contract/api/social';
import { formatFriendCode, readFriendCode } from '@ows/core/social/friendCode';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { SignInPrompt } from '@/components/SignInPrompt';
import { useApiForm } from '@/api/useApiForm';
import { CodeScanner } from './CodeScanner';

/** A link only fills in its code. Asking takes a tap, so opening a link tells its sender nothing. */
export function AddFriendScreen(): ReactElement {
  const { t } = useTranslation('social');
  const signedIn = useSignedIn();
  const linked = readFriendCode(useLocalSearchParams<{ code?: string }>().code ?? '');
  const [scanning, setScanning] = useState(false);
  const form = useApiForm(
    requestFriend.body,
    { code: linked ? formatFriendCode(linked) : '' },
    async (body) => {
      const { displayName: name, relation } = await api(requestFriend, { body });
      toast(t(relation === 'friend' ? 'add.nowFriends' : 'add.sent', { name }), 'good');
      void refresh(listFriends);
      router.dismissTo('/social');
    },
  );

  function sendScanned(code: string): void {
    setScanning(false);
    form.reset({ code: formatFriendCode(code) });
    form.submit();
  }

  const screen = { testID: 'add-friend-screen', title: t('add.title') };
  if (!signedIn) {
    return (
      <DetailScreen {...screen}>
        <SignInPrompt message={t('add.signIn')} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      {...screen}
      footer={<Button testID="send-request" label={t('add.send')} busy={form.busy} onPress={form.submit} />}
    >
      <FormField
        control={form.control}
        name="code"
        testID="code-field"
        label={t('add.label')}
        hint={t('add.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {form.failure ? <Notice kind="fault" message={form.failure} /> : null}
      <Button
        testID="scan-code"
        kind="secondary"
        icon="scan"
        label={t('scan.title')}
        onPress={() => setScanning(true)}
      />
      {scanning && <CodeScanner onCode={sendScanned} onClose={() => setScanning(false)} />}
    </DetailScreen>
  );
}
