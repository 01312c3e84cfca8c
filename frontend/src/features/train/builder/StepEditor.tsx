import { exerciseOf } from '@ows/core/exercises/catalogue';
import { type Block, isTimed, ROUTINE_LIMITS, type RoutineStep } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { WeightField } from '@/components/WeightField';
import { formatSeconds, StepperField, TargetField } from '../TargetField';
import { nameOf } from '../words';
import { placed, PlaceField } from './PlaceField';

const REST_STEP_SECONDS = 15;
const WEIGHT_SOURCES = ['lastWeight', 'fixedWeight'] as const;

interface Props {
  block: Block;
  index: number;
  onChange: (steps: RoutineStep[]) => void;
  /** Follows the step to its new place. */
  onMove: (index: number) => void;
  onClose: () => void;
}

export function StepEditor({ block, index, onChange, onMove, onClose }: Props): ReactElement | null {
  const { t } = useTranslation(['train', 'common']);
  const { kind, steps } = block;
  const step = steps[index];
  if (!step) return null;
  const change = (changes: Partial<RoutineStep>): void =>
    onChange(placed(steps, index, { ...step, ...changes }));
  // A warm-up never takes last time's weight.
  const offersLast = kind !== 'warm-up' && exerciseOf(step.exerciseId).weight !== undefined;

  return (
    <Sheet
      testID="step-editor"
      title={nameOf(step)}
      onClose={onClose}
      footer={<Button testID="step-done" label={t('common:done')} onPress={onClose} />}
    >
      <TargetField
        movement={step}
        value={step.target}
        required={kind === 'amrap'}
        onChange={(target) => change({ target })}
      />
      {!isTimed(kind) && (
        <>
          <StepperField
            testID="sets"
            label={t('routine.sets')}
            value={step.sets}
            onChange={(sets) => change({ sets })}
            min={1}
            max={ROUTINE_LIMITS.sets}
          />
          <StepperField
            testID="rest"
            label={t('builder.rest')}
            value={step.restSeconds}
            onChange={(restSeconds) => change({ restSeconds })}
            min={0}
            max={ROUTINE_LIMITS.restSeconds}
            step={REST_STEP_SECONDS}
            format={formatSeconds}
          />
        </>
      )}
      {offersLast && (
        <Segmented
          testID="weight-source"
          options={WEIGHT_SOURCES.map((value) => ({ value, label: t(`builder.${value}`) }))}
          value={step.weightKg === undefined ? 'lastWeight' : 'fixedWeight'}
          onChange={(source) =>
            change({ weightKg: source === 'lastWeight' ? undefined : (step.weightKg ?? 0) })
          }
        />
      )}
      {(!offersLast || step.weightKg !== undefined) && (
        <WeightField
          exerciseId={step.exerciseId}
          valueKg={step.weightKg ?? 0}
          onChange={(weightKg) => change({ weightKg })}
        />
      )}
      <PlaceField
        label={t('builder.placeInBlock')}
        index={index}
        length={steps.length}
        onMove={(to) => {
          onChange(placed(steps, index, step, to));
          onMove(to);
        }}
      />
      <Button
        testID="remove-step"
        kind="danger"
        label={t('builder.remove')}
        onPress={() => {
          onClose();
          onChange(steps.filter((_, at) => at !== index));
        }}
      />
    </Sheet>
  );
}
