import { advance, playAt, type PlayEvent } from '@ows/core/workouts/player/advance';
import { countdownOf, type Play } from '@ows/core/workouts/player/play';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { reportSave, toast } from '@/components/ui/toast';
import { forgetSet } from '@/features/form-check/review/betweenSets';
import { closePlay, plays } from './plays';

export type Send = (event: PlayEvent) => void;

export const isAway = (): boolean => AppState.currentState === 'background';

function createDriver(first: Play): { store: StoreApi<Play>; send: Send; leave: () => void } {
  const store = createStore(() => first);
  let isStored = first.done.length > 0;
  let warned = false;

  function keep(play: Play): void {
    const hasWork = play.open !== null || play.done.length > 0;
    if (!hasWork && !isStored) return;
    isStored = hasWork;
    (hasWork ? plays.put(play) : plays.remove(play.id)).catch(() => {
      if (!warned) toast(t('saveFailed'), 'fault');
      warned = true;
    });
  }

  function send(event: PlayEvent): void {
    const before = store.getState();
    if (before.status === 'ended') return;
    if ('setId' in event) forgetSet(event.setId);
    let play = advance(before, event, Date.now());
    // A timer must not start, and log a hold, with nobody looking.
    if (isAway() && play.turn !== before.turn && !play.rest)
      play = advance(play, { type: 'pause' }, play.atMs);
    store.setState(play, true);
    keep(play);
  }

  /** Android also takes the screen down when it drops an app in the background. That workout is resumed. */
  function leave(): void {
    const play = store.getState();
    if (play.status === 'ended' || isAway()) return;
    void reportSave(closePlay(play).then((saved) => saved && toast(t('formCheck:save.kept'), 'good')));
  }

  return { store, send, leave };
}

/** Runs a play and keeps it safe. A screen that goes by any other way than its end saves what was done. */
export function usePlay(first: Play): [Play, Send] {
  const [{ store, send, leave }] = useState(() => createDriver(first));
  useEffect(() => leave, [leave]);
  return [useStore(store), send];
}

/** Whole seconds left of the rest, the minute or the AMRAP. Null without a clock. */
export function useCountdown(play: Play): number | null {
  const [nowMs, setNowMs] = useState(play.atMs);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      const leftMs = countdownOf(playAt(play, Date.now()));
      if (leftMs === null || play.status !== 'running') return;
      timer = setTimeout(
        () => {
          setNowMs(Date.now());
          if (leftMs > 0) wait();
        },
        leftMs && (leftMs % 1000 || 1000),
      );
    };
    wait();
    return () => clearTimeout(timer);
  }, [play]);
  const leftMs = countdownOf(playAt(play, nowMs));
  return leftMs === null ? null : Math.ceil(leftMs / 1000);
}
