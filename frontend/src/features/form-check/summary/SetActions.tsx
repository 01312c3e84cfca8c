import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SetEditor } from '../SetEditor';
import { deleteSet, editSet } from './edits';

export function SetActions({ workout, set }: { workout: Workout; set: ExerciseSet }): ReactElement {
  const { t } = useTranslation(['summary', 'player']);
  const [editing, setEditing] = useState(false);
  return (
    <Column gap="sm">
      <Button
        testID="correct-count"
        kind="secondary"
        icon="create"
        label={t('player:edit.set')}
        onPress={() => setEditing(true)}
      />
      <Button
        testID="delete-set"
        kind="danger"
        icon="trash"
        label={t('deleteSet.action')}
        onPress={() => deleteSet(workout, set.id)}
      />
      {editing && (
        <SetEditor
          set={set}
          onSave={async (edit) => setEditing(!(await editSet(workout, set.id, edit)))}
          onClose={() => setEditing(false)}
        />
      )}
    </Column>
  );
}
