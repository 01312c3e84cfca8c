import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPreviewProps } from './types';

export function CameraPreview({ source, children }: CameraPreviewProps<HTMLVideoElement>): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const video = source.feed;
  useEffect(() => {
    const element = holder.current;
    element?.append(video);
    return () => element?.replaceChildren();
  }, [video]);

  return (
    <View style={StyleSheet.absoluteFill} testID="camera-preview">
      <div ref={holder} />
      {children}
    </View>
  );
}
