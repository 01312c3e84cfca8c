import { featOf } from '@ows/core/plans/goals';
import { BLOCK_WEEKS, wayOf } from '@ows/core/plans/outlook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Ring } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { PlanState } from './usePlan';
import { nameOf } from './words';

/** The goal, and how far along the way to it the athlete is. */
export function GoalHeading({ plan, standing, week, weekStreak }: PlanState): ReactElement {
  const { t } = useTranslation('plans');
  const way = wayOf(plan, standing);
  const amount = featOf(plan.goal)?.amount;
  const isTested = standing.tracks.length > 0;

  function describe(): string {
    if (way?.isReached) return t('way.reached');
    if (!isTested) return t('way.untested');
    if (!way || way.rung === null) return t('way.toRetest');
    if (way.best > 0) return t('way.best', { best: way.best, amount });
    return t('way.step', { number: way.rung + 1, all: way.rungs.length, name: nameOf(way.rungs[way.rung]!) });
  }

  const facts = [
    ...(isTested ? [t('week', { week, all: BLOCK_WEEKS })] : []),
    ...(weekStreak > 1 ? [t('streak', { count: weekStreak })] : []),
  ];
  return (
    <Row gap="md">
      <Ring size={60} color="earned" progress={way?.progress ?? (isTested ? week / BLOCK_WEEKS : 0)}>
        <Icon name={way?.isReached ? 'trophy' : 'flag'} size={22} color="earnedText" />
      </Ring>
      <Column grow style={{ gap: 0 }}>
        <Text variant="strong">{t(`goal.${plan.goal}`)}</Text>
        <Text variant="small" color="earnedText" testID="plan-way">
          {describe()}
        </Text>
        {facts.length > 0 && (
          <Text variant="caption" color="muted" testID="plan-week">
            {facts.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
