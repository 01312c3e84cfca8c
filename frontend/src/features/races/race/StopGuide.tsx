import type { RunStop, TrackPoint } from '@ows/core/contract/race';
import { isAtStop, isPrecise } from '@ows/core/races/rules';
import { bearingDeg, distanceM } from '@ows/core/stations/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { openDirections } from '@/platform/directions';
import { colors, radius } from '@/theme';
import { directionName, targetsLabel } from '../words';

interface Props {
  label: string;
  stop: RunStop;
  fix: Omit<TrackPoint, 't'> | null;
  locationOff: boolean;
  /** Left out before the race, when the fix decides. */
  arrived?: boolean;
}

/** The way to a stop, on a dial with north at the top. */
export function StopGuide({
  label,
  stop,
  fix,
  locationOff,
  arrived = fix !== null && isAtStop(fix, stop),
}: Props): ReactElement {
  const { t } = useTranslation(['races', 'stations']);
  const units = useSettings((settings) => settings.units);
  const way = fix
    ? t('race.heading', {
        distance: formatDistance(distanceM(fix, stop), units),
        direction: directionName(fix, stop),
      })
    : t(locationOff ? 'race.locationOff' : 'race.searching');
  return (
    <Card testID="stop-guide" style={{ borderColor: colors[arrived ? 'good' : 'ember'] }}>
      <Row gap="lg">
        <View style={styles.dial} aria-hidden>
          {arrived || !fix ? (
            <Icon name={arrived ? 'checkmark' : 'locate'} size={36} color={arrived ? 'good' : 'muted'} />
          ) : (
            <>
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1} style={styles.north}>
                {t('race.north')}
              </Text>
              <View style={{ transform: [{ rotate: `${Math.round(bearingDeg(fix, stop))}deg` }] }}>
                <Icon name="arrow-up" size={36} color="ember" />
              </View>
            </>
          )}
        </View>
        <Column gap="xs" grow>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text variant="strong" testID="stop-name">
            {stop.name}
          </Text>
          <Text variant="heading" color={arrived ? 'good' : 'text'} testID="stop-way">
            {arrived ? t('race.here') : way}
          </Text>
          {!arrived && fix && !isPrecise(fix) && (
            <Text variant="small" color="caution">
              {t('race.weak')}
            </Text>
          )}
          <Text variant="small" color="textSoft">
            {targetsLabel(stop)}
          </Text>
        </Column>
      </Row>
      {!arrived && (
        <Button
          testID="race-directions"
          kind="secondary"
          icon="navigate"
          label={t('stations:directions')}
          onPress={() => void openDirections(stop).catch(() => toast(t('stations:noMapsApp'), 'fault'))}
        />
      )}
    </Card>
  );
}

const DIAL = 72;

const styles = StyleSheet.create({
  dial: {
    width: DIAL,
    height: DIAL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  north: { position: 'absolute', top: 2 },
});
