import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatementGroup } from '../../components/About/StatementGroup';
import { CONTENT_STATEMENTS, PRIVACY_STATEMENTS } from '../../components/About/statements';
import { AppText } from '../../components/AppText';
import { LearnerOwl } from '../../components/Owl/LearnerOwl';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SettingsGroup } from '../../components/Settings/SettingsGroup';
import { SettingsRow } from '../../components/Settings/SettingsRow';
import { useContent } from '../../context/ContentContext';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/types';

const OWL_SIZE = 112;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { appVersion } = useServices();
  const { manifest } = useContent();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScroll isNarrow>
        <View style={styles.identity}>
          <LearnerOwl size={OWL_SIZE} />
          <AppText variant="display">Tawny</AppText>
          <AppText tone="textSecondary" isCentered selectable>
            Version {appVersion} · Content edition {manifest.contentVersion}
          </AppText>
        </View>
        <StatementGroup title="Your privacy" statements={PRIVACY_STATEMENTS} />
        <StatementGroup title="How the content was made" statements={CONTENT_STATEMENTS} />
        <SettingsGroup title="With thanks">
          <SettingsRow
            glyph="ribbon-outline"
            tint="pink"
            label="Credits and licences"
            detail="Pictures, data, fonts and software"
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsGroup>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
