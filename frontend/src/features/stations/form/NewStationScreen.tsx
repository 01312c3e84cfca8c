import { stationDraftSchema, type Station } from '@ows/core/contract/station';
import type { DescribedStation } from '@ows/core/contract/stationChanges';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/api/session';
import { RowGroup, ToggleRow } from '@/components/ui/ListRow';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { newId } from '@/data/ids';
import { openSignIn } from '@/components/SignInPrompt';
import { useMapCamera } from '../map/useMapCamera';
import { publishStation, saveSpot, takeBackShare } from '../contribute';
import { handBackSpot } from '@/data/stations/pinning';
import { usePosition } from '@/data/stations/position';
import { useStationIndex } from '@/data/stations/useStationIndex';
import { StationForm } from './StationForm';

const pinSchema = stationDraftSchema.pick({ lat: true, lon: true });

/** The pin starts at `?lat&lon`, or else where the map would open. `?as=spot` comes from `pinSpot`. */
export function NewStationScreen(): ReactElement {
  const { t } = useTranslation('stations');
  const { lat, lon, as } = useLocalSearchParams<{ lat?: string; lon?: string; as?: string }>();
  const { access, position } = usePosition();
  const { status, samplePark } = useStationIndex();
  const { camera, loading } = useMapCamera(position, samplePark);
  const signedIn = useSignedIn();
  // One id for every try, so that a retry after a lost reply adds nothing twice.
  const [id] = useState(newId);
  const [wantsToShare, setWantsToShare] = useState(signedIn && as !== 'spot');
  const isShared = signedIn && wantsToShare;

  const asked = pinSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
  const [start, setStart] = useState(asked);
  if (!start) {
    if (!loading && status !== 'loading' && access !== 'unknown') setStart(camera.centre);
    return (
      <DetailScreen testID="station-form" title={t('form.addTitle')}>
        <Loading />
      </DetailScreen>
    );
  }

  async function save(draft: DescribedStation): Promise<Station> {
    if (isShared) return publishStation(id, draft);
    // When this fails too, the spot's page says that it may be public, and offers both ways out.
    await takeBackShare(id).catch(() => undefined);
    return saveSpot(id, draft);
  }

  return (
    <StationForm
      isNew
      stationId={id}
      initial={{ name: '', type: 'calisthenics', equipment: [], ...start }}
      pinFollowsAthlete={!asked}
      saveLabel={t(isShared ? 'form.add' : 'form.saveSpot')}
      save={save}
      onSaved={(station) =>
        as === 'spot' && handBackSpot(station) ? goBack() : router.replace(`/station/${id}`)
      }
    >
      <RowGroup>
        <ToggleRow
          testID="share-station"
          icon={isShared ? 'earth' : 'lock-closed'}
          title={t('form.share')}
          detail={t(isShared ? 'form.shared' : signedIn ? 'form.private' : 'form.guest')}
          value={isShared}
          onChange={(share) => {
            setWantsToShare(share);
            if (!signedIn) openSignIn();
          }}
        />
      </RowGroup>
    </StationForm>
  );
}
