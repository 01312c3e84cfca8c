import {
  confirmEdit,
  confirmStation,
  rejectEdit,
  reportStation,
  type StationDetail,
  type StationEdit,
  withdrawEdit,
} from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { FACT_IDS, type StationChanges } from '@ows/core/contract/stationChanges';
import type { Units } from '@ows/core/contract/settings';
import { piecesSetTo } from '@ows/core/stations/changes';
import { distanceM } from '@ows/core/stations/geo';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { useSession } from '@/api/session';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { unansweredShares } from '@/data/stations/records';
import { useRecord } from '@/data/useRecords';
import { publishStation, takeBackShare, takeIn, withdrawToSpot } from '../contribute';
import { factLabel, factWords } from '../facts';
import { equipmentLine } from '../words';
import { Answers } from './Answers';

function linesOf(
  { name, type, position, pieces, facts }: StationChanges,
  station: Station,
  units: Units,
): string[] {
  const [added, removed] = [piecesSetTo(true, pieces), piecesSetTo(false, pieces)];
  return [
    name && t('stations:review.change.name', { value: name }),
    type && t('stations:review.change.type', { value: t(`stations:type.${type}`) }),
    added.length > 0 && t('stations:review.change.added', { value: equipmentLine(added) }),
    removed.length > 0 && t('stations:review.change.removed', { value: equipmentLine(removed) }),
    position &&
      t('stations:review.change.moved', { value: formatDistance(distanceM(station, position), units) }),
    ...FACT_IDS.map((id) => {
      const value = facts?.[id];
      return (
        value !== undefined &&
        t('stations:review.change.fact', { label: factLabel(id), value: factWords(id, value) })
      );
    }),
  ].filter((line) => typeof line === 'string');
}

function Proposal({
  edit,
  station,
  isAuthor,
}: {
  edit: StationEdit;
  station: Station;
  isAuthor: boolean;
}): ReactElement {
  const units = useSettings((settings) => settings.units);
  const input = { params: { id: station.id, editId: edit.id } };
  const withdraw = {
    testID: 'withdraw-edit',
    icon: 'arrow-undo',
    label: t('stations:review.withdraw'),
    done: t('stations:review.editWithdrawn'),
    send: () => takeIn(api(withdrawEdit, input)),
  } as const;
  const no = { testID: 'reject-edit', ...sayNo(), send: () => takeIn(api(rejectEdit, input)) };
  const yes = { testID: 'confirm-edit', ...sayYes(), send: () => takeIn(api(confirmEdit, input)) };
  return (
    <Notice testID="proposed-edit" message={t(isAuthor ? 'stations:review.ownEdit' : 'stations:review.edit')}>
      {linesOf(edit.changes, station, units).map((line) => (
        <Text key={line} variant="smallStrong">
          {line}
        </Text>
      ))}
      {edit.rejections > 0 && (
        <Text variant="small" color="caution" testID="edit-rejections">
          {t('stations:review.rejections', { count: edit.rejections })}
        </Text>
      )}
      <Answers answers={isAuthor ? [withdraw] : [no, yes]} />
    </Notice>
  );
}

const sayYes = (): { icon: 'checkmark'; label: string; done: string } => ({
  icon: 'checkmark',
  label: t('stations:review.yes'),
  done: t('stations:review.thanks'),
});

const sayNo = (): { icon: 'close'; label: string; done: string } => ({
  icon: 'close',
  label: t('stations:review.no'),
  done: t('stations:review.noCounted'),
});

function Unconfirmed({
  station,
  isAuthor,
  reportedByMe,
}: Omit<StationDetail, 'edits'> & { isAuthor: boolean }): ReactElement {
  const params = { id: station.id };
  const withdraw = {
    testID: 'withdraw-station',
    icon: 'lock-closed',
    label: t('stations:review.withdrawStation'),
    done: t('stations:review.stationWithdrawn'),
    send: () => withdrawToSpot(station),
  } as const;
  const no = {
    testID: 'reject-station',
    ...sayNo(),
    send: () => takeIn(api(reportStation, { params, body: { reason: 'gone' } })),
  };
  const yes = { testID: 'confirm-station', ...sayYes(), send: () => takeIn(api(confirmStation, { params })) };
  const question = isAuthor ? 'ownStation' : reportedByMe ? 'stationDenied' : 'station';
  return (
    <Notice testID="pending-station" kind="caution" message={t(`stations:review.${question}`)}>
      {question !== 'stationDenied' && <Answers answers={isAuthor ? [withdraw] : [no, yes]} />}
    </Notice>
  );
}

function UnansweredShare({ spot }: { spot: Station }): ReactElement {
  return (
    <Notice testID="unanswered-share" kind="caution" message={t('stations:share.unanswered')}>
      <Answers
        answers={[
          {
            testID: 'keep-private',
            label: t('stations:share.keepPrivate'),
            done: t('stations:review.stationWithdrawn'),
            send: () => takeBackShare(spot.id),
          },
          {
            testID: 'finish-sharing',
            label: t('stations:share.action'),
            done: t('stations:share.done'),
            send: () => publishStation(spot.id, spot),
          },
        ]}
      />
    </Notice>
  );
}

/** What waits for an answer: the station itself, and edits to it. */
export function Review({ station, edits, reportedByMe }: StationDetail): ReactElement {
  const userId = useSession(({ profile }) => profile?.userId);
  const mayBeShared = useRecord(unansweredShares, station.id).record !== null;
  return (
    <>
      {station.origin === 'private' && mayBeShared && <UnansweredShare spot={station} />}
      {station.status === 'pending' && (
        <Unconfirmed station={station} isAuthor={station.createdBy === userId} reportedByMe={reportedByMe} />
      )}
      {edits.map((edit) => (
        <Proposal key={edit.id} edit={edit} station={station} isAuthor={edit.proposedBy === userId} />
      ))}
    </>
  );
}
