import type { Station } from '@ows/core/contract/station';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { goBack } from '@/components/ui/Screen';
import { reportSave } from '@/components/ui/toast';
import { formatDay } from '@/data/format';
import { spots } from '@/data/stations/records';
import { coordinatesOf } from '../words';

export function AboutSection({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const { source, origin } = station;

  async function deleteSpot(): Promise<void> {
    const question = {
      title: t('spot.deleteTitle'),
      message: t('spot.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if ((await confirm(question)) && (await reportSave(spots.remove(station.id)))) goBack();
  }

  return (
    <Section title={t('about.title')}>
      <RowGroup>
        <ListRow
          testID="station-source"
          icon="library"
          title={source?.name ?? t(`about.origin.${origin}`)}
          detail={source ? t('about.licence', { licence: source.licence }) : t('about.source')}
        />
        <ListRow
          testID="station-position"
          icon="location"
          title={coordinatesOf(station)}
          detail={t('about.position')}
        />
        {origin !== 'sample' && (
          <ListRow
            testID="station-updated"
            icon="time"
            title={formatDay(station.updatedAt)}
            detail={t('about.updated')}
          />
        )}
      </RowGroup>
      {origin === 'private' && (
        <Button
          testID="delete-spot"
          kind="danger"
          icon="trash"
          label={t('spot.delete')}
          onPress={() => void deleteSpot()}
        />
      )}
    </Section>
  );
}
