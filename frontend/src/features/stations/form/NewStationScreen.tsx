import { createStation } from '@ows/core/contract/api/stations';
import { stationDraftSchema, type StationDraft } from '@ows/core/contract/station';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { useSignedIn } from '@/api/session';
import { RowGroup, ToggleRow } from '@/components/ui/ListRow';
import { DetailScreen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { newId } from '@/data/ids';
import { openSignIn } from '@/components/SignInPrompt';
import { useMapCamera } from '../map/useMapCamera';
import { saveSpot, takeIn } from '../contribute';
import { usePosition } from '@/data/stations/position';
import { useStationIndex } from '@/data/stations/useStationIndex';
import { StationForm } from './StationForm';

const pinSchema = stationDraftSchema.pick({ lat: true, lon: true });

/** The pin starts at `?lat&lon`, or else where the map would open. */
export function NewStationScreen(): ReactElement {
  const { t } = useTranslation('stations');
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const { access, position } = usePosition();
  const { status, samplePark } = useStationIndex();
  const { camera, loading } = useMapCamera(position, samplePark);
  const signedIn = useSignedIn();
  // One id for every try, so that a retry after a lost reply adds nothing twice.
  const [id] = useState(newId);
  const [wantsToShare, setWantsToShare] = useState(signedIn);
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

  const save = (draft: StationDraft): Promise<unknown> =>
    isShared ? takeIn(api(createStation, { body: { ...draft, id } })) : saveSpot(id, draft);

  return (
    <StationForm
      isNew
      stationId={id}
      initial={{ name: '', type: 'calisthenics', equipment: [], ...start }}
      pinFollowsAthlete={!asked}
      saveLabel={t(isShared ? 'form.add' : 'form.saveSpot')}
      save={save}
      onSaved={() => router.replace(`/station/${id}`)}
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
