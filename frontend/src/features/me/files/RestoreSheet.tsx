import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { formatMoment } from '@/data/format';
import { countMissing, restore, type RestorePlan } from './restore';

const figure = (count: number): string => count.toLocaleString('en');

/** Shows what a file holds, and adds it when the athlete says so. */
export function RestoreSheet({ plan, onClose }: { plan: RestorePlan; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const hasNews = countMissing(plan) > 0;

  async function start(): Promise<void> {
    setProgress(0);
    setHasFailed(false);
    try {
      await restore(plan, setProgress);
      toast(t('restore.done'), 'good');
      onClose();
    } catch {
      setHasFailed(true);
      setProgress(null);
    }
  }

  const footer = hasNews ? (
    <>
      {hasFailed && <Notice testID="restore-failed" kind="fault" message={t('restore.failed')} />}
      {progress !== null && <ProgressBar label={t('restore.title')} progress={progress} />}
      <Button
        testID="restore-confirm"
        label={t('restore.confirm')}
        busy={progress !== null}
        onPress={start}
      />
    </>
  ) : (
    <Button testID="restore-close" kind="secondary" label={t('common:close')} onPress={onClose} />
  );
  return (
    <Sheet
      testID="restore-sheet"
      title={t('restore.title')}
      onClose={() => progress === null && onClose()}
      footer={footer}
    >
      <Text color="textSoft">{t(hasNews ? 'restore.adds' : 'restore.nothingNew')}</Text>
      <RowGroup>
        <ListRow
          testID="restore-date"
          title={t('restore.exported')}
          trailing={<Text color="textSoft">{formatMoment(plan.exportedAt)}</Text>}
        />
        {plan.kinds.map(({ kind: { label }, missing, alreadyHere }) => (
          <ListRow
            key={label}
            testID={`restore-${label}`}
            title={t(`restore.kinds.${label}`)}
            detail={alreadyHere > 0 ? t('restore.alreadyHere', { amount: figure(alreadyHere) }) : undefined}
            trailing={
              <Text variant="heading" color={missing.size > 0 ? 'text' : 'muted'}>
                {t('restore.new', { amount: figure(missing.size) })}
              </Text>
            }
          />
        ))}
        {hasNews && plan.choices && <ListRow testID="restore-choices" title={t('restore.choices')} />}
      </RowGroup>
      {plan.newer > 0 && (
        <Notice testID="restore-newer" message={t('restore.newer', { count: plan.newer })} />
      )}
      {plan.ofNewerKinds > 0 && (
        <Notice kind="caution" message={t('restore.ofNewerKinds', { count: plan.ofNewerKinds })} />
      )}
      {plan.damaged > 0 && (
        <Notice
          testID="restore-damaged"
          kind="caution"
          message={t('restore.damaged', { count: plan.damaged })}
        />
      )}
    </Sheet>
  );
}
