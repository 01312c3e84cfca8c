import type { Story } from '@ows/core/reel/story';
import { useCallback, useEffect, useState } from 'react';

import { attemptFolder, attempts } from '@/data/races';
import { fileUri, writeFile } from '@/platform/files';
import type { EncodingFailure, EncodingListener } from '@/platform/video/messages';

import { shareReel } from './sharing';
import { storyOf, type Recap } from './story';

export type ReelProblem = EncodingFailure | 'unsaved';

export type Reel =
  | { readonly step: 'opening' }
  | {
      readonly step: 'encoding';
      readonly story: Story;
      readonly listener: EncodingListener;
      readonly share: number;
    }
  | { readonly step: 'ready'; readonly path: string; readonly uri: string }
  | { readonly step: 'stopped'; readonly problem: ReelProblem };

async function savedReel(path: string | null): Promise<Reel | null> {
  const uri = path && (await fileUri(path));
  return path && uri ? { step: 'ready', path, uri } : null;
}

/** Opens the race's reel, or makes, saves and shares it if there is none. Leaving cancels. */
export function useReel(recap: Recap): { reel: Reel; retry: () => void } {
  const [reel, setReel] = useState<Reel>({ step: 'opening' });
  const [tries, setTries] = useState(0);
  const retry = useCallback(() => {
    setReel({ step: 'opening' });
    setTries((count) => count + 1);
  }, []);

  useEffect(() => {
    let wanted = true;
    const show = (next: Reel | null): void => {
      if (wanted && next) setReel(next);
    };
    const stop = (problem: ReelProblem): void => show({ step: 'stopped', problem });

    async function save(mp4: Uint8Array<ArrayBuffer>): Promise<void> {
      const reelPath = `${attemptFolder(recap.attempt.id)}/run-reel.mp4`;
      await writeFile(reelPath, mp4);
      await attempts.update(recap.attempt.id, (attempt) => ({ ...attempt, reelPath }));
      show(await savedReel(reelPath));
      if (wanted) await shareReel(reelPath, recap);
    }
    const listener: EncodingListener = {
      onProgress: (share) => setReel((now) => (now.step === 'encoding' ? { ...now, share } : now)),
      onVideo: (mp4) => void save(mp4).catch(() => stop('unsaved')),
      onFailure: stop,
    };
    async function open(): Promise<Reel> {
      const saved = await savedReel(recap.attempt.reelPath);
      return saved ?? { step: 'encoding', story: await storyOf(recap), listener, share: 0 };
    }
    open().then(show, () => stop('failed'));
    return () => {
      wanted = false;
    };
  }, [recap, tries]);

  return { reel, retry };
}
