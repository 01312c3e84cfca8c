import { Mutex } from 'async-mutex';
import { engine } from './engine';

/** An engine can die without calling back. No utterance takes longer than this. */
const PATIENCE = { baseMs: 4000, msPerCharacter: 150 };

interface Utterance {
  readonly text: string;
  watchdog?: ReturnType<typeof setTimeout>;
}

let current: Utterance | null = null;
let waiting: string[] = [];
let ducked = false;
const engineCalls = new Mutex();

/** Runs engine calls in order. A voice that fails must not fail the set, so errors end here. */
function inTurn(step: () => Promise<void> | void): void {
  engineCalls.runExclusive(step).catch((error: unknown) => console.warn('Voice failed', error));
}

function begin(text: string): void {
  const utterance: Utterance = { text };
  current = utterance;
  inTurn(async () => {
    if (current !== utterance || ducked) return;
    ducked = true;
    await engine.duck();
  });
  inTurn(() => {
    if (current !== utterance) return;
    const end = (): void => finish(utterance);
    // Only a backstop: Android suspends timers in the background, so the callback does the real work.
    utterance.watchdog = setTimeout(end, PATIENCE.baseMs + PATIENCE.msPerCharacter * text.length);
    try {
      engine.utter(text, end);
    } catch (error) {
      end();
      throw error;
    }
  });
}

function finish(utterance: Utterance): void {
  clearTimeout(utterance.watchdog);
  if (current !== utterance) return;
  current = null;
  const next = waiting.shift();
  if (next === undefined) releaseMusic();
  else begin(next);
}

function releaseMusic(): void {
  inTurn(async () => {
    if (current || !ducked) return;
    ducked = false;
    await engine.unduck();
  });
}

function dropStaleSpeech(): void {
  waiting = [];
  if (!current) return;
  clearTimeout(current.watchdog);
  current = null;
  inTurn(() => engine.stop());
}

/** Warms the speech engine up. Optional, and safe to repeat. */
export function prepareVoice(): void {
  inTurn(() => engine.prepare());
}

/** Says `text` now, in place of whatever was being said, with the athlete's music lowered meanwhile. */
export function speak(text: string): void {
  dropStaleSpeech();
  begin(text);
}

/** Says `text` once the current speech is over. A later `speak` drops it. */
export function speakNext(text: string): void {
  if (current) waiting.push(text);
  else begin(text);
}

export function stopSpeaking(): void {
  dropStaleSpeech();
  releaseMusic();
}
