import type { Workout } from '@ows/core/contract/workout';
import { canJoin, isLooseSets } from '@ows/core/workouts/player/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { playAnotherSet } from '@/data/playing';
import { startSet } from '@/data/trainingLinks';

/** Joins a workout that has just ended. From an older one it starts the same set anew. */
export function AnotherSet({ workout }: { workout: Workout }): ReactElement | null {
  const { t } = useTranslation('summary');
  const last = workout.sets.at(-1);
  if (!last || !isLooseSets(workout)) return null;
  const aim = { target: last.target ?? null, weightKg: last.weightKg };
  return (
    <Button
      testID="another-set"
      kind="secondary"
      label={t('again')}
      style={{ flex: 1 }}
      onPress={() => (canJoin(workout, Date.now()) ? playAnotherSet(workout) : startSet(last, aim))}
    />
  );
}
