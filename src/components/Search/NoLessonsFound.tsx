import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import type { ReactNode } from 'react';

import { useOwlPanelStore } from '../../context/OwlPanelContext';
import { useOpenOwl } from '../../hooks/tutor/useOpenOwl';
import { EmptyState } from '../EmptyState';

interface NoLessonsFoundProps {
  query: string;
}

export function NoLessonsFound({ query }: NoLessonsFoundProps): ReactNode {
  const panelStore = useOwlPanelStore();
  const openOwl = useOpenOwl();

  function openOwlWithQuery(): void {
    panelStore.setState({ draft: query });
    openOwl();
  }

  return (
    <EmptyState
      icon={magnifyingGlass}
      message="No lessons found"
      detail="Try other words, or put the question to the owl."
      action={{ label: 'Ask Tawny instead', onPress: openOwlWithQuery }}
    />
  );
}
