import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { assetFile } from './assetFile';

export type PageHandle = WebView;

interface Props {
  testID: string;
  ref: Ref<PageHandle>;
  /** An HTML file of the app's. As an asset, it costs nothing until now. */
  asset: number;
  onMessage: (text: string) => void;
  onFailure: () => void;
}

/** WebCodecs exists only on secure origins. Nothing is fetched from this one. */
const SECURE_ORIGIN = 'https://localhost/';

/** Runs a page in a WebView on a phone, for the sake of its video codecs. */
export function UnseenPage({ testID, ref, asset, onMessage, onFailure }: Props): ReactElement | null {
  const [html, setHtml] = useState<string>();
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    assetFile(asset)
      .then((file) => file.text())
      .then(setHtml, () => fail());
  }, [asset]);

  return html === undefined ? null : (
    <View aria-hidden style={styles.unseen}>
      <WebView
        testID={testID}
        ref={ref}
        source={{ html, baseUrl: SECURE_ORIGIN }}
        originWhitelist={['*']}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onFailure}
        onRenderProcessGone={onFailure}
        onContentProcessDidTerminate={onFailure}
      />
    </View>
  );
}

// iOS suspends a WebView that is not on the screen at all.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
