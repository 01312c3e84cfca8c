import type { FilmedSet } from '@ows/core/video/check';
import { emptySet } from '@ows/core/workouts/sets';
import type { ComponentType } from 'react';
import { newId } from '@/data/ids';
import { FollowingVideo } from '@/platform/videoFile/FollowingVideo';
import { keepForReview, type BackdropProps } from '../form-check/review/footage';
import type { CheckedVideo, FilmedMovement } from './types';

function backdropOf(uri: string, fromMs: number): ComponentType<BackdropProps> {
  return function Backdrop({ atMs, ...playback }) {
    return <FollowingVideo uri={uri} atMs={Math.max(0, fromMs + atMs)} {...playback} />;
  };
}

/** Makes sets of what the coach found, and hands their landmarks and the video to the review. */
export function keepSets(filmed: readonly FilmedSet[], movement: FilmedMovement, uri: string): CheckedVideo {
  const workoutId = newId();
  const sets = filmed.map(({ result, tape, fromMs }) => {
    const set = { ...emptySet(newId(), { workoutId, ...movement }), ...result };
    keepForReview(set, tape, backdropOf(uri, fromMs));
    return { set, fromMs };
  });
  return { workoutId, sets };
}
