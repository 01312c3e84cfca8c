import { zodResolver } from '@hookform/resolvers/zod';
import { blockOf, withMovement } from '@ows/core/workouts/blocks';
import {
  type BlockKind,
  type Routine,
  type RoutineDraft,
  routineDraftSchema,
  ROUTINE_LIMITS,
  stepsOf,
} from '@ows/core/workouts/routine';
import { warmUpFor } from '@ows/core/workouts/routines';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { reportSave, toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { newId } from '@/data/ids';
import { MissingScreen } from '../MissingScreen';
import { ownRoutines, routineName, useRoutine } from '@/data/routines';
import { describeRoutine } from '../words';
import { BlockEditor, KindPicker } from './BlockEditor';
import { BlockSection } from './BlockSection';
import { MovementPicker } from './MovementPicker';
import { placed } from './PlaceField';
import { StepEditor } from './StepEditor';

const validate = zodResolver(routineDraftSchema);

/** A block that was left empty is dropped, and so is no fault. */
function withoutEmptyBlocks(draft: RoutineDraft): RoutineDraft {
  return { ...draft, blocks: draft.blocks.filter(({ steps }) => steps.length > 0) };
}

type Open =
  | { sheet: 'kinds' }
  | { sheet: 'block' | 'picker'; block: number }
  | { sheet: 'step'; block: number; step: number };

function Builder({ from }: { from: Routine | null }): ReactElement {
  const { t } = useTranslation('train');
  const editing = from?.title ? from.id : null;
  const { control, handleSubmit, formState } = useForm<RoutineDraft>({
    resolver: (draft, ...rest) => validate(withoutEmptyBlocks(draft), ...rest),
    defaultValues: from
      ? { title: from.title ?? t('builder.copyName', { name: routineName(from) }), blocks: [...from.blocks] }
      : { title: '', blocks: [blockOf('straight')] },
  });
  const { value: blocks, onChange } = useController({ control, name: 'blocks' }).field;
  const [open, setOpen] = useState<Open | null>(null);
  const [id] = useState(() => editing ?? newId());
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const close = (): void => setOpen(null);

  function addBlock(kind: BlockKind): void {
    const isWarmUp = kind === 'warm-up';
    const others = withoutEmptyBlocks({ title: '', blocks }).blocks;
    const usual = warmUpFor('whole');
    const fits = stepsOf({ blocks: [usual, ...others] }).length <= ROUTINE_LIMITS.steps;
    onChange(isWarmUp ? [fits ? usual : blockOf(kind), ...blocks] : [...others, blockOf(kind)]);
    setOpen(isWarmUp ? null : { sheet: 'picker', block: others.length });
  }

  async function save(draft: RoutineDraft): Promise<void> {
    const write = editing
      ? ownRoutines.update(id, (stored) => ({ ...stored, ...draft }))
      : ownRoutines.put({ ...draft, id, createdAt: new Date().toISOString() });
    if (!(await reportSave(write))) return;
    allowLeaving();
    if (editing) goBack();
    else router.replace(`/routine/${id}`);
  }

  const stepCount = stepsOf({ blocks }).length;
  const isFull = stepCount >= ROUTINE_LIMITS.steps;
  const errors = formState.errors.blocks;
  const filled = withoutEmptyBlocks({ title: '', blocks }).blocks;
  const overallError = errors?.message ?? errors?.root?.message;
  const opened = open && 'block' in open ? blocks[open.block] : undefined;
  return (
    <DetailScreen
      testID="builder-screen"
      title={t(editing ? 'builder.edit' : 'builder.new')}
      footer={
        <Button
          testID="save-routine"
          label={t('builder.save')}
          busy={formState.isSubmitting}
          onPress={handleSubmit(
            save,
            ({ blocks }) => Array.isArray(blocks) && toast(t('builder.checkBlocks'), 'fault'),
          )}
        />
      }
    >
      <FormField
        control={control}
        name="title"
        testID="routine-title"
        label={t('builder.name')}
        placeholder={t('builder.nameExample')}
        returnKeyType="done"
      />
      <Section title={stepCount > 0 ? describeRoutine({ blocks: filled }) : t('builder.exercises')}>
        {blocks.map((block, index) => (
          <BlockSection
            key={index}
            block={block}
            index={index}
            error={errors?.[filled.indexOf(block)]?.message}
            onEdit={() => setOpen({ sheet: 'block', block: index })}
            onEditStep={(step) => setOpen({ sheet: 'step', block: index, step })}
            onAdd={isFull ? undefined : () => setOpen({ sheet: 'picker', block: index })}
          />
        ))}
        {overallError && <Notice testID="steps-error" kind="fault" message={overallError} />}
        {isFull ? (
          <Notice message={t('builder.full', { count: ROUTINE_LIMITS.steps })} />
        ) : (
          <Button
            testID="add-block"
            kind="secondary"
            icon="layers-outline"
            label={t('builder.addBlock')}
            onPress={() => setOpen({ sheet: 'kinds' })}
          />
        )}
      </Section>
      {open?.sheet === 'kinds' && <KindPicker onPick={addBlock} onClose={close} />}
      {open?.sheet === 'block' && (
        <BlockEditor
          blocks={blocks}
          index={open.block}
          onChange={onChange}
          onMove={(block) => setOpen({ ...open, block })}
          onClose={close}
        />
      )}
      {open?.sheet === 'picker' && opened && (
        <MovementPicker
          onPick={(movement) => {
            onChange(placed(blocks, open.block, withMovement(opened, movement)));
            close();
          }}
          onClose={close}
        />
      )}
      {open?.sheet === 'step' && opened && (
        <StepEditor
          block={opened}
          index={open.step}
          onChange={(steps) => onChange(placed(blocks, open.block, { ...opened, steps }))}
          onMove={(step) => setOpen({ ...open, step })}
          onClose={close}
        />
      )}
    </DetailScreen>
  );
}

export function BuilderScreen(): ReactElement {
  const { t } = useTranslation('train');
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { match, ...reading } = useRoutine(from ?? '');
  if (from && !match) return <MissingScreen message={t('routine.missing')} {...reading} />;
  return <Builder from={match?.routine ?? null} />;
}
