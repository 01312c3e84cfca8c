import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { canOpenLocationSettings, openLocationSettings, type LocationAccess } from '@/platform/location';
import { space, TOUCH_TARGET } from '@/theme';

export function LocationHint({ access, onAsk }: { access: LocationAccess; onAsk: () => void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const toSettings = access === 'blocked' && canOpenLocationSettings;
  return (
    <TouchableCard
      testID="location-hint"
      onPress={toSettings ? () => void openLocationSettings() : onAsk}
      style={styles.hint}
    >
      <Icon name="location" size={20} color="info" />
      <Text variant="small" color="textSoft" style={styles.grow}>
        {t(access === 'blocked' && !toSettings ? 'location.blockedInBrowser' : 'location.hint')}
      </Text>
      <Text variant="smallStrong" color="emberLight">
        {t(toSettings ? 'common:openSettings' : 'location.allow')}
      </Text>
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
    <Card testID="empty-area" style={styles.empty}>
      <Text variant="strong">{t(isFiltered ? 'empty.filtered' : 'empty.title')}</Text>
      {nearest && (
        <Button
          testID="show-nearest"
          kind="secondary"
          icon="navigate"
          label={t('empty.nearest', { distance: nearest })}
          onPress={onNearest}
        />
      )}
      {isFiltered ? (
        <Button
          testID="clear-filter"
          kind="secondary"
          icon="close"
          label={t('filter.clear')}
          onPress={onClearFilter}
        />
      ) : (
        <Button testID="add-here" kind="secondary" icon="add" label={t('empty.add')} onPress={onAdd} />
      )}
      {onSamplePark && !isFiltered && (
        <Button
          testID="sample-park-here"
          kind="secondary"
          icon="flask"
          label={t('empty.samplePark')}
          onPress={onSamplePark}
        />
      )}
    </Card>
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
  empty: { gap: space.sm, padding: space.md },
});
