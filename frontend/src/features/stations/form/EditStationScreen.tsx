import { proposeEdit } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import type { DescribedStation } from '@ows/core/contract/stationChanges';
import { applyPatch, changesSince, isEmptyPatch } from '@ows/core/stations/changes';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { useSession } from '@/api/session';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { newId } from '@/data/ids';
import { SignInPrompt } from '@/components/SignInPrompt';
import { saveSpot, takeIn } from '../contribute';
import { canBeCorrected } from '../standing';
import { StationLoader } from '../StationLoader';
import { StationForm } from './StationForm';

function EditStation({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const userId = useSession(({ profile }) => profile?.userId);
  const { show } = useLocalSearchParams<{ show?: string }>();
  const { id, origin, status } = station;
  // What the athlete changed is measured from what the form showed, whatever others do while it is open.
  const [opened] = useState(station);
  const tries = useRef<DescribedStation[]>([]);
  const isSpot = origin === 'private';

  const isClosed = !canBeCorrected(station);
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
  async function save(draft: DescribedStation): Promise<void> {
    // A try whose reply was lost may have arrived, so whatever differs from it is said again.
    const changes = changesSince([opened, ...tries.current], draft);
    tries.current.push(draft);
    if (isSpot) await saveSpot(id, applyPatch(station, changes));
    else if (!isEmptyPatch(changes))
      await takeIn(api(proposeEdit, { params: { id }, body: { id: newId(), changes } }));
  }

  return (
    <StationForm
      isNew={false}
      stationId={id}
      initial={opened}
      limitsMove={!isSpot}
      showsFacts={show === 'facts'}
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
