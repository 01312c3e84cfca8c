import { keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { type Item, workoutFor } from '@ows/core/plans/workout';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '@/components/figure/Thumbnail';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { openExercise } from '@/data/trainingLinks';
import type { Place } from './place';
import type { PlanState } from './usePlan';
import { describeDose, nameOf, noteOn } from './words';

/** The next workout's exercises, each with the reason for its target. */
export function NextWorkout({
  state: { plan, standing, next },
  place,
}: {
  state: PlanState;
  place: Place;
}): ReactElement {
  const { t } = useTranslation('plans');
  const workout = workoutFor(plan, standing, next, place.equipment);
  const note = noteOn(next, workout);

  function explain(item: Item): string {
    const { insteadOf, reason } = item;
    const why = insteadOf
      ? t('workout.insteadOf', { name: nameOf(insteadOf) })
      : reason && t(`reason.${reason}`);
    return [describeDose(item), why].filter(Boolean).join('\n');
  }

  const row = (movement: Movement, title: string, detail: string): ReactElement => (
    <ListRow
      key={keyOf(movement)}
      testID={`plan-item-${keyOf(movement)}`}
      title={title}
      detail={detail}
      leading={<Thumbnail movement={movement} />}
      onPress={() => openExercise(movement, place.station?.id)}
    />
  );

  return (
    <>
      {note && <Notice message={note} />}
      <RowGroup>
        {workout.items.flatMap((item) => [
          item.toTry && row(item.toTry, t('workout.try', { name: nameOf(item.toTry) }), t('workout.tryWhy')),
          row(item.movement, nameOf(item.movement), explain(item)),
        ])}
      </RowGroup>
      {workout.leftOut.length > 0 && (
        <Notice
          testID="plan-left-out"
          kind="caution"
          message={t('workout.leftOut', { names: workout.leftOut.map(nameOf).join(', ') })}
        />
      )}
    </>
  );
}
