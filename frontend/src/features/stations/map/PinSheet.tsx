import type { Station } from '@ows/core/contract/station';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { EquipmentDrawing } from '@/components/equipment/EquipmentDrawing';
import { Appear } from '@/components/ui/Appear';
import { BackButtonTrap } from '@/components/ui/BackButtonTrap';
import { Button, IconButton } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { StationTags } from '../StationTags';
import { equipmentLine, showDirections } from '../words';
import { colors, space } from '@/theme';

/** A shorter screen has room for the name, type and distance alone. */
const TALL_SCREEN_PX = 780;
const DRAWINGS = 5;

interface Props {
  station: Station;
  distance: string;
  onClose: () => void;
}

/** It takes the list's place and leaves the map in use, so the next pin is one tap away. */
export function PinSheet({ station, distance, onClose }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common', 'stations']);
  const isTall = useWindowDimensions().height >= TALL_SCREEN_PX;
  return (
    <Appear testID="pin-sheet" style={styles.sheet}>
      <BackButtonTrap onBack={onClose} />
      <ScrollView tabIndex={0}>
        <Row style={styles.header}>
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            aria-live="polite"
            numberOfLines={2}
            style={styles.grow}
          >
            {station.name}
          </Text>
          <IconButton testID="pin-sheet-close" icon="close" label={t('common:close')} onPress={onClose} />
        </Row>
        <Column gap="sm" style={styles.facts}>
          <StationTags station={station}>
            <Tag testID="station-distance" icon="walk" label={distance} />
          </StationTags>
          {isTall && (
            <>
              <Text variant="small" color="muted" numberOfLines={1}>
                {equipmentLine(station.equipment)}
              </Text>
              <Row gap="xs">
                {station.equipment.slice(0, DRAWINGS).map((piece) => (
                  <EquipmentDrawing key={piece} id={piece} width={62} />
                ))}
              </Row>
            </>
          )}
        </Column>
      </ScrollView>
      <Row style={styles.actions}>
        <Button
          testID="pin-sheet-open"
          label={t('open')}
          style={styles.grow}
          onPress={() => router.push(`/station/${station.id}`)}
        />
        {station.origin !== 'sample' && (
          <IconButton
            solid
            testID="pin-sheet-directions"
            icon="navigate"
            label={t('stations:directions')}
            onPress={() => showDirections(station)}
          />
        )}
      </Row>
    </Appear>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.card },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
  facts: { paddingHorizontal: space.lg },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.md },
  grow: { flex: 1 },
});
