import type { Visit } from '@ows/core/contract/race';
import { mayBeBest } from '@ows/core/races/bests';
import { currentStop, currentTarget, type Race } from '@ows/core/races/machine';
import { gapToBestMs, onClock } from '@ows/core/races/shown';
import { checkpointsMs } from '@ows/core/races/splits';
import { distanceM } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { spokenDistance, spokenDuration } from '@/data/format';
import { useSettings } from '@/data/settings';
import { buzz } from '@/platform/haptics';
import { speak, speakNext } from '@/platform/voice';
import { directionName, spokenGap, spokenTarget } from '../words';

type Best = readonly Visit[] | null;

function say(voice: typeof speak, ...sentences: (string | null)[]): void {
  if (useSettings.getState().voice !== 'mute') voice(sentences.filter(Boolean).join(' '));
}

function gapSentence({ attempt: { visits } }: Race, best: Best): string | null {
  const gapMs = best && gapToBestMs(visits, best);
  return gapMs === null ? null : `${spokenGap(gapMs)}.`;
}

function nextLegSentence(race: Race): string | null {
  const [from, to] = [race.attempt.stops[race.attempt.visits.length - 1], currentStop(race)];
  if (!to) return null;
  if (!from) return t('races:voice.go', { name: to.name });
  return t('races:voice.nextStop', {
    name: to.name,
    distance: spokenDistance(distanceM(from, to), useSettings.getState().units),
    direction: directionName(from, to),
  });
}

/** Says what has changed. What follows a set waits its turn, so that the last count is not cut off. */
export function announceChange(before: Race, race: Race, best: Best): void {
  const { state, visits, totalMs } = race.attempt;
  const stepped = checkpointsMs(visits).length > checkpointsMs(before.attempt.visits).length;
  if (state === before.attempt.state && !stepped) return;
  const [stop, target] = [currentStop(race), currentTarget(race)];

  if (state === 'running') {
    say(speakNext, nextLegSentence(race));
  } else if (state === 'atStation' && stop) {
    buzz('success');
    const targets = stop.targets.map(spokenTarget).join(t('races:voice.then'));
    say(speak, t('races:voice.arrived', { name: stop.name, targets }), gapSentence(race, best));
  } else if (state === 'exercising' && stepped && target) {
    say(speakNext, t('races:voice.nextTarget', { target: spokenTarget(target) }));
  } else if (state === 'finished') {
    buzz('success');
    const finished = t('races:voice.finished', {
      time: spokenDuration(onClock(totalMs ?? 0)),
    });
    say(speakNext, finished, mayBeBest(race.attempt) ? gapSentence(race, best) : null);
  }
}

export function announcePoorGps(): void {
  say(speakNext, t('races:voice.poorGps'));
}

export function announceTrackGap(): void {
  say(speakNext, t('races:race.trackGap'));
}
