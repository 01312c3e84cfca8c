import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { totalsOf } from '@ows/core/progress/totals';
import { hasHabit } from '@ows/core/review/findings';
import { isLooseSets } from '@ows/core/workouts/player/play';
import { amountOf } from '@ows/core/workouts/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Grid, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { DASH, formatDistance, formatDuration, formatMoment } from '@/data/format';
import { useSettings } from '@/data/settings';
import { ScoreRing } from '../ScoreRing';
import { setTitle } from '../words';
import { formatAmount } from '@/data/exerciseNames';
import { colors, scoreColor, space } from '@/theme';
import { deleteWorkout } from './edits';
import { Focus } from './Focus';
import { Records } from './Records';
import { SetActions } from './SetActions';
import { SetDetails } from './SetDetails';
import { WorkoutDetails } from './WorkoutDetails';
import { SetFocus } from './SetFocus';

function SetEntry({ workout, set }: { workout: Workout; set: ExerciseSet }): ReactElement {
  const { t } = useTranslation(['summary', 'routines']);
  const units = useSettings((settings) => settings.units);
  const [open, setOpen] = useState(isLooseSets(workout) && set === workout.sets.at(-1));
  const amount = formatAmount(set.exerciseId, amountOf(set));
  return (
    <>
      <TouchableCard
        testID="summary-set"
        aria-expanded={open}
        style={[styles.set, open && styles.open]}
        onPress={() => setOpen(!open)}
      >
        <View style={styles.words}>
          <Text variant="strong">{setTitle(set, units)}</Text>
          <Text variant="small" color="muted">
            {[amount, set.warmUp && t('routines:block.name.warm-up'), set.manual && t('manualShort')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <ScoreRing testID="set-score" score={set.formScore} flawed={hasHabit(set)} size={48} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </TouchableCard>
      {open && (
        <Column gap="lg" style={styles.details}>
          <SetFocus set={set} />
          <SetDetails set={set} />
          <SetActions workout={workout} set={set} />
        </Column>
      )}
    </>
  );
}

export function WorkoutReport({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation('summary');
  const units = useSettings((settings) => settings.units);
  const { sets, reps, holdSeconds, distanceM, activeMs, formScore } = totalsOf([workout]);
  return (
    <>
      <View>
        <Text variant="label" color="muted">
          {formatMoment(workout.startedAt, workout.utcOffsetMinutes)}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {workout.title ?? t(workout.source === 'race' ? 'race' : 'workout')}
        </Text>
      </View>
      <Grid>
        <Tile testID="total-time" icon="time" value={formatDuration(activeMs)} label={t('tiles.time')} />
        {distanceM > 0 ? (
          <Tile
            testID="total-distance"
            icon="walk"
            value={formatDistance(distanceM, units)}
            label={t('tiles.distance')}
          />
        ) : (
          <Tile
            testID="total-sets"
            icon="layers"
            value={String(sets)}
            label={t('tiles.sets', { count: sets })}
          />
        )}
        {reps === 0 && holdSeconds > 0 ? (
          <Tile
            testID="total-held"
            icon="hourglass"
            value={formatDuration(holdSeconds * 1000)}
            label={t('tiles.held')}
          />
        ) : (
          <Tile testID="total-reps" icon="repeat" value={String(reps)} label={t('tiles.reps')} />
        )}
        <Tile
          testID="average-form"
          icon="body"
          value={String(formScore ?? DASH)}
          color={
            scoreColor(formScore) === 'good' && workout.sets.some(hasHabit) ? 'text' : scoreColor(formScore)
          }
          label={t('tiles.form')}
        />
      </Grid>
      <Records workout={workout} />
      <Focus sets={workout.sets} />
      <Section title={t('sets')}>
        {sets === 0 && <Text color="muted">{t('noSets')}</Text>}
        {workout.sets.map((set) => (
          <SetEntry key={set.id} workout={workout} set={set} />
        ))}
      </Section>
      <WorkoutDetails workout={workout} />
      <Button
        testID="delete-workout"
        kind="danger"
        icon="trash"
        label={t('deleteWorkout.action')}
        onPress={() => deleteWorkout(workout)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  open: { borderColor: colors.ember },
  words: { flex: 1 },
  details: { paddingBottom: space.lg },
});
