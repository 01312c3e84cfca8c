import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { formatMoment } from '@/data/format';
import { useRecord } from '@/data/useRecords';
import { workouts } from '@/data/workouts';
import { useForgetOnLeaving } from '../review/footage';
import { AnotherSet } from './AnotherSet';
import { Records } from './Records';
import { SetActions } from './SetActions';
import { SetSummary } from './SetSummary';
import { WorkoutDetails } from './WorkoutDetails';
import { WorkoutReport } from './WorkoutReport';

/** Follows a set or a workout, and is also a workout's page in history. */
export function SummaryScreen(): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const { status, record: workout, reload } = useRecord(workouts, workoutId);
  useForgetOnLeaving(workoutId);

  if (!workout) {
    return (
      <DetailScreen testID="summary" title={t('title')}>
        {status === 'loading' && <Loading />}
        {status === 'failed' && <Failed onRetry={reload} />}
        {status === 'ready' && (
          <Empty icon="barbell" title={t('gone.title')}>
            <Button
              testID="to-library"
              kind="secondary"
              label={t('gone.action')}
              onPress={() => router.replace('/train')}
            />
          </Empty>
        )}
      </DetailScreen>
    );
  }

  const onlySet =
    workout.title === null && workout.source === 'free' && workout.sets.length === 1 && workout.sets[0];
  const footer = (
    <Row style={styles.footer}>
      <AnotherSet workout={workout} />
      <Button testID="summary-done" label={t('common:done')} style={styles.button} onPress={goBack} />
    </Row>
  );
  return (
    <DetailScreen testID="summary" title={t('title')} footer={footer}>
      {onlySet ? (
        <>
          <SetSummary set={onlySet} caption={formatMoment(workout.startedAt, workout.utcOffsetMinutes)}>
            <Records workout={workout} />
          </SetSummary>
          <WorkoutDetails workout={workout} />
          <SetActions workout={workout} set={onlySet} />
        </>
      ) : (
        <WorkoutReport workout={workout} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'stretch' }, button: { flex: 1 } });
