import type { ExerciseSet } from '@ows/core/contract/workout';
import { setsOf, type Routine } from '@ows/core/workouts/routine';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import { goBack } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { useSideways } from '@/components/ui/useSideways';
import { announce } from '@/features/form-check/announce';
import { LiveSet } from '@/features/form-check/LiveSet';
import { SetFrame } from '@/features/form-check/SetFrame';
import { useRecorder } from '@/features/form-check/useRecorder';
import { routineName } from '@/data/routines';
import { stopSpeaking } from '@/platform/voice';
import { PlayerHeader } from './PlayerHeader';
import { afterSet, NOT_STARTED, setsDone } from './progress';
import { RestSheet } from './RestSheet';
import { SetStrip } from './SetStrip';

interface Props {
  routine: Routine;
  stationId: string | null;
}

/** Runs a whole workout hands-free. The routine is read once, so that nothing changes it halfway. */
export function Player({ routine, stationId }: Props): ReactElement {
  const { t } = useTranslation('player');
  const [{ plan, title }] = useState(() => ({ plan: setsOf(routine), title: routineName(routine) }));
  const { workoutId, keep, finish, failedSave } = useRecorder({ title, stationId });
  const [progress, setProgress] = useState(NOT_STARTED);
  const [manual, setManual] = useState(false);
  const [ended, setEnded] = useState(false);
  const sideways = useSideways();
  // A ref, because reps go on being counted while the question about ending is open.
  const work = useRef({ sets: [] as ExerciseSet[], closed: false });

  function note(sets: ExerciseSet[]): void {
    work.current.sets = sets;
    keep(sets);
  }

  function end(): void {
    if (work.current.closed) return;
    work.current.closed = true;
    setEnded(true);
    if (work.current.sets.length > 0) finish(work.current.sets);
    else goBack();
  }

  async function endEarly(): Promise<void> {
    const question = {
      title: t('end.title'),
      message: t('end.message'),
      confirmLabel: t('end.confirm'),
      cancelLabel: t('end.cancel'),
    };
    if (work.current.sets.length > 0 && !(await confirm(question))) return;
    stopSpeaking();
    end();
  }

  const index = progress.results.length;
  const planned = plan[index];
  if (failedSave) return failedSave;
  if (ended || !planned) return <Loading />;

  const header = <PlayerHeader plan={plan} index={index} />;
  if (progress.restSeconds > 0) {
    return (
      <SetFrame testID="player-rest" title={title} header={header} onClose={endEarly}>
        {!sideways && <SetStrip plan={plan} results={progress.results} />}
        <RestSheet
          seconds={progress.restSeconds}
          next={planned}
          onOver={() => setProgress({ ...progress, restSeconds: 0 })}
        />
      </SetFrame>
    );
  }
  return (
    <LiveSet
      key={index}
      mode="workout"
      workoutId={workoutId}
      exerciseId={planned.exerciseId}
      variant={planned.variant}
      target={planned.target ?? undefined}
      header={header}
      startManual={manual}
      onManualChange={setManual}
      onClose={endEarly}
      onProgress={(set) => !work.current.closed && note(setsDone(progress, set))}
      onFinish={(set) => {
        const next = afterSet(progress, planned, set);
        note(setsDone(next));
        setProgress(next);
        if (index < plan.length - 1) return;
        if (work.current.sets.length > 0) announce(t('say.complete'));
        end();
      }}
    />
  );
}
