import { FACT_IDS, type FactId, type StationChanges } from '@ows/core/contract/stationChanges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row, Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/theme';
import { ONE_WRAPPED_LINE } from '../words';
import { answerWords, CHOICE_FACTS, factLabel } from '../facts';

type Facts = NonNullable<StationChanges['facts']>;

const TEXT_FACTS = ['openingHours', 'park', 'town', 'directions', 'link'] as const;

interface Props {
  value: Facts;
  onChange: (value: Facts) => void;
  errorOf: (id: FactId) => string | undefined;
  startsOpen: boolean;
}

export function FactsFields({ value, onChange, errorOf, startsOpen }: Props): ReactElement {
  const { t } = useTranslation('stations');
  const [isOpen, setOpen] = useState(startsOpen);
  if (!isOpen && !FACT_IDS.some(errorOf)) {
    return (
      <Button
        testID="more-facts"
        kind="secondary"
        icon="add"
        label={t('form.moreFacts')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Section title={t('facts.title')}>
      <Text variant="small" color="muted">
        {t('form.factsHint')}
      </Text>
      <RowGroup>
        {CHOICE_FACTS.map(({ id, answers }) => (
          <View key={id} style={styles.question}>
            <Text variant="smallStrong" style={styles.label}>
              {factLabel(id)}
            </Text>
            <Row wrap role="group" aria-label={factLabel(id)} style={styles.answers}>
              {answers.map((answer) => (
                <Chip
                  key={String(answer)}
                  testID={`fact-${id}-${answer}`}
                  label={answerWords(answer)}
                  selected={value[id] === answer}
                  onPress={() => onChange({ ...value, [id]: value[id] === answer ? null : answer })}
                />
              ))}
            </Row>
          </View>
        ))}
      </RowGroup>
      <Column gap="lg">
        {TEXT_FACTS.map((id) => (
          <TextField
            key={id}
            testID={`fact-${id}`}
            label={factLabel(id)}
            placeholder={t(`form.example.${id}`)}
            hint={id === 'openingHours' ? t('form.hoursHint') : undefined}
            error={errorOf(id)}
            value={value[id] ?? ''}
            onChangeText={(text) => onChange({ ...value, [id]: text.trim() === '' ? null : text })}
            {...(id === 'directions' && ONE_WRAPPED_LINE)}
            {...(id === 'link' && { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false })}
          />
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  label: { paddingVertical: space.sm },
  answers: { flexShrink: 1, rowGap: 0 },
});
