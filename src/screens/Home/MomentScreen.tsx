import type { ReactNode } from 'react';

import { MomentDetail } from '../../components/Moment/MomentDetail';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useDailyMoment } from '../../hooks/hub/useDailyMoment';

export function MomentScreen(): ReactNode {
  const query = useDailyMoment();
  return (
    <Screen>
      <ScreenHeader title="Daily moment" />
      <ScreenScroll isNarrow isShort>
        <QueryBoundary query={query}>
          {(moment) => moment && <MomentDetail moment={moment} />}
        </QueryBoundary>
      </ScreenScroll>
    </Screen>
  );
}
