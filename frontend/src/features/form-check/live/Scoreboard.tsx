import { modeOf } from '@ows/core/exercises/ids';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { clockDigits, HugeNumber } from '../HugeNumber';
import { ScoreRing } from '../ScoreRing';
import type { SetPlan } from '../types';
import type { Session } from './session';

interface Props extends Pick<SetPlan, 'exerciseId' | 'target'> {
  session: Session;
  /** During setup the picture matters more. */
  compact: boolean;
}

export function Scoreboard({ session, exerciseId, target, compact }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const amount = useStore(session.readout, (readout) => readout.amount);
  const score = useStore(session.readout, (readout) => readout.formScore);
  const isHold = modeOf(exerciseId) === 'hold';
  const digitsOf = isHold ? clockDigits : String;
  const unit = isHold ? t('secondsUnit') : t('repsUnit', { count: amount });
  const Side = compact ? Row : Column;
  return (
    <Row grow style={styles.board}>
      <HugeNumber
        testID={isHold ? 'hold-timer' : 'rep-count'}
        digits={digitsOf(amount)}
        color={target && amount >= target ? 'good' : 'text'}
      />
      <Side gap={compact ? 'xl' : 'xs'} style={styles.side}>
        <Text variant="title" color="textSoft" maxFontSizeMultiplier={1} style={styles.unit}>
          {target ? t('ofTarget', { target: digitsOf(target) }) : unit}
        </Text>
        <ScoreRing testID="form-score" score={score} size={compact ? 68 : 112} />
      </Side>
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.lg },
  side: { alignItems: 'center' },
  unit: { textTransform: 'uppercase' },
});
