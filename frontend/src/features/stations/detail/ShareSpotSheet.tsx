import type { Station } from '@ows/core/contract/station';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { publishStation } from '../contribute';

export function ShareSpotSheet({
  station,
  onClose,
}: {
  station: Station;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('stations');
  const share = useMutation({ mutationFn: () => publishStation(station.id, station), onSuccess: onClose });
  return (
    <Sheet
      testID="share-spot-sheet"
      title={t('share.title')}
      onClose={onClose}
      footer={
        <Button
          testID="share-spot-confirm"
          label={t('share.confirm')}
          busy={share.isPending}
          onPress={() => share.mutate()}
        />
      }
    >
      <Text color="textSoft">{t('share.message')}</Text>
      {share.error && <Notice kind="fault" message={messageOf(share.error)} />}
    </Sheet>
  );
}
