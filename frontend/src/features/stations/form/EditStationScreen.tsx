import { proposeEdit } from '@ows/core/contract/api/stations';
import type { Station, StationDraft } from '@ows/core/contract/station';
import { changesBetween } from '@ows/core/stations/changes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { useSession } from '@/api/session';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { newId } from '@/data/ids';
import { SignInPrompt } from '@/components/SignInPrompt';
import { saveSpot, takeIn } from '../contribute';
import { StationLoader } from '../StationLoader';
import { StationForm } from './StationForm';

function EditStation({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const userId = useSession(({ profile }) => profile?.userId);
  const { id, name, type, lat, lon, equipment, origin, status } = station;
  const isSpot = origin === 'private';

  const isClosed = origin === 'sample' || status === 'removed';
  if (isClosed || (!isSpot && !userId)) {
    return (
      <DetailScreen testID="station-form" title={t('form.editTitle')}>
        {isClosed ? (
          <Notice message={t(origin === 'sample' ? 'sampleNotice' : 'removedNotice')} />
        ) : (
          <SignInPrompt message={t('signIn.report.message')} />
        )}
      </DetailScreen>
    );
  }

  const appliesAtOnce = isSpot || (status === 'pending' && station.createdBy === userId);
  async function save(draft: StationDraft): Promise<void> {
    if (isSpot) return saveSpot(id, draft);
    // A new proposal replaces the athlete's earlier one, so a retry leaves only one.
    if (changesBetween(station, draft).length > 0)
      await takeIn(api(proposeEdit, { params: { id }, body: { ...draft, id: newId() } }));
  }

  return (
    <StationForm
      isNew={false}
      stationId={id}
      initial={{ name, type, lat, lon, equipment }}
      saveLabel={t(appliesAtOnce ? 'common:save' : 'form.propose')}
      save={save}
      onSaved={() => router.dismissTo(`/station/${id}`)}
    >
      {!appliesAtOnce && <Notice message={t('form.proposal')} />}
    </StationForm>
  );
}

export function EditStationScreen(): ReactElement {
  return <StationLoader>{({ station }) => <EditStation station={station} />}</StationLoader>;
}
