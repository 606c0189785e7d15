import { formatYear } from '@tawny/domain/timeMachine';
import type { TimeEvent } from '@tawny/domain/timeMachine';
import { memo } from 'react';
import type { ReactNode } from 'react';

import { useCatalogue } from '../../../context/ContentContext';
import { Illustration } from '../../Illustration';
import { DetailCard } from '../DetailCard';

const PREFIX_BY_DATING = { exact: '', approximate: 'About ', traditional: 'By tradition ' };

interface EventCardProps {
  event: TimeEvent;
}

export const EventCard = memo(function EventCard({ event }: EventCardProps): ReactNode {
  const catalogue = useCatalogue();
  const subject = catalogue.findSubject(event.subjectId);
  const dateText = PREFIX_BY_DATING[event.dating ?? 'exact'] + formatYear(event.year);
  return (
    <DetailCard
      title={event.title}
      subtitle={[dateText, subject?.name, event.region].filter(Boolean).join(' · ')}
      body={event.text}
      leading={subject && <Illustration icon={catalogue.icons[subject.icon]} size={36} />}
    />
  );
});
