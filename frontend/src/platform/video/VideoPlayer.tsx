import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Video } from 'react-native-video';

interface Props {
  uri: string;
  paused: boolean;
  onError: () => void;
}

/** Loops a silent video, and leaves the athlete's music playing. It fills its parent. */
export function VideoPlayer({ uri, paused, onError }: Props): ReactElement {
  return (
    <Video
      source={{ uri }}
      style={styles.video}
      resizeMode="contain"
      paused={paused}
      controls
      repeat
      muted
      disableFocus
      disableAudioSessionManagement
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
