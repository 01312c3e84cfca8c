import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { DASH, formatDuration, formatMoment } from '@/data/format';
import type { SavedAttempt } from '@/data/races';
import { addressKey, useSyncStatus } from '@/sync/status';

const [FIRST_ROWS, MORE_ROWS] = [5, 20];

export function ResultRows({ results }: { results: readonly SavedAttempt[] }): ReactElement {
  const { t } = useTranslation('races');
  const [shown, setShown] = useState(FIRST_ROWS);
  const refused = useSyncStatus((status) => status.refused);
  return (
    <>
      <RowGroup>
        {results.slice(0, shown).map(({ id, runTitle, startedAt, state, submitted, totalMs }) => (
          <ListRow
            key={id}
            testID={`result-${id}`}
            title={runTitle}
            detail={[
              formatMoment(startedAt),
              state === 'aborted' && t('state.aborted'),
              refused.has(addressKey('attempts', id)) ? t('deviceOnly') : submitted && t('ranked'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Text variant="heading">{totalMs === null ? DASH : formatDuration(totalMs)}</Text>}
            onPress={() => router.push(`/result/${id}`)}
          />
        ))}
      </RowGroup>
      {results.length > shown && (
        <Button
          testID="more-results"
          kind="quiet"
          label={t('showMore')}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
