import type { ReactNode } from 'react';

import { SubjectSection } from '../../components/Learn/SubjectSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SearchLink } from '../../components/Search/SearchLink';
import { useCatalogue } from '../../context/ContentContext';
import { useSetting } from '../../hooks/useSettings';

export function LearnScreen(): ReactNode {
  const { subjects } = useCatalogue();
  const selectedSubjectIds = useSetting('selectedSubjectIds');
  const selectedSubjects = subjects.filter(({ id }) => selectedSubjectIds.includes(id));
  const otherSubjects = subjects.filter(({ id }) => !selectedSubjectIds.includes(id));
  return (
    <Screen>
      <ScreenHeader title="Learn">
        <SearchLink />
      </ScreenHeader>
      <ScreenScroll>
        <SubjectSection title="Your subjects" subjects={selectedSubjects} />
        <SubjectSection
          title={selectedSubjects.length > 0 ? 'More to explore' : 'All subjects'}
          subjects={otherSubjects}
        />
      </ScreenScroll>
    </Screen>
  );
}
