import { blockAt, type Play, tallyOf } from '@ows/core/workouts/player/play';
import { useRef, useState, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSideways } from '@/components/ui/useSideways';
import { exerciseName } from '@/data/exerciseNames';
import { formatDuration } from '@/data/format';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';
import type { Open } from './sheets/PlaySheets';
import type { Send } from './usePlay';
import { describePlace } from './words';

const LAST_SECONDS = 10;

interface Props {
  play: Play;
  /** What is left of the minute or the AMRAP, while a set of one is under way. */
  seconds: number | null;
  send: Send;
  onOpen: (open: Open) => void;
}

function Chips({ play, onOpen }: Pick<Props, 'play' | 'onOpen'>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<number, number>>({});
  const [current = 0] = play.queue;
  const x = lefts[current] ?? 0;
  useEffect(() => scroller.current?.scrollTo({ x: x - space.xl, animated: false }), [x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {play.steps.map(({ exerciseId, variant }, step) => {
        const { done, left } = tallyOf(play, step);
        const isCurrent = step === current;
        const isDone = left === 0 && done > 0;
        const name = exerciseName(exerciseId, variant);
        const isCounted = blockAt(play, step)?.kind !== 'amrap' && done + left > 1;
        return (
          <Touchable
            key={step}
            testID={isCurrent ? 'current-exercise' : `exercise-chip-${step}`}
            android_ripple={null}
            style={styles.target}
            onLayout={({ nativeEvent: { layout } }) => setLefts((known) => ({ ...known, [step]: layout.x }))}
            onPress={() => onOpen({ sheet: 'step', step })}
          >
            <View style={[styles.chip, isDone && styles.done, isCurrent && styles.current]}>
              {isDone && <Icon name="checkmark" size={14} color="good" />}
              <Text
                variant="smallStrong"
                color={isCurrent ? 'onEmber' : done + left > 0 ? 'textSoft' : 'muted'}
                maxFontSizeMultiplier={1.3}
                style={done + left === 0 && styles.skipped}
              >
                {isCounted ? `${name} ${done + Number(isCurrent)}/${done + left}` : name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** A thin bar for the whole workout, a chip for each exercise, and the clock of a timed block. */
export function PlayerHeader({ play, seconds, send, onOpen }: Props): ReactElement {
  const { t } = useTranslation('player');
  const sideways = useSideways();
  const isPaused = play.status === 'paused';
  const clock = seconds !== null && (
    <Row testID="block-clock" grow={sideways} style={styles.clock}>
      <Text variant="heading" color="textSoft" maxFontSizeMultiplier={1.2} style={styles.fill}>
        {describePlace(play)}
      </Text>
      <Text
        variant="numeral"
        color={seconds <= LAST_SECONDS ? 'caution' : 'text'}
        allowFontScaling={false}
        style={sideways ? styles.smallDigits : styles.digits}
      >
        {formatDuration(seconds * 1000)}
      </Text>
    </Row>
  );
  return (
    <View>
      <View style={styles.bar}>
        <ProgressBar
          progress={play.done.length / (play.done.length + play.queue.length)}
          label={t('progress')}
          thickness={3}
        />
      </View>
      <Row gap="xs" style={styles.tools}>
        {(sideways && clock) || <Chips play={play} onOpen={onOpen} />}
        <IconButton
          testID="pause-workout"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'resume' : 'pause')}
          onPress={() => send({ type: isPaused ? 'resume' : 'pause' })}
        />
        <IconButton
          testID="open-overview"
          icon="list"
          label={t('overview')}
          onPress={() => onOpen({ sheet: 'overview' })}
        />
      </Row>
      {!sideways && clock}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg },
  tools: { paddingRight: space.xs },
  chips: { gap: 6, paddingLeft: space.lg },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  done: { borderColor: colors.good },
  current: { borderColor: colors.ember, backgroundColor: colors.ember },
  skipped: { textDecorationLine: 'line-through' },
  clock: { paddingHorizontal: space.lg },
  fill: { flex: 1 },
  digits: { fontSize: 64, lineHeight: 68 },
  smallDigits: { fontSize: 44, lineHeight: 48 },
});
