import type { AttemptSummary, RaceAttempt } from '@ows/core/contract/race';
import { bestBefore, compareToBest } from '@ows/core/races/bests';
import { layOutRace } from '@ows/core/reel/layout';
import type { Story } from '@ows/core/reel/story';
import { fromByteArray } from 'base64-js';
import dayjs from 'dayjs';
import { t } from 'i18next';

import { formatDistance, formatDuration } from '@/data/format';
import { attempts, loadAttempt } from '@/data/races';
import { useSettings } from '@/data/settings';
import { formatGap } from '../words';
import { readBytes } from '@/platform/files';

/** A finished race, with the words that its reel and its card share. */
export interface Recap extends Pick<Story, 'brand' | 'title' | 'subtitle' | 'total' | 'verdict'> {
  readonly attempt: RaceAttempt;
}

function verdictOf(attempt: AttemptSummary, others: readonly AttemptSummary[]): string {
  const against = compareToBest(attempt, bestBefore(others, attempt));
  if (!against || against.kind === 'first') return t('reel:stops', { count: attempt.stops.length });
  return t(`reel:best.${against.kind}`, { gap: formatGap(against.gapMs) });
}

export async function loadRecap(attemptId: string): Promise<Recap | null> {
  const attempt = await loadAttempt(attemptId);
  if (!attempt || attempt.totalMs === null) return null;
  const distance = formatDistance(attempt.distanceM, useSettings.getState().units);
  return {
    attempt,
    brand: t('appName'),
    title: attempt.runTitle,
    // Never "Today": a video outlives the day.
    subtitle: `${dayjs(attempt.startedAt).format('D MMM YYYY')} · ${distance}`,
    total: formatDuration(attempt.totalMs),
    verdict: verdictOf(attempt, (await attempts.list()).records),
  };
}

export async function storyOf({ attempt, ...words }: Recap): Promise<Story> {
  const photos = await Promise.all(
    attempt.photos.map(async (photo) => {
      const bytes = await readBytes(photo.path);
      return bytes ? [{ base64: fromByteArray(bytes), clock: formatDuration(photo.t) }] : [];
    }),
  );
  return {
    ...words,
    ...layOutRace(attempt, formatDuration),
    legend: { running: t('reel:running'), exercise: t('reel:exercise') },
    photos: photos.flat(),
  };
}
