import type { ExerciseSet } from '@ows/core/contract/workout';
import { isCameraMovement, modeOf } from '@ows/core/exercises/ids';
import { amountOf } from '@ows/core/workouts/records';
import { emptySet, parseAmount, withManualAmount } from '@ows/core/workouts/sets';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { confirmDiscard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/data/ids';
import { useSettings } from '@/data/settings';
import { prepareVoice } from '@/platform/voice';
import { announce } from './announce';
import { CameraSet } from './live/CameraSet';
import { createLiveCoach } from './live/liveCoach';
import { ManualSet } from './manual/ManualSet';
import { advise, closeSet, reminderFor } from './review/betweenSets';
import { SetFrame } from './SetFrame';
import { spokenAim } from './spokenAim';
import type { LiveSetProps } from './types';
import { setTitle } from './words';

type Entry = 'camera' | 'manual' | 'cameraUnavailable';

/** The athlete's own number, and what the camera had counted when they gave it. */
interface OwnCount {
  text: string;
  counted: number;
  isTyped: boolean;
}

export default function SetFlow(props: LiveSetProps): ReactElement {
  const { onFinish, onProgress, onClose, header, startManual, onManualChange, ...rest } = props;
  const { paused, timeUp, endsAtTarget, openEnded, mostByHand, ...plan } = rest;
  const { mode, exerciseId, target } = plan;
  const { t } = useTranslation('formCheck');
  const units = useSettings((settings) => settings.units);
  const [{ blank, coach }] = useState(() => ({
    blank: emptySet(newId(), plan),
    coach: isCameraMovement(plan) ? createLiveCoach({ ...plan, mode: openEnded ? 'single' : mode }) : null,
  }));
  const [entry, setEntry] = useState<Entry>(coach && !startManual ? 'camera' : 'manual');
  // Once the athlete has asked for the camera, its problems are explained and no longer stepped round.
  const [explainProblems, setExplainProblems] = useState(mode === 'single');
  const [own, setOwn] = useState<OwnCount | null>(null);
  const [finished, setFinished] = useState<ExerciseSet | null>(null);
  const isHold = modeOf(exerciseId) === 'hold';

  const seen = (): ExerciseSet => ({ ...blank, ...coach?.result() });
  const finish = (set: ExerciseSet): void => setFinished((first) => first ?? set);
  const stepRoundCamera = useCallback(() => setEntry('cameraUnavailable'), []);

  const introduced = useRef(false);
  const introduce = useEffectEvent(() => {
    if (introduced.current) return;
    introduced.current = true;
    prepareVoice();
    // A race has announced the exercise on arrival.
    if (mode === 'workout') announce(spokenAim(plan, units));
    advise(reminderFor(blank));
    if (mode === 'workout' && entry === 'manual' && !isHold) announce(t('manual.tapDone'));
  });
  const isPaused = Boolean(paused);
  useEffect(() => {
    if (!isPaused) introduce();
  }, [isPaused]);

  /** The athlete's own number goes on with what the camera has counted since. */
  function ownText(): string {
    const counted = amountOf(seen());
    if (!own) return String(counted || (isHold ? 0 : (target ?? 0)));
    return counted > own.counted
      ? String((parseAmount(own.text, exerciseId) ?? 0) + counted - own.counted)
      : own.text;
  }

  /** A number that the athlete gave is neither dropped nor saved without their word. */
  function leaveCamera(): void {
    if (own && parseAmount(own.text, exerciseId)) setEntry('manual');
    else finish(seen());
  }

  const reportProgress = useEffectEvent(() => {
    const set = seen();
    onProgress?.(set);
    if (endsAtTarget && target && amountOf(set) >= target) leaveCamera();
  });
  const endSet = useEffectEvent(leaveCamera);
  useEffect(() => coach?.listen({ onProgress: () => reportProgress(), onEnd: () => endSet() }), [coach]);

  // A count that only the athlete knows has to wait for them.
  const callTime = useEffectEvent(() => entry === 'camera' && leaveCamera());
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the caller's clock ends the set
    if (timeUp && !isPaused) callTime();
  }, [timeUp, isPaused]);

  // From an effect, so that the camera is closed before the caller saves or navigates.
  const handOver = useEffectEvent((set: ExerciseSet) => {
    closeSet(set, mode, coach?.tape);
    onFinish(set);
  });
  useEffect(() => {
    if (finished) handOver(finished);
  }, [finished]);

  function choose(next: 'camera' | 'manual'): void {
    setEntry(next);
    setExplainProblems(true);
    onManualChange?.(next === 'manual');
  }

  async function close(): Promise<void> {
    if (mode !== 'single' || !own?.isTyped || (await confirmDiscard())) onClose?.();
  }

  function body(): ReactElement {
    if (finished) return <Loading />;
    if (paused) return paused;
    if (entry === 'camera' && coach && isCameraMovement(plan)) {
      return (
        <CameraSet
          plan={plan}
          coach={coach}
          onStop={leaveCamera}
          onManual={() => choose('manual')}
          onUnavailable={explainProblems ? undefined : stepRoundCamera}
        />
      );
    }
    return (
      <ManualSet
        plan={plan}
        text={ownText()}
        mostByHand={mostByHand}
        timeUp={timeUp}
        startsTimer={mode === 'workout' && !own?.isTyped}
        onType={(text) => setOwn({ text, counted: amountOf(seen()), isTyped: true })}
        onHeld={(seconds) => {
          setOwn({ text: String(seconds), counted: amountOf(seen()), isTyped: false });
          onProgress?.(withManualAmount(seen(), Math.min(seconds, mostByHand ?? seconds)));
        }}
        onFinish={(amount) => finish(amount > 0 ? withManualAmount(seen(), amount) : blank)}
      >
        {entry === 'cameraUnavailable' && (
          <Text testID="camera-unavailable" variant="small" color="muted" center>
            {t('manual.noCamera')}
          </Text>
        )}
        {coach && !timeUp && (
          <Button
            testID="use-camera"
            kind="quiet"
            icon="videocam"
            label={t('useCamera')}
            onPress={() => choose('camera')}
          />
        )}
      </ManualSet>
    );
  }

  return (
    <SetFrame testID="live-set" title={setTitle(plan, units)} onClose={onClose && close} header={header}>
      {body()}
    </SetFrame>
  );
}
