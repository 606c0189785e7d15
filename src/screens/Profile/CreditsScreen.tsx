import { CREDITS_PACK } from '@tawny/domain/credits';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { CreditRow } from '../../components/About/CreditRow';
import { AppText } from '../../components/AppText';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePack } from '../../hooks/content/usePack';
import { useScrollBottomPadding } from '../../hooks/layout/useScrollBottomPadding';
import { MAX_READING_WIDTH, SPACE } from '../../theme';

export function CreditsScreen(): ReactNode {
  const creditsQuery = usePack(CREDITS_PACK);
  const paddingBottom = useScrollBottomPadding();
  return (
    <Screen>
      <ScreenHeader title="Credits and licences" />
      <QueryBoundary query={creditsQuery}>
        {({ sections }) => (
          <SectionList
            sections={sections.map(({ title, credits }) => ({ title, data: credits }))}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => <CreditRow credit={item} />}
            renderSectionHeader={({ section }) => (
              <AppText role="heading" variant="overline" tone="textSecondary" style={styles.title}>
                {section.title}
              </AppText>
            )}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  title: { marginTop: SPACE.xl, marginLeft: SPACE.xs },
});
