import { SET_LIMITS } from '@ows/core/contract/workout';
import { exerciseOf, isSameMovement, type Movement } from '@ows/core/exercises/catalogue';
import { type Progression, WEIGHT_STEP_KG } from '@ows/core/workouts/progression';
import type { LoggedWorkout } from '@ows/core/workouts/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row, Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDay, KG_PER_POUND } from '@/data/format';
import { useSettings } from '@/data/settings';
import { space } from '@/theme';
import { MovementRow } from '../MovementRow';
import { formatAmount } from '@/data/exerciseNames';
import { StepperField, TargetField } from '../TargetField';
import { nameOf } from '../words';
import { describeSet, signedWeight } from './describeSets';

export interface SetPlan {
  readonly target: number | null;
  readonly weightKg: number;
}

/** Open-ended until there is a set of this movement to build on. */
export function suggestedPlan(movement: Movement, next: Progression): SetPlan {
  return next.reason !== 'first' && isSameMovement(next, movement) ? next : { target: null, weightKg: 0 };
}

const STEP_KG = { metric: WEIGHT_STEP_KG, imperial: 5 * KG_PER_POUND };

interface Props {
  movement: Movement;
  lastTime: LoggedWorkout | undefined;
  /** Null until the history is read. */
  next: Progression | null;
  plan: SetPlan;
  onChange: (plan: SetPlan) => void;
}

export function NextSet({ movement, lastTime, next, plan, onChange }: Props): ReactElement {
  const { t } = useTranslation('train');
  const units = useSettings((settings) => settings.units);
  const { weight } = exerciseOf(movement.exerciseId);
  const stepKg = STEP_KG[units];
  const mostSteps = Math.floor(SET_LIMITS.weightKg / stepKg);
  const advice =
    next &&
    t(`next.${next.reason}`, {
      name: nameOf(next),
      amount: formatAmount(next.exerciseId, next.target),
      weight: signedWeight(next.weightKg, units),
    });

  return (
    <Section title={t('set.title')}>
      <Card style={styles.card}>
        {lastTime && (
          <Column gap="sm" testID="last-time">
            <Text variant="small" color="muted">
              {t('set.lastTime', { day: formatDay(lastTime.startedAt) })}
            </Text>
            <Row wrap gap="xs">
              {lastTime.sets.map((set) => (
                <Tag key={set.id} label={describeSet(set, units)} color="text" />
              ))}
            </Row>
          </Column>
        )}
        {advice && (
          <Row gap="md">
            <Icon name="trending-up" color="earnedText" />
            <Text variant="small" color="textSoft" testID="next-progression" style={styles.advice}>
              {advice}
            </Text>
          </Row>
        )}
        <TargetField
          movement={movement}
          value={plan.target}
          onChange={(target) => onChange({ ...plan, target })}
        />
        {weight && (
          <StepperField
            testID="weight"
            label={t('set.weight')}
            hint={t(`set.weightHint.${weight}`)}
            value={Math.round(plan.weightKg / stepKg)}
            onChange={(steps) => onChange({ ...plan, weightKg: Number((steps * stepKg).toFixed(2)) })}
            min={weight === 'added' ? 0 : -mostSteps}
            max={mostSteps}
            format={() => signedWeight(plan.weightKg, units)}
          />
        )}
      </Card>
      {next && !isSameMovement(next, movement) && (
        <RowGroup>
          <MovementRow
            testID="next-movement"
            movement={next}
            detail={formatAmount(next.exerciseId, next.target)}
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg }, advice: { flex: 1 } });
