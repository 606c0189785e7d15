import { type DailyMoment, type HubPost, groupItems } from '@tawny/domain/hub';

function findLastDate(dates: string[]): string {
  return dates.toSorted().at(-1) ?? 'none';
}

function summarizeYear(year: string, posts: HubPost[]): string {
  const dayCount = new Set(posts.map(({ publishedAt }) => publishedAt)).size;
  const subjectCount = new Set(posts.map(({ topics }) => topics[0])).size;
  const seriesCount = new Set(posts.flatMap(({ seriesId }) => seriesId ?? [])).size;
  const quizCount = posts.filter(({ kind }) => kind === 'quiz').length;
  return `  ${year}: ${posts.length} on ${dayCount} days; subjects: ${subjectCount}; series: ${seriesCount}; quizzes: ${quizCount}`;
}

export function summarizePosts(posts: HubPost[]): string[] {
  const postsByYear = groupItems(posts, ({ publishedAt }) => publishedAt.slice(0, 'yyyy'.length));
  return [
    `Posts: ${posts.length}; last scheduled date: ${findLastDate(posts.map(({ publishedAt }) => publishedAt))}`,
    ...[...postsByYear].map(([year, group]) => summarizeYear(year, group)).sort(),
  ];
}

export function summarizeMoments(moments: DailyMoment[]): string {
  const imageCount = moments.filter(({ kind }) => kind === 'image').length;
  return `Moments: ${moments.length} (images: ${imageCount}; numbers: ${moments.length - imageCount}); last scheduled date: ${findLastDate(moments.map(({ date }) => date))}`;
}
