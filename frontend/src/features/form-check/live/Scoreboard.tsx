import { modeOf } from '@ows/core/exercises/ids';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { clockDigits, HugeNumber } from '../HugeNumber';
import { ScoreRing } from '../ScoreRing';
import type { SetPlan } from '../types';
import type { CoachView } from './liveCoach';

interface Props extends Pick<SetPlan, 'exerciseId' | 'target'> {
  coach: CoachView;
  /** During setup the picture matters more. */
  compact: boolean;
}

export function Scoreboard({ coach, exerciseId, target, compact }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const amount = useStore(coach.readout, (readout) => readout.amount);
  const score = useStore(coach.readout, (readout) => readout.formScore);
  const flawed = useStore(coach.readout, (readout) => readout.flawed);
  const isHold = modeOf(exerciseId) === 'hold';
  const digitsOf = isHold ? clockDigits : String;
  const unit = isHold ? t('secondsUnit') : t('repsUnit', { count: target ?? amount });
  const digits = digitsOf(amount);
  const caption = target ? digitsOf(target) : digits;
  // A time with a colon needs no unit.
  const words = [target && t('ofTarget', { target: caption }), !caption.includes(':') && unit];
  return (
    <Row grow style={styles.board}>
      <View style={[styles.count, compact && styles.inLine]}>
        <View style={compact ? styles.small : styles.count}>
          <HugeNumber
            testID={isHold ? 'hold-timer' : 'rep-count'}
            digits={digits}
            color={target && amount >= target ? 'good' : 'text'}
          />
        </View>
        <Text
          variant="title"
          color="textSoft"
          center
          maxFontSizeMultiplier={1}
          style={[styles.unit, !compact && styles.unitBelow]}
        >
          {words.filter(Boolean).join(' ')}
        </Text>
      </View>
      <ScoreRing testID="form-score" score={score} flawed={flawed} size={compact ? 68 : 112} />
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  count: { flex: 1, alignSelf: 'stretch' },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  small: { width: 72, alignSelf: 'stretch' },
  unit: { fontSize: 28, lineHeight: 32, textTransform: 'uppercase' },
  // Nearer to its number than to the button below.
  unitBelow: { marginTop: -space.md, marginBottom: space.sm },
});
