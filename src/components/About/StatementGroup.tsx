import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Statement } from './statements';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { SettingsGroup } from '../Settings/SettingsGroup';
import { SettingsRow } from '../Settings/SettingsRow';

interface StatementGroupProps {
  title: string;
  statements: Statement[];
}

export function StatementGroup({ title, statements }: StatementGroupProps): ReactNode {
  return (
    <SettingsGroup title={title}>
      {statements.map(({ glyph, tint, title: label, text }) => (
        <View key={label} style={styles.statement}>
          <SettingsRow glyph={glyph} tint={tint} label={label} trailing={false} />
          <AppText tone="textSecondary">{text}</AppText>
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  statement: { paddingBottom: SPACE.lg },
});
