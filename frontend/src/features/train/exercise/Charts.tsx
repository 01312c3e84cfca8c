import { FAULT_IDS, type FaultId } from '@ows/core/coach/faults';
import type { Movement } from '@ows/core/exercises/catalogue';
import { modeOf } from '@ows/core/exercises/ids';
import { startOfWeeks, wallClockOf } from '@ows/core/progress/days';
import { type MovementWeek, weeklyForm } from '@ows/core/progress/movementWeeks';
import type { SetSummary, WorkoutSummary } from '@ows/core/progress/summary';
import { sum } from '@ows/core/progress/totals';
import { asUnweighted, strongestOf } from '@ows/core/workouts/progression';
import { amountOf } from '@ows/core/workouts/records';
import { inUnits } from '@ows/core/workouts/weights';
import dayjs from 'dayjs';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ChartPoint } from '@/components/ui/TrendBars';
import { TrendChart } from '@/components/ui/TrendChart';
import { movementWorkouts } from '@/data/history/queries';
import { useHistory } from '@/data/history/useHistory';
import { useSettings } from '@/data/settings';
import { faultWords } from '@/features/form-check/words';

const CHARTED_WORKOUTS = 7;
const CHARTED_WEEKS = 7;
const PERCENT = 100;

const dayLabel = (day: string): string => dayjs(day).format('D MMM');

function Chart({
  note,
  children,
  ...chart
}: ComponentProps<typeof TrendChart> & { note?: string; children?: ReactNode }): ReactElement {
  return (
    <Section title={chart.label}>
      {children}
      <Card>
        <TrendChart {...chart} />
      </Card>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Section>
  );
}

/** The best set of each workout. With weight, reps alone would show a gain as a collapse. */
export function StrengthCharts({
  movement,
  workouts,
}: {
  movement: Movement;
  workouts: readonly WorkoutSummary[];
}): ReactElement {
  const { t } = useTranslation('train');
  const units = useSettings((settings) => settings.units);
  const mode = modeOf(movement.exerciseId);
  const bests = workouts
    .slice(0, CHARTED_WORKOUTS)
    .reverse()
    .map((workout) => ({ label: dayLabel(wallClockOf(workout)), set: strongestOf(workout.sets)! }));
  const pointsOf = (value: (set: SetSummary) => number): ChartPoint[] =>
    bests.map(({ label, set }) => ({ label, value: value(set) }));
  const [added, helped] = [
    bests.some(({ set }) => set.weightKg > 0),
    bests.some(({ set }) => set.weightKg < 0),
  ];
  const load = (way: 1 | -1): ChartPoint[] =>
    pointsOf(({ weightKg }) => Math.max(0, way * inUnits(weightKg, units)));
  return (
    <>
      {(added || helped) && (
        <Chart
          testID="strength-chart"
          label={t('progress.strength')}
          note={t(`progress.strengthNote.${mode}`)}
          points={pointsOf(asUnweighted)}
        />
      )}
      {added && <Chart testID="load-chart" label={t(`progress.load.${units}`)} points={load(1)} />}
      {helped && <Chart testID="help-chart" label={t(`progress.help.${units}`)} points={load(-1)} />}
      <Chart testID="progress-chart" label={t(`progress.chart.${mode}`)} points={pointsOf(amountOf)} />
    </>
  );
}

/** The form score and each fault, week by week. Nothing where the camera saw no set. */
export function FormCharts({ movement }: { movement: Movement }): ReactElement | null {
  const { t } = useTranslation('train');
  const [now] = useState(() => new Date().toISOString());
  const [chosen, setChosen] = useState<string>();
  const { data: workouts = [] } = useHistory(movementWorkouts, movement, {
    from: startOfWeeks(now, CHARTED_WEEKS),
  });
  const weeks = weeklyForm(workouts, now, CHARTED_WEEKS);
  if (weeks.every(({ formScore }) => formScore === null)) return null;

  const pointsOf = (value: (week: MovementWeek) => number): ChartPoint[] =>
    weeks.map((week) => ({
      label: dayLabel(week.monday),
      value: week.formScore === null ? null : value(week),
    }));
  const overall = (fault: FaultId): number => sum(weeks, ({ faultShares }) => faultShares[fault] ?? 0);
  const faults = FAULT_IDS.filter((fault) => overall(fault) > 0).sort((a, b) => overall(b) - overall(a));
  const shown = faults.find((fault) => fault === chosen) ?? faults[0];
  return (
    <>
      <Chart
        testID="form-chart"
        label={t('progress.form')}
        max={PERCENT}
        points={pointsOf(({ formScore }) => formScore ?? 0)}
        note={shown ? undefined : t('progress.noFaults')}
      />
      {shown && (
        <Chart
          testID="fault-chart"
          label={t(`progress.faults.${modeOf(movement.exerciseId)}`)}
          points={pointsOf(({ faultShares }) => Math.round(PERCENT * (faultShares[shown] ?? 0)))}
        >
          <ChipRow>
            {faults.map((fault) => (
              <Chip
                key={fault}
                testID={`fault-${fault}`}
                role="radio"
                label={faultWords(fault, 'name', movement.exerciseId)}
                selected={fault === shown}
                onPress={() => setChosen(fault)}
              />
            ))}
          </ChipRow>
        </Chart>
      )}
    </>
  );
}
