import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OnboardingFooter } from '../../components/Onboarding/OnboardingFooter';
import { WelcomeHero } from '../../components/Onboarding/WelcomeHero';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useIsSignedIn } from '../../hooks/account/useIsSignedIn';
import type { ScreenProps } from '../../navigation/types';
import { SPACE } from '../../theme';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen hasDarkTop>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.introduction}>
          <AppText variant="title" isCentered>
            A little wiser every day
          </AppText>
          <AppText tone="textSecondary" isCentered>
            Swap a few minutes of scrolling for one short lesson. No ads, no tracking, no pressure.
          </AppText>
        </View>
      </ScrollView>
      <OnboardingFooter>
        <PrimaryButton
          label={isSignedIn ? 'Continue' : 'Continue without account'}
          onPress={() => navigation.navigate('OnboardingSubjects')}
        />
        {!isSignedIn && (
          <TextButton
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', { isOnboarding: true })}
          />
        )}
      </OnboardingFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: { maxWidth: 420, alignSelf: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
