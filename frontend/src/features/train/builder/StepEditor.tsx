import { ROUTINE_LIMITS, type RoutineStep } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatSeconds, StepperField, TargetField } from '../TargetField';
import { nameOf } from '../words';

const REST_STEP_SECONDS = 15;

interface Props {
  steps: readonly RoutineStep[];
  index: number;
  onChange: (steps: RoutineStep[]) => void;
  /** Follows the step to its new place, or closes the sheet. */
  onOpen: (index: number | null) => void;
}

export function StepEditor({ steps, index, onChange, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation(['train', 'common']);
  const step = steps[index];
  if (!step) return null;

  const others = steps.filter((_, at) => at !== index);
  const place = (changed: RoutineStep, at: number): void => {
    onChange([...others.slice(0, at), changed, ...others.slice(at)]);
    onOpen(at);
  };
  const change = (changes: Partial<RoutineStep>): void => place({ ...step, ...changes }, index);
  const close = (): void => onOpen(null);

  return (
    <Sheet
      testID="step-editor"
      title={nameOf(step)}
      onClose={close}
      footer={<Button testID="step-done" label={t('common:done')} onPress={close} />}
    >
      <TargetField movement={step} value={step.target} onChange={(target) => change({ target })} />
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
      {steps.length > 1 && (
        <StepperField
          testID="position"
          label={t('builder.position')}
          value={index}
          onChange={(at) => place(step, at)}
          min={0}
          max={others.length}
          format={(at) => t('builder.positionOf', { place: at + 1, all: steps.length })}
        />
      )}
      <Button
        testID="remove-step"
        kind="danger"
        label={t('builder.remove')}
        onPress={() => {
          close();
          onChange(others);
        }}
      />
    </Sheet>
  );
}
