import type { ExerciseSet } from '@ows/core/contract/workout';
import type { Movement } from '@ows/core/exercises/catalogue';
import { hasHabit } from '@ows/core/review/findings';
import { type Play, stepAt } from '@ows/core/workouts/player/play';
import { amountOf } from '@ows/core/workouts/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { useSettings } from '@/data/settings';
import { colors, scoreColor, space, TOUCH_TARGET } from '@/theme';
import type { Open } from './sheets/PlaySheets';
import { describeLoad } from './words';

const SETS_AHEAD = 4;

function Name({ of }: { of: Movement }): ReactElement {
  return (
    <Text variant="smallStrong" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.name}>
      {exerciseName(of.exerciseId, of.variant)}
    </Text>
  );
}

export function DoneSet({ set, onPress }: { set: ExerciseSet; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['player', 'formCheck']);
  const units = useSettings((settings) => settings.units);
  const color = scoreColor(set.formScore);
  return (
    <TouchableCard testID="done-set" style={[styles.set, styles.done]} onPress={onPress}>
      <Icon name="checkmark-circle" color="good" />
      <Name of={set} />
      {set.formScore !== null && !set.tooSlow && (
        <Text
          testID="done-score"
          variant="smallStrong"
          color={color === 'good' && hasHabit(set) ? 'text' : color}
          maxFontSizeMultiplier={1.2}
        >
          {`${t('formCheck:form')} ${set.formScore}`}
        </Text>
      )}
      <Text variant="heading" maxFontSizeMultiplier={1}>
        {describeLoad(set, amountOf(set), units)}
      </Text>
      <Icon name="create-outline" size={18} color="muted" />
    </TouchableCard>
  );
}

/** The set just done in green, the next outlined in ember, and a few that follow. Each opens to be changed. */
export function SetStrip({ play, onOpen }: { play: Play; onOpen: (open: Open) => void }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const last = play.done.at(-1)?.set;
  return (
    <ScrollView style={styles.strip} contentContainerStyle={styles.list}>
      {last && <DoneSet set={last} onPress={() => onOpen({ sheet: 'set', setId: last.id })} />}
      {play.queue.slice(0, SETS_AHEAD).map((index, place) => {
        const step = stepAt(play, index)!;
        return (
          <TouchableCard
            key={place}
            testID="planned-set"
            style={[styles.set, place === 0 && styles.next]}
            onPress={() => onOpen({ sheet: 'step', step: index })}
          >
            <Icon name="ellipse-outline" color={place === 0 ? 'ember' : 'muted'} />
            <Name of={step} />
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {describeLoad(step, step.target, units)}
            </Text>
            <Icon name="chevron-forward" size={18} color="muted" />
          </TouchableCard>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexBasis: TOUCH_TARGET + space.md, flexShrink: 0 },
  list: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  set: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  done: { borderColor: colors.good },
  next: { borderColor: colors.ember },
  name: { flex: 1 },
});
