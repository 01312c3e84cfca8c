import { factsOf, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { isCameraMovement, type LibraryKey } from '@ows/core/exercises/ids';
import { judgedFaults } from '@ows/core/exercises/profiles/profiles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { faultWords } from '@/features/form-check/words';
// Not among the app's strings, so that it is downloaded with this screen.
import guides from '@/locales/en/guides.json';
import { equipmentNames } from '../words';

function Point({ marker, children }: { marker: ReactNode; children: string }): ReactElement {
  return (
    <Row gap="md" style={styles.point}>
      <View style={styles.marker}>{marker}</View>
      <Text color="textSoft" style={styles.words}>
        {children}
      </Text>
    </Row>
  );
}

/** What the coach scores, and from where the phone has to look to see it. */
function CameraChecks(movement: Movement): ReactElement | null {
  const { t } = useTranslation('train');
  if (!isCameraMovement(movement)) return null;
  const { exerciseId, variant } = movement;
  return (
    <Section title={t('guide.checks')}>
      <Row wrap gap="xs">
        {judgedFaults(exerciseId, variant).map(({ fault, view }) => (
          <Tag
            key={fault}
            label={t(`guide.seenFrom.${view ?? 'any'}`, {
              name: faultWords(fault, 'name', movement.exerciseId),
            })}
          />
        ))}
      </Row>
    </Section>
  );
}

export function Guide({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation(['train', 'exercises']);
  const key = keyOf(movement) as LibraryKey;
  const words = guides[key];
  const names = t(`exercises:${key}`, { returnObjects: true });
  const { needs = [] } = factsOf(movement);
  return (
    <>
      <Section title={t('guide.steps')}>
        {words.steps.map((step, index) => (
          <Point
            key={step}
            marker={
              <Text variant="heading" color="emberLight">
                {index + 1}
              </Text>
            }
          >
            {step}
          </Point>
        ))}
      </Section>
      <Section title={t('guide.faults')}>
        {words.faults.map((fault) => (
          <Point key={fault} marker={<Icon name="close-circle" size={20} color="faultText" />}>
            {fault}
          </Point>
        ))}
      </Section>
      <Section title={t('guide.phone')}>
        <Point marker={<Icon name="phone-portrait-outline" size={20} color="emberLight" />}>
          {isCameraMovement(movement) && 'phone' in names ? names.phone : t('exercises:phoneManual')}
        </Point>
      </Section>
      <CameraChecks {...movement} />
      <Section title={t(needs.length > 1 ? 'guide.anyEquipment' : 'guide.equipment')}>
        <Row wrap gap="xs">
          {equipmentNames(needs).map((piece) => (
            <Tag key={piece} label={piece} />
          ))}
        </Row>
      </Section>
      {(['easier', 'harder'] as const).map((way) => (
        <Section key={way} title={t(`guide.${way}`)}>
          <Text color="textSoft">{words[way]}</Text>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  marker: { minWidth: 20, height: 23, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
