import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { reportFailure } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { toast } from '@/components/ui/toast';

interface Answer {
  testID: string;
  icon?: IconName;
  label: string;
  /** The toast once it has been taken. */
  done: string;
  send: () => Promise<unknown>;
}

/** Buttons side by side, of which one at a time can be on its way. */
export function Answers({ answers }: { answers: readonly Answer[] }): ReactElement {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ send }: Answer) => send(),
    onSuccess: (_, { done }) => toast(done, 'good'),
    onError: reportFailure,
  });
  return (
    <Row style={styles.row}>
      {answers.map((answer) => (
        <Button
          key={answer.testID}
          testID={answer.testID}
          kind="secondary"
          icon={answer.icon}
          label={answer.label}
          busy={isPending && variables.testID === answer.testID}
          disabled={isPending}
          onPress={() => mutate(answer)}
          style={styles.answer}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, answer: { flex: 1 } });
