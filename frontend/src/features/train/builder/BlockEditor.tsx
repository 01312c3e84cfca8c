import { blockOf, roundsOf, withRounds } from '@ows/core/workouts/blocks';
import { type Block, BLOCK_KINDS, type BlockKind, ROUTINE_LIMITS } from '@ows/core/workouts/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { StepperField } from '../TargetField';
import { placed, PlaceField } from './PlaceField';

export function KindPicker(props: { onPick: (kind: BlockKind) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['train', 'routines']);
  return (
    <Sheet testID="kind-picker" title={t('builder.addBlock')} onClose={props.onClose}>
      <RowGroup>
        {BLOCK_KINDS.map((kind) => (
          <ListRow
            key={kind}
            testID={`kind-${kind}`}
            title={t(`routines:block.name.${kind}`)}
            detail={t(`routines:block.hint.${kind}`)}
            onPress={() => props.onPick(kind)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface Props {
  blocks: readonly Block[];
  index: number;
  onChange: (blocks: Block[]) => void;
  /** Follows the block to its new place. */
  onMove: (index: number) => void;
  onClose: () => void;
}

export function BlockEditor({ blocks, index, onChange, onMove, onClose }: Props): ReactElement | null {
  const { t } = useTranslation(['train', 'routines', 'common']);
  const block = blocks[index];
  if (!block) return null;
  const change = (changed: Block): void => onChange(placed(blocks, index, changed));
  return (
    <Sheet
      testID="block-editor"
      title={t('builder.editBlock')}
      onClose={onClose}
      footer={<Button testID="block-done" label={t('common:done')} onPress={onClose} />}
    >
      <Column gap="xs">
        <Row wrap gap="xs">
          {BLOCK_KINDS.map((kind) => (
            <Chip
              key={kind}
              testID={`kind-${kind}`}
              label={t(`routines:block.name.${kind}`)}
              selected={kind === block.kind}
              onPress={() => change(blockOf(kind, block))}
            />
          ))}
        </Row>
        <Text variant="small" color="muted">
          {t(`routines:block.hint.${block.kind}`)}
        </Text>
      </Column>
      {block.minutes !== undefined ? (
        <StepperField
          testID="minutes"
          label={t('routine.minutes')}
          value={block.minutes}
          onChange={(minutes) => change({ ...block, minutes })}
          min={1}
          max={ROUTINE_LIMITS.minutes}
        />
      ) : (
        block.kind !== 'straight' &&
        block.steps.length > 0 && (
          <StepperField
            testID="rounds"
            label={t('builder.rounds')}
            value={roundsOf(block)}
            onChange={(rounds) => change(withRounds(block, rounds))}
            min={1}
            max={ROUTINE_LIMITS.sets}
          />
        )
      )}
      <PlaceField
        label={t('builder.position')}
        index={index}
        length={blocks.length}
        onMove={(to) => {
          onChange(placed(blocks, index, block, to));
          onMove(to);
        }}
      />
      <Button
        testID="remove-block"
        kind="danger"
        label={t('builder.removeBlock')}
        onPress={() => {
          onClose();
          onChange(blocks.filter((_, at) => at !== index));
        }}
      />
    </Sheet>
  );
}
