import { clamp } from '@ows/core/body/vector';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Video, ViewType, type VideoRef } from 'react-native-video';

interface Props {
  uri: string;
  /** The moment to show. While playing it must advance at `speed`. */
  atMs: number;
  playing: boolean;
  speed: number;
}

/** A step this long is a jump, not playback. */
const JUMP_MS = 400;
/** A lag is made up over about this long. Seeking would not do: each seek takes time, and leaves a new lag. */
const CATCH_UP_MS = 500;

/** A silent video that keeps to someone else's clock and fills its parent. If it cannot play, it shows nothing. */
export function FollowingVideo({ uri, atMs, playing, speed }: Props): ReactElement {
  const player = useRef<VideoRef>(null);
  const lastMs = useRef(Infinity);
  const source = useMemo(() => ({ uri }), [uri]);
  const [loaded, setLoaded] = useState(false);
  const [haste, setHaste] = useState(1);

  useEffect(() => {
    if (!loaded) return;
    const stepMs = atMs - lastMs.current;
    lastMs.current = atMs;
    if (!playing || stepMs < 0 || stepMs > JUMP_MS) player.current?.seek(atMs / 1000);
  }, [loaded, atMs, playing]);

  return (
    <Video
      ref={player}
      source={source}
      style={styles.video}
      resizeMode="contain"
      // A surface would ignore the crop of its parents on Android.
      viewType={ViewType.TEXTURE}
      paused={!playing || !loaded}
      rate={speed * haste}
      muted
      disableFocus
      disableAudioSessionManagement
      onLoad={() => setLoaded(true)}
      onProgress={({ currentTime }) => {
        const lag = (atMs - 1000 * currentTime) / (CATCH_UP_MS * speed);
        setHaste(playing ? clamp(1 + Math.round(10 * lag) / 10, 0.5, 2) : 1);
      }}
    />
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
