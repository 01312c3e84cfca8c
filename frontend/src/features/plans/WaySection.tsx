import { keyOf } from '@ows/core/exercises/catalogue';
import { featOf } from '@ows/core/plans/goals';
import { wayOf } from '@ows/core/plans/outlook';
import { movementAt } from '@ows/core/plans/track';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '@/components/figure/Thumbnail';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { formatAmount } from '@/data/exerciseNames';
import { openExercise } from '@/data/trainingLinks';
import type { PlanState } from './usePlan';
import { nameOf } from './words';

const MARKS = {
  passed: { icon: 'checkmark-circle', color: 'earnedText' },
  here: { icon: 'radio-button-on', color: 'emberLight' },
  ahead: { icon: 'ellipse-outline', color: 'muted' },
  goal: { icon: 'flag', color: 'earnedText' },
} as const;

/** The rungs to the goal. General strength has no goal, and shows the place on each ladder. */
export function WaySection({ plan, standing }: PlanState): ReactElement | null {
  const { t } = useTranslation(['plans', 'exercises']);
  const [way, feat] = [wayOf(plan, standing), featOf(plan.goal)];
  if (way && feat) {
    const place = way.rung ?? -1;
    return (
      <Section title={t('way.title')}>
        <RowGroup>
          {way.rungs.map((rung, index) => {
            const isGoal = index === way.rungs.length - 1;
            const mark = index === place ? 'here' : isGoal ? 'goal' : index < place ? 'passed' : 'ahead';
            const details = [
              mark === 'here' && t('way.here'),
              mark === 'passed' && t('way.passed'),
              isGoal && t('way.goal', { amount: formatAmount(feat.exerciseId, feat.amount) }),
            ];
            return (
              <ListRow
                key={keyOf(rung)}
                testID={`plan-rung-${keyOf(rung)}`}
                {...MARKS[mark]}
                title={nameOf(rung)}
                detail={details.filter(Boolean).join(' · ')}
                onPress={() => openExercise(rung)}
              />
            );
          })}
        </RowGroup>
      </Section>
    );
  }
  if (standing.tracks.length === 0) return null;
  return (
    <Section title={t('way.ladders')}>
      <RowGroup>
        {standing.tracks.map((track) => {
          const [{ ladder, rungs }, movement] = [track.path, movementAt(track)];
          return (
            <ListRow
              key={ladder}
              testID={`plan-ladder-${ladder}`}
              leading={<Thumbnail movement={movement} />}
              title={nameOf(movement)}
              detail={t('way.rung', {
                ladder: t(`exercises:ladder.${ladder}`),
                number: track.rung + 1,
                all: rungs.length,
              })}
              onPress={() => openExercise(movement)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
