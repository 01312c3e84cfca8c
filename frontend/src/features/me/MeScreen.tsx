import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/api/session';
import { Appear } from '@/components/ui/Appear';
import { screenStyles, TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Achievements } from './Achievements';
import { History } from './History';
import { Profile } from './Profile';
import { Statistics } from './Statistics';

const SECTIONS = { history: History, stats: Statistics, achievements: Achievements, profile: Profile };
type SectionName = keyof typeof SECTIONS;

export function MeScreen(): ReactElement {
  const { t } = useTranslation('me');
  const name = useSession((session) => session.profile?.displayName);
  const [section, setSection] = useState<SectionName>('history');
  const Content = SECTIONS[section];
  const options = (Object.keys(SECTIONS) as SectionName[]).map((value) => ({
    value,
    label: t(`sections.${value}`),
  }));
  return (
    <TabScreen
      testID="me-screen"
      title={t('title')}
      subtitle={name ?? t('guest')}
      sections={<Segmented testID="me" options={options} value={section} onChange={setSection} />}
      scroll={false}
    >
      <Appear key={section} style={screenStyles.fill}>
        <Content />
      </Appear>
    </TabScreen>
  );
}
