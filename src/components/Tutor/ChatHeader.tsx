import { isHintMode } from '@tawny/domain/owl';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceLabel } from './SourceLabel';
import { useReplySource } from './useReplySource';
import { useTheme } from '../../context/ThemeContext';
import { useOwlAppearance } from '../../hooks/owl/useOwlAppearance';
import type { OwlChatController } from '../../hooks/tutor/useOwlChat';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { GlyphButton } from '../GlyphButton';
import { OwlAnimation } from '../Owl/OwlAnimation';

interface ChatHeaderProps {
  chat: OwlChatController;
  onClose: () => void;
}

export function ChatHeader({ chat, onClose }: ChatHeaderProps): ReactNode {
  const { colors } = useTheme();
  const appearance = useOwlAppearance();
  const source = useReplySource();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearHistory(): void {
    setIsConfirming(false);
    chat.clearHistory();
  }

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <View style={styles.row}>
        <OwlAnimation
          appearance={appearance}
          size={52}
          mood={chat.isPending ? 'thinking' : 'idle'}
          isPlaying
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {isHintMode(chat.target) ? 'Hints' : 'Ask Tawny'}
          </AppText>
          <SourceLabel source={source} />
        </View>
        {chat.messages.length > 0 && (
          <GlyphButton
            glyph="trash-outline"
            label="Clear history"
            color={colors.textSecondary}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <GlyphButton
          glyph="close"
          label="Close chat"
          color={colors.textSecondary}
          onPress={onClose}
        />
      </View>
      {isConfirming && (
        <View style={styles.confirmation}>
          <AppText role="alert" variant="smallLabel" style={styles.question}>
            Clear all your chats?
          </AppText>
          <Chip label="Keep" onPress={() => setIsConfirming(false)} />
          <Chip label="Clear" isHighlighted onPress={clearHistory} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingLeft: SPACE.xs },
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  question: { flex: 1 },
});
