import { MAP_FRAME_PATH, mapFrameOrigin, type MapConfig } from '@ows/core/stations/mapFrame';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { loadOnce } from '../bundledData';
import { fetchGenerated } from '../bundledDataFiles.web';
import type { MapFrameProps } from './types';

const findOrigin = loadOnce(async () =>
  mapFrameOrigin((await (await fetchGenerated('map.json')).json()) as MapConfig, window.location),
);

export function MapFrame({ ref, title, onText, onUnavailable }: MapFrameProps): ReactElement | null {
  const frame = useRef<HTMLIFrameElement>(null);
  const [origin, setOrigin] = useState<string | null>(null);

  useEffect(() => {
    findOrigin().then((found) => (found ? setOrigin(found) : onUnavailable()), onUnavailable);
  }, [onUnavailable]);

  useEffect(() => {
    const receive = (event: MessageEvent): void => {
      if (event.origin === origin && event.source === frame.current?.contentWindow) onText(event.data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [origin, onText]);

  useImperativeHandle(
    ref,
    () => ({ post: (text) => origin && frame.current?.contentWindow?.postMessage(text, origin) }),
    [origin],
  );

  if (!origin) return null;
  return (
    <iframe
      ref={frame}
      data-testid="map-frame"
      title={title}
      src={origin + MAP_FRAME_PATH}
      // The page keeps its own origin, which is not the app's: without one it would send Yandex no Referer.
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
