import type { HoldSpan } from '@ows/core/contract/rep';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { formatDuration } from '@/data/format';
import { HOLD_COLORS, Timeline, verdictOf } from '../review/Timeline';
import { Legend } from './Legend';

export function HoldChart({
  spans,
  onOpen,
}: {
  spans: readonly HoldSpan[];
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation('summary');
  const entries = [...new Set(spans.map(verdictOf))].map((verdict) => {
    const ms = spans.reduce(
      (sum, span) => sum + (verdictOf(span) === verdict ? span.toMs - span.fromMs : 0),
      0,
    );
    return [`${t(`hold.${verdict}`)} ${formatDuration(ms)}`, HOLD_COLORS[verdict]] as const;
  });
  return (
    <Card testID="hold-timeline">
      <Timeline fromMs={spans[0]?.fromMs ?? 0} toMs={spans.at(-1)?.toMs ?? 0} spans={spans} height={28} />
      <Legend entries={entries} />
      <Button testID="watch-hold" kind="secondary" icon="play" label={t('hold.watch')} onPress={onOpen} />
    </Card>
  );
}
