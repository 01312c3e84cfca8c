import { zodResolver } from '@hookform/resolvers/zod';
import { factsOf, type Movement } from '@ows/core/exercises/catalogue';
import {
  ORDERS,
  type Routine,
  type RoutineDraft,
  routineDraftSchema,
  ROUTINE_LIMITS,
} from '@ows/core/workouts/routine';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/data/ids';
import { MissingScreen } from '../MissingScreen';
import { MovementRow } from '../MovementRow';
import { ownRoutines, routineName, useRoutine } from '@/data/routines';
import { describeRoutine, describeStep } from '../words';
import { MovementPicker } from './MovementPicker';
import { StepEditor } from './StepEditor';

const NEW_STEP = { sets: 3, restSeconds: 60 };

function Builder({ from }: { from: Routine | null }): ReactElement {
  const { t } = useTranslation('train');
  const editing = from?.title ? from.id : null;
  const { control, handleSubmit, formState } = useForm<RoutineDraft>({
    resolver: zodResolver(routineDraftSchema),
    defaultValues: from
      ? {
          title: from.title ?? t('builder.copyName', { name: routineName(from) }),
          order: from.order,
          steps: [...from.steps],
        }
      : { title: '', order: 'straight', steps: [] },
  });
  const { field: order } = useController({ control, name: 'order' });
  const { field: steps, fieldState: stepsState } = useController({ control, name: 'steps' });
  const [open, setOpen] = useState<'picker' | number | null>(null);
  const [id] = useState(() => editing ?? newId());
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function add(movement: Movement): void {
    steps.onChange([...steps.value, { ...movement, ...NEW_STEP, target: factsOf(movement).range[0] }]);
    setOpen(null);
  }

  async function save(draft: RoutineDraft): Promise<void> {
    const write = editing
      ? ownRoutines.update(id, (stored) => ({ ...stored, ...draft }))
      : ownRoutines.put({ ...draft, id, createdAt: new Date().toISOString() });
    if (!(await reportSave(write))) return;
    allowLeaving();
    if (editing) goBack();
    else router.replace(`/routine/${id}`);
  }

  const isFull = steps.value.length >= ROUTINE_LIMITS.steps;
  return (
    <DetailScreen
      testID="builder-screen"
      title={t(editing ? 'builder.edit' : 'builder.new')}
      footer={
        <Button
          testID="save-routine"
          label={t('builder.save')}
          busy={formState.isSubmitting}
          onPress={handleSubmit(save)}
        />
      }
    >
      <FormField
        control={control}
        name="title"
        testID="routine-title"
        label={t('builder.name')}
        placeholder={t('builder.nameExample')}
        returnKeyType="done"
      />
      <Section
        title={
          steps.value.length > 0
            ? describeRoutine({ order: order.value, steps: steps.value })
            : t('builder.exercises')
        }
      >
        {steps.value.length > 0 && (
          <RowGroup>
            {steps.value.map((step, index) => (
              <MovementRow
                key={index}
                testID={`builder-step-${index}`}
                movement={step}
                detail={describeStep(step)}
                onPress={() => setOpen(index)}
              />
            ))}
          </RowGroup>
        )}
        {stepsState.error?.message && (
          <Notice testID="steps-error" kind="fault" message={stepsState.error.message} />
        )}
        {isFull ? (
          <Notice message={t('builder.full', { count: ROUTINE_LIMITS.steps })} />
        ) : (
          <Button
            testID="add-exercise"
            kind="secondary"
            icon="add"
            label={t('builder.add')}
            onPress={() => setOpen('picker')}
          />
        )}
      </Section>
      <Section title={t('builder.order')}>
        <Segmented
          testID="order"
          options={ORDERS.map((value) => ({ value, label: t(`builder.${value}`) }))}
          value={order.value}
          onChange={order.onChange}
        />
        <Text variant="small" color="muted">
          {t(`builder.${order.value}Hint`)}
        </Text>
      </Section>
      {open === 'picker' && <MovementPicker onPick={add} onClose={() => setOpen(null)} />}
      {typeof open === 'number' && (
        <StepEditor steps={steps.value} index={open} onChange={steps.onChange} onOpen={setOpen} />
      )}
    </DetailScreen>
  );
}

export function BuilderScreen(): ReactElement {
  const { t } = useTranslation('train');
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { match, ...reading } = useRoutine(from ?? '');
  if (from && !match) return <MissingScreen message={t('routine.missing')} {...reading} />;
  return <Builder from={match?.routine ?? null} />;
}
