import { addTip, listTips, MAX_TIP_LENGTH, tipDraftSchema } from '@ows/core/contract/api/tips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { refresh } from '@/api/queries';
import { useApiForm } from '@/api/useApiForm';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { newId } from '@/data/ids';
import { ONE_WRAPPED_LINE } from '../words';

export function TipSheet({ stationId, onClose }: { stationId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  // One id for every try, so that a retry after a lost reply corrects the tip and adds no second one.
  const [id] = useState(newId);
  const { control, submit, busy, dirty, failure } = useApiForm(
    tipDraftSchema,
    { text: '' },
    async ({ text }) => {
      await api(addTip, { params: { id: stationId }, body: { id, text } }).finally(
        () => void refresh(listTips),
      );
      onClose();
    },
  );

  async function leave(): Promise<void> {
    const question = {
      title: t('tips.discard'),
      message: t('tips.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      destructive: true,
    };
    if (!dirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      testID="tip-sheet"
      title={t('tips.add')}
      onClose={() => void leave()}
      footer={<Button testID="send-tip" label={t('tips.send')} busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="text"
        testID="tip-text"
        label={t('tips.label')}
        placeholder={t('tips.placeholder')}
        hint={t('tips.terms', { length: MAX_TIP_LENGTH })}
        autoFocus
        {...ONE_WRAPPED_LINE}
      />
      {failure && <Notice testID="tip-problem" kind="fault" message={failure} />}
    </Sheet>
  );
}
