import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/api/session';
import { Appear } from '@/components/ui/Appear';
import { screenStyles, TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/theme';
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
    <TabScreen testID="me-screen" title={t('title')} subtitle={name ?? t('guest')} scroll={false}>
      <View style={styles.sections}>
        <Segmented testID="me" options={options} value={section} onChange={setSection} />
      </View>
      <Appear key={section} style={screenStyles.fill}>
        <Content />
      </Appear>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
