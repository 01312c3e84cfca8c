import type { Movement } from '@ows/core/exercises/catalogue';
import { isCameraMovement } from '@ows/core/exercises/ids';
import { blockAt, type Play, setsDone, stepAt, workoutOf } from '@ows/core/workouts/player/play';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { goBack } from '@/components/ui/Screen';
import { Empty, Loading } from '@/components/ui/States';
import { reportSave, toast } from '@/components/ui/toast';
import { useSideways } from '@/components/ui/useSideways';
import { exerciseName } from '@/data/exerciseNames';
import { ownerUserId } from '@/data/owner';
import { announce } from '@/features/form-check/announce';
import { LiveSet } from '@/features/form-check/LiveSet';
import { SetFrame } from '@/features/form-check/SetFrame';
import { useSaving } from '@/features/form-check/useSaving';
import { useInForeground } from '@/platform/foreground';
import { stopSpeaking } from '@/platform/voice';
import { PlayerHeader } from './PlayerHeader';
import { discardPlay, saveWorkout } from './plays';
import { RestSheet } from './RestSheet';
import { SetStrip } from './SetStrip';
import { type Open, PlaySheets } from './sheets/PlaySheets';
import { phoneMoveOf, useAnnouncements, useRestAlert } from './useAnnouncements';
import { useCountdown, usePlay } from './usePlay';

/** Whether the last set that the camera could have counted was counted without it. */
function wasByHand(play: Play): boolean {
  const last = setsDone(play).findLast(isCameraMovement);
  return last?.manual === true && !last.workEndedAt;
}

interface Props {
  /** Read once. */
  first: Play;
  lastWeightOf: (movement: Movement) => number;
  onSaved: () => void;
}

/** Runs a workout hands-free, and lets the athlete change it on the way. */
export function Player({ first, lastWeightOf, onSaved }: Props): ReactElement {
  const { t } = useTranslation('player');
  const [play, send] = usePlay(first);
  const seconds = useCountdown(play);
  const [byHand, setByHand] = useState(() => wasByHand(first));
  const [open, setOpen] = useState<Open | 'question' | null>(null);
  const pausedForSheet = useRef(false);
  const endedEarly = useRef(false);
  const sideways = useSideways();
  const inForeground = useInForeground();
  const { finish, failedSave } = useSaving(saveWorkout, onSaved);
  const alertsOff = useRestAlert(play);

  // A rest that has run out waits for an athlete who is in another app or in a sheet.
  const isWaiting = !inForeground || open !== null;
  useAnnouncements(play, seconds, { byHand, isWaiting });
  const isRestOver = play.rest !== null && seconds === 0 && !isWaiting;
  useEffect(() => {
    if (isRestOver) send({ type: 'tick' });
  }, [isRestOver, play, send]);

  const save = useEffectEvent(() => {
    const workout = workoutOf(play, ownerUserId());
    if (!workout) {
      if (play.done.length > 0 || !endedEarly.current) toast(t('nothing.saved'));
      return void reportSave(discardPlay(play)).then(goBack);
    }
    if (!endedEarly.current && play.routineId) announce(t('say.complete'));
    finish(workout);
  });
  const isEnded = play.status === 'ended';
  useEffect(() => {
    if (isEnded) save();
  }, [isEnded]);

  /** A set stands still under a sheet. */
  function show(next: typeof open): void {
    if (next && !play.rest && play.status === 'running') {
      pausedForSheet.current = true;
      send({ type: 'pause' });
    } else if (!next && pausedForSheet.current) {
      pausedForSheet.current = false;
      send({ type: 'resume' });
    }
    setOpen(next);
  }

  async function endEarly(): Promise<void> {
    if (play.open || play.done !== first.done || (play.routineId && play.done.length > 0)) {
      show('question');
      const isSure = await confirm({
        title: t('end.title'),
        message: t('end.message'),
        confirmLabel: t('end.confirm'),
        cancelLabel: t('end.cancel'),
      });
      if (!isSure) return show(null);
    }
    stopSpeaking();
    endedEarly.current = true;
    send({ type: 'end' });
  }

  const [index] = play.queue;
  const step = stepAt(play, index);
  if (failedSave) return failedSave;
  if (index === undefined || !step) return <Loading />;

  const { exerciseId, variant, target, weightKg } = step;
  const { turn } = play;
  const header = <PlayerHeader play={play} seconds={play.rest ? null : seconds} send={send} onOpen={show} />;
  const paused = (
    <Empty testID="paused" icon="pause" title={t('paused')} message={t('pausedNote')}>
      <Button
        testID="resume-workout"
        icon="play"
        label={t('resume')}
        onPress={() => send({ type: 'resume' })}
      />
    </Empty>
  );
  return (
    <>
      {play.rest ? (
        <SetFrame
          testID="player-rest"
          title={play.title ?? exerciseName(exerciseId, variant)}
          header={header}
          onClose={endEarly}
        >
          {!sideways && <SetStrip play={play} onOpen={show} />}
          <RestSheet
            play={play}
            next={step}
            seconds={seconds ?? 0}
            phoneMove={byHand ? null : phoneMoveOf(play)}
            alertsOff={alertsOff}
            send={send}
            onChangeNext={() => show({ sheet: 'step', step: index })}
          />
        </SetFrame>
      ) : (
        <LiveSet
          key={turn}
          mode="workout"
          workoutId={play.id}
          {...{ exerciseId, variant, target, weightKg, header }}
          paused={play.status === 'paused' ? paused : undefined}
          timeUp={seconds === 0}
          endsAtTarget={blockAt(play, index)?.kind === 'amrap'}
          openEnded={!play.routineId}
          startManual={byHand}
          onManualChange={setByHand}
          onClose={endEarly}
          onProgress={(set) => send({ type: 'progress', turn, set })}
          onFinish={(set) => send({ type: 'finish', turn, set })}
        />
      )}
      {open && open !== 'question' && (
        <PlaySheets play={play} open={open} lastWeightOf={lastWeightOf} send={send} onOpen={show} />
      )}
    </>
  );
}
