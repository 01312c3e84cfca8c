import type { Plan } from '@ows/core/plans/plan';
import { isRested } from '@ows/core/plans/week';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { reportSave } from '@/components/ui/toast';
import { endPlan } from '@/data/plans';
import { GoalHeading } from './GoalHeading';
import { NextWorkout } from './NextWorkout';
import { type Place, placeAt, usePlace } from './place';
import { PlaceSheet } from './PlaceSheet';
import { startNext } from './start';
import { type PlanState, usePlan, usePlanState } from './usePlan';
import { WaySection } from './WaySection';
import { weekdayName, whenIs, workoutName } from './words';
import { StartButton } from './WorkoutBrief';

/** Today's workout, or a later one of this week brought forward. A day holds one. */
function Start({ state, place }: { state: PlanState; place: Place }): ReactElement {
  const { t } = useTranslation('plans');
  const { standing, next, today } = state;
  if (next.day === today) return <StartButton state={state} place={place} />;

  async function startEarly(): Promise<void> {
    const question = {
      title: t('tired.title'),
      message: t('tired.message'),
      confirmLabel: t('tired.confirm'),
    };
    if (isRested(standing, next, today) || (await confirm(question))) startNext(state, place);
  }
  return (
    <Button
      testID="start-plan-early"
      kind="secondary"
      icon="play"
      label={t('startEarly')}
      onPress={startEarly}
    />
  );
}

function Settings({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('plans');
  async function end(): Promise<void> {
    const question = { title: t('end.title'), message: t('end.message'), confirmLabel: t('end.action') };
    if ((await confirm({ ...question, destructive: true })) && (await reportSave(endPlan()))) goBack();
  }
  return (
    <RowGroup>
      <ListRow
        testID="change-plan"
        icon="create"
        title={t('change')}
        detail={plan.weekdays.map((weekday) => weekdayName(weekday, 'ddd')).join(', ')}
        onPress={() => router.navigate('/plan/edit')}
      />
      <ListRow
        testID="end-plan"
        icon="close-circle"
        color="faultText"
        title={t('end.action')}
        onPress={end}
      />
    </RowGroup>
  );
}

function PlanPage({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('plans');
  const { status, data: state, reload } = usePlanState(plan);
  const usual = usePlace(plan);
  const [elsewhere, setElsewhere] = useState<Place | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  if (!state) return <Waiting status={status} reload={reload} />;

  const { days, next, today } = state;
  const place = elsewhere ?? usual;
  const canStart = days.some(({ slot }) => slot) && !days.some(({ day, done }) => day === today && done);
  const when = next.day === today ? t('today') : t('nextOn', { day: whenIs(next.day, today) });
  function pick(chosen: Place | null): void {
    setElsewhere(chosen);
    setIsPicking(false);
  }

  return (
    <DetailScreen
      testID="plan-screen"
      title={t('title')}
      footer={canStart && <Start state={state} place={place} />}
    >
      <GoalHeading {...state} />
      <Section title={`${when}: ${workoutName(next)}`}>
        <NextWorkout state={state} place={place} />
        <RowGroup>
          <ListRow
            testID="plan-place"
            icon="location"
            title={place.station?.name ?? t(elsewhere ? 'place.nothing' : 'place.usual')}
            detail={t('place.today')}
            onPress={() => setIsPicking(true)}
          />
        </RowGroup>
      </Section>
      <WaySection {...state} />
      <Settings plan={plan} />
      {isPicking && (
        <PlaceSheet onPick={(station) => pick(placeAt(plan, station))} onClose={() => setIsPicking(false)}>
          <RowGroup>
            <ListRow testID="place-usual" icon="home" title={t('place.usual')} onPress={() => pick(null)} />
            <ListRow
              testID="place-nothing"
              icon="body"
              title={t('place.nothing')}
              onPress={() => pick({ station: null, equipment: [] })}
            />
          </RowGroup>
        </PlaceSheet>
      )}
    </DetailScreen>
  );
}

function Waiting({
  status,
  reload,
}: {
  status: 'loading' | 'failed' | 'ready';
  reload: () => void;
}): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <DetailScreen testID="plan-screen" title={t('title')}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed message={t('unreadable')} onRetry={reload} />}
      {status === 'ready' && (
        <Empty icon="flag" title={t('none')} message={t('invite.detail')}>
          <Button
            testID="make-plan"
            label={t('invite.title')}
            onPress={() => router.navigate('/plan/edit')}
          />
        </Empty>
      )}
    </DetailScreen>
  );
}

export function PlanScreen(): ReactElement {
  const { status, record: plan, reload } = usePlan();
  return plan ? <PlanPage plan={plan} /> : <Waiting status={status} reload={reload} />;
}
