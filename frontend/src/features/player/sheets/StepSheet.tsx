import { canAddSet, canSkipSet } from '@ows/core/workouts/player/advance';
import { blockAt, type Play, type PlayStep, tallyOf } from '@ows/core/workouts/player/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Grid, Section } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { WeightField } from '@/components/WeightField';
import { exerciseName } from '@/data/exerciseNames';
import { TargetField } from '@/features/train/TargetField';
import { DoneSet } from '../SetStrip';
import type { Send } from '../usePlay';
import { describeTally } from '../words';
import type { Open } from './PlaySheets';

interface Props {
  play: Play;
  index: number;
  step: PlayStep;
  send: Send;
  onOpen: (open: Open | null) => void;
}

/** One exercise of the workout: the sets that are done, and those to come. */
export function StepSheet({ play, index, step, send, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const hasSetsLeft = tallyOf(play, index).left > 0;
  const done = play.done.filter((entry) => entry.step === index);
  const close = (): void => onOpen(null);
  const sendAndClose = (type: 'jump' | 'skip' | 'drop') => (): void => {
    send({ type, step: index });
    close();
  };
  const footer =
    hasSetsLeft && index !== play.queue[0] ? (
      <Button testID="jump" icon="play" label={t('step.now')} onPress={sendAndClose('jump')} />
    ) : (
      <Button testID="step-done" label={t('common:done')} onPress={close} />
    );

  return (
    <Sheet
      testID="step-sheet"
      title={exerciseName(step.exerciseId, step.variant)}
      onClose={close}
      footer={footer}
    >
      <Section title={describeTally(play, index)}>
        {done.length > 0 && (
          <Column gap="sm">
            {done.map(({ set }) => (
              <DoneSet key={set.id} set={set} onPress={() => onOpen({ sheet: 'set', setId: set.id })} />
            ))}
          </Column>
        )}
        <Grid>
          <Button
            testID="swap"
            kind="secondary"
            icon="swap-horizontal"
            label={t('step.swap')}
            disabled={!hasSetsLeft}
            onPress={() => onOpen({ sheet: 'swap', step: index })}
          />
          <Button
            testID="add-set"
            kind="secondary"
            icon="add"
            label={t('step.add')}
            disabled={!canAddSet(play, index)}
            onPress={() => send({ type: 'add', step: index })}
          />
          <Button
            testID="skip-one"
            kind="secondary"
            label={t('step.skip')}
            disabled={!canSkipSet(play, index)}
            onPress={sendAndClose('skip')}
          />
          <Button
            testID="skip-exercise"
            kind="secondary"
            label={t('step.drop')}
            disabled={!hasSetsLeft}
            onPress={sendAndClose('drop')}
          />
        </Grid>
      </Section>
      {hasSetsLeft && (
        <>
          <TargetField
            movement={step}
            value={step.target ?? null}
            required={blockAt(play, index)?.kind === 'amrap'}
            onChange={(target) =>
              send({ type: 'adjust', step: index, changes: { target: target ?? undefined } })
            }
          />
          <WeightField
            exerciseId={step.exerciseId}
            valueKg={step.weightKg}
            onChange={(weightKg) => send({ type: 'adjust', step: index, changes: { weightKg } })}
          />
        </>
      )}
    </Sheet>
  );
}
