import type { FaultId } from '@ows/core/coach/faults';
import { isScored } from '@ows/core/coach/verdict';
import type { RepRecord } from '@ows/core/contract/rep';
import type { ExerciseSet } from '@ows/core/contract/workout';
import type { Take } from '@ows/core/review/take';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/theme';
import { faultWords, missWords } from '../words';
import { gapWords } from './words';

interface HeadedProps {
  icon: IconName;
  color: ColorName;
  title: string;
  /** Shown above the title. */
  choices?: ReactNode;
  children?: ReactNode;
}

function Headed({ icon, color, title, choices, children }: HeadedProps): ReactElement {
  return (
    <Card testID="review-verdict">
      {choices}
      <Row>
        <Icon name={icon} color={color} />
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

interface Props {
  set: ExerciseSet;
  /** Absent for a hold. */
  rep?: RepRecord;
  take: Take;
  onChoose: (fault: FaultId) => void;
}

/** What was wrong, on which side and by how much, and one way to fix it. */
export function Verdict({ set, rep, take: { shown, remarks }, onChoose }: Props): ReactElement {
  const { t } = useTranslation(['review', 'summary']);
  const { exerciseId } = set;
  if (rep?.missedFor && !isScored(rep)) {
    return (
      <Headed icon="close-circle" color="faultText" title={missWords(rep.missedFor, 'found', exerciseId)} />
    );
  }
  if (!shown && (set.tooSlow || (!rep && set.formScore === null))) {
    return <Headed icon="eye-off" color="muted" title={t('summary:findings.tooSlow')} />;
  }
  if (!shown) {
    return (
      <Headed icon="checkmark-circle" color="good" title={t('clean.title')}>
        <Text color="textSoft">{t(rep ? 'clean.rep' : 'clean.hold')}</Text>
      </Headed>
    );
  }
  const choices = remarks.length > 1 && (
    <Row wrap role="radiogroup" style={styles.faults}>
      {remarks.map(({ fault }) => (
        <Chip
          key={fault}
          testID={`review-fault-${fault}`}
          role="radio"
          label={faultWords(fault, 'name', exerciseId)}
          selected={fault === shown.fault}
          onPress={() => onChoose(fault)}
        />
      ))}
    </Row>
  );
  return (
    <Headed
      choices={choices}
      icon="warning"
      color="caution"
      title={faultWords(shown.fault, 'found', exerciseId)}
    >
      <Text testID="review-gap" color="textSoft">
        {gapWords(shown)}
      </Text>
      <Text variant="label" color="emberLight" style={styles.fix}>
        {t('fix')}
      </Text>
      <Text>{faultWords(shown.fault, 'tip', exerciseId)}</Text>
    </Headed>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  fix: { marginTop: space.xs },
  faults: { rowGap: 0, marginTop: -space.sm },
});
