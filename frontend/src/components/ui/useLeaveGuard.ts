import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './confirm';

/** Asks before unsaved input is left behind. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
