import { isSameMovement, type Movement } from '@ows/core/exercises/catalogue';
import {
  isCameraMovement,
  isExerciseId,
  isOwnExercise,
  type VariantId,
  variantsOf,
} from '@ows/core/exercises/ids';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { DetailScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Failed, Loading } from '@/components/ui/States';
import { useSettings } from '@/data/settings';
import { openVideoCheck, startSet, watchDemo } from '@/data/trainingLinks';
import { useTrainingLog } from '@/data/trainingLog';
import { space } from '@/theme';
import { aimOf, choose, EMPTY_LOG, useChoices } from '../choices';
import { LadderSection } from '../ladders/LadderSection';
import { MissingScreen } from '../MissingScreen';
import { OwnNotes } from '../own/OwnNotes';
import { nameOf } from '../words';
import { describeAim } from './describeSets';
import { Guide } from './Guide';
import { Media } from './Media';
import { NextSet } from './NextSet';
import { Progress } from './Progress';
import { usePlan } from './usePlan';

const SECTIONS = ['guide', 'progress'] as const;

function ExercisePage({ exerciseId, variant }: Movement): ReactElement {
  const { t } = useTranslation(['train', 'exercises', 'video']);
  const { station } = useLocalSearchParams<{ station?: string }>();
  const units = useSettings((settings) => settings.units);
  const movement = useMemo(() => ({ exerciseId, variant }), [exerciseId, variant]);
  const { status, data: log = EMPTY_LOG, reload } = useTrainingLog();
  const plan = usePlan(log, movement);
  const ownAim = aimOf(log, movement, useChoices(), units);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('guide');
  const variants = variantsOf(exerciseId);

  function showVariant(option: VariantId): void {
    if (ownAim.weightKg !== 0) choose(movement, { weightKg: ownAim.weightKg });
    router.setParams({ variant: option });
  }

  const isPlain = plan.aim.target === null && plan.aim.weightKg === 0;
  const label = [
    isSameMovement(plan.movement, movement)
      ? t('set.start')
      : t('startNamed', { name: nameOf(plan.movement) }),
    ...(isPlain ? [] : [describeAim(plan.movement, plan.aim, units)]),
  ].join(' · ');
  const start = (
    <Button
      testID="start-set"
      icon="play"
      label={label}
      disabled={status === 'loading'}
      onPress={() => startSet(plan.movement, plan.aim, station)}
    />
  );

  return (
    <DetailScreen testID="exercise-screen" title={nameOf(movement)} footer={start}>
      <Column gap="sm">
        {/* On a slow device a running figure interrupts the charts' first render for ever. */}
        {!isOwnExercise(exerciseId) && (
          <Media movement={movement} still={section === 'progress' || status === 'loading'} />
        )}
        {variants.length > 1 && (
          <Row wrap style={styles.variants}>
            {variants.map((option) => (
              <Chip
                key={option}
                testID={`variant-${option}`}
                role="radio"
                label={t(`exercises:variant.${option}`)}
                selected={option === variant}
                onPress={() => showVariant(option)}
              />
            ))}
          </Row>
        )}
        {isCameraMovement(movement) && (
          <Row wrap>
            <Button
              testID="watch-demo"
              kind="secondary"
              icon="eye"
              label={t('exercise.demo')}
              disabled={status === 'loading'}
              style={styles.offer}
              onPress={() => watchDemo(movement, ownAim, station)}
            />
            <Button
              testID="check-video"
              kind="secondary"
              icon="film"
              label={t('video:title')}
              style={styles.offer}
              onPress={() => openVideoCheck(movement)}
            />
          </Row>
        )}
      </Column>
      {status === 'failed' && <Failed message={t('progress.unreadable')} onRetry={reload} />}
      {status === 'loading' ? (
        <Loading />
      ) : (
        <NextSet key={variant} movement={movement} log={log} plan={plan} />
      )}
      <Segmented
        testID="exercise-section"
        options={SECTIONS.map((value) => ({ value, label: t(`exercise.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'progress' ? (
        <Progress key={`progress-${variant}`} movement={movement} />
      ) : isOwnExercise(exerciseId) ? (
        <OwnNotes exerciseId={exerciseId} />
      ) : (
        <>
          <Guide movement={movement} />
          {status !== 'loading' && <LadderSection movement={movement} log={log} />}
        </>
      )}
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

const styles = StyleSheet.create({
  // A chip's touch area already keeps the lines apart.
  variants: { rowGap: 0 },
  offer: { flexGrow: 1, paddingHorizontal: space.md },
});
