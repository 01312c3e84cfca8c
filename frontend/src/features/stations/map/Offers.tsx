import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ActionTile, ActionTiles } from '../ActionTiles';
import { canOpenLocationSettings, openLocationSettings, type LocationAccess } from '@/platform/location';
import { needsHttps } from '@/platform/needsHttps';
import { space, TOUCH_TARGET } from '@/theme';

export function LocationHint({ access, onAsk }: { access: LocationAccess; onAsk: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const toSettings = access === 'blocked' && canOpenLocationSettings;
  return (
    <TouchableCard
      testID="location-hint"
      onPress={toSettings ? () => void openLocationSettings() : onAsk}
      style={styles.hint}
    >
      <Icon name="location" size={20} color="info" />
      <Text variant="small" color="textSoft" style={styles.grow}>
        {t(needsHttps ? 'location.needsHttps' : 'location.hint')}
      </Text>
      {!needsHttps && (
        <Text variant="smallStrong" color="emberLight">
          {t(toSettings ? 'location.settings' : 'location.allow')}
        </Text>
      )}
    </TouchableCard>
  );
}

interface EmptyAreaProps {
  isFiltered: boolean;
  /** How far the nearest station is, when there is one. */
  nearest: string | null;
  onNearest: () => void;
  onAdd: () => void;
  onClearFilter: () => void;
  /** Given while the app has the sample park. */
  onSamplePark?: () => void;
}

export function EmptyArea({
  isFiltered,
  nearest,
  onNearest,
  onAdd,
  onClearFilter,
  onSamplePark,
}: EmptyAreaProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Column testID="empty-area" gap="sm">
      <Text variant="strong">{t(isFiltered ? 'empty.filtered' : 'empty.title')}</Text>
      <ActionTiles>
        {nearest && (
          <ActionTile
            testID="show-nearest"
            icon="navigate"
            label={t('empty.nearest', { distance: nearest })}
            onPress={onNearest}
          />
        )}
        {isFiltered ? (
          <ActionTile testID="clear-filter" icon="close" label={t('filter.clear')} onPress={onClearFilter} />
        ) : (
          <ActionTile testID="add-here" icon="add-circle" label={t('empty.add')} onPress={onAdd} />
        )}
        {onSamplePark && !isFiltered && (
          <ActionTile
            testID="sample-park-here"
            icon="flask"
            label={t('empty.samplePark')}
            onPress={onSamplePark}
          />
        )}
      </ActionTiles>
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  grow: { flex: 1 },
});
