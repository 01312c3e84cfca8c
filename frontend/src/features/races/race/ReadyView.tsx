import type { Run } from '@ows/core/contract/race';
import type { DeviceFix } from '@ows/core/races/clock';
import { isAtStop } from '@ows/core/races/rules';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Section } from '@/components/ui/Layout';
import { DetailScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { useInForeground } from '@/platform/foreground';
import { checkLocationAccess, requestLocationAccess } from '@/platform/location';
import { readyForOfflineRace } from '@/platform/offline';
import { gps } from '@/platform/raceTracking/gps';
import type { TrackingMode } from '@/platform/raceTracking/types';
import { prepareVoice } from '@/platform/voice';
import { startRace } from '../live/liveRace';
import { RouteDrawing } from '../RouteDrawing';
import { StopRows } from '../StopRows';
import { useRun } from '../useRuns';
import { RaceClock } from './RaceClock';
import { StopGuide } from './StopGuide';
import { TrackingNotice } from './TrackingNotice';

/** Asks for the permissions now, so that no dialog eats into the race's time. */
async function expectedMode(mayAsk: boolean): Promise<TrackingMode> {
  if ((await (mayAsk ? requestLocationAccess() : checkLocationAccess())) !== 'granted') return 'none';
  return (await gps.mayTrackInBackground({ mayAsk })) ? 'background' : 'screen';
}

function usePreview(): { mode: TrackingMode | null; fix: DeviceFix | null; askAgain: () => void } {
  const [mode, setMode] = useState<TrackingMode | null>(null);
  const [fix, setFix] = useState<DeviceFix | null>(null);
  const inForeground = useInForeground();
  const [hasAsked, mayWatch] = [mode !== null, inForeground && mode !== null && mode !== 'none'];

  useEffect(() => void expectedMode(true).then(setMode), []);
  // The athlete may come back from the system's settings.
  useEffect(() => {
    if (inForeground && hasAsked) void expectedMode(false).then(setMode);
  }, [inForeground, hasAsked]);
  useEffect(() => {
    if (!mayWatch) return;
    const watching = gps.watch((fixes) => setFix(fixes.at(-1) ?? null)).catch(() => null);
    return () => void watching.then((stop) => stop?.());
  }, [mayWatch]);

  return { mode, fix, askAgain: () => void expectedMode(true).then(setMode) };
}

export function ReadyView({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation('races');
  const { mode, fix, askAgain } = usePreview();
  // Asking for the run brings the device's copy, which is the one raced, up to date.
  useRun(run.id);
  const [first] = run.stops;
  useEffect(prepareVoice, []);
  useEffect(() => void readyForOfflineRace(), []);
  return (
    <DetailScreen
      testID="race-screen"
      title={run.title}
      footer={
        <Button
          testID="start-race"
          icon="play"
          label={t('race.start')}
          onPress={() => void reportSave(startRace(run))}
        />
      }
    >
      <Column>
        <RaceClock state="ready" ms={0} />
        {mode === 'none' && <TrackingNotice mode={mode} onAllowed={askAgain} />}
        {first && (
          <StopGuide label={t('race.firstStop')} stop={first} fix={fix} locationOff={mode === 'none'} />
        )}
        <Text variant="small" color="muted">
          {t(fix && first && isAtStop(fix, first) ? 'race.readyHere' : 'race.readyHint')}
        </Text>
        {mode === 'screen' && <TrackingNotice mode={mode} onAllowed={askAgain} />}
      </Column>
      <Section title={t('run.stops')}>
        <StopRows stops={run.stops} />
        <RouteDrawing stops={run.stops} />
      </Section>
    </DetailScreen>
  );
}
