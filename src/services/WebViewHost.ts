import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  postMessage(text: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** A complete document. It gets no origin and cannot navigate. */
  html: string;
  label: string;
  onMessage: (text: string) => void;
  /** The system has ended the page's process, usually for its memory use. */
  onCrash: () => void;
}

/** Shows the pages that are built from webview/. */
export interface WebViewHost {
  View: ComponentType<WebViewProps>;
  /** Returns an unguessable string. */
  createNonce(): string;
  /**
   * Ends the process that Android's WebViews share, so every mounted page reports a crash. On iOS
   * each page has its own process, which ends with it.
   */
  terminateRenderer(): void;
  /** Reads a file of webview/dist. */
  readAssetText(fileName: string): Promise<string>;
}
