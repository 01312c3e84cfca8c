import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { workouts } from '@/data/workouts';
import { drafts, saveToHistory } from './drafts';

/** Moves into history whatever a killed app left unfinished. */
export default async function recoverWorkouts(): Promise<void> {
  for (const draft of (await drafts.list()).records) {
    const saved = await workouts.get(draft.id);
    if (saved && saved.endedAt >= draft.endedAt) {
      await drafts.remove(draft.id);
    } else {
      await saveToHistory(draft);
      toast(t('formCheck:save.recovered'), 'good');
    }
  }
}
