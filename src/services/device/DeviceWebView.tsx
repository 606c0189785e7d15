import { useImperativeHandle, useMemo, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../WebViewHost';

/** The library opens any URL outside this list in the system's browser, without asking the app. */
const ALL_ORIGINS = ['*'];
/** The page itself, and the frame of a preview. */
const ALLOWED_URLS = ['about:blank', 'about:srcdoc'];

export function DeviceWebView({ ref, html, onMessage, onCrash }: WebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => webViewRef.current?.postMessage(text) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => ALLOWED_URLS.includes(url)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      contentMode="mobile"
      allowsLinkPreview={false}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      // The pages scroll inside themselves, and the editor is sent the system's text size.
      scrollEnabled={false}
      overScrollMode="never"
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
