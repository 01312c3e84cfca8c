import { useEffect } from 'react';

import { readyForOffline } from '../offline';
import { startPoseWorker } from '../pose/browser/workerClient';
import { DecoderClient, type PoseFinder } from './decoderClient';
import type { DecoderReply } from './messages';
import type { VideoReaderProps } from './types';

async function loadFinder(): Promise<PoseFinder<ImageBitmap>> {
  await readyForOffline();
  const worker = await startPoseWorker();
  return {
    track: (image, t, demand) => worker.track({ image, t, demand, fresh: false }),
    release: worker.terminate,
  };
}

export function VideoReader({ video, onOpening }: VideoReaderProps): null {
  useEffect(() => {
    const worker = new Worker('/generated/videoDecoder.js');
    const client = new DecoderClient<Blob, ImageBitmap>((request) => worker.postMessage(request));
    worker.onmessage = ({ data }: MessageEvent<DecoderReply<ImageBitmap>>) => client.receive(data);
    // A script that could not be fetched gives a bare event.
    worker.onerror = ({ message }) => client.fail(message ? 'stopped' : 'loadFailed');
    onOpening(client.open(video.file!, loadFinder));
    return () => {
      client.close();
      worker.terminate();
    };
  }, [video, onOpening]);
  return null;
}
