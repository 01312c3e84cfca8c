import { equipmentFor, type RoutineMatch } from '@ows/core/workouts/matching';
import { estimateMinutes, workStepsOf } from '@ows/core/workouts/routine';
import { builtInRoutine } from '@ows/core/workouts/routines';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { confirm } from '@/components/ui/confirm';
import { Column, Grid, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { reportSave } from '@/components/ui/toast';
import { useStation } from '@/data/stations/useStationIndex';
import { LevelBadge } from '../LevelBadge';
import { openBuilder, playRoutine } from '@/data/trainingLinks';
import { MissingScreen } from '../MissingScreen';
import { ownRoutines, routineName, useRoutine } from '@/data/routines';
import { describeSubstitution, equipmentNames } from '../words';
import { BlockList } from './BlockList';

function RoutinePage({ match, stationId }: { match: RoutineMatch; stationId?: string }): ReactElement {
  const { t } = useTranslation(['train', 'routines', 'common']);
  const { routine, substitutions, equipment } = match;
  const builtIn = builtInRoutine(routine.id);
  const name = routineName(routine);

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('routine.deleteTitle', { name }),
      message: t('routine.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (sure && (await reportSave(ownRoutines.remove(routine.id)))) goBack();
  }

  return (
    <DetailScreen
      testID="routine-screen"
      title={name}
      action={
        !builtIn && (
          <IconButton
            testID="edit-routine"
            icon="create-outline"
            label={t('common:edit')}
            onPress={() => openBuilder(routine.id)}
          />
        )
      }
      footer={
        <Button
          testID="start-workout"
          icon="play"
          label={t('routine.start')}
          onPress={() => playRoutine(routine.id, stationId)}
        />
      }
    >
      <Column>
        {builtIn && <Text color="textSoft">{t(`routines:${builtIn.id}.about`)}</Text>}
        <Row wrap gap="xs">
          {routine.level && <LevelBadge level={routine.level} />}
          {equipmentNames(equipmentFor(routine, equipment)).map((piece) => (
            <Tag key={piece} label={piece} />
          ))}
        </Row>
      </Column>
      <Grid>
        <Tile
          testID="routine-minutes"
          value={String(estimateMinutes(routine))}
          label={t('routine.minutes')}
        />
        <Tile
          testID="routine-exercises"
          value={String(workStepsOf(routine).length)}
          label={t('builder.exercises')}
        />
      </Grid>
      {substitutions.length > 0 && (
        <Notice testID="substitutions" message={substitutions.map(describeSubstitution).join('\n')} />
      )}
      <BlockList blocks={routine.blocks} />
      {builtIn ? (
        <Button
          testID="copy-routine"
          kind="secondary"
          icon="copy-outline"
          label={t('routine.copy')}
          onPress={() => openBuilder(routine.id)}
        />
      ) : (
        <Button testID="delete-routine" kind="danger" label={t('routine.delete')} onPress={remove} />
      )}
    </DetailScreen>
  );
}

export function RoutineScreen(): ReactElement {
  const { t } = useTranslation('train');
  const params = useLocalSearchParams<{ id: string; station?: string }>();
  const { station, status: stationStatus } = useStation(params.station);
  const { match, status, reload } = useRoutine(params.id, station?.equipment, station?.broken);
  const awaitsStation = params.station !== undefined && stationStatus === 'loading';
  if (match && !awaitsStation) return <RoutinePage match={match} stationId={station?.id} />;
  return (
    <MissingScreen
      message={t('routine.missing')}
      status={awaitsStation ? 'loading' : status}
      reload={reload}
    />
  );
}
