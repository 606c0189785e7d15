import closedBook from '@iconify-icons/fluent-emoji-flat/closed-book';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BRAND } from '../theme';
import { EmptyState } from './EmptyState';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a content query, then `children` with its data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.isPending) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={BRAND.fill}
        style={styles.spinner}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={closedBook}
        message="This didn’t open"
        detail="Your progress is safe. Try again, or come back to it later."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
