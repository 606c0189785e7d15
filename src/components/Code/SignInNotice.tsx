import { useNavigation } from '@react-navigation/native';
import type { Language } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsSignedIn } from '../../hooks/account/useIsSignedIn';
import { JAVA_SIGN_IN_REASON } from '../../hooks/studio/useCodeRunner';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface SignInNoticeProps {
  language: Language;
}

/** Tells a guest that Java needs an account, and renders nothing otherwise. */
export function SignInNotice({ language }: SignInNoticeProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  if (language !== 'java' || isSignedIn) {
    return null;
  }
  return (
    <View style={[styles.notice, { backgroundColor: colors.tints.blue }]}>
      <AppText variant="smallLabel" style={styles.text}>
        {JAVA_SIGN_IN_REASON}
      </AppText>
      <Chip
        label="Sign in"
        onPress={() => navigation.navigate('SignIn', { reason: JAVA_SIGN_IN_REASON })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
