import { readMessageFromMap, type MessageToMap } from '@ows/core/stations/mapMessages';
import type { Camera } from '@ows/core/stations/viewport';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapFrame } from '@/platform/map/MapFrame';
import type { MapFrameHandle } from '@/platform/map/types';
import type { MapProps } from './mapProps';

export const LOAD_TIMEOUT_MS = 15_000;

type Stage = 'opening' | 'listening' | 'ready' | 'failed';

interface Props extends MapProps {
  /** Shown until Yandex's map is ready, and for good if it never is. */
  fallback: ReactNode;
}

export function YandexMap({ view, pins, onCamera, onPin, onGround, fallback }: Props): ReactElement {
  const { t } = useTranslation('map');
  const frame = useRef<MapFrameHandle>(null);
  const reported = useRef<Camera | null>(null);
  const [stage, setStage] = useState<Stage>('opening');
  const fail = useCallback(() => setStage('failed'), []);
  const post = useCallback((message: MessageToMap) => frame.current?.post(JSON.stringify(message)), []);
  const isReady = stage === 'ready';
  const isListening = isReady || stage === 'listening';

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(fail, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, fail]);

  const { centre, zoom } = view;
  useEffect(() => {
    // Sending the map its own report back would fight a finger that is already moving it on.
    const isEcho = reported.current?.centre === centre && reported.current.zoom === zoom;
    reported.current = null;
    if (isListening && !isEcho) post({ type: 'camera', camera: { centre, zoom } });
  }, [isListening, centre, zoom, post]);

  useEffect(() => {
    if (isReady) post({ type: 'pins', pins: [...pins] });
  }, [isReady, pins, post]);

  function receive(text: unknown): void {
    const message = readMessageFromMap(text);
    if (message?.type === 'moved') {
      // The map also reports the moves that it was told to make.
      const { centre: to, zoom: toZoom } = message.camera;
      const change = Math.abs(to.lat - centre.lat) + Math.abs(to.lon - centre.lon) + Math.abs(toZoom - zoom);
      if (change > 1e-7) onCamera((reported.current = message.camera));
    } else if (message?.type === 'pinTapped') onPin(message.key);
    else if (message?.type === 'groundTapped') onGround();
    else if (message) setStage(message.type);
  }

  return (
    <>
      {stage !== 'failed' && (
        <View style={StyleSheet.absoluteFill}>
          <MapFrame ref={frame} title={t('frameTitle')} onText={receive} onUnavailable={fail} />
        </View>
      )}
      {!isReady && fallback}
    </>
  );
}
