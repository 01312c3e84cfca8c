import type { Workout } from '@ows/core/contract/workout';
import { amountOf } from '@ows/core/workouts/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { exerciseName, formatAmount } from '@/data/exerciseNames';
import { stopSpeaking } from '@/platform/voice';

interface Saving {
  finish(workout: Workout): void;
  /** What to show in place of the screen after a save that failed. */
  failedSave: ReactElement | null;
}

/** Saves a finished workout, and keeps the athlete here for as long as storage refuses it. */
export function useSaving(save: (workout: Workout) => Promise<void>, onSaved: () => void): Saving {
  const { t } = useTranslation('formCheck');
  const [refused, setRefused] = useState<Workout | null>(null);
  const allowLeaving = useLeaveGuard(refused !== null);

  function finish(workout: Workout): void {
    save(workout).then(
      () => {
        allowLeaving();
        onSaved();
      },
      () => {
        stopSpeaking();
        setRefused(workout);
      },
    );
  }

  const failedSave = refused && (
    <DetailScreen
      testID="save-failed"
      title={t('save.failedTitle')}
      footer={<Button testID="save-again" label={t('save.retry')} onPress={() => finish(refused)} />}
    >
      <Notice kind="fault" message={t('save.failedBody')} />
      <RowGroup>
        {refused.sets.map((set) => (
          <ListRow
            key={set.id}
            testID="unsaved-set"
            title={exerciseName(set.exerciseId, set.variant)}
            detail={formatAmount(set.exerciseId, amountOf(set))}
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
  return { finish, failedSave };
}
