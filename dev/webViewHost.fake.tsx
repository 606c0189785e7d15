import type {
  DeviceProgram,
  EditorCommand,
  EditorMessage,
  LineHighlight,
  RunEvent,
  RunnerCommand,
  RunnerMessage,
} from '@tawny/domain/studio';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { WebViewHost, WebViewProps } from '../src/services/WebViewHost';

const NONCE = 'fake-nonce';

interface FakeWebViewHost extends WebViewHost {
  /** What the runner sends after "started". Without a "finished" event the run stays active. */
  runEvents: RunEvent[];
  programs: DeviceProgram[];
  highlight?: LineHighlight;
  readFileNames: string[];
  /** Ends every mounted page, as Android does when it ends their shared renderer process. */
  crashPages(): void;
}

/** The editor is a text input with the label "Code". The runner replays `runEvents`. */
export function createFakeWebViewHost(): FakeWebViewHost {
  const crashListeners = new Set<() => void>();
  const host: FakeWebViewHost = {
    View: FakeWebView,
    createNonce: () => NONCE,
    terminateRenderer: () => void setTimeout(host.crashPages),
    readAssetText: async (fileName) => {
      host.readFileNames.push(fileName);
      return fileName;
    },
    runEvents: [],
    programs: [],
    readFileNames: [],
    crashPages: () => [...crashListeners].forEach((listener) => listener()),
  };

  function recordCommand(command: EditorCommand | RunnerCommand): void {
    if (command.type === 'highlight') host.highlight = command.highlight;
    if (command.type === 'run') host.programs.push(command.program);
  }

  function FakeWebView({ ref, html, onMessage, onCrash }: WebViewProps): ReactNode {
    const [source, setSource] = useState('');
    const [hasCrashed, setHasCrashed] = useState(false);

    function postToApp(message: EditorMessage | RunnerMessage): void {
      onMessage(NONCE + JSON.stringify(message));
    }

    function changeSource(newSource: string): void {
      setSource(newSource);
      postToApp({ type: 'change', source: newSource });
    }

    function handleCommand(command: EditorCommand | RunnerCommand): void {
      if (hasCrashed) return;
      recordCommand(command);
      if (command.type === 'open') setSource(command.source);
      if (command.type === 'replace') changeSource(command.source);
      if (command.type === 'insert') changeSource(source + command.text);
      if (command.type === 'ping') postToApp({ type: 'pong' });
      if (command.type === 'run') {
        for (const event of [{ type: 'started' } as const, ...host.runEvents]) {
          postToApp({ type: 'runEvent', runId: command.runId, event });
        }
      }
    }

    const postReadyMessage = useEffectEvent(() => postToApp({ type: 'ready' }));
    useImperativeHandle(ref, () => ({
      postMessage: (text) => handleCommand(JSON.parse(text.slice(NONCE.length))),
    }));
    useEffect(() => postReadyMessage(), []);

    const crashPage = useEffectEvent(() => {
      setHasCrashed(true);
      onCrash();
    });
    useEffect(() => {
      const listener = (): void => crashPage();
      crashListeners.add(listener);
      return () => void crashListeners.delete(listener);
    }, []);

    return (
      html === 'editor.html' &&
      !hasCrashed && (
        <TextInput
          aria-label="Code"
          value={source}
          onChangeText={changeSource}
          onFocus={() => postToApp({ type: 'focus' })}
        />
      )
    );
  }

  return host;
}
