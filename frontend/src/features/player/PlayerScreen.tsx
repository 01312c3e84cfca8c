import type { Station } from '@ows/core/contract/station';
import type { Movement } from '@ows/core/exercises/catalogue';
import { workingEquipment } from '@ows/core/stations/equipment';
import { advance } from '@ows/core/workouts/player/advance';
import { anotherSet, type Play, startPlay } from '@ows/core/workouts/player/play';
import { lastWeightIn } from '@ows/core/workouts/weights';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/ui/Screen';
import { lastBestSets } from '@/data/history/queries';
import { newId } from '@/data/ids';
import { CURRENT, usePlayRequest } from '@/data/playing';
import { routineName, useRoutine } from '@/data/routines';
import { useStation } from '@/data/stations/useStationIndex';
import { stationIn } from '@/features/form-check/link';
import { MissingScreen } from '@/features/train/MissingScreen';
import { Player } from './Player';
import { takeStoredPlay } from './plays';

type Request = ReturnType<typeof usePlayRequest.getState>;

interface Opened {
  /** Null when there is nothing to play. */
  first: Play | null;
  lastWeightOf: (movement: Movement) => number;
}

/** The workout that a killed app left, if this address is its own, and otherwise the one asked for. */
async function openPlay(request: Request, routineId: string, station: Station | null): Promise<Opened> {
  const isWanted = (play: Play): boolean => (routineId === CURRENT ? !request : play.routineId === routineId);
  const stored = await takeStoredPlay(isWanted);
  // A history that cannot be read must not keep anybody from training.
  const lastBests = await lastBestSets().catch(() => undefined);
  const lastWeightOf = (movement: Movement): number => lastWeightIn(lastBests, movement);

  // A station with nothing listed may have anything.
  const here = station?.equipment.length ? [...workingEquipment(station)] : null;
  if (stored) return { lastWeightOf, first: advance(stored, { type: 'reopen' }, Date.now()) };
  if (!request) return { lastWeightOf, first: null };
  if ('joins' in request) return { lastWeightOf, first: anotherSet(request.joins, here, Date.now()) };
  const { routine, stationId = null, equipment, planDay } = request;
  const heading = {
    id: newId(),
    title: routineName(routine),
    stationId,
    planDay,
    equipment: equipment ? [...equipment] : here,
  };
  return { lastWeightOf, first: startPlay(heading, routine, lastWeightOf, Date.now()) };
}

interface Props {
  routineId: string;
  asked: Request;
  stationId: string | null;
  station?: Station | null;
  waiting?: boolean;
}

function Opener({ routineId, asked, stationId, station = null, waiting }: Props): ReactElement {
  const { t } = useTranslation('player');
  const { status, match, reload } = useRoutine(routineId, station?.equipment, station?.broken);
  const [opened, setOpened] = useState<Opened | 'failed' | null>(null);
  const isDue = !opened && !waiting && status !== 'loading';

  const open = useEffectEvent(() =>
    openPlay(asked ?? (match && { routine: match.routine, stationId }), routineId, station),
  );
  useEffect(() => {
    if (isDue) open().then(setOpened, () => setOpened('failed'));
  }, [isDue]);

  if (opened && opened !== 'failed' && opened.first) {
    const { first, lastWeightOf } = opened;
    const onSaved = asked && 'joins' in asked ? goBack : () => router.replace(`/summary/${first.id}`);
    return <Player first={first} lastWeightOf={lastWeightOf} onSaved={onSaved} />;
  }
  return (
    <MissingScreen
      message={t(routineId === CURRENT ? 'nothingToResume' : 'gone')}
      status={opened === 'failed' ? opened : opened ? status : 'loading'}
      reload={() => {
        reload();
        setOpened(null);
      }}
    />
  );
}

/** Apart, so that a workout at no station does not load the station pack. */
function AtStation(props: Props & { stationId: string }): ReactElement {
  const { station, status } = useStation(props.stationId);
  return <Opener {...props} station={station} waiting={status === 'loading'} />;
}

function Requested({ routineId, linked }: { routineId: string; linked: string | null }): ReactElement {
  const [asked] = useState(() => (routineId === CURRENT ? usePlayRequest.getState() : null));
  useEffect(() => usePlayRequest.setState(null, true), []);
  const stationId = (asked && ('joins' in asked ? asked.joins : asked).stationId) ?? linked;
  return stationId ? (
    <AtStation routineId={routineId} asked={asked} stationId={stationId} />
  ) : (
    <Opener routineId={routineId} asked={asked} stationId={null} />
  );
}

export function PlayerScreen(): ReactElement {
  const { routineId, station } = useLocalSearchParams<{ routineId: string; station?: string }>();
  return <Requested key={routineId} routineId={routineId} linked={stationIn({ station })} />;
}
