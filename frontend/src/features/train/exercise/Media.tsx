import { exerciseOf, factsOf, type Movement } from '@ows/core/exercises/catalogue';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { IconButton } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { colors, space } from '@/theme';
import { LevelBadge } from '../LevelBadge';
import { nameOf } from '../words';

const HEIGHT = { shareOfWindow: 0.34, min: 200, max: 320 };

export function Media({ movement, still }: { movement: Movement; still: boolean }): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const focused = useIsFocused();
  const reducedMotion = useReducedMotion();
  const [paused, setPaused] = useState(false);
  const height = useWindowDimensions().height * HEIGHT.shareOfWindow;
  return (
    <View style={styles.media}>
      <View
        accessible
        role="img"
        aria-label={t('exercises:figure', { name: nameOf(movement) })}
        style={{ height, minHeight: HEIGHT.min, maxHeight: HEIGHT.max }}
      >
        <ExerciseFigure {...movement} animated paused={paused || still || !focused} />
      </View>
      <Row wrap gap="xs">
        <LevelBadge level={factsOf(movement).level} />
        {exerciseOf(movement.exerciseId).muscles.map((muscle, index) => (
          <Tag
            key={muscle}
            label={t(`exercises:muscle.${muscle}`)}
            color={index === 0 ? 'emberLight' : 'textSoft'}
          />
        ))}
      </Row>
      {!reducedMotion && !still && (
        <IconButton
          testID="pause-figure"
          icon={paused ? 'play-outline' : 'pause-outline'}
          color="muted"
          label={t(paused ? 'exercise.play' : 'exercise.pause')}
          onPress={() => setPaused(!paused)}
          style={styles.pause}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  media: {
    gap: space.sm,
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pause: { position: 'absolute', top: space.xs, right: space.xs },
});
