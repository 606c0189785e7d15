import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PrimaryButton } from '../../components/PrimaryButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SupporterActions } from '../../components/Supporter/SupporterActions';
import { SupporterItems } from '../../components/Supporter/SupporterItems';
import { useIsSupporter } from '../../hooks/account/useIsSupporter';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useSetting } from '../../hooks/useSettings';
import type { Billing } from '../../services/Billing';
import { SPACE } from '../../theme';

const OFFER_TEXT = {
  title: 'Help keep learning free',
  detail:
    'Every lesson is free, with no ads. Supporters get a royal set for their owl as a thank-you.',
};
const THANKS_TEXT = {
  title: 'Thank you for your support',
  detail: 'The royal set is yours. Try it on your owl from your profile.',
};

interface SupporterScreenProps {
  billing: Billing;
}

export function SupporterScreen({ billing }: SupporterScreenProps): ReactNode {
  const navigation = useNavigation();
  // A deep link can lead here during onboarding, when the `Tabs` route does not exist.
  const isOnboarded = useSetting('isOnboarded');
  const isSupporter = useIsSupporter();
  const { title, detail } = isSupporter ? THANKS_TEXT : OFFER_TEXT;
  useChangeAnnouncement(title);
  return (
    <Screen>
      <ScreenHeader title="Support Tawny" />
      <ScreenScroll isNarrow isShort>
        <SupporterItems />
        <View style={styles.text}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText tone="textSecondary" isCentered>
            {detail}
          </AppText>
        </View>
        {!isSupporter && <SupporterActions billing={billing} />}
        {isSupporter && isOnboarded && (
          <PrimaryButton
            label="Dress your owl"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Profile' }))}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACE.sm, padding: SPACE.sm },
});
