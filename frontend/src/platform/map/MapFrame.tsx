import page from '@generated/mapPage.json';
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { MapFrameProps } from './types';

const appId =
  Platform.OS === 'ios'
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;
/** Yandex checks the key against this made-up Referer. Plain http also denies the page the camera. */
const SOURCE = { html: page.html, baseUrl: `http://${appId}.ymapapp/`.toLowerCase() };

function openInBrowser(url: string): void {
  if (url.startsWith('https://')) Linking.openURL(url).catch(() => undefined);
}

/** The map's own links, such as its terms, open in the browser, so that the page is never replaced. */
const staysOnPage: WebViewProps['onShouldStartLoadWithRequest'] = ({ url, isTopFrame }) => {
  // Android leaves isTopFrame out.
  if (url === SOURCE.baseUrl || url === 'about:blank' || isTopFrame === false) return true;
  openInBrowser(url);
  return false;
};

export function MapFrame({ ref, title, onText, onUnavailable }: MapFrameProps): ReactElement | null {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);
  useEffect(() => {
    if (!SOURCE.html) onUnavailable();
  }, [onUnavailable]);

  if (!SOURCE.html) return null;
  return (
    <WebView
      ref={webView}
      testID="map-frame"
      accessibilityLabel={title}
      style={styles.page}
      source={SOURCE}
      // What misses this list is handed to other apps unasked, so everything goes through staysOnPage.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={staysOnPage}
      onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => onText(nativeEvent.data)}
      onError={onUnavailable}
      onRenderProcessGone={onUnavailable}
      onContentProcessDidTerminate={onUnavailable}
      // Yandex's imagery may not be stored.
      incognito
      cacheEnabled={false}
      mediaCapturePermissionGrantType="deny"
      scrollEnabled={false}
      overScrollMode="never"
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
