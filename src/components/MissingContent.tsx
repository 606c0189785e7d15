import compass from '@iconify-icons/fluent-emoji-flat/compass';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScroll } from './ScreenScroll';

/** Replaces a screen whose route names an id that the catalogue does not have. */
export function MissingContent(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Not found" />
      <ScreenScroll>
        <EmptyState
          icon={compass}
          message="This isn’t here any more"
          detail="It may have moved in an update."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScreenScroll>
    </Screen>
  );
}
