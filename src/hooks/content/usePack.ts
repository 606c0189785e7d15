import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PackDescriptor } from '@tawny/domain/content';

import { useContent } from '../../context/ContentContext';
import type { Content } from '../../services/content/loadContent';

interface PackQuery<Pack> {
  queryKey: unknown[];
  queryFn: () => Promise<Pack>;
}

/** Options for `useQuery`, `useQueries`, `fetchQuery` and `prefetchQuery`, which share one cache. */
export function createPackQuery<Pack>(
  content: Content,
  descriptor: PackDescriptor<Pack>,
): PackQuery<Pack> {
  const entry = content.manifest.packs.find(({ id }) => id === descriptor.id);
  return {
    queryKey: ['pack', descriptor.id, entry?.hash],
    queryFn: () => content.readPack(descriptor),
  };
}

export function usePack<Pack>(descriptor: PackDescriptor<Pack>): UseQueryResult<Pack> {
  return useQuery(createPackQuery(useContent(), descriptor));
}
