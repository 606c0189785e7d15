declare const ReactNativeWebView: { postMessage(text: string): void };

/**
 * Prefixes every message in both directions. A preview frame can post to this page, and on Android
 * to the app, but it cannot read this document.
 */
const nonce = document.documentElement.dataset.nonce ?? '';

export function postToApp<Message>(message: Message): void {
  ReactNativeWebView.postMessage(nonce + JSON.stringify(message));
}

export function listenToApp<Command>(handleCommand: (command: Command) => void): void {
  // iOS dispatches the event on the window, and Android on the document without bubbling.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string' && data.startsWith(nonce)) {
        handleCommand(JSON.parse(data.slice(nonce.length)));
      }
    },
    { capture: true },
  );
  postToApp({ type: 'ready' });
}
