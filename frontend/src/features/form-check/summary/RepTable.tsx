import { isScored } from '@ows/core/coach/verdict';
import type { RepRecord } from '@ows/core/contract/rep';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { repNumbers } from '@ows/core/review/reps';
import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DASH } from '@/data/format';
import { colors, scoreColor, space, TOUCH_TARGET } from '@/theme';
import { extentName, extentWords, figuresOf, inSeconds } from '../review/words';
import { faultWords, missWords } from '../words';

const FIRST_ROWS = 12;
const MORE_ROWS = 50;
const PLAY_ICON = 22;

function faultsOf({ missedFor, faults, measurements }: RepRecord, { exerciseId }: ExerciseSet): string {
  const named = faults.map((fault) => {
    const measurement = measurements?.find((measured) => measured.fault === fault);
    const found = faultWords(fault, 'found', exerciseId);
    if (!measurement) return found;
    const { value, target } = figuresOf(measurement);
    return `${found} (${translate('review:against', { value, target })})`;
  });
  const isNamed = faults.some((fault) => fault === missedFor);
  return (missedFor && !isNamed ? [missWords(missedFor, 'found', exerciseId), ...named] : named).join('. ');
}

interface RowProps {
  set: ExerciseSet;
  rep: RepRecord;
  number: number | null;
  onPress: () => void;
}

function RepRow({ set, rep, number, onPress }: RowProps): ReactElement {
  const { t } = useTranslation(['summary', 'review']);
  const { counted, side } = rep;
  const scored = !set.tooSlow && isScored(rep);
  const score = scored ? rep.score : DASH;
  const tempo = inSeconds(rep.durationMs);
  const sideName = side && t(`review:sides.${side}`);
  const faults = faultsOf(rep, set);
  const extent = [sideName, extentName(set), extentWords(rep)].filter(Boolean).join(' ');
  return (
    <Touchable
      aria-label={t(counted ? 'reps.row' : 'reps.uncountedRow', { number, score, extent, tempo, faults })}
      testID={counted ? 'rep-row' : 'uncounted-row'}
      style={styles.rep}
      onPress={onPress}
    >
      <Row>
        <Text variant="heading" color="muted" style={styles.first}>
          {number ?? DASH}
          {sideName && <Text variant="caption" color="muted">{` ${sideName}`}</Text>}
        </Text>
        <Text variant="heading" color={scoreColor(counted && scored ? rep.score : null)} style={styles.cell}>
          {score}
        </Text>
        <Text variant="heading" style={styles.cell}>
          {extentWords(rep)}
        </Text>
        <Text variant="heading" style={[styles.cell, styles.last]}>
          {tempo}
        </Text>
        <Icon name="play-circle" size={PLAY_ICON} color="emberLight" />
      </Row>
      {faults ? (
        <Text variant="small" color={counted ? 'caution' : 'faultText'}>
          {counted ? faults : `${t('reps.notCounted')}. ${faults}`}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function RepTable({
  set,
  onOpen,
}: {
  set: ExerciseSet;
  onOpen: (index: number) => void;
}): ReactElement {
  const { t } = useTranslation('summary');
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = set.repLog.length - shown;
  const numbers = repNumbers(set.repLog);
  return (
    <Card style={styles.card}>
      <Row aria-hidden style={styles.headings}>
        {[t('reps.rep'), t('reps.score'), extentName(set), t('reps.tempo')].map((heading, column) => (
          <Text
            key={column}
            variant="label"
            color="muted"
            maxFontSizeMultiplier={1.2}
            style={column === 0 ? styles.first : styles.cell}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {set.repLog.slice(0, shown).map((rep, index) => (
        <RepRow
          key={index}
          set={set}
          rep={rep}
          number={numbers[index] ?? null}
          onPress={() => onOpen(index)}
        />
      ))}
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
  headings: { paddingBottom: space.sm, paddingRight: PLAY_ICON + 2 * space.sm },
  rep: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  first: { width: 58 },
  cell: { flex: 1, textAlign: 'right' },
  last: { marginRight: space.sm },
});
