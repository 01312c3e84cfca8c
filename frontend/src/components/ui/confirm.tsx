import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Alert } from 'react-native';
import type { Question } from './question';

/** Phones use the system dialog, which can also open over a sheet. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: Question): Promise<boolean> {
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('cancel'), style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}

export function ConfirmHost(): ReactElement | null {
  return null;
}
