import type { Movement } from '@ows/core/exercises/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';
import { ExerciseFigure } from './ExerciseFigure';

export function Thumbnail({ movement }: { movement: Movement }): ReactElement {
  return (
    <View style={styles.thumbnail}>
      <ExerciseFigure exerciseId={movement.exerciseId} variant={movement.variant} close />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
});
