import type { ExerciseSet } from '@ows/core/contract/workout';
import { modeOf } from '@ows/core/exercises/ids';
import { hasHabit } from '@ows/core/review/findings';
import { amountOf } from '@ows/core/workouts/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/data/settings';
import { clockDigits } from '../HugeNumber';
import { ScoreRing } from '../ScoreRing';
import { setTitle } from '../words';

export function SetHero({ set, caption }: { set: ExerciseSet; caption: string }): ReactElement {
  const { t } = useTranslation(['summary', 'formCheck']);
  const units = useSettings((settings) => settings.units);
  const amount = amountOf(set);
  const isHold = modeOf(set.exerciseId) === 'hold';
  const digits = isHold ? clockDigits(amount) : String(amount);
  const uncounted = set.repLog.filter(({ counted }) => !counted).length;
  return (
    <Card>
      <Text variant="label" color="muted">
        {caption}
      </Text>
      <Row>
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={2}>
            {setTitle(set, units)}
          </Text>
          <Row style={styles.amount}>
            <Text
              testID="summary-amount"
              variant="numeral"
              allowFontScaling={false}
              style={[styles.digits, digits.length > 3 && styles.long]}
            >
              {digits}
            </Text>
            <Text variant="heading" color="muted" style={styles.unit}>
              {isHold
                ? t(digits.includes(':') ? 'formCheck:minutesUnit' : 'formCheck:secondsUnit')
                : t('formCheck:repsUnit', { count: amount })}
            </Text>
          </Row>
        </View>
        <ScoreRing testID="summary-score" score={set.formScore} flawed={hasHabit(set)} size={112} />
      </Row>
      {set.manual ? (
        <Row>
          <Tag testID="manual-tag" icon="create" label={t('manual')} />
        </Row>
      ) : uncounted > 0 ? (
        <Row>
          <Tag
            testID="uncounted"
            icon="close-circle"
            color="faultText"
            label={t('uncounted', { count: uncounted })}
          />
        </Row>
      ) : amount === 0 ? (
        <Text variant="small" color="textSoft">
          {t('nothingCounted')}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  amount: { alignItems: 'baseline', flexWrap: 'wrap' },
  digits: { fontSize: 96, lineHeight: 96 },
  long: { fontSize: 60, lineHeight: 68 },
  unit: { textTransform: 'uppercase' },
});
