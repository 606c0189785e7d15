import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { ReactNode } from 'react';

import type { WebViewProps } from '../../src/services/WebViewHost';

const BRIDGE_TAG = `<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`;

const TERMINATION_EVENT = 'terminateRenderer';
/** Chromium keeps the shared process of sandboxed frames for a while after its last frame. */
const PROCESS_EXIT_DELAY_MS = 3000;

/** Stands in for modules/web-view-renderer. The timer lets a replacement page mount first. */
export function terminateFrameRenderer(): void {
  setTimeout(() => window.dispatchEvent(new Event(TERMINATION_EVENT)), 100);
}

/** Stands in for react-native-webview, which has no browser build. */
export function FrameWebView({ ref, html, label, onMessage, onCrash }: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isTerminated, setIsTerminated] = useState(false);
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

  const reportCrash = useEffectEvent(onCrash);
  useEffect(() => {
    function removeFrame(): void {
      setIsTerminated(true);
      setTimeout(reportCrash, PROCESS_EXIT_DELAY_MS);
    }
    window.addEventListener(TERMINATION_EVENT, removeFrame);
    return () => window.removeEventListener(TERMINATION_EVENT, removeFrame);
  }, []);

  if (isTerminated) return null;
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
