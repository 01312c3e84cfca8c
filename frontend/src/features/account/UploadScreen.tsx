import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Column, Section } from '@/components/ui/Layout';
import { RowGroup, ToggleRow } from '@/components/ui/ListRow';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { reportSave, toast } from '@/components/ui/toast';
import { BackupSwitch } from './BackupSwitch';
import { DeviceOnly } from './DeviceOnly';
import { SignedIn } from './SignedIn';
import { acceptOffer, type Offer, partsOf, readOffer } from '@/sync/choice';
import type { OfferPart } from '@/sync/kinds';
import { useSyncStatus } from '@/sync/status';

const ICONS: Record<OfferPart, IconName> = {
  workouts: 'barbell',
  runs: 'map',
  attempts: 'stopwatch',
  routines: 'list',
  places: 'location',
};
const TITLES_SHOWN = 5;

function Choice({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('account');
  const [declined, setDeclined] = useState<Partial<Record<OfferPart, boolean>>>({});
  const [busy, setBusy] = useState(false);
  const chosen = partsOf(offer).filter((part) => !declined[part]);
  const titles = offer.runTitles
    .slice(0, TITLES_SHOWN)
    .concat(offer.runTitles.length > TITLES_SHOWN ? '…' : []);

  async function upload(): Promise<void> {
    setBusy(true);
    if (!(await reportSave(acceptOffer(offer, chosen)))) return setBusy(false);
    toast(t('offer.queued'), 'good');
    goBack();
  }

  const footer = (
    <>
      <Button
        testID="upload"
        label={t('offer.submit')}
        busy={busy}
        disabled={chosen.length === 0}
        onPress={upload}
      />
      <Button testID="not-now" kind="secondary" label={t('offer.decline')} disabled={busy} onPress={goBack} />
    </>
  );
  return (
    <DetailScreen testID="upload-screen" title={t('offer.title')} footer={footer}>
      <Column gap="sm">
        <Text variant="heading">{t('offer.heading')}</Text>
        <Text variant="small" color="muted">
          {t('offer.intro')}
        </Text>
      </Column>
      <RowGroup>
        {partsOf(offer).map((part) => (
          <ToggleRow
            key={part}
            testID={`offer-${part}`}
            look="checkbox"
            icon={ICONS[part]}
            title={t(`offer.${part}`, { count: offer.parts[part].length })}
            detail={part === 'runs' ? titles.join(', ') : t(`offer.${part}Detail`)}
            value={!declined[part]}
            onChange={(wanted) => setDeclined({ ...declined, [part]: !wanted })}
          />
        ))}
      </RowGroup>
      <Section title={t('offer.later')}>
        <RowGroup>
          <BackupSwitch />
        </RowGroup>
      </Section>
    </DetailScreen>
  );
}

function Upload({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('account');
  const { data, isError, refetch } = useQuery({
    queryKey: ['uploadOffer', userId],
    queryFn: readOffer,
    gcTime: 0,
  });
  const hasRefused = useSyncStatus(({ refused }) => refused.size > 0);
  if (data && partsOf(data).length > 0) return <Choice offer={data} />;
  return (
    <DetailScreen testID="upload-screen" title={t('offer.title')}>
      {data && (
        <Empty
          icon="cloud-done"
          title={t('offer.nothing')}
          message={t(hasRefused ? 'offer.nothingBut' : 'offer.nothingDetail')}
        />
      )}
      {data && <DeviceOnly />}
      {!data && (isError ? <Failed onRetry={refetch} /> : <Loading />)}
    </DetailScreen>
  );
}

export function UploadScreen(): ReactElement {
  return <SignedIn>{({ userId }) => <Upload userId={userId} />}</SignedIn>;
}
