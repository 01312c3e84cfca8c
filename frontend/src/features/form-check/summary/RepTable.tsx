import { isScored } from '@ows/core/coach/verdict';
import type { RepRecord } from '@ows/core/contract/rep';
import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ExerciseId } from '@ows/core/exercises/ids';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DASH } from '@/data/format';
import { faultWords, missWords } from '../words';
import { colors, scoreColor, space } from '@/theme';

const FIRST_ROWS = 12;
const MORE_ROWS = 50;
/** A short set's bars keep the width that they would have in a set this long. */
const FEWEST_SLOTS = 10;
const STUB_HEIGHT = 8;

/** A bar for each rep, as tall as its score. One that did not count is grey. */
function ScoreBars({ reps }: { reps: readonly RepRecord[] }): ReactElement {
  const { t } = useTranslation('summary');
  const slots = Math.max(FEWEST_SLOTS, reps.length);
  return (
    <View accessible role="img" aria-label={t('reps.chart')} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${slots - 0.2} 100`} preserveAspectRatio="none">
        {reps.map(({ counted, score }, index) => {
          const height = Math.max(STUB_HEIGHT, score);
          const fill = colors[scoreColor(counted ? score : null)];
          return <Rect key={index} x={index} y={100 - height} width={0.8} height={height} fill={fill} />;
        })}
      </Svg>
    </View>
  );
}

interface RowProps {
  rep: RepRecord;
  number: number;
  exerciseId: ExerciseId;
  judged: boolean;
}

function RepRow({ rep, number, exerciseId, judged }: RowProps): ReactElement {
  const { t } = useTranslation('summary');
  const { counted, missedFor } = rep;
  const scored = judged && isScored(rep);
  const score = scored ? rep.score : DASH;
  const depth = t('reps.percent', { value: rep.depth });
  const tempo = t('reps.seconds', { value: (rep.durationMs / 1000).toFixed(1) });
  const faults = [
    ...(missedFor ? [missWords(missedFor, 'found', exerciseId)] : []),
    ...rep.faults
      .filter((fault) => fault !== missedFor)
      .map((fault) => faultWords(fault, 'found', exerciseId)),
  ].join('. ');
  const label = counted
    ? t('reps.row', { number, score, depth, tempo, faults })
    : t('reps.uncountedRow', { score, depth, tempo, faults });
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      testID={counted ? 'rep-row' : 'uncounted-row'}
      style={styles.rep}
    >
      <Row>
        <Text variant="heading" color="muted" style={styles.first}>
          {counted ? number : DASH}
        </Text>
        <Text variant="heading" color={scoreColor(counted && scored ? rep.score : null)} style={styles.cell}>
          {score}
        </Text>
        <Text variant="heading" style={styles.cell}>
          {depth}
        </Text>
        <Text variant="heading" style={styles.cell}>
          {tempo}
        </Text>
      </Row>
      {faults ? (
        <Text variant="small" color={counted ? 'caution' : 'faultText'}>
          {counted ? faults : `${t('reps.notCounted')}. ${faults}`}
        </Text>
      ) : null}
    </View>
  );
}

export function RepTable({ set }: { set: ExerciseSet }): ReactElement {
  const { t } = useTranslation('summary');
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = set.repLog.length - shown;
  const rows: ReactElement[] = [];
  let number = 0;
  for (const rep of set.repLog.slice(0, shown)) {
    if (rep.counted) number += 1;
    rows.push(
      <RepRow
        key={rows.length}
        rep={rep}
        number={number}
        exerciseId={set.exerciseId}
        judged={!set.tooSlow}
      />,
    );
  }
  return (
    <Card style={styles.card}>
      {!set.tooSlow && <ScoreBars reps={set.repLog} />}
      <Row aria-hidden style={styles.headings}>
        {(['rep', 'score', 'depth', 'tempo'] as const).map((column) => (
          <Text
            key={column}
            variant="label"
            color="muted"
            maxFontSizeMultiplier={1.3}
            style={column === 'rep' ? styles.first : styles.cell}
          >
            {t(`reps.${column}`)}
          </Text>
        ))}
      </Row>
      {rows}
      {hidden > 0 && (
        <Button
          testID="more-reps"
          kind="quiet"
          label={t('reps.more', { count: Math.min(hidden, MORE_ROWS) })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  chart: { height: 64 },
  headings: { paddingTop: space.lg, paddingBottom: space.sm },
  rep: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  first: { width: 48 },
  cell: { flex: 1, textAlign: 'right' },
});
