import type { ExerciseSet } from '@ows/core/contract/workout';
import { findingsOf } from '@ows/core/review/findings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { faultWords } from '../words';
import { exerciseName } from '@/data/exerciseNames';
import { colors } from '@/theme';

/** The one thing to work on. Nothing for sets that no camera judged. */
export function Focus({ sets }: { sets: readonly ExerciseSet[] }): ReactElement | null {
  const { t } = useTranslation('summary');
  const [first] = findingsOf(sets);
  if (!first) {
    if (sets.every(({ formScore }) => formScore === null)) return null;
    return (
      <Card testID="focus">
        <Row>
          <Icon name="checkmark-circle" color="good" />
          <Text variant="heading">{t('focus.cleanTitle')}</Text>
        </Row>
        <Text color="textSoft">{t('focus.clean')}</Text>
      </Card>
    );
  }
  const { fault, exerciseId } = first;
  const cue = faultWords(fault, 'cue', exerciseId);
  return (
    <Card testID="focus" style={styles.focus}>
      <Text variant="label" color="emberLight">
        {t('focus.title')}
      </Text>
      <Text variant="heading">{sets.length > 1 ? `${exerciseName(exerciseId)}: ${cue}` : cue}</Text>
      <Text color="textSoft">{faultWords(fault, 'tip', exerciseId)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ focus: { borderColor: colors.ember } });
