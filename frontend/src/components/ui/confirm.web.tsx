import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Column } from './Layout';
import type { Question } from './question';
import { Sheet } from './Sheet';
import { Text } from './Text';

const useAsked = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({ asked: null });
      resolve(yes);
    };
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Sheet testID="confirm" title={asked.title} onClose={() => asked.answer(false)}>
      <Text color="textSoft">{asked.message}</Text>
      <Column gap="sm">
        <Button
          testID="confirm-yes"
          kind={asked.destructive ? 'danger' : 'main'}
          label={asked.confirmLabel}
          onPress={() => asked.answer(true)}
        />
        <Button
          testID="confirm-no"
          kind="secondary"
          label={asked.cancelLabel ?? t('cancel')}
          onPress={() => asked.answer(false)}
        />
      </Column>
    </Sheet>
  );
}
