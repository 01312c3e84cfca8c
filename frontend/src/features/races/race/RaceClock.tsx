import type { RaceState } from '@ows/core/contract/race';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { BigTime } from '../BigTime';
import { raceTimeMs } from '../live/liveRace';

/** The race's time, renewed as each second turns over. */
export function useRaceTime(): number {
  const [nowMs, setNowMs] = useState(raceTimeMs);
  useEffect(() => {
    let timer = setTimeout(function turn() {
      const ms = raceTimeMs();
      setNowMs(ms);
      timer = setTimeout(turn, 1001 - (ms % 1000));
    });
    return () => clearTimeout(timer);
  }, []);
  return nowMs;
}

export function RaceClock({ state, ms }: { state: RaceState; ms: number }): ReactElement {
  const { t } = useTranslation('races');
  return (
    <View>
      <Text testID="race-state" variant="label" color="emberLight" aria-live="polite" center>
        {t(`state.${state}`)}
      </Text>
      <BigTime testID="elapsed" ms={ms} />
    </View>
  );
}
