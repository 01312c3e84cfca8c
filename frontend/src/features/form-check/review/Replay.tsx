import type { HoldSpan } from '@ows/core/contract/rep';
import { stageOf } from '@ows/core/review/stage';
import type { Take } from '@ows/core/review/take';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Chip, Tag } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { space } from '@/theme';
import type { Footage } from './footage';
import { Picture } from './Picture';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';
import { inSeconds } from './words';

const SLOW_SPEED = 0.25;
const WORST_WITHIN_MS = 120;
const TALLEST_PICTURE = 360;

/** What the athlete has switched on, which lasts from rep to rep. */
export interface Viewing {
  slow: boolean;
  withBest: boolean;
}

interface Props {
  take: Take;
  /** A hold's timeline. */
  spans?: readonly HoldSpan[];
  bestLabel: string;
  Backdrop: Footage['Backdrop'];
  viewing: Viewing;
  onViewing: (viewing: Viewing) => void;
}

/** The picture and its controls. It opens paused: give each take a key of its own. */
export function Replay({ take, spans, bestLabel, Backdrop, viewing, onViewing }: Props): ReactElement {
  const { t } = useTranslation('review');
  const { fromMs, toMs, opensAtMs, shown, acted, best } = take;
  const { slow, withBest } = viewing;
  const stage = useMemo(() => stageOf(take), [take]);
  const [playing, setPlaying] = useState(false);
  const speed = slow ? SLOW_SPEED : 1;
  const [atMs, setAtMs] = usePlayback(take, opensAtMs, playing ? speed : 0);
  const sideways = useSideways();
  const height = Math.min(TALLEST_PICTURE, useWindowDimensions().height * (sideways ? 0.55 : 0.39));

  const nearWorst = Math.abs(atMs - opensAtMs) <= WORST_WITHIN_MS;
  const isFaulty =
    nearWorst ||
    !spans ||
    spans.some((span) => span.fault === shown?.fault && span.fromMs <= atMs && atMs <= span.toMs);
  function seek(ms: number): void {
    setPlaying(false);
    setAtMs(ms);
  }

  return (
    <Column gap="xs">
      <Picture
        stage={stage}
        atMs={atMs}
        height={height}
        remark={isFaulty ? shown : undefined}
        atWorst={nearWorst && (slow || !playing)}
        withBest={withBest}
        backdrop={Backdrop && !acted && <Backdrop atMs={atMs} playing={playing} speed={speed} />}
      >
        {acted && <Tag testID="review-acted" label={t('acted')} />}
      </Picture>
      <Row gap="xs" style={styles.transport}>
        <IconButton
          solid
          testID="review-play"
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'pause' : 'play')}
          onPress={() => setPlaying(!playing)}
        />
        <Scrubber
          fromMs={fromMs}
          toMs={toMs}
          atMs={atMs}
          worstAtMs={shown && opensAtMs}
          spans={spans}
          onSeek={seek}
        />
        <Text
          testID="review-time"
          variant="smallStrong"
          color="textSoft"
          maxFontSizeMultiplier={1}
          style={styles.time}
        >
          {inSeconds(atMs - fromMs)}
        </Text>
      </Row>
      <Row wrap style={styles.chips}>
        <Chip
          testID="review-slow"
          label={t('slow')}
          selected={slow}
          onPress={() => onViewing({ ...viewing, slow: !slow })}
        />
        {best && (
          <Chip
            testID="review-best"
            label={bestLabel}
            selected={withBest}
            onPress={() => onViewing({ ...viewing, withBest: !withBest })}
          />
        )}
        {shown && !nearWorst && !playing && (
          <IconButton
            testID="review-worst"
            icon="locate"
            color="faultText"
            label={t('toWorst')}
            onPress={() => seek(opensAtMs)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  transport: { marginTop: space.xs },
  time: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
  chips: { rowGap: 0 },
});
