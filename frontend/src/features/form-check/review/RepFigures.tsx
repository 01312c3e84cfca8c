import { isScored } from '@ows/core/coach/verdict';
import type { RepRecord } from '@ows/core/contract/rep';
import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DASH } from '@/data/format';
import { space } from '@/theme';
import { extentName, extentWords, inSeconds, phaseName, PHASES, withUnit } from './words';

type Figure = [label: string, value: string];

/** All that is stored of a rep. */
export function RepFigures({ set, rep }: { set: ExerciseSet; rep: RepRecord }): ReactElement {
  const { t } = useTranslation(['review', 'summary']);
  const { tempo, rangeDeg, side } = rep;
  const figures: (Figure | false)[] = [
    [t('score'), isScored(rep) && !set.tooSlow ? String(rep.score) : DASH],
    [extentName(set), extentWords(rep)],
    rangeDeg === undefined
      ? [t('summary:reps.tempo'), inSeconds(rep.durationMs)]
      : [t('swept'), withUnit(rangeDeg, 'degrees')],
    ...(tempo ? PHASES.map((phase): Figure => [phaseName(phase, set), inSeconds(tempo[phase])]) : []),
    side !== undefined && [t('side'), t(`sides.${side}`)],
  ];
  return (
    <Card testID="review-figures" style={styles.figures}>
      {figures
        .filter((figure) => figure !== false)
        .map(([label, value]) => (
          <View key={label} style={styles.figure}>
            <Text variant="heading">{value}</Text>
            <Text variant="label" color="muted" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: space.md },
  figure: { width: '33.3%' },
});
