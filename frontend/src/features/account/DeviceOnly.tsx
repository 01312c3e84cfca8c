import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatMoment } from '@/data/format';
import { attempts } from '@/data/races';
import { useRecords } from '@/data/useRecords';
import { addressKey, useSyncStatus } from '@/sync/status';

/** What was meant for the account and is not in it, with the reason. */
export function DeviceOnly(): ReactElement | null {
  const { t } = useTranslation('account');
  const refused = useSyncStatus((status) => status.refused);
  const { records } = useRecords(attempts);
  if (refused.size === 0) return null;

  const reasonOf = ({ code, message }: { code: string; message: string }): string =>
    message || t(code === 'damaged' ? 'backup.damaged' : 'backup.tooLarge');
  const results = records.flatMap((result) => {
    const refusal = refused.get(addressKey('attempts', result.id));
    return refusal ? { ...result, reason: reasonOf(refusal) } : [];
  });
  const others = [...refused]
    .filter(([key]) => !key.startsWith(addressKey('attempts', '')))
    .map(([, refusal]) => refusal);
  return (
    <Section title={t('backup.deviceOnly')}>
      {others[0] && (
        <Notice
          testID="backup-refused"
          kind="caution"
          message={t('backup.refused', { count: others.length, reason: reasonOf(others[0]) })}
        />
      )}
      {results.length > 0 && (
        <RowGroup>
          {results.map(({ id, runTitle, startedAt, reason }) => (
            <ListRow
              key={id}
              testID={`device-only-${id}`}
              icon="stopwatch"
              title={runTitle}
              detail={`${formatMoment(startedAt)} · ${reason}`}
              onPress={() => router.push(`/result/${id}`)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
