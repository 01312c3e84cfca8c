import { publicRoute } from '@ows/core/races/route';
import { shownSplits } from '@ows/core/races/shown';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/data/format';
import { RouteDrawing } from '../RouteDrawing';
import { colors, space } from '@/theme';

import { shareCard } from './sharing';
import type { Recap } from './story';

interface Props {
  recap: Recap;
  /** The view that is photographed. */
  card: RefObject<View | null>;
}

export function ResultCard({ recap, card }: Props): ReactElement {
  const { attempt } = recap;
  const route = useMemo(() => publicRoute(attempt), [attempt]);
  // A fraction of a pixel at the bottom would be photographed as a white line.
  const [minHeight, setMinHeight] = useState(0);
  return (
    // Android would otherwise flatten this view away, leaving nothing to photograph.
    <View ref={card} collapsable={false} testID="result-card">
      <LinearGradient
        colors={[colors.emberDeep, colors.page]}
        style={[styles.card, { minHeight }]}
        onLayout={({ nativeEvent }) =>
          setMinHeight((known) => known || Math.floor(nativeEvent.layout.height) + 1)
        }
      >
        <Column gap="xs">
          <Text variant="label" color="emberLight">
            {recap.brand}
          </Text>
          <Text variant="heading">{recap.title}</Text>
          <Text variant="small" color="textSoft">
            {recap.subtitle}
          </Text>
          <Text variant="title" style={styles.total}>
            {recap.total}
          </Text>
          <Text variant="smallStrong" color="earnedText">
            {recap.verdict}
          </Text>
        </Column>
        <RouteDrawing stops={attempt.stops} route={route} />
        <Column gap="xs">
          {shownSplits(attempt).map(({ name, runMs, exerciseMs }, index) => (
            <Row key={index}>
              <Text variant="smallStrong" color="muted">
                {index + 1}
              </Text>
              <Text variant="small" style={styles.name}>
                {name}
              </Text>
              <Text variant="smallStrong">{formatDuration(runMs + exerciseMs)}</Text>
            </Row>
          ))}
        </Column>
      </LinearGradient>
    </View>
  );
}

export function ShareCardButton({ recap, card }: Props): ReactElement {
  const { t } = useTranslation('reel');
  const { mutate, isPending } = useMutation({ mutationFn: (view: View) => shareCard(view, recap) });
  return (
    <Button
      testID="share-card"
      icon="share-social"
      label={t('card.share')}
      busy={isPending}
      onPress={() => card.current && mutate(card.current)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.xl },
  total: { fontSize: 72, lineHeight: 80 },
  name: { flex: 1, textAlign: 'left' },
});
