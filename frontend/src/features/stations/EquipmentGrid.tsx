import { EQUIPMENT_IDS, type EquipmentId } from '@ows/core/stations/equipment';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EquipmentDrawing } from '@/components/equipment/EquipmentDrawing';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TouchableProps } from '@/components/ui/Touchable';
import { colors, space } from '@/theme';

export function EquipmentGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

interface TileProps extends TouchableProps {
  piece: EquipmentId;
  children?: ReactNode;
}

/** A drawing and its name, a third of the grid wide. */
export function EquipmentTile({ piece, style, children, ...rest }: TileProps): ReactElement {
  const { t } = useTranslation('equipment');
  return (
    <View style={styles.cell}>
      <TouchableCard style={[styles.tile, style]} {...rest}>
        <EquipmentDrawing id={piece} />
        <Text variant="smallStrong" center maxFontSizeMultiplier={1.3} style={styles.name}>
          {t(piece)}
        </Text>
        {children}
      </TouchableCard>
    </View>
  );
}

interface ChoiceProps {
  /** Each box gets `<testID>-<equipment id>`. */
  testID: string;
  value: readonly EquipmentId[];
  onChange: (value: EquipmentId[]) => void;
}

/** A checkbox for every piece. */
export function EquipmentChoice({ testID, value, onChange }: ChoiceProps): ReactElement {
  const toggle = (piece: EquipmentId): void =>
    onChange(EQUIPMENT_IDS.filter((id) => (id === piece) !== value.includes(id)));
  return (
    <EquipmentGrid>
      {EQUIPMENT_IDS.map((piece) => {
        const chosen = value.includes(piece);
        return (
          <EquipmentTile
            key={piece}
            piece={piece}
            testID={`${testID}-${piece}`}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => toggle(piece)}
            style={chosen && styles.chosen}
          >
            <View style={styles.tick}>
              <Icon
                name={chosen ? 'checkbox' : 'square-outline'}
                size={18}
                color={chosen ? 'emberLight' : 'muted'}
              />
            </View>
          </EquipmentTile>
        );
      })}
    </EquipmentGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: space.xs, paddingVertical: space.sm },
  name: { fontSize: 13, lineHeight: 17 },
  chosen: { borderColor: colors.ember, backgroundColor: colors.emberDeep },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
});
