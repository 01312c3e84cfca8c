import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { variantsOf, type VariantId } from '@ows/core/exercises/ids';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { setVariant } from './edits';

/** Lets the athlete overrule the variant that a set was saved as. */
export function VariantChoice({ workout, set }: { workout: Workout; set: ExerciseSet }): ReactElement | null {
  const { t } = useTranslation(['summary', 'common']);
  const [sheet, setSheet] = useState<'closed' | 'open' | 'refused'>('closed');
  const variants = variantsOf(set.exerciseId);
  if (variants.length < 2) return null;

  async function choose(variant: VariantId): Promise<void> {
    const saved = variant === set.variant || (await setVariant(workout, set.id, variant));
    // A toast would be behind the sheet.
    setSheet(saved ? 'closed' : 'refused');
  }

  return (
    <>
      <Button
        testID="change-variant"
        kind="secondary"
        icon="swap-horizontal"
        label={t('variant.title')}
        onPress={() => setSheet('open')}
      />
      {sheet !== 'closed' && (
        <Sheet testID="variant-sheet" title={t('variant.title')} onClose={() => setSheet('closed')}>
          <Row role="radiogroup" gap="sm" style={styles.choices}>
            {variants.map((variant) => (
              <Chip
                key={variant}
                testID={`saved-as-${variant}`}
                role="radio"
                label={exerciseName(set.exerciseId, variant)}
                selected={variant === set.variant}
                onPress={() => choose(variant)}
              />
            ))}
          </Row>
          <Text variant="small" color={sheet === 'refused' ? 'faultText' : 'muted'}>
            {t(sheet === 'refused' ? 'common:saveFailed' : 'variant.note')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { flexWrap: 'wrap', rowGap: 0 } });
