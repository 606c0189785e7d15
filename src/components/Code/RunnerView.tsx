import { runnerMessageSchema } from '@tawny/domain/studio';
import type { DeviceLanguage, RunnerCommand } from '@tawny/domain/studio';
import { useLayoutEffect, useReducer, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodePage } from './CodePage';
import type { PageHandle } from './CodePage';
import { useServices } from '../../context/ServicesContext';
import { createRunnerClient } from '../../services/studio/runnerClient';
import type { RunnerClient } from '../../services/studio/runnerClient';

interface RunnerViewProps {
  language: DeviceLanguage;
  isVisible?: boolean;
  /** Must keep its identity, because a new function replaces the client. */
  onClientChange: (client: RunnerClient) => void;
}

/** The WebView in which programs run. It draws nothing but previews. */
export function RunnerView({
  language,
  isVisible = false,
  onClientChange,
}: RunnerViewProps): ReactNode {
  const { readAssetText, terminateRenderer } = useServices().webViewHost;
  const [pageKey, remountPage] = useReducer((key: number) => key + 1, 0);
  const pageRef = useRef<PageHandle<RunnerCommand>>(null);
  const clientRef = useRef<RunnerClient>(null);

  useLayoutEffect(() => {
    const client = createRunnerClient({
      language,
      readAssetText,
      remountPage,
      terminateRenderer,
      sendCommand: (command) => pageRef.current?.sendCommand(command),
    });
    clientRef.current = client;
    onClientChange(client);
    return client.stopRun;
  }, [language, readAssetText, terminateRenderer, onClientChange]);

  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={isVisible ? styles.visible : styles.hidden}
    >
      <CodePage
        key={`${language}-${pageKey}`}
        ref={pageRef}
        fileName="runner.html"
        label="Preview"
        messageSchema={runnerMessageSchema}
        onMessage={(message) => clientRef.current?.handleMessage(message)}
        onCrash={() => clientRef.current?.handleCrash()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // With display "none" the native view would be removed, and its page with it.
  hidden: { height: 1, opacity: 0, overflow: 'hidden' },
});
