import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirm } from './confirm';

/** Resolves to whether unsaved input may go. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    destructive: true,
  });
}

/** Asks before unsaved input is left behind. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
