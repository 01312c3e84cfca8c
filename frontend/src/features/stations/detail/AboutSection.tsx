import { statedLicence, type Station } from '@ows/core/contract/station';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { goBack } from '@/components/ui/Screen';
import { formatDay } from '@/data/format';
import { spots } from '@/data/stations/records';
import { takeBackShare } from '../contribute';
import { coordinatesOf } from '../words';

export function AboutSection({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const { source, origin } = station;
  const licence = statedLicence(source);
  // An imported station's `updatedAt` is only when it was imported.
  const dataDate = station.dataDate ?? (origin === 'private' ? station.updatedAt : null);

  async function deleteSpot(): Promise<void> {
    const question = {
      title: t('spot.deleteTitle'),
      message: t('spot.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await takeBackShare(station.id)
      .then(() => spots.remove(station.id))
      .then(goBack, reportFailure);
  }

  return (
    <Section title={t('about.title')}>
      <RowGroup>
        <ListRow
          testID="station-source"
          icon="library"
          title={source?.name ?? t(`about.origin.${origin}`)}
          detail={licence ? t('about.licence', { licence }) : t('about.source')}
        />
        <ListRow
          testID="station-position"
          icon="location"
          title={coordinatesOf(station)}
          detail={t('about.position')}
        />
        {dataDate && (
          <ListRow
            testID="station-updated"
            icon="time"
            title={formatDay(dataDate)}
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
