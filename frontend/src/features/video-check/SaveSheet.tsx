import { workoutOfVideo } from '@ows/core/video/workout';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayField, isDaySoFar, today } from '@/components/DayField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { reportSave, toast } from '@/components/ui/toast';
import { formatDay } from '@/data/format';
import { ownerUserId } from '@/data/owner';
import { workouts } from '@/data/workouts';
import type { CheckedVideo } from './types';

export function SaveSheet({ video, onClose }: { video: CheckedVideo; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  const [day, setDay] = useState(today);
  const [busy, setBusy] = useState(false);
  const { workoutId, sets } = video;

  async function save(): Promise<void> {
    setBusy(true);
    const when = { dayStartMs: dayjs(day).valueOf(), nowMs: Date.now() };
    const workout = workoutOfVideo({ id: workoutId, userId: ownerUserId(), sets, ...when });
    if (!(await reportSave(workouts.put(workout)))) return setBusy(false);
    onClose();
    toast(t('save.done', { day: formatDay(workout.startedAt) }), 'good');
    router.replace({ pathname: '/summary/[workoutId]', params: { workoutId } });
  }

  const footer = (
    <Button
      testID="confirm-video-save"
      label={t('common:save')}
      busy={busy}
      disabled={!isDaySoFar(day)}
      onPress={save}
    />
  );
  return (
    <Sheet
      testID="video-save"
      title={t('save.open', { count: sets.length })}
      footer={footer}
      onClose={onClose}
    >
      <DayField testID="video-day" label={t('save.day')} value={day} onChange={setDay} />
      <Text variant="small" color="muted">
        {t('save.note')}
      </Text>
    </Sheet>
  );
}
