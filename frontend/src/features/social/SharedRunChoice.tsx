import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { distinctRuns, type KnownRuns, useKnownRuns, useRun } from '@/features/races/useRuns';
import { type Choice, Picker } from './Picker';

interface SharedRuns extends Omit<KnownRuns, 'runs'> {
  choices: Choice[];
  /** Undefined while there is no shared run, or the one asked for has not loaded. */
  chosen: Choice | undefined;
  choose: (id: string) => void;
}

export function useSharedRunChoice(initialId?: string): SharedRuns {
  const { t } = useTranslation('social');
  const units = useSettings((settings) => settings.units);
  const known = useKnownRuns();
  // A run found nearby or at a station is in none of the athlete's lists.
  const initial = useRun(initialId ?? '');
  const [chosenId, choose] = useState(initialId);
  const choices = distinctRuns(known.runs, initial.run && !initial.withdrawn ? [initial.run] : [])
    .filter(({ visibility, deletedAt }) => visibility === 'shared' && deletedAt === null)
    .map(({ id, title, stops, distanceM }): Choice => {
      const detail = t('runs.facts', { stops: stops.length, distance: formatDistance(distanceM, units) });
      return { id, title, detail, icon: 'flag' };
    });
  const standIn = initial.status === 'ready' ? choices[0] : undefined;
  return {
    choices,
    chosen: choices.find(({ id }) => id === chosenId) ?? standIn,
    choose,
    loading: known.loading || initial.status === 'loading',
    failure:
      initial.status === 'failed' ? { message: initial.problem, onRetry: initial.reload } : known.failure,
  };
}

export function SharedRunChoice({ choices, chosen, choose, loading, failure }: SharedRuns): ReactElement {
  const { t } = useTranslation('social');
  if (chosen)
    return (
      <Picker
        testID="pick-run"
        title={t('runs.choose')}
        choices={choices}
        chosen={chosen}
        onChoose={choose}
      />
    );
  if (loading) return <Loading />;
  if (failure) return <Failed {...failure} />;
  return (
    <Empty icon="flag" title={t('runs.none')} message={t('runs.noneHint')}>
      <Button
        testID="go-to-races"
        kind="secondary"
        label={t('runs.open')}
        onPress={() => router.navigate('/races')}
      />
    </Empty>
  );
}
