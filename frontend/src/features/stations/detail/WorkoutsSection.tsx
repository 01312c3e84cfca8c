import type { RoutineMatch } from '@ows/core/workouts/matching';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Layout';
import { RoutineCard } from '@/features/train/RoutineCard';

const SHOWN_AT_FIRST = 3;

export function WorkoutsSection({
  stationId,
  matches,
  children,
}: {
  stationId: string;
  matches: readonly RoutineMatch[];
  /** What comes before them. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('stations');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? matches : matches.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('workouts.title')}>
      {children}
      {shown.map((match) => (
        <RoutineCard key={match.routine.id} match={match} stationId={stationId} />
      ))}
      {shown.length < matches.length && (
        <Button
          testID="all-workouts"
          kind="secondary"
          label={t('workouts.all', { count: matches.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
