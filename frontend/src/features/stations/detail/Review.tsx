import {
  confirmEdit,
  confirmStation,
  type StationDetail,
  type StationEdit,
} from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { changesBetween, type StationChange } from '@ows/core/stations/changes';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { reportFailure } from '@/api/failure';
import { useSession } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { takeIn } from '../contribute';
import { equipmentLine } from '../words';

interface ConfirmProps {
  testID: string;
  label: string;
  send: () => Promise<StationDetail>;
}

function ConfirmButton({ send, ...button }: ConfirmProps): ReactElement {
  const { t } = useTranslation('stations');
  const { mutate, isPending } = useMutation({
    mutationFn: () => takeIn(send()),
    onSuccess: () => toast(t('review.thanks'), 'good'),
    onError: reportFailure,
  });
  return <Button kind="secondary" icon="checkmark" busy={isPending} onPress={() => mutate()} {...button} />;
}

function ChangeLine({ change }: { change: StationChange }): ReactElement {
  const { t } = useTranslation('stations');
  const units = useSettings((settings) => settings.units);
  function valueOf(): string {
    if (change.kind === 'name') return change.name;
    if (change.kind === 'type') return t(`type.${change.type}`);
    return change.kind === 'moved' ? formatDistance(change.metres, units) : equipmentLine(change.equipment);
  }
  return <Text variant="smallStrong">{t(`review.change.${change.kind}`, { value: valueOf() })}</Text>;
}

/** What waits for a second athlete: the station itself, and edits to it. */
export function Review({
  station,
  edits,
}: {
  station: Station;
  edits: readonly StationEdit[];
}): ReactElement {
  const { t } = useTranslation('stations');
  const userId = useSession(({ profile }) => profile?.userId);
  const { id } = station;
  const isAuthor = station.createdBy === userId;
  return (
    <>
      {station.status === 'pending' && (
        <Notice
          testID="pending-station"
          kind="caution"
          message={t(isAuthor ? 'review.ownStation' : 'review.station')}
        >
          {!isAuthor && (
            <ConfirmButton
              testID="confirm-station"
              label={t('review.confirmStation')}
              send={() => api(confirmStation, { params: { id } })}
            />
          )}
        </Notice>
      )}
      {edits.map((edit) => (
        <Notice
          key={edit.id}
          testID="proposed-edit"
          message={t(edit.proposedBy === userId ? 'review.ownEdit' : 'review.edit')}
        >
          {changesBetween(station, edit).map((change) => (
            <ChangeLine key={change.kind} change={change} />
          ))}
          {edit.proposedBy !== userId && (
            <ConfirmButton
              testID="confirm-edit"
              label={t('review.confirmEdit')}
              send={() => api(confirmEdit, { params: { id, editId: edit.id } })}
            />
          )}
        </Notice>
      ))}
    </>
  );
}
