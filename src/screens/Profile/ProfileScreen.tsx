import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { GlyphButton } from '../../components/GlyphButton';
import { Grid } from '../../components/Grid';
import { BadgeSection } from '../../components/Profile/BadgeSection';
import { OwlEditor } from '../../components/Profile/OwlEditor';
import { StreakSection } from '../../components/Profile/StreakSection';
import { TotalsRow } from '../../components/Profile/TotalsRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader
        title="Profile"
        actions={
          <GlyphButton
            glyph="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScreenScroll>
        <OwlEditor />
        <TotalsRow />
        <Grid minColumnWidth={320} maxColumnCount={2}>
          <StreakSection />
          <BadgeSection />
        </Grid>
      </ScreenScroll>
    </Screen>
  );
}
