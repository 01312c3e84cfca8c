import { type ExerciseId, isOwnExercise, modeOf, type VariantId } from '@ows/core/exercises/ids';
import { lazy, type ReactElement, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

export interface FigureProps {
  exerciseId: ExerciseId;
  variant?: VariantId;
  animated?: boolean;
  /** Holds an animation where it is. Set it while the screen is covered, since it redraws 30 times a second. */
  paused?: boolean;
  /** For a small still in a frame: the posts of a high bar run off the bottom, leaving more room for the body. */
  close?: boolean;
}

// The body stays out of the web app's first download. If it cannot be fetched, the words beside it still work.
const Drawing = lazy<(props: FigureProps) => ReactElement | null>(() =>
  import('./Drawing').then(
    (module) => ({ default: module.Drawing }),
    () => ({ default: () => null }),
  ),
);

/** Fills its parent. Decorative: whatever holds it names the exercise. */
export function ExerciseFigure(props: FigureProps): ReactElement {
  if (isOwnExercise(props.exerciseId)) {
    return (
      <View aria-hidden style={[styles.fill, styles.centred]}>
        <Icon
          name={modeOf(props.exerciseId) === 'hold' ? 'stopwatch' : 'barbell'}
          size={36}
          color="emberLight"
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.fill}>
      <View style={StyleSheet.absoluteFill}>
        <Suspense>
          <Drawing {...props} />
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
