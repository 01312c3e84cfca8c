import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { exerciseName } from '@/data/exerciseNames';
import { useForgetOnLeaving } from './review/footage';
import { SetDetails } from './summary/SetDetails';

interface Props {
  set: ExerciseSet;
  onAgain: (byHand: boolean) => void;
}

/** Ends a set that is not saved, with the reasons why its tries did not count. */
export function NothingCounted({ set, onAgain }: Props): ReactElement {
  const { t } = useTranslation(['player', 'formCheck']);
  useForgetOnLeaving(set.workoutId);
  return (
    <DetailScreen
      testID="nothing-counted"
      title={exerciseName(set.exerciseId, set.variant)}
      footer={<Button testID="try-again" label={t('nothing.again')} onPress={() => onAgain(false)} />}
    >
      <Empty icon="barbell" title={t('nothing.title')} message={t('nothing.message')}>
        <Button
          testID="manual-entry"
          kind="secondary"
          icon="keypad"
          label={t('nothing.byHand')}
          onPress={() => onAgain(true)}
        />
      </Empty>
      {set.repLog.length > 0 && <SetDetails set={set} />}
    </DetailScreen>
  );
}
