import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { reportSave, toast } from '@/components/ui/toast';
import { savedStations } from '@/data/stations/saved';
import { useRecord } from '@/data/useRecords';

export function SaveButton({ stationId: id }: { stationId: string }): ReactElement {
  const { t } = useTranslation('stations');
  const isSaved = useRecord(savedStations, id).record !== null;

  async function toggle(): Promise<void> {
    if (isSaved) await reportSave(savedStations.remove(id));
    else if (await reportSave(savedStations.put({ id, savedAt: new Date().toISOString() })))
      toast(t('saved.done'), 'good');
  }

  return (
    <IconButton
      testID="bookmark-station"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'ember' : 'text'}
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      onPress={() => void toggle()}
    />
  );
}
