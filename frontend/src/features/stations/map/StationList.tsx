import type { Station } from '@ows/core/contract/station';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { EquipmentDrawing } from '@/components/equipment/EquipmentDrawing';
import { TouchableCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { standingOf } from '../standing';
import { equipmentLine } from '../words';
import { colors, radius, space } from '@/theme';
import { Pin } from './Pin';
import { pinKindOf } from './pins';

const PICTURE_PX = 68;

export interface ListedStation {
  readonly station: Station;
  readonly distance: string;
  /** Where the distance is measured from. */
  readonly from: string;
  /** Takes the place of its equipment. */
  readonly note?: string;
}

export interface StationSection {
  readonly key: string;
  readonly title: string;
  readonly testID: string;
  readonly data: readonly ListedStation[];
}

const StationRow = memo(function StationRow({ station, distance, from, note }: ListedStation): ReactElement {
  const { t } = useTranslation('stations');
  const [piece] = station.equipment;
  const standing = standingOf(station);
  const mark = standing === 'pending' || standing === 'private' ? `${t(`standing.${standing}`)} · ` : '';
  return (
    <TouchableCard
      testID={`station-row-${station.id}`}
      onPress={() => router.push(`/station/${station.id}`)}
      style={styles.row}
    >
      <View style={styles.picture}>
        {piece ? (
          <EquipmentDrawing id={piece} width={PICTURE_PX} />
        ) : (
          <Pin kind={pinKindOf(station)} selected={false} text="" />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {station.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {mark + (note ?? equipmentLine(station.equipment))}
        </Text>
      </View>
      <View style={styles.end}>
        <Text variant="heading" color="emberLight" style={styles.distance}>
          {distance}
        </Text>
        <Text variant="caption" color="muted">
          {from}
        </Text>
      </View>
    </TouchableCard>
  );
});

export function StationList({
  sections,
  children,
}: {
  sections: readonly StationSection[];
  children: ReactNode;
}): ReactElement {
  return (
    <SectionList
      testID="station-list"
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <Text variant="label" color="muted" role="heading" aria-level={2} testID={section.testID}>
          {section.title}
        </Text>
      )}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item }) => <StationRow {...item} />}
      ListHeaderComponent={<Column gap="sm">{children}</Column>}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
  },
  picture: {
    width: PICTURE_PX,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  end: { alignItems: 'flex-end', maxWidth: '40%' },
  distance: { fontSize: 20 },
});
