import { blockAt, countdownOf, type Play, roundsDone, stepAt, tallyOf } from '@ows/core/workouts/player/play';
import { playAt } from '@ows/core/workouts/player/advance';
import { isTimed } from '@ows/core/workouts/routine';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spokenDuration } from '@/data/format';
import { useSettings } from '@/data/settings';
import { announce } from '@/features/form-check/announce';
import { phoneMoveFor } from '@/features/form-check/review/betweenSets';
import { spokenAim } from '@/features/form-check/spokenAim';
import { buzz } from '@/platform/haptics';
import { restAlert } from '@/platform/restAlert';
import { isAway } from './usePlay';
import { minutesOf } from './words';

const WARNING_SECONDS = 10;
const AMRAP_CALLS = [60, WARNING_SECONDS];

/** Where the phone has to go for the set that is up. Null when it can stay. */
export function phoneMoveOf(play: Play): string | null {
  const [last, next] = [play.done.at(-1)?.set, stepAt(play, play.queue[0])];
  return last && next ? phoneMoveFor(last, next) : null;
}

/** Says what comes next and how the clock stands. Each set introduces itself, unless it `isWaiting` to be seen. */
export function useAnnouncements(
  play: Play,
  seconds: number | null,
  { byHand, isWaiting }: { byHand: boolean; isWaiting: boolean },
): void {
  const { t } = useTranslation('player');
  const units = useSettings((settings) => settings.units);
  const [index] = play.queue;
  const [step, block] = [stepAt(play, index), blockAt(play, index)];
  const lastBlock = useRef<number>(undefined);

  const onTurn = useEffectEvent(() => {
    const [left, entered] = [lastBlock.current, step?.block];
    lastBlock.current = entered;
    if (
      left !== undefined &&
      left !== entered &&
      play.blocks[left]?.kind === 'amrap' &&
      roundsDone(play, left)
    )
      announce(t('say.rounds', { count: roundsDone(play, left) }));
    if (index === undefined || !step || !block || play.status !== 'running') return;
    if (play.rest) {
      const time = spokenDuration(Math.ceil(play.rest.leftMs / 1000) * 1000);
      announce(
        t(play.turn === 0 && !play.done.length ? 'say.first' : 'say.rest', {
          time,
          next: spokenAim(step, units),
        }),
      );
    }
    if (left !== entered && block.kind === 'emom')
      announce(t('say.emom', { count: minutesOf(play, step.block).left }));
    if (left !== entered && block.kind === 'amrap')
      announce(t('say.amrap', { time: spokenDuration(block.leftMs) }));
    // Against the clock, once is enough.
    const isKnown = isTimed(block.kind) && tallyOf(play, index).done > 0;
    const move = byHand || isKnown ? null : phoneMoveOf(play);
    if (move) announce(move);
  });
  // Not by `turn`, which a new target also changes. In a layout effect, to be heard before the set itself.
  const upcoming = `${index} ${step?.exerciseId} ${step?.variant} ${play.done.length}`;
  useLayoutEffect(() => onTurn(), [upcoming]);

  const onSecond = useEffectEvent((left: number) => {
    const time = spokenDuration(left * 1000);
    if (left === 0) buzz('success');
    if (play.rest) {
      if (left === WARNING_SECONDS && play.rest.totalMs >= 2000 * WARNING_SECONDS)
        announce(t('say.soon', { time }));
      if (left === 0 && isWaiting && step) announce(t('say.over', { next: spokenAim(step, units) }));
    } else if (left === 0) announce(t('say.time'));
    else if (block?.kind === 'amrap' && AMRAP_CALLS.includes(left) && block.leftMs !== left * 1000)
      announce(t('say.left', { time }));
  });
  useEffect(() => {
    if (seconds !== null) onSecond(seconds);
  }, [seconds]);
}

/** Has the system announce a rest's end, since a phone stops an app that is out of view. True if it may not. */
export function useRestAlert(play: Play): boolean {
  const { t } = useTranslation('player');
  const units = useSettings((settings) => settings.units);
  const [isRefused, setRefused] = useState(false);
  const step = stepAt(play, play.queue[0]);
  const body =
    step && play.rest && play.status === 'running' && t('alert.body', { next: spokenAim(step, units) });
  const totalMs = play.rest?.totalMs;
  const leftMs = useEffectEvent(() => countdownOf(playAt(play, Date.now())) ?? 0);

  useEffect(() => {
    if (!body) return;
    restAlert.schedule(leftMs(), { channel: t('alert.channel'), title: t('alert.title'), body }).then(
      (allowed) => setRefused(!allowed),
      () => setRefused(true),
    );
    // Android may take the screen down in the background, where the alert is needed most.
    return () => void (isAway() || restAlert.cancel().catch(() => undefined));
  }, [body, totalMs, t]);
  return isRefused;
}
