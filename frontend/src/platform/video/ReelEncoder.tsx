import { useEffect, useRef, type ReactElement } from 'react';

import { UnseenPage, type PageHandle } from '../UnseenPage';
import { converse, type ReelEncoderProps } from './messages';

export function ReelEncoder({ story, listener }: ReelEncoderProps): ReactElement {
  const page = useRef<PageHandle>(null);
  const receive = useRef<(text: string) => void>(null);

  useEffect(() => {
    receive.current = converse({ story, listener }, (text) => page.current?.postMessage(text));
  }, [story, listener]);

  return (
    <UnseenPage
      testID="reel-renderer"
      ref={page}
      asset={require('@generated/reel.html')}
      onMessage={(text) => receive.current?.(text)}
      onFailure={() => listener.onFailure('failed')}
    />
  );
}
