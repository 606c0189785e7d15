const MIN_MEDIUM_TEXT_HEIGHT = 540;
const MIN_LARGE_TEXT_WIDTH = 540;
const MIN_TWO_COLUMN_WIDTH = 720;
/** As multiples of the page width. A taller card would crop the sides of the scene's icons. */
const MAX_HEIGHT_RATIOS = { twoColumns: 0.54, large: 1.25, regular: 1.9 };

export type PostTextSize = 'small' | 'medium' | 'large';

export interface FeedLayout {
  pageHeight: number;
  maxCardHeight: number;
  hasTwoColumns: boolean;
  textSize: PostTextSize;
}

export function calculateFeedLayout(
  pageWidth: number,
  pageHeight: number,
  isLargeText: boolean,
): FeedLayout {
  const hasTwoColumns = !isLargeText && pageWidth >= Math.max(MIN_TWO_COLUMN_WIDTH, pageHeight);
  const isWide = pageWidth >= MIN_LARGE_TEXT_WIDTH;
  const oneColumnRatio = isWide ? MAX_HEIGHT_RATIOS.large : MAX_HEIGHT_RATIOS.regular;
  const tallPageTextSize = isWide ? 'large' : 'medium';
  return {
    pageHeight,
    maxCardHeight: pageWidth * (hasTwoColumns ? MAX_HEIGHT_RATIOS.twoColumns : oneColumnRatio),
    hasTwoColumns,
    textSize: pageHeight < MIN_MEDIUM_TEXT_HEIGHT ? 'small' : tallPageTextSize,
  };
}
