import { MAX_RACE_PHOTOS, type AttemptSummary } from '@ows/core/contract/race';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { reportSave, toast } from '@/components/ui/toast';
import { newId } from '@/data/ids';
import { attemptFolder } from '@/data/races';
import { importFile } from '@/platform/files';
import { pickPhoto } from '@/platform/photos';
import { act } from '../live/liveRace';

export function PhotoButton({ attempt: { id, photos } }: { attempt: AttemptSummary }): ReactElement {
  const { t } = useTranslation('races');

  async function takePhoto(): Promise<void> {
    const photo = await pickPhoto('camera');
    if (photo.outcome === 'cancelled') return;
    if (photo.outcome !== 'picked') return toast(t(`race.photoFailed.${photo.outcome}`), 'caution');
    const path = `${attemptFolder(id)}/photos/${newId()}.jpg`;
    if (!(await reportSave(importFile(path, photo.uri)))) return;
    act({ type: 'photo', path });
    toast(t('race.photoSaved', { count: photos.length + 1, max: MAX_RACE_PHOTOS }), 'good');
  }

  return (
    <IconButton
      testID="race-photo"
      icon="camera"
      label={t('race.photo')}
      disabled={photos.length >= MAX_RACE_PHOTOS}
      onPress={() => void takePhoto()}
    />
  );
}
