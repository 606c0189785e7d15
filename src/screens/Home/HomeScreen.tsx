import type { ReactNode } from 'react';

import { Grid } from '../../components/Grid';
import { CatalogueCompleteCard } from '../../components/Home/CatalogueCompleteCard';
import { ContinueCard } from '../../components/Home/ContinueCard';
import { DailyCards } from '../../components/Home/DailyCards';
import { HomeScroll } from '../../components/Home/HomeScroll';
import { OtherSubjectLessons } from '../../components/Home/OtherSubjectLessons';
import { ReviewInvitation } from '../../components/Home/ReviewInvitation';
import { ShortcutCard } from '../../components/Home/ShortcutCard';
import { SuggestedLessons } from '../../components/Home/SuggestedLessons';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../context/LayoutContext';
import { useSuggestedLessons } from '../../hooks/progress/useSuggestedLessons';

export function HomeScreen(): ReactNode {
  const [firstLesson, ...otherLessons] = useSuggestedLessons();
  const { isTablet } = useLayout();
  return (
    <Screen hasDarkTop>
      <HomeScroll>
        <Grid minColumnWidth={330} maxColumnCount={2}>
          <ShortcutCard />
          {firstLesson ? <ContinueCard lesson={firstLesson} /> : <CatalogueCompleteCard />}
        </Grid>
        <ReviewInvitation />
        <DailyCards />
        <SuggestedLessons title="More for you" lessons={otherLessons} />
        {isTablet && <OtherSubjectLessons />}
      </HomeScroll>
    </Screen>
  );
}
