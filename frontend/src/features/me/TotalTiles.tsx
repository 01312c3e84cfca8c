import type { Totals } from '@ows/core/progress/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/ui/Layout';
import { Tile } from '@/components/ui/Tile';
import { useCountUp } from '@/components/ui/useCountUp';
import { DASH, formatDistance, formatDuration } from '@/data/format';
import { useSettings } from '@/data/settings';

export function TotalTiles({
  workouts,
  reps,
  formScore,
  distanceM,
  activeMs,
  holdSeconds,
}: Totals): ReactElement {
  const { t } = useTranslation('me');
  const units = useSettings((settings) => settings.units);
  const share = useCountUp();
  const whole = (value: number | null): string =>
    value === null ? DASH : Math.round(value * share).toLocaleString('en');
  return (
    <Grid>
      <Tile
        testID="total-workouts"
        icon="checkmark-done"
        value={whole(workouts)}
        label={t('stats.workouts', { count: workouts })}
      />
      <Tile testID="total-reps" icon="barbell" value={whole(reps)} label={t('stats.reps', { count: reps })} />
      <Tile testID="total-form" icon="body" value={whole(formScore)} label={t('stats.form')} />
      <Tile
        testID="total-distance"
        icon="walk"
        value={formatDistance(distanceM * share, units)}
        label={t('stats.distance')}
      />
      <Tile
        testID="total-time"
        icon="time"
        value={formatDuration(activeMs * share)}
        label={t('stats.time')}
      />
      <Tile
        testID="total-held"
        icon="hourglass"
        value={formatDuration(holdSeconds * 1000 * share)}
        label={t('stats.held')}
      />
    </Grid>
  );
}
