import type { Cue } from '@ows/core/coach/types';
import { largestAmount } from '@ows/core/workouts/sets';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { space } from '@/theme';
import { announceCues } from '../announce';
import { CueBanner } from '../CueBanner';
import { clockDigits, HugeNumber } from '../HugeNumber';
import type { SetPlan } from '../types';
import { useSecondsSince } from '../useSecondsSince';

/** Time to put the phone down and get into position. */
const LEAD_IN_SECONDS = 5;
const CALL_EVERY_SECONDS = 10;

interface Props {
  plan: SetPlan;
  /** Seconds already held. */
  from: number;
  timeUp?: boolean;
  onTick: (seconds: number) => void;
  onPause: () => void;
  /** The target was reached in a workout or a race, where that ends the set. */
  onFinish: (seconds: number) => void;
  /** A button beside Pause. */
  children?: ReactNode;
}

/** A spoken stopwatch for a hold that no camera is watching. */
export function HoldTimer({ plan, from, timeUp, onTick, onPause, onFinish, children }: Props): ReactElement {
  const { t } = useTranslation(['formCheck', 'coach']);
  const { exerciseId, target, mode } = plan;
  const [start] = useState(() => ({ from, ms: performance.now() + LEAD_IN_SECONDS * 1000 }));
  const elapsed = useSecondsSince(start.ms) ?? -LEAD_IN_SECONDS;
  const last = (mode !== 'single' && target) || largestAmount(exerciseId);
  const held = Math.min(start.from + Math.max(0, elapsed), Math.max(start.from, last));
  const reached = target !== undefined && held >= target;
  const targetCalled = useRef(reached);

  const onSecond = useEffectEvent((seconds: number) => {
    if (timeUp) return onFinish(held);
    if (seconds < 0) return;
    const cues: Cue[] = [];
    if (seconds === 0) cues.push({ kind: 'go' });
    else if (held % CALL_EVERY_SECONDS === 0) cues.push({ kind: 'hold-time', seconds: held });
    if (reached && !targetCalled.current) cues.push({ kind: 'target-reached' });
    targetCalled.current = reached;
    announceCues(cues, exerciseId);
    onTick(held);
    if (held >= last) onFinish(held);
  });
  useEffect(() => onSecond(elapsed), [elapsed, timeUp]);

  const waiting = elapsed < 0;
  return (
    <Column grow>
      <CueBanner
        message={t(waiting ? 'manual.getReady' : reached ? 'coach:cue.target-reached' : 'coach:cue.holding')}
        tone={waiting ? 'guide' : reached ? 'good' : 'quiet'}
      />
      <Column grow style={styles.body}>
        <HugeNumber
          testID="hold-timer"
          digits={waiting ? String(-elapsed) : clockDigits(held)}
          color={waiting ? 'ember' : reached ? 'good' : 'text'}
        />
        <Row style={styles.buttons}>
          {children}
          <Button
            testID="pause-timer"
            icon="pause"
            label={t('manual.pause')}
            style={styles.pause}
            onPress={onPause}
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingBottom: space.md },
  buttons: { alignItems: 'stretch' },
  pause: { flex: 1 },
});
