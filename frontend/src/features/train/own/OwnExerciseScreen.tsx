import { zodResolver } from '@hookform/resolvers/zod';
import { modeOf } from '@ows/core/exercises/ids';
import {
  type OwnExercise,
  type OwnExerciseDraft,
  ownExerciseDraftSchema,
  ownIdOf,
} from '@ows/core/exercises/own';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Layout';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { reportSave } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { exerciseName } from '@/data/exerciseNames';
import { addOwnExercise, ownExercises } from '@/data/ownExercises';
import { useRecord } from '@/data/useRecords';
import { MissingScreen } from '../MissingScreen';
import { useMovements } from '../useMovements';
import { nameOf } from '../words';

const MODES = ['reps', 'hold'] as const;
const comparable = (name: string): string => name.normalize().toLowerCase().replace(/[\s-]/g, '');

/** The name and the measure are what sets are filed under, so only the notes change later. */
function OwnExerciseForm({ editing, name }: { editing: OwnExercise | null; name: string }): ReactElement {
  const { t } = useTranslation('train');
  const movements = useMovements();
  const { control, handleSubmit, formState, setError } = useForm<OwnExerciseDraft>({
    resolver: zodResolver(ownExerciseDraftSchema),
    defaultValues: editing
      ? { name: exerciseName(editing.exerciseId), mode: modeOf(editing.exerciseId), notes: editing.notes }
      : { name, mode: 'reps', notes: '' },
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function save(draft: OwnExerciseDraft): Promise<void> {
    const twin =
      !editing && movements.map(nameOf).find((other) => comparable(other) === comparable(draft.name));
    if (twin) return setError('name', { message: t('own.exists', { name: twin }) });
    const write = editing
      ? ownExercises.update(editing.id, (stored) => ({ ...stored, notes: draft.notes }))
      : addOwnExercise(draft);
    if (!(await reportSave(write))) return;
    allowLeaving();
    if (editing) goBack();
    else router.replace({ pathname: '/exercise/[id]', params: { id: ownIdOf(draft) } });
  }

  return (
    <DetailScreen
      testID="own-exercise-screen"
      title={editing ? exerciseName(editing.exerciseId) : t('own.new')}
      footer={
        <Button
          testID="save-own"
          label={t('own.save')}
          busy={formState.isSubmitting}
          onPress={handleSubmit(save)}
        />
      }
    >
      {!editing && (
        <>
          <FormField
            control={control}
            name="name"
            testID="own-name"
            label={t('builder.name')}
            placeholder={t('own.nameExample')}
            hint={t('own.nameHint')}
            returnKeyType="done"
          />
          <Section title={t('own.measure')}>
            <Segmented
              testID="own-mode"
              options={MODES.map((value) => ({ value, label: t(`set.amount.${value}`) }))}
              value={mode.value}
              onChange={mode.onChange}
            />
          </Section>
        </>
      )}
      <FormField
        control={control}
        name="notes"
        testID="own-notes-input"
        label={t('own.notes')}
        placeholder={t('own.notesExample')}
        multiline
      />
    </DetailScreen>
  );
}

export function OwnExerciseScreen(): ReactElement {
  const { t } = useTranslation('train');
  const { id, name = '' } = useLocalSearchParams<{ id?: string; name?: string }>();
  const { record, ...reading } = useRecord(ownExercises, id ?? '');
  if (id && !record) return <MissingScreen message={t('exercise.missing')} {...reading} />;
  return <OwnExerciseForm editing={record} name={name} />;
}
