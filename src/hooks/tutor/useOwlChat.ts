import { stripInlineMarkup } from '@tawny/domain/text';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useAskOwl } from './useAskOwl';
import { useOwlPanelStore } from '../../context/OwlPanelContext';
import { useStores } from '../../context/StoresContext';
import { getChatId, listMessages, saveMessages } from '../../utils/tutor/owlChats';
import type { ChatMessage } from '../../utils/tutor/owlChats';
import type { OwlTarget } from '../../utils/tutor/owlTarget';

export interface OwlChatController {
  target: OwlTarget | undefined;
  messages: ChatMessage[];
  /** The last question, if it is pending, failed or was canceled. */
  unansweredQuestion: string | undefined;
  isPending: boolean;
  error: unknown;
  sendQuestion: (text: string) => void;
  retryQuestion: (options?: { prefersCloud: boolean }) => void;
  cancelQuestion: () => void;
  clearHistory: () => void;
}

/** The conversation about the current target. A reply still arrives after the panel has closed. */
export function useOwlChat(): OwlChatController {
  const askOwl = useAskOwl();
  const { owlChats } = useStores();
  const panelStore = useOwlPanelStore();
  const target = useStore(panelStore, (state) => state.target);
  const chatId = getChatId(target);
  const request = useStore(panelStore, (state) =>
    state.request?.chatId === chatId ? state.request : undefined,
  );
  const messages = listMessages(useStore(owlChats).chats, target);
  const lastMessage = messages.at(-1);
  const isAfterCheck = target?.isChecked;

  function storeMessages(conversation: ChatMessage[]): void {
    owlChats.updateState(({ chats }) => ({ chats: saveMessages(chats, target, conversation) }));
  }

  function cancelQuestion(): void {
    panelStore.getState().request?.controller.abort();
    panelStore.setState({ request: undefined });
  }

  async function requestReply(conversation: ChatMessage[], prefersCloud = false): Promise<void> {
    cancelQuestion();
    const controller = new AbortController();
    const { signal } = controller;
    panelStore.setState({ request: { chatId, controller } });
    storeMessages(conversation);
    try {
      const { text, lessonIds, source } = await askOwl({
        messages: conversation,
        target,
        prefersCloud,
        signal,
      });
      if (signal.aborted) return;

      storeMessages([
        ...conversation,
        { role: 'assistant', text, lessonLinks: lessonIds, source, isAfterCheck },
      ]);
      panelStore.setState({ request: undefined });
      AccessibilityInfo.announceForAccessibility(stripInlineMarkup(text));
    } catch (error) {
      if (!signal.aborted) panelStore.setState({ request: { chatId, controller, error } });
    }
  }

  return {
    target,
    messages,
    unansweredQuestion: lastMessage?.role === 'user' ? lastMessage.text : undefined,
    isPending: request !== undefined && request.error === undefined,
    error: request?.error,
    sendQuestion: (text) =>
      void requestReply([...messages, { role: 'user', text, lessonLinks: [], isAfterCheck }]),
    retryQuestion: (options) => void requestReply(messages, options?.prefersCloud),
    cancelQuestion,
    clearHistory: () => {
      cancelQuestion();
      owlChats.updateState(() => ({ chats: [] }));
    },
  };
}
