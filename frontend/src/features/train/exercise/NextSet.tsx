import { isSameMovement, type Movement } from '@ows/core/exercises/catalogue';
import { modeOf } from '@ows/core/exercises/ids';
import { easierThan } from '@ows/core/exercises/ladders';
import { saidNotYet, type TrainingLog, workoutsOf } from '@ows/core/workouts/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { reportSave } from '@/components/ui/toast';
import { formatDay } from '@/data/format';
import { useSettings } from '@/data/settings';
import { sayNotYet, takeBackNotYet } from '@/data/trainingLog';
import { space } from '@/theme';
import { choose, forgetChoices } from '../choices';
import { MovementRow } from '../MovementRow';
import { TargetField } from '../TargetField';
import { describePrerequisite, nameOf } from '../words';
import { describeAim, describeSet } from './describeSets';
import type { Plan } from './usePlan';
import { WeightField } from '@/components/WeightField';

interface Props {
  movement: Movement;
  log: TrainingLog;
  plan: Plan;
}

function AdviceLine({ movement, plan }: Omit<Props, 'log'>): ReactElement {
  const { t } = useTranslation('train');
  const units = useSettings((settings) => settings.units);
  const { advice, aim, isChanged } = plan;
  const reason = isChanged && isSameMovement(advice, movement) ? 'own' : advice.reason;
  const words = { name: nameOf(advice), aim: describeAim(advice, aim, units) };
  const needs = advice.missing.map(describePrerequisite).join(', ');
  return (
    <Row gap="md">
      <Icon
        name={['easier', 'notYet', 'prerequisite', 'lighter'].includes(reason) ? 'footsteps' : 'trending-up'}
        color="earnedText"
      />
      <Column gap="xs" style={styles.advice}>
        <Text variant="small" color="textSoft" testID="next-progression">
          {reason === 'first' ? t(`next.first.${modeOf(advice.exerciseId)}`) : t(`next.${reason}`, words)}
        </Text>
        {needs ? (
          <Text variant="small" color="muted" testID="still-needed">
            {t(['heavier', 'more', 'keep'].includes(advice.reason) ? 'next.nextNeeds' : 'ladder.needs', {
              needs,
            })}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function NextSet({ movement, log, plan }: Props): ReactElement {
  const { t } = useTranslation('train');
  const units = useSettings((settings) => settings.units);
  const [lastTime] = workoutsOf(log, movement);
  const isElsewhere = !isSameMovement(plan.movement, movement);
  const isNotYet = saidNotYet(log, movement);

  return (
    <Section title={t('set.title')}>
      <Card style={styles.card}>
        {lastTime && (
          <Column gap="sm" testID="last-time">
            <Text variant="small" color="muted">
              {t('set.lastTime', { day: formatDay(lastTime.startedAt, lastTime.utcOffsetMinutes) })}
            </Text>
            <Row wrap gap="xs">
              {lastTime.sets.map((set) => (
                <Tag key={set.id} label={describeSet(set, units)} color="text" />
              ))}
            </Row>
          </Column>
        )}
        <AdviceLine movement={movement} plan={plan} />
        {isElsewhere ? (
          <>
            <View style={styles.flush}>
              <MovementRow
                testID="next-movement"
                movement={plan.movement}
                detail={describeAim(plan.movement, plan.aim, units)}
              />
            </View>
            <Button
              testID="stay"
              kind="secondary"
              label={isNotYet ? t('next.canNow') : t('next.stay', { name: nameOf(movement) })}
              onPress={() => (isNotYet ? void reportSave(takeBackNotYet(movement)) : plan.stay())}
            />
          </>
        ) : (
          <>
            <TargetField
              movement={movement}
              value={plan.aim.target}
              onChange={(target) => choose(movement, { target })}
            />
            <WeightField
              exerciseId={movement.exerciseId}
              valueKg={plan.aim.weightKg}
              onChange={(weightKg) => choose(movement, { weightKg })}
            />
            {plan.isChanged && (
              <Button
                testID="use-advice"
                kind="quiet"
                label={t('next.useAdvice', { aim: describeAim(movement, plan.advice, units) })}
                onPress={() => forgetChoices(movement)}
              />
            )}
          </>
        )}
      </Card>
      {!isElsewhere && !lastTime && easierThan(movement) && (
        <Button
          testID="not-yet"
          kind="quiet"
          label={t(`next.cannot.${modeOf(movement.exerciseId)}`)}
          onPress={() => void reportSave(sayNotYet(movement))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  advice: { flex: 1 },
  flush: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
