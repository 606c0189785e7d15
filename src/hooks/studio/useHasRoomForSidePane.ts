import { useLayout } from '../../context/LayoutContext';
import { useIsLargeText } from '../layout/useIsLargeText';

const MIN_WIDTH = 680;
const LARGE_TEXT_MIN_WIDTH = 900;

/** True when a pane beside the editor leaves it wide enough for a line of code. */
export function useHasRoomForSidePane(): boolean {
  const minWidth = useIsLargeText() ? LARGE_TEXT_MIN_WIDTH : MIN_WIDTH;
  return useLayout().contentWidth >= minWidth;
}
