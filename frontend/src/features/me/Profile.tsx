import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSession } from '@/api/session';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { screenStyles } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { reportSave } from '@/components/ui/toast';
import { updateSettings, useSettings } from '@/data/settings';
import { openSignIn } from '@/components/SignInPrompt';
import { EraseSheet } from './erase/EraseSheet';
import { HealthRow } from '@/features/health/HealthRow';
import { OutboxRow } from '@/features/account/outbox/OutboxRow';
import { exportData, exportSets } from './files/exportData';
import { JobRow, RestoreRow } from './files/FileRows';

const UNITS = ['metric', 'imperial'] as const;

export function Profile(): ReactElement {
  const { t } = useTranslation(['me', 'privacy', 'cameraCheck']);
  const profile = useSession((session) => session.profile);
  const units = useSettings((settings) => settings.units);
  const [erasing, setErasing] = useState(false);

  return (
    <ScrollView contentContainerStyle={screenStyles.content}>
      <Section title={t('profile.account')}>
        <RowGroup>
          <ListRow
            testID={profile ? 'open-account' : 'open-sign-in'}
            icon="person"
            title={profile?.displayName ?? t('profile.signIn')}
            detail={t(profile ? 'profile.accountDetail' : 'profile.signInDetail')}
            onPress={profile ? () => router.push('/account') : openSignIn}
          />
          {profile && <OutboxRow />}
        </RowGroup>
      </Section>
      <Section title={t('profile.units')}>
        <Segmented
          testID="units"
          options={UNITS.map((value) => ({ value, label: t(`profile.${value}`) }))}
          value={units}
          onChange={(chosen) => reportSave(updateSettings({ units: chosen }))}
        />
      </Section>
      <Section title={t('profile.data')}>
        <RowGroup>
          <HealthRow />
          <JobRow
            testID="export-data"
            icon="download"
            title={t('profile.export')}
            detail={t('profile.exportDetail')}
            job={exportData}
          />
          <JobRow
            testID="export-sets"
            icon="grid"
            title={t('profile.exportSets')}
            detail={t('profile.exportSetsDetail')}
            job={exportSets}
          />
          <RestoreRow />
          <ListRow
            testID="delete-data"
            icon="trash"
            color="faultText"
            title={t('erase.title')}
            onPress={() => setErasing(true)}
          />
        </RowGroup>
      </Section>
      <Section title={t('profile.about')}>
        <RowGroup>
          <ListRow
            testID="open-camera-check"
            icon="videocam"
            title={t('cameraCheck:title')}
            detail={t('cameraCheck:rowDetail')}
            onPress={() => router.push('/camera-check')}
          />
          <ListRow
            testID="open-feedback"
            icon="chatbubble"
            title={t('feedback.title')}
            onPress={() => router.push('/feedback')}
          />
          <ListRow
            testID="open-privacy"
            icon="shield-checkmark"
            title={t('privacy:title')}
            onPress={() => router.push('/privacy')}
          />
          <ListRow
            testID="open-credits"
            icon="ribbon"
            title={t('credits.title')}
            onPress={() => router.push('/credits')}
          />
        </RowGroup>
      </Section>
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </ScrollView>
  );
}
