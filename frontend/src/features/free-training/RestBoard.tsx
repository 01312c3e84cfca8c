import { choicesFor } from '@ows/core/workouts/guesses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { formatDuration } from '@/data/format';
import { HugeNumber } from '@/features/form-check/HugeNumber';
import { useSecondsSince } from '@/features/form-check/useSecondsSince';
import { space } from '@/theme';
import type { FreeWorkout } from './freeWorkout';
import { setWords } from './words';

function RestClock({ fromMs }: { fromMs: number | null }): ReactElement {
  const { t } = useTranslation('freeTraining');
  const seconds = useSecondsSince(fromMs) ?? 0;
  return (
    <Row grow>
      <Text variant="title" color="textSoft" maxFontSizeMultiplier={1} style={styles.rest}>
        {t('rest')}
      </Text>
      <HugeNumber testID="rest-time" digits={formatDuration(seconds * 1000)} />
    </Row>
  );
}

/** The rest so far, and one of the sets done with all that it may have been. It opens on the last. */
export function RestBoard({ workout }: { workout: FreeWorkout }): ReactElement {
  const { t } = useTranslation('freeTraining');
  const { sets, restFromMs } = useStore(workout.log);
  const [index, setIndex] = useState(sets.length - 1);
  const set = sets[index]!;
  const choices = choicesFor(set, sets.slice(0, index));
  return (
    <View style={styles.board}>
      <RestClock fromMs={restFromMs} />
      <Row gap="xs">
        <View style={styles.words}>
          <Text testID="shown-set" variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t('setLabel', { number: index + 1, set: setWords(set) })}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t('question')}
          </Text>
        </View>
        {sets.length > 1 && (
          <>
            <IconButton
              repeatable
              testID="earlier-set"
              icon="chevron-back"
              label={t('earlier')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              repeatable
              testID="later-set"
              icon="chevron-forward"
              label={t('later')}
              disabled={index === sets.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
        <IconButton
          testID="drop-set"
          icon="trash"
          label={t('notASet')}
          disabled={!set.choice}
          onPress={() => workout.choose(set.id, null)}
        />
      </Row>
      <View role="radiogroup" aria-label={t('question')}>
        <ChipRow key={set.id}>
          {choices.map((choice) => (
            <Chip
              key={choice}
              testID={`was-${choice}`}
              role="radio"
              label={exerciseName(choice)}
              selected={choice === set.choice}
              onPress={() => workout.choose(set.id, choice)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  rest: { textTransform: 'uppercase' },
  words: { flex: 1 },
});
