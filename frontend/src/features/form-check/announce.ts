import type { Cue } from '@ows/core/coach/types';
import type { ExerciseId } from '@ows/core/exercises/ids';
import { t } from 'i18next';
import { useSettings } from '@/data/settings';
import { buzz } from '@/platform/haptics';
import { speak, speakNext } from '@/platform/voice';
import { cueWords } from './words';

const BUZZES: Partial<Record<Cue['kind'], Parameters<typeof buzz>[0]>> = {
  go: 'tick',
  count: 'tick',
  'target-reached': 'success',
  'no-rep': 'warning',
  'hold-paused': 'warning',
  'athlete-lost': 'warning',
};

/** Counts only: no advice, but the athlete still hears when counting starts, skips or stops. */
function countingWords(cue: Cue, exerciseId: ExerciseId): string | null {
  switch (cue.kind) {
    case 'setup':
    case 'correction':
    case 'fixed':
      return null;
    case 'no-rep':
      // Nobody would guess that a race refuses a rep which they finished.
      return cue.reason === 'variant' ? cueWords(cue, exerciseId) : t('coach:cue.noRepShort');
    case 'hold-paused':
      return t('coach:cue.paused');
    default:
      return cueWords(cue, exerciseId);
  }
}

/** Says one frame's cues as one utterance, in the athlete's voice mode, and gives the last one's haptic. */
export function announceCues(cues: readonly Cue[], exerciseId: ExerciseId, say = speak): void {
  const { voice } = useSettings.getState();
  const wordsOf = voice === 'coach' ? cueWords : countingWords;
  const words = voice === 'mute' ? [] : cues.flatMap((cue) => wordsOf(cue, exerciseId) ?? []);
  // A comma after a count: engines read "3." as an ordinal.
  if (words.length > 0) say(words.reduce((said, next) => `${said}${/\d$/.test(said) ? ',' : '.'} ${next}`));
  const pattern = cues.flatMap(({ kind }) => BUZZES[kind] ?? []).pop();
  if (pattern) buzz(pattern);
}

/** Says what comes next, without cutting the last count short. */
export function announce(text: string): void {
  if (useSettings.getState().voice !== 'mute') speakNext(text);
}
