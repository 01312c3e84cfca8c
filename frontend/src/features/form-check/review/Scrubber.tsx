import { clamp } from '@ows/core/body/vector';
import type { HoldSpan } from '@ows/core/contract/rep';
import type { Span } from '@ows/core/review/reps';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '@/theme';
import { Timeline } from './Timeline';
import { inSeconds } from './words';

const THUMB = 22;
const STEPS = 25;
const STEP_BY: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
};

interface Props extends Span {
  atMs: number;
  /** Marked on the track. */
  worstAtMs?: number;
  spans?: readonly HoldSpan[];
  onSeek: (atMs: number) => void;
}

export function Scrubber({ fromMs, toMs, atMs, worstAtMs, spans, onSeek }: Props): ReactElement {
  const { t } = useTranslation('review');
  const [width, setWidth] = useState(0);
  // A finger's place within the view is only reliable as it lands.
  const leftEdge = useRef(0);
  const lengthMs = Math.max(1, toMs - fromMs);
  const travel = Math.max(1, width - THUMB);
  const placeOf = (ms: number): number => clamp((ms - fromMs) / lengthMs, 0, 1) * travel;
  const seek = (ms: number): void => onSeek(clamp(ms, fromMs, toMs));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    seek(fromMs + ((nativeEvent.pageX - leftEdge.current - THUMB / 2) / travel) * lengthMs);
  function step(action: string): void {
    const by = STEP_BY[action];
    if (by) seek(atMs + (by * lengthMs) / STEPS);
  }
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
  };

  return (
    <View
      testID="review-scrubber"
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('scrubber')}
      aria-valuemin={0}
      aria-valuemax={Math.round(lengthMs)}
      aria-valuenow={Math.round(atMs - fromMs)}
      aria-valuetext={inSeconds(atMs - fromMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...keyboard}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
        // Keeps Android's scroll view from taking the drag.
        return true;
      }}
      onResponderMove={follow}
      style={styles.scrubber}
    >
      <View style={styles.inside}>
        <Timeline fromMs={fromMs} toMs={toMs} spans={spans} height={8} />
      </View>
      {worstAtMs !== undefined && (
        <View style={[styles.worst, { left: placeOf(worstAtMs) + THUMB / 2 - 2 }]} />
      )}
      <View style={[styles.thumb, { left: placeOf(atMs) }]} />
    </View>
  );
}

const floating = { position: 'absolute', pointerEvents: 'none', borderRadius: radius.pill } as const;

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', userSelect: 'none' },
  inside: { marginHorizontal: THUMB / 2, pointerEvents: 'none' },
  worst: { ...floating, width: 4, height: 34, backgroundColor: colors.fault },
  thumb: { ...floating, width: THUMB, height: THUMB, backgroundColor: colors.text },
});
