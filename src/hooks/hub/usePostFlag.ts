import { setPostFlag } from '@tawny/domain/hub';
import type { HubPost, PostFlag } from '@tawny/domain/hub';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';

export function usePostFlag(post: HubPost, flag: PostFlag): [boolean, (value: boolean) => void] {
  const { collection } = useStores();
  const { clock } = useServices();
  const isSet = useStore(
    collection,
    ({ postInteraction }) => postInteraction[post.id]?.[flag] ?? false,
  );
  return [
    isSet,
    (value) =>
      collection.updateState((state) =>
        setPostFlag(state, post, { [flag]: value }, clock.getNow()),
      ),
  ];
}
