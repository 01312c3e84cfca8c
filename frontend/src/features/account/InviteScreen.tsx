import { acceptInvite, joinByInvite, previewInvite } from '@ows/core/contract/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import type { ApiError } from '@/api/failure';
import { useSession } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { toast } from '@/components/ui/toast';
import { newId } from '@/data/ids';
import { queryClient } from '@/data/queryClient';
import { FormScreen, NameField } from './fields';
import { signInBy } from './signInFlow';
import { openSignIn } from '@/components/SignInPrompt';
import { useApiForm } from '@/api/useApiForm';

const joinSchema = joinByInvite.body.pick({ displayName: true });
const acceptSchema = acceptInvite.body.omit({ token: true });

function Invite({ token, sender }: { token: string; sender: string }): ReactElement {
  const { t } = useTranslation('account');
  const name = useSession(({ profile }) => profile?.displayName);
  const [requestId] = useState(newId);

  const join = useApiForm(joinSchema, { displayName: '' }, async ({ displayName }) =>
    signInBy(() => api(joinByInvite, { body: { token, requestId, displayName } })),
  );
  const accept = useApiForm(acceptSchema, {}, async () => {
    const { senderName } = await api(acceptInvite, { body: { token } });
    toast(t('invite.accepted', { name: senderName }), 'good');
    void queryClient.invalidateQueries();
    router.dismissTo('/social');
  });

  const screen = { testID: 'invite-screen', title: t('invite.title') };
  if (name !== undefined && !join.busy) {
    return (
      <FormScreen {...screen} submitLabel={t('invite.accept')} form={accept}>
        <Empty
          icon="people"
          title={t('invite.heading', { name: sender })}
          message={t('invite.signedIn', { name })}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen {...screen} submitLabel={t('invite.join')} form={join}>
      <Empty icon="people" title={t('invite.heading', { name: sender })} message={t('invite.intro')} />
      <NameField form={join} name="displayName" />
      <Button testID="open-sign-in" kind="quiet" label={t('invite.haveAccount')} onPress={openSignIn} />
    </FormScreen>
  );
}

export function InviteScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { token } = useLocalSearchParams<{ token: string }>();
  // Not a query: signing in empties the cache, and a second look would find the link just used.
  const {
    data,
    error,
    mutate: look,
  } = useMutation<{ senderName: string }, ApiError, string>({
    mutationFn: (link) => api(previewInvite, { body: { token: link } }),
  });
  useEffect(() => look(token), [look, token]);

  if (data) return <Invite token={token} sender={data.senderName} />;
  return (
    <DetailScreen testID="invite-screen" title={t('invite.title')}>
      {!error && <Loading />}
      {error?.retry && <Failed message={error.message} onRetry={() => look(token)} />}
      {error && !error.retry && (
        <>
          <Empty icon="unlink" title={t('invite.dead')} message={error.message} />
          <Button
            testID="leave-invite"
            kind="secondary"
            label={t('invite.leave')}
            onPress={() => router.dismissTo('/')}
          />
        </>
      )}
    </DetailScreen>
  );
}
