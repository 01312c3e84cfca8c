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
import type { Session } from './session';

interface Props extends Pick<SetPlan, 'exerciseId' | 'target'> {
  session: Session;
  /** The picture, with its skeleton. */
  children: ReactNode;
  controls: ReactNode;
}

function LiveCue({ session }: { session: Session }): ReactElement {
  const message = useStore(session.readout, (readout) => readout.message);
  const tone = useStore(session.readout, (readout) => readout.tone);
  return <CueBanner message={message} tone={tone} />;
}

/** The picture, the cue and the count: one above the other, or side by side on a phone lying sideways. */
export function Stage({ session, exerciseId, target, controls, children }: Props): ReactElement {
  const sideways = useSideways();
  const settingUp = useStore(session.readout, ({ phase }) => phase === 'setup');
  const compact = settingUp && !sideways;
  return (
    <View style={[styles.fill, sideways && styles.sideways]}>
      <View style={styles.fill}>
        <View style={styles.picture}>
          {children}
          {!settingUp && modeOf(exerciseId) === 'reps' && <DepthMeter session={session} />}
        </View>
        <LiveCue session={session} />
      </View>
      <View style={sideways ? styles.fill : compact ? styles.short : styles.tall}>
        <Scoreboard session={session} exerciseId={exerciseId} target={target} compact={compact} />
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
