import { useEffect, useRef, type ReactElement } from 'react';

import { UnseenPage, type PageHandle } from '../UnseenPage';
import { createPageClient, type PageClient } from './pageClient';
import type { VideoReaderProps } from './types';

export function VideoReader({ video, onOpening }: VideoReaderProps): ReactElement {
  const page = useRef<PageHandle>(null);
  const client = useRef<PageClient>(null);

  useEffect(() => {
    client.current = createPageClient(video.uri, (text) => page.current?.postMessage(text));
    onOpening(client.current.poses);
    return client.current.close;
  }, [video, onOpening]);

  return (
    <UnseenPage
      testID="video-decoder"
      ref={page}
      asset={require('@generated/videoDecoder.html')}
      onMessage={(text) => client.current?.receive(text)}
      onFailure={() => client.current?.fail()}
    />
  );
}
