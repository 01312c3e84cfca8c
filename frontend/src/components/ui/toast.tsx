import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { space } from '@/theme';
import { Notice, type NoticeKind } from './Notice';

export function toast(message: string, kind: NoticeKind = 'info'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { kind },
    visibilityTime: kind === 'fault' ? 6000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Waits for a local write and tells the athlete when it fails. Resolves to whether it was saved. */
export async function reportSave(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    toast(t('saveFailed'), 'fault');
    return false;
  }
}

const config: ToastConfig = {
  notice: ({ text1 = '', props, isVisible }) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice testID="toast" message={text1} kind={props.kind} />
      </View>
    ),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="notice" topOffset={top + 60} />;
}

const styles = StyleSheet.create({ toast: { width: '100%', paddingHorizontal: space.lg } });
