import type { ExerciseId, VariantId } from '@ows/core/exercises/ids';
import { lazy, type ReactElement, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

export interface FigureProps {
  exerciseId: ExerciseId;
  variant?: VariantId;
  /** Turn it off while the screen is covered: it redraws 30 times a second. */
  animated?: boolean;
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
  return (
    <View aria-hidden style={styles.fill}>
      <Suspense>
        <Drawing {...props} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' } });
