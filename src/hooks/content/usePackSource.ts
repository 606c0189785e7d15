import { useQueryClient } from '@tanstack/react-query';
import type { PackSource } from '@tawny/domain/hub';
import { useMemo } from 'react';

import { createPackQuery } from './usePack';
import { useContent } from '../../context/ContentContext';

/** Reads packs through the cache that `usePack` uses. */
export function usePackSource(): PackSource {
  const content = useContent();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      manifest: content.manifest,
      readPack: (descriptor) => queryClient.fetchQuery(createPackQuery(content, descriptor)),
    }),
    [content, queryClient],
  );
}
