import { Children, Fragment } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" tone="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { marginTop: SPACE.xs, marginLeft: SPACE.xs },
  card: { paddingVertical: 0 },
  separator: { height: 1 },
});
