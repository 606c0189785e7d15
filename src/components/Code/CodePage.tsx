import { useQuery } from '@tanstack/react-query';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import type { z } from 'zod';

import { useServices } from '../../context/ServicesContext';
import { decodeMessage, encodeCommand, insertNonce } from '../../services/studio/pageProtocol';
import type { WebViewHandle } from '../../services/WebViewHost';
import { QueryBoundary } from '../QueryBoundary';

export interface PageHandle<Command> {
  sendCommand(command: Command): void;
}

interface CodePageProps<Command, Message> {
  ref: Ref<PageHandle<Command>>;
  fileName: 'editor.html' | 'runner.html';
  label: string;
  messageSchema: z.ZodType<Message>;
  onMessage: (message: Message) => void;
  onCrash: () => void;
}

/** A bundled page in a WebView, with typed and authenticated messages. */
export function CodePage<Command, Message>({
  ref,
  fileName,
  label,
  messageSchema,
  onMessage,
  onCrash,
}: CodePageProps<Command, Message>): ReactNode {
  const { webViewHost } = useServices();
  const [nonce] = useState(webViewHost.createNonce);
  const viewRef = useRef<WebViewHandle>(null);
  const htmlQuery = useQuery({
    queryKey: ['webViewPage', fileName],
    queryFn: () => webViewHost.readAssetText(fileName),
    select: useCallback((html: string) => insertNonce(html, nonce), [nonce]),
  });
  useImperativeHandle(
    ref,
    () => ({
      sendCommand: (command) => viewRef.current?.postMessage(encodeCommand(command, nonce)),
    }),
    [nonce],
  );

  function handleText(text: string): void {
    const message = decodeMessage(text, nonce, messageSchema);
    if (message) onMessage(message);
  }

  return (
    <QueryBoundary query={htmlQuery}>
      {(html) => (
        <webViewHost.View
          ref={viewRef}
          html={html}
          label={label}
          onMessage={handleText}
          onCrash={onCrash}
        />
      )}
    </QueryBoundary>
  );
}
