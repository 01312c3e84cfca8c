import type { PlannedSet } from '@ows/core/workouts/routine';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useSideways } from '@/components/ui/useSideways';
import { exerciseName } from '@/data/exerciseNames';
import { colors, radius, space } from '@/theme';

interface Props {
  plan: readonly PlannedSet[];
  /** The set that is under way, or next. */
  index: number;
}

/** A thin bar for the whole workout, and a chip for each exercise with its sets so far. */
export function PlayerHeader({ plan, index }: Props): ReactElement {
  const { t } = useTranslation('player');
  const scroller = useRef<ScrollView>(null);
  const sideways = useSideways();
  const current = plan[index];

  const chips = plan
    .filter(({ setNumber }) => setNumber === 1)
    .map(({ stepIndex, exerciseId, variant, sets }) => {
      const behind = plan.slice(0, index).filter((set) => set.stepIndex === stepIndex).length;
      const isCurrent = stepIndex === current?.stepIndex;
      const isDone = behind === sets;
      return (
        <View
          key={stepIndex}
          testID={isCurrent ? 'current-exercise' : 'exercise-chip'}
          style={[styles.chip, isDone && styles.done, isCurrent && styles.current]}
          onLayout={({ nativeEvent: { layout } }) =>
            isCurrent && scroller.current?.scrollTo({ x: layout.x - space.huge, animated: false })
          }
        >
          {isDone && <Icon name="checkmark" size={14} color="good" />}
          <Text variant="smallStrong" color={isCurrent ? 'onEmber' : 'textSoft'} maxFontSizeMultiplier={1.3}>
            {`${exerciseName(exerciseId, variant)} ${isCurrent ? behind + 1 : behind}/${sets}`}
          </Text>
        </View>
      );
    });

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <ProgressBar progress={index / plan.length} label={t('progress')} thickness={3} />
      </View>
      {!sideways && (
        <ScrollView
          ref={scroller}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  bar: { paddingHorizontal: space.lg },
  chips: { gap: 6, paddingHorizontal: space.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  done: { borderColor: colors.good },
  current: { borderColor: colors.ember, backgroundColor: colors.ember },
});
