import { listNearbyRuns, listRuns, NEARBY_RUNS_RADIUS_M } from '@ows/core/contract/api/races';
import type { Run } from '@ows/core/contract/race';
import { distanceM, type LatLon } from '@ows/core/stations/geo';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ApiError } from '@/api/failure';
import { useApiQuery } from '@/api/queries';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Column, Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { formatDistance } from '@/data/format';
import { attempts, type SavedRun } from '@/data/races';
import { useSettings } from '@/data/settings';
import { useRecords } from '@/data/useRecords';
import { openSignIn } from '@/components/SignInPrompt';
import { useNearbyStations } from '@/data/stations/useNearbyStations';
import { ResultRows } from './ResultRows';
import { RunRows } from './RunRows';
import { useRaceUnderWay } from './underWay';
import { distinctRuns, useListedRuns } from './useRuns';

const LISTS = ['mine', 'nearby', 'shared'] as const;
type ListName = (typeof LISTS)[number];

/** The server is told the area to about a kilometre, and never the position. */
const coarse = (degrees: number): number => Math.round(degrees * 100) / 100;

interface ListProps {
  name: ListName;
  found: Run[];
  from?: LatLon;
  /** The server's part of the list. What is on the device shows whatever becomes of it. */
  remote?: UseQueryResult<unknown, ApiError>;
}

function RunList({ name, found, from, remote }: ListProps): ReactElement {
  const { t } = useTranslation(['races', 'common']);
  const units = useSettings((settings) => settings.units);
  const signedIn = useSignedIn();
  const distance = formatDistance(NEARBY_RUNS_RADIUS_M, units);
  return (
    <>
      {found.length > 0 && <RunRows runs={found} from={from} />}
      {remote?.isLoading && <Loading />}
      {remote?.error && (
        <Notice testID="runs-failed" kind="caution" message={remote.error.message}>
          <Button
            testID="retry"
            kind="secondary"
            label={t('common:retry')}
            onPress={() => void remote.refetch()}
          />
        </Notice>
      )}
      {found.length === 0 && !remote?.isLoading && !remote?.error && (
        <Empty
          icon="flag"
          title={t(`list.empty.${name}`)}
          message={t(`list.emptyHint.${name}`, { distance })}
        />
      )}
      {name !== 'mine' && !signedIn && (
        <Notice message={t(`list.signInFor.${name}`)}>
          <Button testID="open-sign-in" kind="secondary" label={t('signIn')} onPress={openSignIn} />
        </Notice>
      )}
    </>
  );
}

function NearbyRuns({ saved }: { saved: SavedRun[] }): ReactElement {
  const { t } = useTranslation('races');
  const { from, status } = useNearbyStations({ limit: 1 });
  const query = { lat: coarse(from?.lat ?? 0), lon: coarse(from?.lon ?? 0) };
  const remote = useApiQuery(listNearbyRuns, { query }, { enabled: from !== null });
  if (!from && status === 'loading') return <Loading />;
  if (!from) {
    return (
      <Empty icon="locate" title={t('list.noPosition')} message={t('list.noPositionHint')}>
        <Button
          testID="to-map"
          kind="secondary"
          label={t('list.toMap')}
          onPress={() => router.navigate('/')}
        />
      </Empty>
    );
  }
  const awayM = ({ stops: [first] }: Run): number => (first ? distanceM(from, first) : Infinity);
  const found = distinctRuns(saved, remote.data)
    .filter((run) => awayM(run) <= NEARBY_RUNS_RADIUS_M)
    .sort((a, b) => awayM(a) - awayM(b));
  return <RunList name="nearby" found={found} from={from} remote={remote} />;
}

function SharedRuns({ saved }: { saved: SavedRun[] }): ReactElement {
  const remote = useApiQuery(listRuns, { query: { by: 'friends', limit: 100 } });
  const found = distinctRuns(
    remote.data?.items,
    saved.filter((run) => !run.mine),
  );
  return <RunList name="shared" found={found} remote={remote} />;
}

export function RacesScreen(): ReactElement {
  const { t } = useTranslation('races');
  const params = useLocalSearchParams<{ list?: string }>();
  const list = LISTS.find((name) => name === params.list) ?? 'mine';
  const { records, status, damaged, reload } = useListedRuns();
  const results = useRecords(attempts).records;
  const isRacing = useRaceUnderWay(({ drop }) => drop !== null);
  const ready = status === 'ready';
  const hasResults = list === 'mine' && results.length > 0;
  return (
    <TabScreen
      testID="races-screen"
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      sections={
        <Segmented
          testID="runs"
          options={LISTS.map((value) => ({ value, label: t(`list.${value}`) }))}
          value={list}
          onChange={(name) => router.setParams({ list: name })}
        />
      }
      footer={
        <Button
          testID="create-run"
          icon="add"
          label={t('list.create')}
          onPress={() => router.push('/run/build')}
        />
      }
    >
      <Column style={!hasResults && styles.alone}>
        {isRacing && (
          <Notice kind="caution" message={t('list.underWay')}>
            <Button
              testID="back-to-race"
              kind="secondary"
              label={t('list.backToRace')}
              onPress={() => router.push('/race')}
            />
          </Notice>
        )}
        {damaged > 0 && <Notice kind="caution" message={t('list.damaged', { count: damaged })} />}
        {status === 'loading' && <Loading />}
        {status === 'failed' && <Failed onRetry={reload} />}
        {ready && list === 'mine' && <RunList name="mine" found={records.filter((run) => run.mine)} />}
        {ready && list === 'nearby' && <NearbyRuns saved={records} />}
        {ready && list === 'shared' && <SharedRuns saved={records} />}
      </Column>
      {hasResults && (
        <Section title={t('list.results')}>
          <ResultRows results={results} />
        </Section>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ alone: { flexGrow: 1 } });
