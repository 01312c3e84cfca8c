import { isScored } from '@ows/core/coach/verdict';
import type { RepRecord } from '@ows/core/contract/rep';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { type Fade, shorteningOf, slowingOf } from '@ows/core/review/fade';
import { percentToShow, READS_AS_FULL_PERCENT, repNumbers } from '@ows/core/review/reps';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { DASH } from '@/data/format';
import { colors, scoreColor, space, type ColorName } from '@/theme';
import { extentName, inSeconds, phaseName, PHASES, withUnit } from '../review/words';
import { Legend } from './Legend';

type Chart = 'score' | 'extent' | 'tempo';
/** From the bottom up. */
type Bar = { parts: (readonly [size: number, color: ColorName])[]; label: string };

/** A short set's bars keep the width that they would have in a set this long. */
const FEWEST_SLOTS = 10;
const MOST_LABELLED = 14;
const BAR_SHARE = 0.5;
const STUB = 4;
const PHASE_COLORS = { outMs: 'ember', pauseMs: 'textSoft', backMs: 'info' } as const;

function barOf(chart: Chart, rep: RepRecord): Bar {
  const { counted, score, tempo, durationMs } = rep;
  if (chart === 'tempo') {
    const parts: Bar['parts'] = tempo
      ? PHASES.map((phase) => [tempo[phase], PHASE_COLORS[phase]])
      : [[durationMs, 'ember']];
    return { parts, label: (durationMs / 1000).toFixed(1) };
  }
  const value = chart === 'extent' ? percentToShow(rep) : isScored(rep) ? score : null;
  const size = value ?? (chart === 'extent' ? READS_AS_FULL_PERCENT : 0);
  const color = !counted ? 'muted' : chart === 'score' ? scoreColor(score) : 'ember';
  return { parts: [[Math.max(STUB, size), color]], label: String(value ?? DASH) };
}

/** One path for each colour, however many reps there are. */
function Bars({ bars, slots, least }: { bars: readonly Bar[]; slots: number; least: number }): ReactElement {
  const paths = new Map<ColorName, string>();
  let tallest = least;
  bars.forEach(({ parts }, index) => {
    let base = 0;
    for (const [size, color] of parts) {
      const rectangle = `M${index + (1 - BAR_SHARE) / 2} ${-base}v${-size}h${BAR_SHARE}v${size}Z`;
      paths.set(color, (paths.get(color) ?? '') + rectangle);
      base += size;
    }
    tallest = Math.max(tallest, base);
  });
  return (
    <Svg width="100%" height={80} viewBox={`0 ${-tallest} ${slots} ${tallest}`} preserveAspectRatio="none">
      {[...paths].map(([color, path]) => (
        <Path key={color} d={path} fill={colors[color]} />
      ))}
    </Svg>
  );
}

function Labels({
  labels,
  slots,
  color,
}: {
  labels: readonly string[];
  slots: number;
  color: ColorName;
}): ReactElement | null {
  if (slots > MOST_LABELLED) return null;
  return (
    <View style={styles.labels}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          color={color}
          center
          allowFontScaling={false}
          style={{ width: `${100 / slots}%` }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** Each rep's score, extent and tempo, and in words where the set fell off. */
export function RepCharts({ set }: { set: ExerciseSet }): ReactElement {
  const { t } = useTranslation('summary');
  const { repLog, tooSlow } = set;
  const [slowing, shortening] = tooSlow ? [] : [slowingOf(repLog), shorteningOf(repLog)];
  const [chart, setChart] = useState<Chart>(shortening || tooSlow ? 'extent' : slowing ? 'tempo' : 'score');
  const names = { score: t('reps.score'), extent: extentName(set), tempo: t('reps.tempo') };
  const charts: Chart[] = tooSlow ? ['extent', 'tempo'] : ['score', 'extent', 'tempo'];
  const bars = repLog.map((rep) => barOf(chart, rep));
  const slots = Math.max(FEWEST_SLOTS, bars.length);

  function remark(
    kind: 'slowed' | 'shortened',
    fade: Fade | null | undefined,
    words: (value: number) => string,
  ): ReactElement | null {
    if (!fade) return null;
    const number = repLog.slice(0, fade.fromIndex).filter(({ counted }) => counted).length + 1;
    return (
      <Row>
        <Icon name="trending-down" color="caution" />
        <Text testID={`reps-${kind}`} variant="small" color="textSoft" style={styles.remark}>
          {t(`charts.${kind}`, { number, first: words(fade.first), last: words(fade.last) })}
        </Text>
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      <Segmented
        testID="chart"
        options={charts.map((value) => ({ value, label: names[value] }))}
        value={chart}
        onChange={setChart}
      />
      <View accessible role="img" aria-label={t('charts.label', { name: names[chart] })} style={styles.chart}>
        <Labels labels={bars.map(({ label }) => label)} slots={slots} color="textSoft" />
        <Bars bars={bars} slots={slots} least={chart === 'tempo' ? 1 : 100} />
        <Labels
          labels={repNumbers(repLog).map((number) => String(number ?? DASH))}
          slots={slots}
          color="muted"
        />
      </View>
      {chart === 'tempo' && repLog.some(({ tempo }) => tempo) && (
        <Legend entries={PHASES.map((phase) => [phaseName(phase, set), PHASE_COLORS[phase]])} />
      )}
      {remark('slowed', slowing, inSeconds)}
      {remark('shortened', shortening, (degrees) => withUnit(Math.round(degrees), 'degrees'))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  chart: { gap: space.xs },
  labels: { flexDirection: 'row' },
  remark: { flex: 1 },
});
