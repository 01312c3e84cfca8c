import { RUN_LIMITS } from '@ows/core/contract/race';
import type { Station, TrailStop } from '@ows/core/contract/station';
import { distanceM } from '@ows/core/stations/geo';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { StopNumber } from '@/features/races/StopNumber';
import { space } from '@/theme';
import { equipmentLine } from '../words';
import { useTrailStops } from './useTrailStops';

const numberOf = ({ trail }: Station): number => trail?.stop ?? 0;

export function TrailSection({ station, trail }: { station: Station; trail: TrailStop }): ReactElement {
  const { t } = useTranslation('stations');
  const units = useSettings((settings) => settings.units);
  const stops = useTrailStops(station);
  const [showsAll, setShowsAll] = useState(false);
  const previous = stops.filter((stop) => numberOf(stop) < trail.stop).at(-1);
  const next = stops.find((stop) => numberOf(stop) > trail.stop);
  const shown = showsAll ? stops : [previous, next].filter((stop) => stop !== undefined);
  const position = t('trail.stop', { stop: trail.stop, stops: trail.stops });

  function rowOf(stop: Station): ReactElement {
    const role =
      stop.id === station.id ? 'here' : stop === previous ? 'previous' : stop === next ? 'next' : 'other';
    const distance = formatDistance(distanceM(station, stop), units);
    const pieces = stop.equipment.length > 0 ? [equipmentLine(stop.equipment)] : [];
    return (
      <ListRow
        key={stop.id}
        testID={role === 'other' ? `trail-stop-${numberOf(stop)}` : `trail-${role}`}
        leading={<StopNumber index={numberOf(stop) - 1} />}
        title={stop.name}
        detail={[t(`trail.${role}`, { distance }), ...pieces].join(' · ')}
        // Replacing keeps Back one step from the map, however many stops were read.
        onPress={role === 'here' ? undefined : () => router.replace(`/station/${stop.id}`)}
      />
    );
  }

  return (
    <Section title={t('type.trail')}>
      <RowGroup>
        <Column gap="sm" style={styles.head}>
          <View>
            <Text variant="heading" testID="trail-name">
              {trail.name}
            </Text>
            <Text variant="small" color="muted" testID="trail-facts">
              {[
                position,
                ...(trail.lengthM
                  ? [t('trail.length', { length: formatDistance(trail.lengthM, units) })]
                  : []),
              ].join(' · ')}
            </Text>
          </View>
          <ProgressBar progress={trail.stop / trail.stops} label={position} />
        </Column>
        {shown.map(rowOf)}
        {!showsAll && stops.length > shown.length + 1 && (
          <Button
            testID="trail-all"
            kind="quiet"
            label={t('trail.all', { count: stops.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
      {stops.length >= RUN_LIMITS.minStops && (
        <Button
          testID="race-trail"
          kind="secondary"
          icon="flag"
          label={t('trail.race')}
          onPress={() => router.push({ pathname: '/run/build', params: { trail: trail.id } })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ head: { padding: space.lg } });
