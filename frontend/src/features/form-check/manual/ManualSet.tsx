import { modeOf } from '@ows/core/exercises/ids';
import { parseAmount } from '@ows/core/workouts/sets';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { formatAmount } from '@/data/exerciseNames';
import { AmountField } from '../AmountField';
import type { SetPlan } from '../types';
import { useSecondsSince } from '../useSecondsSince';
import { HoldTimer } from './HoldTimer';

interface Props {
  plan: SetPlan;
  /** What the camera had counted before the athlete took over. */
  counted: number;
  /** When the set came on screen, on the `performance.now()` clock. */
  shownAtMs: number;
  onProgress: (amount: number) => void;
  onFinish: (amount: number) => void;
  /** The way back to the camera. */
  children?: ReactNode;
}

export function ManualSet({ plan, counted, shownAtMs, onProgress, onFinish, children }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const { mode, exerciseId, variant, target } = plan;
  const isHold = modeOf(exerciseId) === 'hold';
  const [text, setText] = useState(String(counted || (isHold ? 0 : (target ?? 0))));
  const [timing, setTiming] = useState(isHold && mode === 'workout');
  const sideways = useSideways();
  const secondsShown = useSecondsSince(mode === 'race' ? shownAtMs : null) ?? 0;

  const typed = parseAmount(text, exerciseId);
  const amount = mode === 'race' && typed !== null ? Math.min(typed, target ?? typed) : typed;
  // In a race a rep takes at least a second, and a hold takes its own time.
  const secondsLocked = mode === 'race' ? Math.max(0, (amount ?? 0) - secondsShown) : 0;

  function change(next: string): void {
    setText(next);
    const entered = parseAmount(next, exerciseId);
    if (entered !== null) onProgress(mode === 'race' ? Math.min(entered, secondsShown) : entered);
  }

  if (timing) {
    return (
      <HoldTimer
        plan={plan}
        from={amount ?? 0}
        onTick={(seconds) => change(String(seconds))}
        onPause={() => setTiming(false)}
        onFinish={onFinish}
      />
    );
  }

  const timerFirst = isHold && !amount;
  const doneLabel = mode === 'single' ? 'manual.save' : amount === 0 ? 'skipSet' : 'manual.done';
  const footer = (
    <>
      {isHold && (
        <Button
          testID="start-timer"
          kind={timerFirst ? 'main' : 'secondary'}
          icon="play"
          label={t(timerFirst ? 'manual.start' : 'manual.resume')}
          onPress={() => setTiming(true)}
        />
      )}
      <Button
        testID="manual-done"
        kind={timerFirst ? 'secondary' : 'main'}
        label={secondsLocked > 0 ? t('manual.doneIn', { count: secondsLocked }) : t(doneLabel)}
        disabled={amount === null || secondsLocked > 0 || (amount === 0 && mode === 'single')}
        onPress={() => amount !== null && onFinish(amount)}
      />
    </>
  );
  return (
    <ScreenBody tight footer={footer}>
      {!sideways && (
        <View style={styles.figure}>
          <ExerciseFigure exerciseId={exerciseId} variant={variant} animated />
        </View>
      )}
      <Text color="textSoft" center>
        {target
          ? t('manual.target', { amount: formatAmount(exerciseId, target) })
          : t(isHold ? 'manual.holdHint' : 'manual.repsHint')}
      </Text>
      <AmountField testID="manual-amount" exerciseId={exerciseId} text={text} onChange={change} />
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: 110 },
});
