import type { Icon } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRAG_HANDLE_WIDTH } from './DraggableRow';
import { OptionCard } from './OptionCard';
import { STATUS_MARK_SIZE, StatusMark } from './StatusMark';
import { SPACE } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';

export const MIN_ORDER_ROW_HEIGHT = 62;
const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface OrderRowProps {
  text: string;
  detail: string | undefined;
  icon: Icon | undefined;
  index: number;
  rowCount: number;
  /** Drawn before the card until `status` replaces it. */
  marker: ReactNode;
  isSelected: boolean;
  status: CheckedAnswer['status'] | undefined;
  onPress: () => void;
  onMove: (targetIndex: number) => void;
}

export function OrderRow({
  index,
  rowCount,
  marker,
  onMove,
  ...cardProps
}: OrderRowProps): ReactNode {
  const { status, isSelected } = cardProps;
  const actions = [
    ...(index > 0 ? [MOVE_UP_ACTION] : []),
    ...(index < rowCount - 1 ? [MOVE_DOWN_ACTION] : []),
  ];
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.marker}>
        {status ? <StatusMark status={status} incorrectGlyph="swap-vertical" /> : marker}
      </View>
      <OptionCard
        {...cardProps}
        spokenState={`${index + 1} of ${rowCount}`}
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={status ? [] : actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP_ACTION.name ? index - 1 : index + 1)
        }
        hasStatusMark={false}
        disabled={status !== undefined}
        style={styles.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  marker: { width: STATUS_MARK_SIZE, alignItems: 'center' },
  card: { flex: 1, minHeight: MIN_ORDER_ROW_HEIGHT, paddingRight: DRAG_HANDLE_WIDTH - SPACE.sm },
});
