import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { type KnownRuns, useKnownRuns } from '@/features/races/useRuns';
import { type Choice, Picker } from './Picker';

interface SharedRuns extends Omit<KnownRuns, 'runs'> {
  choices: Choice[];
  /** Undefined while there is no shared run. */
  chosen: Choice | undefined;
  choose: (id: string) => void;
}

export function useSharedRunChoice(initialId?: string): SharedRuns {
  const { t } = useTranslation('social');
  const units = useSettings((settings) => settings.units);
  const { runs, ...state } = useKnownRuns();
  const [chosenId, choose] = useState(initialId);
  const choices = runs
    .filter(({ visibility, deletedAt }) => visibility === 'shared' && deletedAt === null)
    .map(({ id, title, stops, distanceM }): Choice => {
      const detail = t('runs.facts', { stops: stops.length, distance: formatDistance(distanceM, units) });
      return { id, title, detail, icon: 'flag' };
    });
  return { choices, chosen: choices.find(({ id }) => id === chosenId) ?? choices[0], choose, ...state };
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
