import { modeOf } from '@ows/core/exercises/ids';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSideways } from '@/components/ui/useSideways';
import { colors, space } from '@/theme';
import { CueBanner } from '../CueBanner';
import type { SetPlan } from '../types';
import { DepthMeter } from './DepthMeter';
import { Scoreboard } from './Scoreboard';
import type { CoachView } from './liveCoach';

interface Props extends Partial<Pick<SetPlan, 'exerciseId' | 'target'>> {
  coach: CoachView;
  /** The picture, with its skeleton. */
  children: ReactNode;
  /** In place of the count, while there is no exercise. */
  board?: ReactNode;
  controls: ReactNode;
}

function LiveCue({ coach }: { coach: CoachView }): ReactElement {
  const message = useStore(coach.readout, (readout) => readout.message);
  const tone = useStore(coach.readout, (readout) => readout.tone);
  return <CueBanner message={message} tone={tone} />;
}

/** The picture, the cue and the count: one above the other, or side by side on a phone lying sideways. */
export function Stage({ coach, exerciseId, target, board, controls, children }: Props): ReactElement {
  const sideways = useSideways();
  const settingUp = useStore(coach.readout, ({ phase }) => phase === 'setup');
  const compact = settingUp && !sideways && !board;
  return (
    <View style={[styles.fill, sideways && styles.sideways]}>
      <View style={styles.fill}>
        <View style={styles.picture}>
          {children}
          {!settingUp && exerciseId && modeOf(exerciseId) === 'reps' && <DepthMeter coach={coach} />}
        </View>
        <LiveCue coach={coach} />
      </View>
      <View style={sideways ? styles.fill : compact ? styles.short : styles.tall}>
        {exerciseId ? (
          <Scoreboard coach={coach} exerciseId={exerciseId} target={target} compact={compact} />
        ) : (
          board
        )}
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  picture: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  short: { height: 160 },
  tall: { height: '50%', maxHeight: 340 },
  controls: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
