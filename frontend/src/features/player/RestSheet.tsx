import type { Play, PlayStep } from '@ows/core/workouts/player/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Appear } from '@/components/ui/Appear';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Ring } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSideways } from '@/components/ui/useSideways';
import { exerciseName } from '@/data/exerciseNames';
import { useSettings } from '@/data/settings';
import { clockDigits, HugeNumber } from '@/features/form-check/HugeNumber';
import { reminderFor } from '@/features/form-check/review/betweenSets';
import { SetAdvice } from '@/features/form-check/review/SetAdvice';
import { stopSpeaking } from '@/platform/voice';
import { colors, radius, space } from '@/theme';
import type { Send } from './usePlay';
import { describeLoad, describePlace } from './words';

const EXTRA_SECONDS = 15;
const LARGEST_RING = 280;

function Note({ testID, icon, words }: { testID: string; icon: IconName; words: string }): ReactElement {
  return (
    <Row testID={testID}>
      <Icon name={icon} size={20} color="emberLight" />
      <Text variant="smallStrong" color="textSoft" style={styles.fill}>
        {words}
      </Text>
    </Row>
  );
}

interface Props {
  play: Play;
  next: PlayStep;
  seconds: number;
  phoneMove: string | null;
  alertsOff: boolean;
  send: Send;
  onChangeNext: () => void;
}

export function RestSheet({
  play,
  next,
  seconds,
  phoneMove,
  alertsOff,
  send,
  onChangeNext,
}: Props): ReactElement {
  const { t } = useTranslation('player');
  const units = useSettings((settings) => settings.units);
  const sideways = useSideways();
  const last = play.done.at(-1)?.set;
  const coached = last && !last.manual && last;
  const reminder = reminderFor(next);
  const share = sideways ? 0.5 : coached ? 0.25 : 0.33;
  const size = Math.min(LARGEST_RING, useWindowDimensions().height * share);
  const isPaused = play.status === 'paused';
  const name = exerciseName(next.exerciseId, next.variant);

  const ring = (
    <View style={styles.ring}>
      <Ring size={size} thickness={12} progress={(seconds * 1000) / (play.rest?.totalMs ?? 1)}>
        <Text variant="label" color="emberLight" allowFontScaling={false}>
          {t(isPaused ? 'paused' : last ? 'rest' : 'ready')}
        </Text>
        <View style={{ width: size * 0.66, height: size * 0.56 }}>
          <HugeNumber testID="rest-countdown" digits={clockDigits(seconds)} />
        </View>
      </Ring>
    </View>
  );
  return (
    <Appear testID="rest-sheet" style={[styles.sheet, sideways && styles.sideways]}>
      {sideways && ring}
      <Column grow={sideways} style={styles.shrink}>
        <ScrollView style={styles.shrink} contentContainerStyle={styles.content}>
          {coached && <SetAdvice set={coached} />}
          {!sideways && ring}
          <Touchable testID="up-next" style={styles.next} onPress={onChangeNext}>
            <View style={styles.figure}>
              <ExerciseFigure exerciseId={next.exerciseId} variant={next.variant} animated />
            </View>
            <View style={styles.fill}>
              <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
                {describePlace(play)}
              </Text>
              <Text variant="heading" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="small" color="textSoft" maxFontSizeMultiplier={1.3}>
                {describeLoad(next, next.target, units)}
              </Text>
            </View>
            <Icon name="options-outline" color="muted" />
          </Touchable>
          {phoneMove && <Note testID="move-phone" icon="phone-portrait-outline" words={phoneMove} />}
          {reminder && <Note testID="rest-reminder" icon="bulb-outline" words={reminder} />}
          {alertsOff && <Note testID="alerts-off" icon="notifications-off-outline" words={t('alertsOff')} />}
        </ScrollView>
        <Row style={styles.buttons}>
          <Button
            repeatable
            testID="add-rest"
            kind="secondary"
            label={t('addTime', { count: EXTRA_SECONDS })}
            aria-label={t('addTimeLabel', { count: EXTRA_SECONDS })}
            style={styles.fill}
            onPress={() => send({ type: 'extendRest', ms: EXTRA_SECONDS * 1000 })}
          />
          <Button
            testID={isPaused ? 'resume-workout' : 'skip-rest'}
            label={t(isPaused ? 'resume' : last ? 'skipRest' : 'startNow')}
            style={styles.skip}
            onPress={() => {
              stopSpeaking();
              send({ type: isPaused ? 'resume' : 'skipRest' });
            }}
          />
        </Row>
      </Column>
    </Appear>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
  },
  sideways: { flex: 1, flexDirection: 'row' },
  shrink: { flexShrink: 1 },
  content: { gap: space.md },
  ring: { alignItems: 'center', justifyContent: 'center' },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  figure: { width: 72, height: 72 },
  buttons: { alignItems: 'stretch' },
  fill: { flex: 1 },
  skip: { flex: 2 },
});
