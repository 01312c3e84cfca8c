import { zodResolver } from '@hookform/resolvers/zod';
import { postFeedback } from '@ows/core/contract/api/feedback';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/failure';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { shareMessage } from '@/components/ui/shareMessage';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/data/ids';
import { sendFeedback } from '@/features/account/serverData';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const signedIn = useSignedIn();
  const [id] = useState(newId);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(postFeedback.body),
    defaultValues: { id, message: '' },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async ({ message }) => {
    // The text stays, because a share sheet does not say whether it was sent.
    if (!signedIn) return shareMessage(`${t('common:appName')}: ${message}`);
    try {
      await sendFeedback(id, message);
      toast(t('feedback.sent'), 'good');
      allowLeaving();
      goBack();
    } catch (error) {
      setError('message', { message: messageOf(error) });
    }
  });

  return (
    <DetailScreen
      testID="feedback-screen"
      title={t('feedback.title')}
      footer={
        <Button
          testID="send-feedback"
          label={signedIn ? t('feedback.send') : t('common:share')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormField
        testID="feedback-message"
        control={control}
        name="message"
        multiline
        label={t('feedback.label')}
        hint={t(signedIn ? 'feedback.toOperator' : 'feedback.asGuest')}
      />
    </DetailScreen>
  );
}
