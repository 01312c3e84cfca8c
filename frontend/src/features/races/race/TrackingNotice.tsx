import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { useScreenAwake } from '@/platform/keepAwake';
import { canOpenLocationSettings, openLocationSettings, requestLocationAccess } from '@/platform/location';
import { needsHttps } from '@/platform/needsHttps';
import type { TrackingMode } from '@/platform/raceTracking/types';

interface Props {
  mode: Exclude<TrackingMode, 'background'>;
  onAllowed: () => void;
}

/** Says why the race needs the screen, and keeps it on. */
export function TrackingNotice({ mode, onAllowed }: Props): ReactElement {
  const { t } = useTranslation(['races', 'map']);
  useScreenAwake();

  async function allow(): Promise<void> {
    const access = await requestLocationAccess();
    if (access === 'granted') onAllowed();
    else if (access === 'blocked' && canOpenLocationSettings) await openLocationSettings();
    else if (access === 'blocked') toast(t('map:location.blockedInBrowser'), 'caution');
  }

  if (mode === 'screen') return <Notice testID="screen-only" message={t('race.screenOnly')} />;
  if (needsHttps)
    return <Notice testID="no-location" kind="caution" message={t('map:location.needsHttps')} />;
  return (
    <Notice testID="no-location" kind="caution" message={t('race.noLocation')}>
      <Button
        testID="allow-location"
        kind="secondary"
        label={t('race.allowLocation')}
        onPress={() => void allow()}
      />
    </Notice>
  );
}
