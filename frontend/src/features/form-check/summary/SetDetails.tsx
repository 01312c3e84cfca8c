import type { ExerciseSet } from '@ows/core/contract/workout';
import { modeOf } from '@ows/core/exercises/ids';
import { findingsOf } from '@ows/core/review/findings';
import { viewsToJudge } from '@ows/core/review/placement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { canReview, openReview, openReviewOn } from '../review/open';
import { midSentence } from '../review/words';
import { faultWords } from '../words';
import { HoldChart } from './HoldChart';
import { RepCharts } from './RepCharts';
import { RepTable } from './RepTable';

/** The faults in plain words, what could not be judged, and each rep or second. */
export function SetDetails({ set }: { set: ExerciseSet }): ReactElement {
  const { t } = useTranslation('summary');
  const { exerciseId, notJudged, repLog, holdTimeline, tooSlow } = set;
  const findings = findingsOf([set]);
  const canOpen = canReview(set);
  return (
    <>
      {(findings.length + notJudged.length > 0 || tooSlow) && (
        <Section title={t('findings.title')}>
          <RowGroup>
            {findings.map(({ fault, amount }) => (
              <ListRow
                key={fault}
                testID={`finding-${fault}`}
                icon="warning"
                color="caution"
                title={faultWords(fault, 'found', exerciseId)}
                detail={
                  modeOf(exerciseId) === 'hold'
                    ? t('findings.forSeconds', { count: amount })
                    : t('findings.onReps', { count: amount, total: repLog.length })
                }
                onPress={canOpen ? () => openReviewOn(set, fault) : undefined}
              />
            ))}
            {tooSlow && (
              <ListRow
                testID="too-slow"
                icon="speedometer"
                color="muted"
                title={t('findings.tooSlow')}
                detail={t('findings.tooSlowWhy')}
              />
            )}
            {viewsToJudge(set).map(({ view, faults }) => (
              <ListRow
                key={view}
                testID="not-judged"
                icon="eye-off"
                color="muted"
                title={t('findings.notJudged', {
                  rules: faults.map((fault) => midSentence(faultWords(fault, 'name', exerciseId))).join(', '),
                })}
                detail={t(`findings.placePhone.${view}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {repLog.length > 0 && (
        <Section
          title={t('reps.title')}
          action={
            <Text variant="caption" color="muted">
              {t('reps.hint')}
            </Text>
          }
        >
          {repLog.length > 1 && <RepCharts set={set} />}
          <RepTable set={set} onOpen={(index) => openReview(set, { index })} />
        </Section>
      )}
      {canOpen && repLog.length === 0 && holdTimeline && (
        <Section title={t('hold.title')}>
          <HoldChart spans={holdTimeline} onOpen={() => openReview(set, {})} />
        </Section>
      )}
    </>
  );
}
