import { LADDER_IDS, rungsOf } from '@ows/core/exercises/ladders';
import { placeOn } from '@ows/core/workouts/standing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { openExercise } from '@/data/trainingLinks';
import { useTrainingLog } from '@/data/trainingLog';
import { MissingScreen } from '../MissingScreen';
import { nameOf } from '../words';
import { LadderPath } from './LadderPath';

export function LadderScreen(): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const { id, station } = useLocalSearchParams<{ id: string; station?: string }>();
  const { status, data: log, reload } = useTrainingLog();
  const ladder = LADDER_IDS.find((known) => known === id);
  if (!ladder) return <MissingScreen message={t('ladder.missing')} />;

  const place = log ? placeOn(log, ladder) : null;
  const rung = place === null ? undefined : rungsOf(ladder)[place];
  return (
    <DetailScreen
      testID="ladder-screen"
      title={t('ladder.title', { name: t(`exercises:ladder.${ladder}`) })}
      footer={
        rung && (
          <Button
            testID="open-rung"
            label={t('ladder.train', { name: nameOf(rung) })}
            onPress={() => openExercise(rung, station)}
          />
        )
      }
    >
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed message={t('progress.unreadable')} onRetry={reload} />}
      {log && (
        <>
          <Text variant="small" color="textSoft">
            {t(rung ? 'ladder.rule' : 'ladder.findPlace')}
          </Text>
          <LadderPath ladder={ladder} log={log} />
        </>
      )}
    </DetailScreen>
  );
}
