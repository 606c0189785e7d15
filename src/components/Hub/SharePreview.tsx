import { useMutation } from '@tanstack/react-query';
import type { HubPost } from '@tawny/domain/hub';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShareCard } from './ShareCard';
import { useServices } from '../../context/ServicesContext';
import { ELEVATION, RADIUS, SPACE } from '../../theme';
import { FormMessage } from '../FormMessage';
import { PrimaryButton } from '../PrimaryButton';

const MAX_WIDTH = 440;

interface SharePreviewProps {
  post: HubPost;
}

export function SharePreview({ post }: SharePreviewProps): ReactNode {
  const { sharing } = useServices();
  const insets = useSafeAreaInsets();
  const cardRef = useRef<View>(null);
  const footerRef = useRef<View>(null);
  const share = useMutation({
    mutationFn: async () => {
      if (cardRef.current && footerRef.current) {
        await sharing.shareView(cardRef.current, footerRef.current);
      }
    },
  });
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.preview]}>
        <View style={styles.frame}>
          <ShareCard ref={cardRef} post={post} />
        </View>
      </ScrollView>
      <View
        ref={footerRef}
        collapsable={false}
        style={[styles.column, { marginBottom: insets.bottom }]}
      >
        {share.isError && (
          <FormMessage kind="error" message="The image couldn’t be shared. Try again." />
        )}
        <PrimaryButton
          label="Share image"
          isBusy={share.isPending}
          onPress={() => share.mutate()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  preview: { flexGrow: 1, justifyContent: 'center' },
  frame: { borderRadius: RADIUS.md, overflow: 'hidden', ...ELEVATION.raised },
});
