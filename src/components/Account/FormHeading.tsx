import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';

interface FormHeadingProps {
  title: string;
  children: ReactNode;
}

export function FormHeading({ title, children }: FormHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="textSecondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs },
});
