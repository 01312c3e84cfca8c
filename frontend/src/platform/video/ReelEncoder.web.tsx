import { useEffect } from 'react';

import { converse, type ReelEncoderProps } from './messages';

export function ReelEncoder({ story, listener }: ReelEncoderProps): null {
  useEffect(() => {
    const worker = new Worker('/generated/reel.js');
    const receive = converse({ story, listener }, (text) => worker.postMessage(text));
    worker.onmessage = ({ data }: MessageEvent<string>) => receive(data);
    worker.onerror = () => listener.onFailure('failed');
    return () => worker.terminate();
  }, [story, listener]);
  return null;
}
