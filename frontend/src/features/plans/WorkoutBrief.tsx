import { keyOf } from '@ows/core/exercises/catalogue';
import { isTest } from '@ows/core/plans/plan';
import { workoutFor } from '@ows/core/plans/workout';
import { estimateMinutes } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { screenStyles } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Place } from './place';
import { startNext } from './start';
import type { PlanState } from './usePlan';
import { dayName, describeDose, nameOf, noteOn, workoutName } from './words';

export interface Due {
  state: PlanState;
  place: Place;
}

export function StartButton({
  state,
  place,
  kind,
  testID = 'start-plan',
}: Due & { kind?: 'secondary'; testID?: string }): ReactElement {
  const { t } = useTranslation('plans');
  const label = t(isTest(state.next) ? 'startTest' : 'start');
  return (
    <Button testID={testID} kind={kind} icon="play" label={label} onPress={() => startNext(state, place)} />
  );
}

function Line({ name, dose, isTry }: { name: string; dose: string; isTry?: boolean }): ReactElement {
  return (
    <Row>
      <Text variant="small" color={isTry ? 'earnedText' : 'textSoft'} style={screenStyles.fill}>
        {name}
      </Text>
      <Text variant="smallStrong">{dose}</Text>
    </Row>
  );
}

/** Today's workout in a few lines. */
export function WorkoutBrief({ state: { plan, standing, next }, place }: Due): ReactElement {
  const { t } = useTranslation('plans');
  const workout = workoutFor(plan, standing, next, place.equipment);
  const note = noteOn(next, workout);
  const isAdapted = workout.leftOut.length > 0 || workout.items.some(({ insteadOf }) => insteadOf);
  const facts = [
    ...(next.day === next.usualDay ? [] : [t('workout.moved', { day: dayName(next.usualDay) })]),
    t('workout.minutes', { count: estimateMinutes(workout) }),
  ];
  return (
    <Column gap="sm">
      <Column style={{ gap: 0 }}>
        <Text variant="title" role="heading" testID="plan-today">
          {workoutName(next)}
        </Text>
        <Text variant="small" color="muted" testID="plan-facts">
          {facts.join(' · ')}
        </Text>
      </Column>
      {isAdapted && (
        <Row>
          <Tag testID="plan-adapted" icon="swap-horizontal" color="caution" label={t('workout.adapted')} />
        </Row>
      )}
      <Column gap="xs" testID="plan-lines">
        {workout.items.flatMap((item) => [
          item.toTry && (
            <Line
              key={keyOf(item.toTry)}
              isTry
              name={t('workout.try', { name: nameOf(item.toTry) })}
              dose={t('workout.oneSet')}
            />
          ),
          <Line key={keyOf(item.movement)} name={nameOf(item.movement)} dose={describeDose(item)} />,
        ])}
      </Column>
      {note && (
        <Text variant="caption" color="muted" testID="plan-note">
          {note}
        </Text>
      )}
    </Column>
  );
}
