import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSideways } from '@/components/ui/useSideways';
import { useConnection } from '@/data/connection';
import { colors, radius, space, TAB_BAR_HEIGHT, TOUCH_TARGET } from '@/theme';

const TABS = [
  { route: 'index', name: 'map', icon: 'map' },
  { route: 'train', name: 'train', icon: 'barbell' },
  { route: 'races', name: 'races', icon: 'stopwatch' },
  { route: 'social', name: 'social', icon: 'people' },
  { route: 'me', name: 'me', icon: 'person' },
] as const;

function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useConnection((connection) => connection.online)) return null;
  return (
    <Row testID="offline-banner" role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="onEmber" />
      <Text variant="smallStrong" color="onEmber" style={styles.bannerText}>
        {t('offline')}
      </Text>
    </Row>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const sideways = useSideways();
  const { t } = useTranslation();
  return (
    <View>
      <OfflineBanner />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ route, name, icon }) => {
          const active = state.routes[state.index]?.name === route;
          const color = active ? 'ember' : 'muted';
          return (
            <Touchable
              key={route}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, sideways && styles.lowTab]}
            >
              <Icon name={icon} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Text>
              <View style={[styles.dot, active && styles.activeDot]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.caution },
  bannerText: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: space.xs,
  },
  lowTab: { height: TOUCH_TARGET, flexDirection: 'row', gap: space.sm, paddingTop: 0 },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
  activeDot: { backgroundColor: colors.ember },
});
