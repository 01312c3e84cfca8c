import { MAX_EXPORT_BYTES, type ExportRefusal } from '@ows/core/records/exportFile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { pickTextFile } from '@/platform/pickFile';
import { colors } from '@/theme';
import { planRestore, type RestorePlan } from './restore';
import { RestoreSheet } from './RestoreSheet';

interface JobRowProps {
  testID: string;
  icon: IconName;
  title: string;
  detail: string;
  job: () => Promise<void>;
}

/** A row whose work can take seconds, during which it spins and starts no second job. */
export function JobRow({ job, ...row }: JobRowProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  function start(): void {
    if (isBusy) return;
    setIsBusy(true);
    void job().finally(() => setIsBusy(false));
  }
  return (
    <ListRow
      {...row}
      trailing={isBusy && <ActivityIndicator aria-hidden color={colors.ember} />}
      onPress={start}
    />
  );
}

type Outcome = RestorePlan | ExportRefusal | 'too-large' | 'unreadable' | 'cancelled';

async function pickAndPlan(): Promise<Outcome> {
  const picked = await pickTextFile(MAX_EXPORT_BYTES);
  return typeof picked === 'string' ? picked : planRestore(picked.text);
}

export function RestoreRow(): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const [outcome, setOutcome] = useState<Outcome>('cancelled');
  const close = (): void => setOutcome('cancelled');
  return (
    <>
      <JobRow
        testID="restore-data"
        icon="folder-open"
        title={t('restore.title')}
        detail={t('restore.detail')}
        job={() => pickAndPlan().then(setOutcome, () => setOutcome('unreadable'))}
      />
      {typeof outcome === 'object' && <RestoreSheet plan={outcome} onClose={close} />}
      {typeof outcome === 'string' && outcome !== 'cancelled' && (
        <Sheet
          testID="restore-refusal"
          title={t('restore.refusedTitle')}
          onClose={close}
          footer={
            <Button testID="restore-close" kind="secondary" label={t('common:close')} onPress={close} />
          }
        >
          <Notice
            testID="restore-refused"
            kind="fault"
            message={t(`restore.refused.${outcome}`, { megabytes: MAX_EXPORT_BYTES / 2 ** 20 })}
          />
        </Sheet>
      )}
    </>
  );
}
