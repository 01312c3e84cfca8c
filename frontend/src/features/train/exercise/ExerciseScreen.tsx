import { keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { isCameraExercise, isExerciseId, variantsOf } from '@ows/core/exercises/ids';
import { nextProgression } from '@ows/core/workouts/progression';
import { sessionsOf } from '@ows/core/workouts/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { DetailScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Failed, Loading } from '@/components/ui/States';
import { useRecords } from '@/data/useRecords';
import { workouts } from '@/data/workouts';
import { startSet, watchDemo } from '@/data/trainingLinks';
import { MissingScreen } from '../MissingScreen';
import { formatAmount } from '@/data/exerciseNames';
import { nameOf } from '../words';
import { Guide } from './Guide';
import { Media } from './Media';
import { NextSet, type SetPlan, suggestedPlan } from './NextSet';
import { Progress } from './Progress';

const SECTIONS = ['guide', 'progress'] as const;

function ExercisePage({ exerciseId, variant }: Movement): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const { station } = useLocalSearchParams<{ station?: string }>();
  const movement = useMemo(() => ({ exerciseId, variant }), [exerciseId, variant]);
  const { status, records, reload } = useRecords(workouts);
  const sessions = useMemo(() => sessionsOf(records, movement), [records, movement]);
  const lastTime = sessions[0];
  const next = nextProgression(movement, lastTime?.sets ?? []);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('guide');

  // What the athlete sets holds for this variant, and gives way to the suggestion on another.
  const [chosen, setChosen] = useState<Partial<Record<string, SetPlan>>>({});
  const plan = chosen[keyOf(movement)] ?? suggestedPlan(movement, next);
  const variants = variantsOf(exerciseId);

  const start = (
    <Button
      testID="start-set"
      icon="play"
      label={
        plan.target === null
          ? t('set.startMax')
          : t('set.start', { amount: formatAmount(exerciseId, plan.target) })
      }
      onPress={() => startSet(movement, plan.target, plan.weightKg, station)}
    />
  );

  return (
    <DetailScreen testID="exercise-screen" title={nameOf(movement)} footer={start}>
      <Column gap="sm">
        <Media movement={movement} />
        {variants.length > 1 && (
          <ChipRow>
            {variants.map((option) => (
              <Chip
                key={option}
                testID={`variant-${option}`}
                role="radio"
                label={t(`exercises:variant.${option}`)}
                selected={option === variant}
                onPress={() => router.setParams({ variant: option })}
              />
            ))}
          </ChipRow>
        )}
        {isCameraExercise(exerciseId) && (
          <Button
            testID="watch-demo"
            kind="secondary"
            icon="eye"
            label={t('exercise.demo')}
            onPress={() => watchDemo(movement, station)}
          />
        )}
      </Column>
      <NextSet
        key={variant}
        movement={movement}
        lastTime={lastTime}
        next={status === 'ready' ? next : null}
        plan={plan}
        onChange={(changed) => setChosen({ ...chosen, [keyOf(movement)]: changed })}
      />
      <Segmented
        testID="exercise-section"
        options={SECTIONS.map((value) => ({ value, label: t(`exercise.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'guide' && <Guide movement={movement} />}
      {section === 'progress' && status === 'loading' && <Loading />}
      {section === 'progress' && status === 'failed' && (
        <Failed message={t('progress.unreadable')} onRetry={reload} />
      )}
      {section === 'progress' && status === 'ready' && <Progress movement={movement} sessions={sessions} />}
    </DetailScreen>
  );
}

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation('train');
  const { id, variant } = useLocalSearchParams<{ id: string; variant?: string }>();
  if (!isExerciseId(id)) return <MissingScreen message={t('exercise.missing')} />;
  return (
    <ExercisePage exerciseId={id} variant={variantsOf(id).find((known) => known === variant) ?? 'standard'} />
  );
}
