import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';

import { usePostSubject } from './usePostSubject';
import { useArtwork } from '../../hooks/hub/useArtwork';
import { IconTile } from '../IconTile';

interface PostIconProps {
  post: HubPost;
}

/** The main icon of the post's scene, or else its subject's. */
export function PostIcon({ post }: PostIconProps): ReactNode {
  const subject = usePostSubject(post);
  const artwork = useArtwork(post.scene?.icons.slice(0, 1) ?? []);
  const icon = artwork && (Object.values(artwork)[0] ?? subject.icon);
  return <IconTile icon={icon} tint={subject.tint} size={56} />;
}
