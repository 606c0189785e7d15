import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { LearnerOwl } from './LearnerOwl';
import { useOpenOwl } from '../../hooks/tutor/useOpenOwl';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { Touchable } from '../Touchable';

interface OwlButtonProps {
  target?: OwlTarget;
  owlSize?: number;
  /** Replaces the default action, which opens the chat. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OwlButton({ target, owlSize = 38, onPress, style }: OwlButtonProps): ReactNode {
  const openOwl = useOpenOwl(target);
  return (
    <Touchable aria-label="Ask Tawny" onPress={onPress ?? openOwl} style={[styles.button, style]}>
      <LearnerOwl size={owlSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The artwork leaves room for a hat above the owl, so it looks centred when aligned to the top.
  button: { alignItems: 'center' },
});
