import { type Profile, signUp, updateProfile } from '@ows/core/contract/api/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { storeProfile } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useSettings } from '@/data/settings';
import { OutboxRow } from './outbox/OutboxRow';
import { BackupSwitch, WiderBackupOffer } from './BackupSwitch';
import { DeviceOnly } from './DeviceOnly';
import { NameField, SubmitFooter } from './fields';
import { SignedIn } from './SignedIn';
import { askToSignOut } from './signInFlow';
import { SyncNotice } from './SyncNotice';
import { useApiForm } from '@/api/useApiForm';

const nameSchema = signUp.body.pick({ displayName: true });

function Account({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useApiForm(nameSchema, { displayName: profile.displayName }, async (name) => {
    const { units, healthSync } = useSettings.getState();
    await storeProfile(await api(updateProfile, { body: { ...name, units, healthSync } }));
    toast(t('account.saved'), 'good');
  });
  useLeaveGuard(form.dirty);

  return (
    <DetailScreen
      testID="account-screen"
      title={t('account.title')}
      footer={form.dirty && <SubmitFooter form={form} label={t('common:save')} />}
    >
      {!profile.email && (
        <Notice testID="add-email-notice" kind="caution" message={t('account.addEmailNotice')} />
      )}
      <NameField form={form} name="displayName" />
      <RowGroup>
        <ListRow
          testID="edit-credentials"
          icon="key"
          title={t(profile.email ? 'account.changeCredentials' : 'account.addCredentials')}
          detail={profile.email ?? undefined}
          onPress={() => router.push('/account/edit')}
        />
      </RowGroup>
      <Section title={t('account.data')}>
        <SyncNotice />
        <WiderBackupOffer />
        <RowGroup>
          <BackupSwitch />
          <ListRow
            testID="open-upload"
            icon="cloud-upload"
            title={t('account.upload')}
            detail={t('account.uploadDetail')}
            onPress={() => router.push('/account/upload')}
          />
          <OutboxRow />
        </RowGroup>
      </Section>
      <DeviceOnly />
      <Button
        testID="sign-out"
        kind="secondary"
        icon="log-out"
        label={t('signOut.action')}
        onPress={askToSignOut}
      />
    </DetailScreen>
  );
}

export function AccountScreen(): ReactElement {
  return <SignedIn>{(profile) => <Account profile={profile} />}</SignedIn>;
}
