import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';

import type { WebViewProps } from '../../src/services/WebViewHost';

const BRIDGE_TAG = `<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`;

/** Stands in for react-native-webview, which has no browser build. */
export function FrameWebView({ ref, html, label, onMessage }: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );

  useLayoutEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (source === frameRef.current?.contentWindow) onMessage(String(data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts allow-forms"
      srcDoc={html.replace('<body>', `<body>${BRIDGE_TAG}`)}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
