import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { assetFile } from '../assetFile';
import { converse, type ReelEncoderProps } from './messages';

/** WebCodecs exists only on secure origins. Nothing is fetched from this one. */
const SECURE_ORIGIN = 'https://localhost/';

/** Written by scripts/prepare/reel.ts. It is an asset, so it costs nothing until now. */
async function loadRendererPage(): Promise<string> {
  return (await assetFile(require('@generated/reel.html'))).text();
}

export function ReelEncoder({ story, listener }: ReelEncoderProps): ReactElement | null {
  const view = useRef<WebView>(null);
  const receive = useRef<(text: string) => void>(null);
  const [html, setHtml] = useState<string>();

  useEffect(() => {
    receive.current = converse({ story, listener }, (text) => view.current?.postMessage(text));
    loadRendererPage().then(setHtml, () => listener.onFailure('failed'));
  }, [story, listener]);

  const fail = (): void => listener.onFailure('failed');
  return html === undefined ? null : (
    <View aria-hidden style={styles.unseen}>
      <WebView
        testID="reel-renderer"
        ref={view}
        source={{ html, baseUrl: SECURE_ORIGIN }}
        originWhitelist={['*']}
        onMessage={({ nativeEvent }) => receive.current?.(nativeEvent.data)}
        onError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
      />
    </View>
  );
}

// iOS suspends a WebView that is not on the screen at all.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
