import { zodResolver } from '@hookform/resolvers/zod';
import { postFeedback } from '@ows/core/contract/api/feedback';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/failure';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/data/ids';
import { sendFeedback } from '@/features/account/serverData';
import { shareText } from '@/platform/share';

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
    try {
      if (!signedIn) {
        // The text stays, because a share sheet does not say whether it was sent.
        if ((await shareText(`${t('common:appName')}: ${message}`)) === 'copied') toast(t('common:copied'));
        return;
      }
      await sendFeedback(id, message);
      toast(t('feedback.sent'), 'good');
      allowLeaving();
      goBack();
    } catch (error) {
      setError('message', { message: error instanceof ApiError ? error.message : t('common:shareFailed') });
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
