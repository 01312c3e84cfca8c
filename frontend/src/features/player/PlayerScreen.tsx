import type { Routine } from '@ows/core/workouts/routine';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Station } from '@ows/core/contract/station';
import { stationIn } from '@/features/form-check/link';
import { useStation } from '@/data/stations/useStationIndex';
import { MissingScreen } from '@/features/train/MissingScreen';
import { useRoutine } from '@/data/routines';
import { Player } from './Player';

interface Props {
  routineId: string;
  stationId: string | null;
  station?: Station | null;
  waiting?: boolean;
}

function RoutinePlayer({ routineId, stationId, station, waiting }: Props): ReactElement {
  const { t } = useTranslation('player');
  const { status, match, reload } = useRoutine(routineId, station?.equipment, station?.broken);
  // Kept once found: a store that reloads must not unmount a workout under way.
  const [routine, setRoutine] = useState<Routine | null>(null);
  if (!routine && match && !waiting) setRoutine(match.routine);
  if (routine) return <Player routine={routine} stationId={stationId} />;
  return <MissingScreen message={t('gone')} status={waiting ? 'loading' : status} reload={reload} />;
}

/** Apart, so that a workout at no station does not load the station pack. */
function AtStation({ routineId, stationId }: { routineId: string; stationId: string }): ReactElement {
  const { station, status } = useStation(stationId);
  return (
    <RoutinePlayer
      routineId={routineId}
      stationId={stationId}
      station={station}
      waiting={status === 'loading'}
    />
  );
}

export function PlayerScreen(): ReactElement {
  const { routineId, station } = useLocalSearchParams<{ routineId: string; station?: string }>();
  const stationId = stationIn({ station });
  return stationId ? (
    <AtStation key={routineId} routineId={routineId} stationId={stationId} />
  ) : (
    <RoutinePlayer key={routineId} routineId={routineId} stationId={null} />
  );
}
