import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '@/theme';
import { Notice, type NoticeKind } from './Notice';

/** Under the title bar, so that Back and the bar's other buttons stay in view. */
const BELOW_TITLE_BAR = TOUCH_TARGET + space.md;

const useShown = create<{ message: string; kind: NoticeKind } | null>(() => null);

export function toast(message: string, kind: NoticeKind = 'info'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { kind },
    onShow: () => useShown.setState({ message, kind }, true),
    onHide: () => useShown.setState(null, true),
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
  return <Toast config={config} type="notice" topOffset={top + BELOW_TITLE_BAR} />;
}

/** A modal is drawn above everything else, so it repeats the toast that it hides. */
export function ToastEcho(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const shown = useShown();
  return (
    shown && (
      <View style={[styles.toast, styles.echo, { top: top + BELOW_TITLE_BAR }]}>
        <Notice testID="toast-echo" {...shown} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: COLUMN_WIDTH, paddingHorizontal: space.sm, pointerEvents: 'none' },
  echo: { position: 'absolute', alignSelf: 'center' },
});
