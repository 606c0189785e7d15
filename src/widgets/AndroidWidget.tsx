import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { RADIUS, SPACE, WIDGET_COLORS } from '../theme';
import type { ColorScheme } from '../theme';

const MIN_ROW_ASPECT_RATIO = 1.4;
const ROW_OWL_WIDTH_FRACTION = 0.36;
const COLUMN_OWL_HEIGHT_FRACTION = 0.42;

interface AndroidWidgetProps {
  owlSvg: string;
  streakText: string;
  momentTitle: string;
  /** In density-independent pixels. */
  size: { width: number; height: number };
  scheme: ColorScheme;
}

/** The library calls this as a plain function, so it can use no hooks. */
export function AndroidWidget({
  owlSvg,
  streakText,
  momentTitle,
  size,
  scheme,
}: AndroidWidgetProps): ReactElement {
  const colors = WIDGET_COLORS[scheme];
  const isRow = size.width >= size.height * MIN_ROW_ASPECT_RATIO;
  const owlSize = Math.round(
    isRow
      ? Math.min(size.width * ROW_OWL_WIDTH_FRACTION, size.height - 2 * SPACE.md)
      : size.height * COLUMN_OWL_HEIGHT_FRACTION,
  );
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'tawny://home' }}
      accessibilityLabel={`Tawny. ${streakText}. ${momentTitle}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: isRow ? 'row' : 'column',
        alignItems: isRow ? 'center' : 'flex-start',
        justifyContent: isRow ? 'flex-start' : 'center',
        padding: SPACE.md,
        borderRadius: RADIUS.lg,
        backgroundColor: colors.background,
      }}
    >
      <SvgWidget svg={owlSvg} style={{ width: owlSize, height: owlSize, marginRight: SPACE.sm }} />
      <FlexWidget>
        <TextWidget
          text={streakText}
          maxLines={1}
          style={{ fontSize: 14, fontWeight: 'bold', color: colors.brand }}
        />
        <TextWidget
          text={momentTitle}
          maxLines={3}
          truncate="END"
          style={{ fontSize: isRow ? 16 : 13, fontWeight: 'bold', color: colors.text }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
