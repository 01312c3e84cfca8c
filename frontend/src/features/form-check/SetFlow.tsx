import type { ExerciseSet } from '@ows/core/contract/workout';
import { isCameraMovement, modeOf } from '@ows/core/exercises/ids';
import { amountOf } from '@ows/core/workouts/records';
import { emptySet, withManualAmount } from '@ows/core/workouts/sets';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { newId } from '@/data/ids';
import { useSettings } from '@/data/settings';
import { prepareVoice } from '@/platform/voice';
import { announce } from './announce';
import { CameraSet } from './live/CameraSet';
import { createLiveCoach } from './live/liveCoach';
import { ManualSet } from './manual/ManualSet';
import { advise, closeSet, reminderFor } from './review/betweenSets';
import { SetFrame } from './SetFrame';
import type { LiveSetProps } from './types';
import { setTitle, spokenPlan } from './words';

type Entry = 'camera' | 'manual' | 'cameraUnavailable';

export default function SetFlow(props: LiveSetProps): ReactElement {
  const { onFinish, onProgress, onClose, header, startManual, onManualChange, ...plan } = props;
  const { mode, exerciseId } = plan;
  const { t } = useTranslation('formCheck');
  const units = useSettings((settings) => settings.units);
  const [{ blank, coach, shownAtMs }] = useState(() => ({
    blank: emptySet(newId(), plan),
    shownAtMs: performance.now(),
    coach: isCameraMovement(plan) ? createLiveCoach(plan) : null,
  }));
  const [entry, setEntry] = useState<Entry>(coach && !startManual ? 'camera' : 'manual');
  // Once the athlete has asked for the camera, its problems are explained and no longer stepped round.
  const [explainProblems, setExplainProblems] = useState(mode === 'single');
  const [finished, setFinished] = useState<ExerciseSet | null>(null);

  const seen = (): ExerciseSet => ({ ...blank, ...coach?.result() });
  const finish = (set: ExerciseSet): void => setFinished((first) => first ?? set);
  const stepRoundCamera = useCallback(() => setEntry('cameraUnavailable'), []);

  const introduce = useEffectEvent(() => {
    prepareVoice();
    // A race has announced the exercise on arrival.
    if (mode === 'workout') announce(spokenPlan(plan));
    advise(reminderFor(blank));
    if (mode === 'workout' && entry === 'manual' && modeOf(exerciseId) === 'reps')
      announce(t('manual.tapDone'));
  });
  useEffect(() => introduce(), []);

  const reportProgress = useEffectEvent(() => onProgress?.(seen()));
  const endSet = useEffectEvent(() => finish(seen()));
  useEffect(() => coach?.listen({ onProgress: () => reportProgress(), onEnd: () => endSet() }), [coach]);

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

  function body(): ReactElement {
    if (finished) return <Loading />;
    if (entry === 'camera' && coach && isCameraMovement(plan)) {
      return (
        <CameraSet
          plan={plan}
          coach={coach}
          onStop={() => finish(seen())}
          onManual={() => choose('manual')}
          onUnavailable={explainProblems ? undefined : stepRoundCamera}
        />
      );
    }
    return (
      <ManualSet
        plan={plan}
        counted={amountOf(seen())}
        shownAtMs={shownAtMs}
        onProgress={(amount) => onProgress?.(withManualAmount(seen(), amount))}
        onFinish={(amount) => finish(withManualAmount(seen(), amount))}
      >
        {entry === 'cameraUnavailable' && (
          <Text testID="camera-unavailable" variant="small" color="muted" center>
            {t('manual.noCamera')}
          </Text>
        )}
        {coach && (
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
    <SetFrame testID="live-set" title={setTitle(plan, units)} onClose={onClose} header={header}>
      {body()}
    </SetFrame>
  );
}
