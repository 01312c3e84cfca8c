import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FreeTrainingButton } from '@/components/FreeTrainingButton';
import { Column } from '@/components/ui/Layout';
import { screenStyles, TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Failed, Loading } from '@/components/ui/States';
import { PlanInvitation } from '@/features/plans/PlanInvitation';
import { TodayCard } from '@/features/plans/TodayCard';
import { usePlan } from '@/features/plans/usePlan';
import { space } from '@/theme';
import { LadderList } from './ladders/LadderList';
import { ExerciseGrid } from './library/ExerciseGrid';
import { LevelPicker } from './library/LevelPicker';
import { RoutineList } from './library/RoutineList';

const LIBRARY = ['exercises', 'ladders', 'workouts'] as const;
type Section = 'today' | (typeof LIBRARY)[number];

export function TrainScreen(): ReactElement {
  const { t } = useTranslation(['train', 'plans']);
  const { status, record: plan, reload } = usePlan();
  const hasToday = plan !== null || status === 'failed';
  const sections: readonly Section[] = hasToday ? ['today', ...LIBRARY] : LIBRARY;
  // A choice holds for one plan, so that a new plan opens on its first day.
  const [choice, setChoice] = useState<{ section: Section; planId?: string }>();
  const section = choice && choice.planId === plan?.id ? choice.section : sections[0]!;
  return (
    <TabScreen
      testID="train-screen"
      title={t('title')}
      subtitle={t('subtitle')}
      action={<LevelPicker />}
      sections={
        <Segmented
          testID="train-section"
          options={sections.map((value) => ({
            value,
            label: t(value === 'today' ? 'plans:today' : `section.${value}`),
          }))}
          value={section}
          onChange={(chosen) => setChoice({ section: chosen, planId: plan?.id })}
        />
      }
      scroll={false}
    >
      {section === 'today' && (
        <ScrollView contentContainerStyle={[screenStyles.list, styles.today]} tabIndex={0}>
          {plan ? (
            <TodayCard plan={plan}>
              <FreeTrainingButton />
            </TodayCard>
          ) : (
            <Failed message={t('plans:unreadable')} onRetry={reload} />
          )}
        </ScrollView>
      )}
      {section === 'exercises' && status === 'loading' && <Loading />}
      {section === 'exercises' && status !== 'loading' && (
        <ExerciseGrid>
          {!plan && (
            <Column gap="sm" style={styles.shortcuts}>
              {!hasToday && <PlanInvitation />}
              <FreeTrainingButton />
            </Column>
          )}
        </ExerciseGrid>
      )}
      {section === 'ladders' && <LadderList />}
      {section === 'workouts' && <RoutineList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  today: { gap: space.md, paddingTop: space.xs },
  shortcuts: { paddingBottom: space.xs },
});
