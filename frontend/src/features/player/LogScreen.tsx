import { type ExerciseSet, MAX_SETS_PER_WORKOUT } from '@ows/core/contract/workout';
import { factsOf, type Movement } from '@ows/core/exercises/catalogue';
import { pastWorkout, withEdit } from '@ows/core/workouts/edits';
import { amountOf } from '@ows/core/workouts/records';
import { emptySet, withManualAmount } from '@ows/core/workouts/sets';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField, isDaySoFar, today } from '@/components/DayField';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { reportSave } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { SetEditor } from '@/features/form-check/SetEditor';
import { NoteField } from '@/features/form-check/summary/WorkoutDetails';
import { MovementPicker } from '@/features/train/builder/MovementPicker';
import { MovementRow } from '@/features/train/MovementRow';
import { StepperField } from '@/features/train/TargetField';
import { describeLoad } from './words';

const MINUTES = { usual: 30, step: 5, most: 240 };
const LONGEST_NAME = 40;

/** A workout that was done without the app. */
export function LogScreen(): ReactElement {
  const { t } = useTranslation('player');
  const units = useSettings((settings) => settings.units);
  const [id] = useState(newId);
  const [title, setTitle] = useState('');
  const [day, setDay] = useState(today);
  const [minutes, setMinutes] = useState(MINUTES.usual);
  const [note, setNote] = useState('');
  const [sets, setSets] = useState<ExerciseSet[]>([]);
  /** A set that is being edited joins the list only when it is saved. */
  const [open, setOpen] = useState<'picker' | ExerciseSet | null>(null);
  const [tried, setTried] = useState(false);
  const allowLeaving = useLeaveGuard(sets.length > 0 || title !== '' || note !== '');
  const last = sets.at(-1);
  const isListed = (set: ExerciseSet): boolean => sets.some((other) => other.id === set.id);

  function pick(movement: Movement): void {
    setOpen(withManualAmount(emptySet(newId(), { ...movement, workoutId: id }), factsOf(movement).range[0]));
  }

  function changeSets(changed: ExerciseSet[]): void {
    setSets(changed);
    setOpen(null);
  }

  async function save(): Promise<void> {
    setTried(true);
    if (sets.length === 0 || !isDaySoFar(day)) return;
    const times = { noonMs: dayjs(day).hour(12).valueOf(), minutes, nowMs: Date.now() };
    const workout = pastWorkout({ id, userId: ownerUserId(), title, note, sets }, times);
    if (!(await reportSave(workouts.put(workout)))) return;
    allowLeaving();
    router.replace(`/summary/${id}`);
  }

  return (
    <DetailScreen
      testID="log-screen"
      title={t('log.title')}
      footer={<Button testID="save-log" label={t('log.save')} onPress={save} />}
    >
      <DayField testID="workout-day" label={t('details.day')} value={day} onChange={setDay} />
      <Section title={t('log.sets')}>
        <RowGroup>
          {sets.map((set) => (
            <MovementRow
              key={set.id}
              testID="logged-set"
              movement={set}
              detail={describeLoad(set, amountOf(set), units)}
              onPress={() => setOpen(set)}
            />
          ))}
          {last && sets.length < MAX_SETS_PER_WORKOUT && (
            <ListRow
              testID="repeat-set"
              icon="repeat"
              title={t('log.repeat')}
              onPress={() => setSets([...sets, { ...last, id: newId() }])}
            />
          )}
          {sets.length < MAX_SETS_PER_WORKOUT && (
            <ListRow
              testID="add-exercise"
              icon="add"
              title={t('log.add')}
              onPress={() => setOpen('picker')}
            />
          )}
        </RowGroup>
        {tried && !last && <Notice testID="no-sets" kind="fault" message={t('log.none')} />}
      </Section>
      <StepperField
        testID="minutes"
        label={t('log.minutes')}
        value={minutes}
        onChange={setMinutes}
        min={MINUTES.step}
        max={MINUTES.most}
        step={MINUTES.step}
      />
      <TextField
        testID="workout-name"
        label={t('log.name')}
        value={title}
        onChangeText={setTitle}
        maxLength={LONGEST_NAME}
      />
      <NoteField value={note} onChangeText={setNote} />
      {open === 'picker' && <MovementPicker onPick={pick} onClose={() => setOpen(null)} />}
      {open && open !== 'picker' && (
        <SetEditor
          set={open}
          onSave={(edit) => {
            const all = isListed(open) ? sets : [...sets, open];
            changeSets(all.map((set) => (set.id === open.id ? withEdit(set, edit) : set)));
          }}
          onClose={() => setOpen(null)}
        >
          {isListed(open) && (
            <Button
              testID="remove-set"
              kind="danger"
              label={t('log.remove')}
              onPress={() => changeSets(sets.filter((set) => set.id !== open.id))}
            />
          )}
        </SetEditor>
      )}
    </DetailScreen>
  );
}
