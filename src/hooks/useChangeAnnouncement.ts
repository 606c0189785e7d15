import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsActive } from './useIsActive';

/** Spans several intervals of `useSampledValue`, so that a moving read-out is not announced. */
const SETTLE_DELAY_MS = 500;

/**
 * Announces `text` to screen readers once it has changed and then stopped changing. The initial
 * text is not announced. It replaces `aria-live`, which iOS ignores and Android reads on every update.
 */
export function useChangeAnnouncement(text: string | undefined): void {
  const settledText = useRef(text);
  const isActive = useIsActive();
  useEffect(() => {
    if (text === settledText.current) {
      return undefined;
    }
    const timer = setTimeout(() => {
      settledText.current = text;
      if (isActive && text !== undefined) {
        AccessibilityInfo.announceForAccessibility(text);
      }
    }, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, isActive]);
}
