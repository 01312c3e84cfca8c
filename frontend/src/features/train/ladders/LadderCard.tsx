import { type LadderId, rungsOf } from '@ows/core/exercises/ladders';
import { placeOn, type TrainingLog } from '@ows/core/workouts/standing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/figure/Thumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openLadder } from '@/data/trainingLinks';
import { colors, radius, space } from '@/theme';
import { nameOf } from '../words';

/** A ladder at a glance: the athlete's rung, or where it leads. */
export function LadderCard({ ladder, log }: { ladder: LadderId; log: TrainingLog }): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const { station } = useLocalSearchParams<{ station?: string }>();
  const rungs = rungsOf(ladder);
  const place = placeOn(log, ladder);
  const rung = rungs[place ?? rungs.length - 1]!;
  const words = { name: nameOf(rung), number: (place ?? 0) + 1, all: rungs.length };
  return (
    <Touchable testID={`ladder-${ladder}`} onPress={() => openLadder(ladder, station)}>
      <Card style={styles.card}>
        <Thumbnail movement={rung} />
        <Column gap="xs" style={styles.words}>
          <Text variant="strong">{t('ladder.title', { name: t(`exercises:ladder.${ladder}`) })}</Text>
          <Text variant="small" color="muted">
            {t(place === null ? 'ladder.leadsTo' : 'ladder.place', words)}
          </Text>
          <Row gap="xs">
            {rungs.map((_, index) => (
              <View
                key={index}
                style={[styles.step, index < (place ?? 0) && styles.behind, index === place && styles.here]}
              />
            ))}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
  step: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  behind: { backgroundColor: colors.earned },
  here: { backgroundColor: colors.ember },
});
