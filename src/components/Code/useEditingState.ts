import type { EditorCommand } from '@tawny/domain/studio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { PageHandle } from './CodePage';
import { useOwlPanelStore } from '../../context/OwlPanelContext';

interface EditingState {
  editorRef: RefObject<PageHandle<EditorCommand> | null>;
  isEditing: boolean;
  sendCommand: (command: EditorCommand) => void;
  startEditing: () => void;
  stopEditing: () => void;
}

/** Tracks whether the learner is typing in the editor. */
export function useEditingState(): EditingState {
  const owlPanelStore = useOwlPanelStore();
  const editorRef = useRef<PageHandle<EditorCommand>>(null);
  const [isEditing, setIsEditing] = useState(false);

  function sendCommand(command: EditorCommand): void {
    editorRef.current?.sendCommand(command);
  }

  /** `Keyboard.dismiss` reaches only React Native's own inputs, so the page has to blur itself. */
  function stopEditing(): void {
    sendCommand({ type: 'action', action: 'blur' });
    setIsEditing(false);
  }

  const handleInterruption = useEffectEvent(stopEditing);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () => handleInterruption());
    return () => subscription.remove();
  }, []);
  useEffect(
    () =>
      owlPanelStore.subscribe(({ isOpen }, previousState) => {
        if (isOpen && !previousState.isOpen) handleInterruption();
      }),
    [owlPanelStore],
  );

  return { editorRef, isEditing, sendCommand, startEditing: () => setIsEditing(true), stopEditing };
}
