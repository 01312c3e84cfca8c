import { getStation, type StationDetail } from '@ows/core/contract/api/stations';
import { idSchema } from '@ows/core/contract/fields';
import type { StationPack } from '@ows/core/stations/pack';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { SignInPrompt } from '@/components/SignInPrompt';
import { cacheStations } from '@/data/stations/records';
import { isPublic } from './standing';
import { useStation } from '@/data/stations/useStationIndex';

export interface LoadedStation extends StationDetail {
  pack: StationPack | null;
}

/** Finds the route's station: at once on the device, and then as the server has it now. */
export function StationLoader({
  children,
}: {
  children: (loaded: LoadedStation) => ReactElement;
}): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const isId = idSchema.safeParse(id).success;
  const local = useStation(isId ? id : undefined);
  const [signedIn, focused] = [useSignedIn(), useIsFocused()];
  const mayBeOnServer = isId && local.status !== 'loading' && (!local.station || isPublic(local.station));
  const remote = useApiQuery(getStation, { params: { id } }, { enabled: mayBeOnServer && focused });

  const fetched = remote.data?.station;
  useEffect(() => {
    if (fetched) cacheStations([fetched]).catch(() => undefined);
  }, [fetched]);

  // Signing in reloads the device's records. The page stays up meanwhile, with whatever is open on it.
  const [shown, setShown] = useState(local.station);
  const station = local.station ?? fetched ?? (local.status === 'loading' && shown?.id === id ? shown : null);
  if (station !== shown) setShown(station);
  if (station) {
    const { edits = [], reportedByMe = false } = (isPublic(station) && remote.data) || {};
    return children({ station, edits, reportedByMe, pack: local.pack });
  }

  function instead(): ReactElement {
    if (local.status === 'loading' || remote.isFetching) return <Loading />;
    if (local.status === 'failed') return <Failed onRetry={local.reload} />;
    if (remote.error?.retry)
      return <Failed message={remote.error.message} onRetry={() => void remote.refetch()} />;
    if (isId && !signedIn) return <SignInPrompt title={t('missing.notHere')} message={t('missing.signIn')} />;
    return (
      <Empty testID="station-missing" icon="help-circle" title={t('missing.title')}>
        <Button
          testID="to-map"
          kind="secondary"
          label={t('common:notFound.action')}
          onPress={() => router.dismissTo('/')}
        />
      </Empty>
    );
  }
  return (
    <DetailScreen testID="station-screen" title={t('title')}>
      {instead()}
    </DetailScreen>
  );
}
