import { type OwnExerciseId, modeOf, ownNameOf } from '@ows/core/exercises/ids';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Section } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { addOwnExercise, ownExercises } from '@/data/ownExercises';
import { openOwnExercise } from '@/data/trainingLinks';
import { useRecords } from '@/data/useRecords';

/** Stands where a library exercise has its guide. The page also opens for one that was deleted, or added elsewhere. */
export function OwnNotes({ exerciseId }: { exerciseId: OwnExerciseId }): ReactElement {
  const { t } = useTranslation(['train', 'common']);
  const { status, records, reload } = useRecords(ownExercises);
  if (status === 'loading') return <Loading />;
  if (status === 'failed') return <Failed onRetry={reload} />;
  const entries = records.filter((record) => record.exerciseId === exerciseId);
  const [entry] = entries;
  const name = ownNameOf(exerciseId);

  async function remove(): Promise<void> {
    const question = {
      title: t('routine.deleteTitle', { name }),
      message: t('own.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    if (await reportSave(Promise.all(entries.map(({ id }) => ownExercises.remove(id))))) goBack();
  }

  if (!entry) {
    return (
      <Section title={t('own.notes')}>
        <Text color="muted">{t('own.unlisted')}</Text>
        <Button
          testID="relist-own"
          kind="secondary"
          icon="add"
          label={t('own.relist')}
          onPress={() => void reportSave(addOwnExercise({ name, mode: modeOf(exerciseId), notes: '' }))}
        />
      </Section>
    );
  }
  return (
    <Section title={t('own.notes')}>
      <Text color={entry.notes ? 'textSoft' : 'muted'} testID="own-notes">
        {entry.notes || t('own.noNotes')}
      </Text>
      <Button
        testID="edit-own"
        kind="secondary"
        icon="create-outline"
        label={t('own.edit')}
        onPress={() => openOwnExercise({ id: entry.id })}
      />
      <Button testID="delete-own" kind="danger" label={t('own.delete')} onPress={() => void remove()} />
    </Section>
  );
}
