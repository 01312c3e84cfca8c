import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { adviceFor } from '../review/betweenSets';
import { SetAdvice } from '../review/SetAdvice';
import { canReview, openReviewOn } from '../review/open';
import { faultWords } from '../words';

/** The sentence that the set ended with and, where it names a fault, how to fix it and the way to see it. */
export function SetFocus({ set }: { set: ExerciseSet }): ReactElement | null {
  const { t } = useTranslation('summary');
  const advice = adviceFor(set);
  if (advice.kind === 'unjudged') return null;
  return (
    <Column testID="focus">
      <SetAdvice set={set} />
      {advice.kind === 'change' && (
        <>
          <Text color="textSoft">{faultWords(advice.fault, 'tip', set.exerciseId)}</Text>
          {canReview(set) && (
            <Button
              testID="show-me"
              kind="secondary"
              icon="play"
              label={t('focus.showMe')}
              onPress={() => openReviewOn(set, advice.fault)}
            />
          )}
        </>
      )}
    </Column>
  );
}
