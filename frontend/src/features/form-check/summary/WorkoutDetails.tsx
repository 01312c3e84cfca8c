import { MAX_NOTE_LENGTH, type Workout } from '@ows/core/contract/workout';
import { wallClockOf } from '@ows/core/progress/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField, isDaySoFar } from '@/components/DayField';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/useLeaveGuard';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { editDetails } from './edits';

export function NoteField(props: { value: string; onChangeText: (note: string) => void }): ReactElement {
  const { t } = useTranslation('player');
  return (
    <TextField
      {...props}
      multiline
      testID="workout-note"
      label={t('details.note')}
      placeholder={t('details.noteExample')}
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}

function DetailsSheet({ workout, onClose }: { workout: Workout; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const [savedDay] = wallClockOf(workout).split('T');
  const [day, setDay] = useState(savedDay!);
  const [note, setNote] = useState(workout.note ?? '');
  const isMoved = day !== savedDay;

  async function save(): Promise<void> {
    if (await editDetails(workout, isMoved ? day : null, note)) onClose();
  }

  return (
    <Sheet
      testID="details-sheet"
      title={t(workout.source === 'race' ? 'details.note' : 'details.title')}
      onClose={async () => (note === (workout.note ?? '') || (await confirmDiscard())) && onClose()}
      footer={
        <Button
          testID="save-details"
          label={t('common:save')}
          disabled={isMoved && !isDaySoFar(day)}
          onPress={save}
        />
      }
    >
      {/* A race's date belongs to its result. */}
      {workout.source !== 'race' && (
        <DayField testID="workout-day" label={t('details.day')} value={day} onChange={setDay} />
      )}
      <NoteField value={note} onChangeText={setNote} />
    </Sheet>
  );
}

/** The workout's note, and the way to change that and its date. */
export function WorkoutDetails({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation('player');
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          testID="edit-details"
          icon="document-text-outline"
          title={t(workout.source === 'race' ? 'details.note' : 'details.title')}
          detail={workout.note ?? t('details.noNote')}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <DetailsSheet workout={workout} onClose={() => setEditing(false)} />}
    </>
  );
}
