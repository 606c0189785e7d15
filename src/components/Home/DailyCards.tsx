import type { ReactNode } from 'react';

import { HubTeaser } from './HubTeaser';
import { useDailyMoment } from '../../hooks/useDailyMoment';
import { Grid } from '../Grid';
import { MomentCard } from '../Moment/MomentCard';

/** What changes every day. */
export function DailyCards(): ReactNode {
  const { data: moment } = useDailyMoment();
  return (
    <Grid minColumnWidth={330} maxColumnCount={2}>
      {moment && <MomentCard moment={moment} />}
      <HubTeaser />
    </Grid>
  );
}
