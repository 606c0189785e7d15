import type { ReactNode } from 'react';

import { PostLoader } from '../../components/Hub/PostLoader';
import { SharePreview } from '../../components/Hub/SharePreview';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

export function SharePostScreen({ route }: ScreenProps<'SharePost'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Share this post" />
      <PostLoader postId={route.params.postId}>{(post) => <SharePreview post={post} />}</PostLoader>
    </Screen>
  );
}
