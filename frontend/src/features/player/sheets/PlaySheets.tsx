import type { Movement } from '@ows/core/exercises/catalogue';
import { weightFor } from '@ows/core/workouts/blocks';
import type { PlayEvent } from '@ows/core/workouts/player/advance';
import { blockAt, type Play, setsDone, stepAt } from '@ows/core/workouts/player/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SetEditor } from '@/features/form-check/SetEditor';
import type { Send } from '../usePlay';
import { OverviewSheet } from './OverviewSheet';
import { StepSheet } from './StepSheet';
import { SwapSheet } from './SwapSheet';

export type Open =
  { sheet: 'overview' } | { sheet: 'step' | 'swap'; step: number } | { sheet: 'set'; setId: string };

interface Props {
  play: Play;
  open: Open;
  lastWeightOf: (movement: Movement) => number;
  send: Send;
  onOpen: (open: Open | null) => void;
}

/** Everything that changes a workout under way. */
export function PlaySheets({ play, open, lastWeightOf, send, onOpen }: Props): ReactElement | undefined {
  const { t } = useTranslation('player');
  const close = (): void => onOpen(null);
  const sendAndClose = (event: PlayEvent): void => {
    send(event);
    close();
  };

  if (open.sheet === 'overview') return <OverviewSheet play={play} onOpen={onOpen} />;
  if (open.sheet === 'set') {
    const { setId } = open;
    const set = setsDone(play).find(({ id }) => id === setId);
    return (
      set && (
        <SetEditor
          set={set}
          onSave={(edit) => sendAndClose({ type: 'correct', setId, edit })}
          onClose={close}
        >
          <Button
            testID="undo-set"
            kind="danger"
            icon="arrow-undo"
            label={t('edit.undo')}
            onPress={() => sendAndClose({ type: 'undo', setId })}
          />
        </SetEditor>
      )
    );
  }
  const step = stepAt(play, open.step);
  if (!step) return undefined;
  if (open.sheet === 'step')
    return <StepSheet play={play} index={open.step} step={step} send={send} onOpen={onOpen} />;
  const kind = blockAt(play, open.step)?.kind ?? 'straight';
  return (
    <SwapSheet
      from={step}
      equipment={play.equipment}
      onPick={(to) =>
        sendAndClose({ type: 'swap', step: open.step, to, weightKg: weightFor(to, kind, lastWeightOf) })
      }
      onClose={close}
    />
  );
}
