import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { LadderList } from './ladders/LadderList';
import { ExerciseGrid } from './library/ExerciseGrid';
import { LevelPicker } from './library/LevelPicker';
import { RoutineList } from './library/RoutineList';

const SECTIONS = ['exercises', 'ladders', 'workouts'] as const;

export function TrainScreen(): ReactElement {
  const { t } = useTranslation('train');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('exercises');
  return (
    <TabScreen
      testID="train-screen"
      title={t('title')}
      subtitle={t('subtitle')}
      action={<LevelPicker />}
      sections={
        <Segmented
          testID="train-section"
          options={SECTIONS.map((value) => ({ value, label: t(`section.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
      scroll={false}
    >
      {section === 'exercises' && <ExerciseGrid />}
      {section === 'ladders' && <LadderList />}
      {section === 'workouts' && <RoutineList />}
    </TabScreen>
  );
}
