import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Confetti } from './Confetti';
import { StepLayout } from './StepLayout';
import { useTheme } from '../../context/ThemeContext';
import { useHeroOwlSize } from '../../hooks/layout/useHeroOwlSize';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme';
import type { OwlMood } from '../../utils/owl/moods';
import { AppText } from '../AppText';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';
import { OwlButton } from '../Owl/OwlButton';
import { RichText } from '../RichText';

/** The window height that the texts, two rows of cards and the footer need. */
const RESERVED_HEIGHT = 520;
const MIN_OWL_SIZE = 96;

interface EndLayoutProps {
  /** A celebrating owl comes with confetti. */
  mood: OwlMood;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of an end screen: the owl, a title and a message above result cards. */
export function EndLayout({ mood, title, message, footer, children }: EndLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const heroOwlSize = useHeroOwlSize();
  const owlSize = Math.max(MIN_OWL_SIZE, Math.min(heroOwlSize, height - RESERVED_HEIGHT));

  useAnnouncement(title);

  return (
    <LinearGradient
      colors={[...colors.headerGradient, colors.background]}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {mood === 'celebrating' && <Confetti />}
      <OwlButton style={styles.owlButton} />
      <StepLayout footer={footer}>
        <View style={styles.content}>
          <View style={styles.summary}>
            <AnimatedLearnerOwl size={owlSize} mood={mood} />
            <AppText role="heading" variant="display" isCentered>
              {title}
            </AppText>
            <RichText text={message} variant="smallProse" tone="textSecondary" isCentered />
          </View>
          {children}
        </View>
      </StepLayout>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  owlButton: { alignSelf: 'flex-end', marginRight: SPACE.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  summary: { alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.md },
});
