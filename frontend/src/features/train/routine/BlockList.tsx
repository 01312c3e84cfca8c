import { weightFor } from '@ows/core/workouts/blocks';
import type { Block } from '@ows/core/workouts/routine';
import { lastWeightIn } from '@ows/core/workouts/weights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { lastBestSets } from '@/data/history/queries';
import { useHistory } from '@/data/history/useHistory';
import { describeBlock, describeStep } from '@/data/routineWords';
import { useSettings } from '@/data/settings';
import { MovementRow } from '../MovementRow';

export function BlockList({ blocks }: { blocks: readonly Block[] }): ReactElement[] {
  const { t } = useTranslation('routines');
  const units = useSettings((settings) => settings.units);
  const { data: lastBests } = useHistory(lastBestSets);
  return blocks.map((block, blockIndex) => (
    <Section key={blockIndex} title={describeBlock(block)}>
      {block.minutes !== undefined && (
        <Text variant="small" color="muted">
          {t(`block.hint.${block.kind}`)}
        </Text>
      )}
      <RowGroup>
        {block.steps.map((step, index) => (
          <MovementRow
            key={index}
            testID={`step-${blockIndex}-${index}`}
            movement={step}
            detail={describeStep(
              {
                ...step,
                weightKg: weightFor(step, block.kind, (movement) => lastWeightIn(lastBests, movement)),
              },
              block.kind,
              units,
            )}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
