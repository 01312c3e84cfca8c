import type { Block } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { describeBlock, describeStep } from '@/data/routineWords';
import { useSettings } from '@/data/settings';
import { MovementRow } from '../MovementRow';

interface Props {
  block: Block;
  index: number;
  error?: string;
  onEdit: () => void;
  onEditStep: (index: number) => void;
  /** Left out when the workout is full. */
  onAdd?: () => void;
}

export function BlockSection({ block, index, error, onEdit, onEditStep, onAdd }: Props): ReactElement {
  const { t } = useTranslation(['train', 'routines']);
  const units = useSettings((settings) => settings.units);
  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          testID={`builder-block-${index}`}
          icon="options-outline"
          title={describeBlock(block)}
          detail={t(`routines:block.hint.${block.kind}`)}
          onPress={onEdit}
        />
        {block.steps.map((step, at) => (
          <MovementRow
            key={at}
            testID={`builder-step-${index}-${at}`}
            movement={step}
            detail={describeStep(step, block.kind, units)}
            onPress={() => onEditStep(at)}
          />
        ))}
        {onAdd && (
          <ListRow testID={`add-exercise-${index}`} icon="add" title={t('builder.add')} onPress={onAdd} />
        )}
      </RowGroup>
      {error && <Notice testID={`block-error-${index}`} kind="fault" message={error} />}
    </Column>
  );
}
