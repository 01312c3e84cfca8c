import type { ExerciseSet } from '@ows/core/contract/workout';
import { modeOf } from '@ows/core/exercises/ids';
import { findingsOf } from '@ows/core/review/findings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { faultWords } from '../words';
import { RepTable } from './RepTable';

/** The faults in plain words, what could not be judged, and each rep. */
export function SetDetails({ set }: { set: ExerciseSet }): ReactElement {
  const { t } = useTranslation('summary');
  const { exerciseId, notJudged, repLog, tooSlow } = set;
  const findings = findingsOf([set]);
  const rules = notJudged.map((fault) => faultWords(fault, 'name', exerciseId)).join(', ');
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
            {notJudged.length > 0 && (
              <ListRow
                testID="not-judged"
                icon="eye-off"
                color="muted"
                title={t('findings.notJudged')}
                detail={t('findings.notJudgedWhy', { rules })}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {repLog.length > 0 && (
        <Section title={t('reps.title')}>
          <RepTable set={set} />
        </Section>
      )}
    </>
  );
}
