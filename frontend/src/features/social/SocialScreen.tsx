import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { SignInPrompt } from '@/components/SignInPrompt';
import { Challenges } from './Challenges';
import { Friends } from './Friends';
import { Leaderboards } from './Leaderboards';

const SECTIONS = ['friends', 'challenges', 'leaderboards'] as const;

export function SocialScreen(): ReactElement {
  const { t } = useTranslation('social');
  const signedIn = useSignedIn();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'friends';
  const screen = { testID: 'social-screen', title: t('title'), subtitle: t('subtitle') };
  if (!signedIn) {
    return (
      <TabScreen {...screen}>
        <SignInPrompt message={t('signIn')} />
      </TabScreen>
    );
  }

  const footers = {
    friends: <Button testID="add-friend" label={t('add.title')} onPress={() => router.push('/friend/new')} />,
    challenges: (
      <Button testID="new-challenge" label={t('new.title')} onPress={() => router.push('/challenge/new')} />
    ),
    leaderboards: null,
  };
  return (
    <TabScreen
      {...screen}
      sections={
        <Segmented
          testID="social"
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
      footer={footers[section]}
    >
      {section === 'friends' && <Friends />}
      {section === 'challenges' && <Challenges />}
      {section === 'leaderboards' && <Leaderboards />}
    </TabScreen>
  );
}
