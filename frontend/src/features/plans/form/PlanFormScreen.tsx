import { LEVELS } from '@ows/core/contract/settings';
import { factsOf } from '@ows/core/exercises/catalogue';
import { lackingFor } from '@ows/core/plans/goals';
import { continues, type Plan, type PlanChoices, USUAL_WEEKDAYS, weekdaysSchema } from '@ows/core/plans/plan';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useSettings } from '@/data/settings';
import { savePlan } from '@/sync/planUploads';
import { usePlan } from '../usePlan';
import { DaysChoice } from './DaysChoice';
import { GoalChoice } from './GoalChoice';
import { PlaceChoice } from './PlaceChoice';

function PlanForm({ plan }: { plan: Plan | null }): ReactElement {
  const { t } = useTranslation(['plans', 'common', 'exercises', 'equipment']);
  const level = useSettings((settings) => settings.level);
  const [start] = useState<Plan | null>(plan);
  const [changes, setChanges] = useState<Partial<PlanChoices>>({});
  const [isSaving, setIsSaving] = useState(false);
  const markSaved = useLeaveGuard(Object.keys(changes).length > 0);
  const change = (more: Partial<PlanChoices>): void => setChanges({ ...changes, ...more });
  const choices: PlanChoices = {
    ...{
      goal: 'strength',
      level,
      weekdays: [...USUAL_WEEKDAYS[1]],
      stationId: null,
      equipment: ['horizontal_bar'],
    },
    ...plan,
    ...changes,
  };
  const lacking = lackingFor(choices.goal, choices.equipment);
  const problem = lacking
    ? t('form.lacking', {
        pieces: factsOf(lacking)
          .needs?.map((piece) => t(`equipment:${piece}`))
          .join(', '),
      })
    : !weekdaysSchema.safeParse(choices.weekdays).success && t('form.daysError');

  async function save(): Promise<void> {
    const question = {
      title: t('form.restart.title'),
      message: t('form.restart.message'),
      confirmLabel: t('form.restart.confirm'),
    };
    if (plan && !continues(plan, choices) && !(await confirm(question))) return;
    setIsSaving(true);
    if (!(await reportSave(savePlan(plan, choices)))) return setIsSaving(false);
    markSaved();
    router.dismissTo('/train');
  }

  const footer = (
    <>
      {problem && <Notice testID="plan-problem" kind="caution" message={problem} />}
      <Button
        testID="save-plan"
        label={t(start ? 'common:save' : 'form.create')}
        busy={isSaving}
        disabled={Boolean(problem)}
        onPress={save}
      />
    </>
  );
  return (
    <DetailScreen testID="plan-form" title={t(start ? 'change' : 'invite.title')} footer={footer}>
      <Section title={t('form.goal')}>
        <GoalChoice value={choices.goal} onChange={(goal) => change({ goal })} />
      </Section>
      <Section title={t('form.days')}>
        <DaysChoice choices={choices} onChange={(weekdays) => change({ weekdays })} />
      </Section>
      <Section title={t('form.equipment')}>
        <PlaceChoice stationId={choices.stationId} equipment={choices.equipment} onChange={change} />
      </Section>
      <Section title={t('form.level')}>
        <Segmented
          testID="plan-level"
          options={LEVELS.map((value) => ({ value, label: t(`exercises:level.${value}`) }))}
          value={choices.level}
          onChange={(chosen) => change({ level: chosen })}
        />
        <Text variant="small" color="muted">
          {t('form.levelHint')}
        </Text>
      </Section>
    </DetailScreen>
  );
}

export function PlanFormScreen(): ReactElement {
  const { t } = useTranslation('plans');
  const { status, record, reload } = usePlan();
  if (status === 'ready') return <PlanForm plan={record} />;
  return (
    <DetailScreen testID="plan-form" title={t('title')}>
      {status === 'failed' ? <Failed message={t('unreadable')} onRetry={reload} /> : <Loading />}
    </DetailScreen>
  );
}
