import { keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { easierThan, prerequisitesOf, rungOf, rungsAbove } from '@ows/core/exercises/ladders';
import { isMet, type TrainingLog } from '@ows/core/workouts/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { formatAmount } from '@/data/exerciseNames';
import { MovementRow } from '../MovementRow';
import { LadderCard } from './LadderCard';

/** On a movement's page: what comes before it and after it. */
export function LadderSection({ movement, log }: { movement: Movement; log: TrainingLog }): ReactElement {
  const { t } = useTranslation('train');
  const rung = rungOf(movement);
  const easier = easierThan(movement);
  const [harder] = rungsAbove(movement);
  const prerequisites = prerequisitesOf(movement);
  return (
    <>
      {prerequisites.length > 0 && (
        <Section title={t('ladder.first')}>
          <RowGroup>
            {prerequisites.map((needed) => (
              <MovementRow
                key={keyOf(needed)}
                testID={`needs-${keyOf(needed)}`}
                movement={needed}
                detail={t(isMet(log, needed) ? 'ladder.shown' : 'ladder.toShow', {
                  amount: formatAmount(needed.exerciseId, needed.amount),
                })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {(easier ?? harder) && (
        <Section title={t('ladder.way')}>
          {rung && <LadderCard ladder={rung.ladder} log={log} />}
          <RowGroup>
            {easier && <MovementRow testID="easier" movement={easier} detail={t('ladder.down')} />}
            {harder && <MovementRow testID="harder" movement={harder} detail={t('ladder.up')} />}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
