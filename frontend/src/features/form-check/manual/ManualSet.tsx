import { modeOf } from '@ows/core/exercises/ids';
import { parseAmount } from '@ows/core/workouts/sets';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { formatAmount } from '@/data/exerciseNames';
import { AmountField } from '../AmountField';
import type { LiveSetProps, SetPlan } from '../types';
import { HoldTimer } from './HoldTimer';

interface Props extends Pick<LiveSetProps, 'mostByHand' | 'timeUp'> {
  plan: SetPlan;
  text: string;
  /** A hold's timer runs without a tap. */
  startsTimer: boolean;
  onType: (text: string) => void;
  onHeld: (seconds: number) => void;
  /** Zero skips the set. */
  onFinish: (amount: number) => void;
  /** The way back to the camera. */
  children?: ReactNode;
}

export function ManualSet(props: Props): ReactElement {
  const {
    plan,
    text,
    mostByHand = Infinity,
    timeUp,
    startsTimer,
    onType,
    onHeld,
    onFinish,
    children,
  } = props;
  const { t } = useTranslation(['formCheck', 'player']);
  const { mode, exerciseId, variant, target } = plan;
  const isHold = modeOf(exerciseId) === 'hold';
  const [timing, setTiming] = useState(isHold && startsTimer);
  const sideways = useSideways();

  const typed = parseAmount(text, exerciseId);
  const amount = mode === 'race' && typed !== null ? Math.min(typed, target ?? typed) : typed;
  const secondsLocked = Math.max(0, (amount ?? 0) - mostByHand);
  const skip = mode === 'workout' && (
    <Button
      testID="skip-set"
      kind="secondary"
      label={t('skipSet')}
      style={styles.half}
      onPress={() => onFinish(0)}
    />
  );

  if (timing) {
    return (
      <HoldTimer
        plan={plan}
        from={amount ?? 0}
        timeUp={timeUp}
        onTick={onHeld}
        onPause={() => setTiming(false)}
        onFinish={onFinish}
      >
        {skip}
      </HoldTimer>
    );
  }

  const timerFirst = isHold && !amount;
  const doneLabel =
    mode === 'single' ? 'manual.save' : amount === 0 && mode === 'race' ? 'skipSet' : 'manual.done';
  const footer = (
    <>
      {(isHold || skip) && (
        <Row style={styles.pair}>
          {skip}
          {isHold && (
            <Button
              style={styles.half}
              testID="start-timer"
              kind={timerFirst ? 'main' : 'secondary'}
              icon="play"
              label={t(timerFirst ? 'manual.start' : 'manual.resume')}
              onPress={() => setTiming(true)}
            />
          )}
        </Row>
      )}
      <Button
        testID="manual-done"
        kind={timerFirst ? 'secondary' : 'main'}
        label={secondsLocked > 0 ? t('manual.doneIn', { count: secondsLocked }) : t(doneLabel)}
        disabled={amount === null || secondsLocked > 0 || (amount === 0 && mode !== 'race')}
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
      <Text color={timeUp ? 'caution' : 'textSoft'} center>
        {timeUp
          ? t('player:timeUp')
          : target
            ? t('manual.target', { amount: formatAmount(exerciseId, target) })
            : t(isHold ? 'manual.holdHint' : 'manual.repsHint')}
      </Text>
      <AmountField testID="manual-amount" exerciseId={exerciseId} text={text} onChange={onType} />
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: 110 },
  pair: { alignItems: 'stretch' },
  half: { flex: 1 },
});
