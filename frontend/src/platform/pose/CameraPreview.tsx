import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';
import { useStore } from 'zustand';

import type { PhoneFeed } from './phone/engine';
import type { CameraPreviewProps } from './types';

export function CameraPreview({ source, children }: CameraPreviewProps<PhoneFeed>): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Not zero when the phone lies on its side with its screen's rotation locked.
  const degrees = useStore(source.feed.overlayDegrees);
  const size = degrees % 180 === 0 ? { width, height } : { width: height, height: width };

  return (
    <View style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)} testID="camera-preview">
      <NativePreviewView
        style={StyleSheet.absoluteFill}
        previewOutput={source.feed.output}
        resizeMode="contain"
        implementationMode="compatible"
      />
      <View style={[size, { transform: [{ rotate: `${degrees}deg` }] }]} testID="camera-overlay">
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
