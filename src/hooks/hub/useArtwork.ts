import { useQuery } from '@tanstack/react-query';
import type { IconTable } from '@tawny/domain/content';
import { describeArtworkPack } from '@tawny/domain/hub';

import { usePackSource } from '../content/usePackSource';

/** Returns undefined while the packs load. Pictures are decorative, so an unreadable one is omitted. */
export function useArtwork(artworkIds: string[]): IconTable | undefined {
  const source = usePackSource();

  async function readArtwork(): Promise<IconTable> {
    const artwork: IconTable = {};
    await Promise.allSettled(
      artworkIds.map(async (artworkId) => {
        const icon = (await source.readPack(describeArtworkPack(artworkId)))[artworkId];
        if (icon) {
          artwork[artworkId] = icon;
        }
      }),
    );
    return artwork;
  }

  return useQuery({
    queryKey: ['artwork', source.manifest.contentVersion, artworkIds],
    queryFn: readArtwork,
  }).data;
}
