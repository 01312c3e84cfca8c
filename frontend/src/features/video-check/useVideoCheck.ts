import { checkVideo, type VideoProgress } from '@ows/core/video/check';
import { useEffect, useRef, useState } from 'react';
import { pickVideo } from '@/platform/videoFile/pick';
import { VideoError, type PickedVideo, type VideoReaderProps } from '@/platform/videoFile/types';
import { keepSets } from './keepSets';
import type { CheckedVideo, FilmedMovement, Refusal } from './types';

type Stage =
  | { readonly name: 'choosing'; readonly refusal?: Refusal; readonly isPicking?: boolean }
  | { readonly name: 'checking'; readonly reader: VideoReaderProps; readonly progress?: VideoProgress }
  | { readonly name: 'checked'; readonly video: PickedVideo; readonly checked: CheckedVideo };

interface VideoCheck {
  readonly stage: Stage;
  pick(): Promise<void>;
  /** Cancels a check, or drops its result. */
  startOver(): void;
}

/** The video is held while it is checked and reviewed, and let go at any other stage. */
export function useVideoCheck(movement: FilmedMovement): VideoCheck {
  const [stage, setStage] = useState<Stage>({ name: 'choosing' });
  const held = stage.name === 'checking' ? stage.reader.video : stage.name === 'checked' ? stage.video : null;
  useEffect(() => held?.release, [held]);

  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  const refuse = (refusal: Refusal): void => setStage({ name: 'choosing', refusal });

  function check(video: PickedVideo): void {
    const showProgress = (progress: VideoProgress): void =>
      setStage((now) => (now.name === 'checking' ? { ...now, progress } : now));
    const onOpening: VideoReaderProps['onOpening'] = async (poses) => {
      try {
        const { sets, obstacle } = await checkVideo(await poses, movement, showProgress);
        if (sets.length === 0) refuse({ cause: obstacle });
        else setStage({ name: 'checked', video, checked: keepSets(sets, movement, video.uri) });
      } catch (error) {
        refuse(
          error instanceof VideoError ? { cause: error.problem, codec: error.codec } : { cause: 'stopped' },
        );
      }
    };
    setStage({ name: 'checking', reader: { video, onOpening } });
  }

  return {
    stage,
    async pick() {
      setStage({ name: 'choosing', isPicking: true });
      try {
        const video = await pickVideo();
        // A phone takes a while to copy a long video, and the athlete may not have waited.
        if (hasLeft.current) video?.release();
        else if (video) check(video);
        else setStage({ name: 'choosing' });
      } catch {
        refuse({ cause: 'pickFailed' });
      }
    },
    startOver: () => setStage({ name: 'choosing' }),
  };
}
