import type { TimelineTask } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OrderList } from './OrderList';
import { STATUS_MARK_SIZE } from './StatusMark';
import type { TaskInputProps } from './taskInputProps';
import { useTheme } from '../../context/ThemeContext';
import { BRAND, RADIUS } from '../../theme';

const AXIS_WIDTH = 4;

export function TimelineInput(props: TaskInputProps<TimelineTask, string[]>): ReactNode {
  const { colors } = useTheme();
  return (
    <OrderList
      {...props}
      endLabels={['Earliest', 'Latest']}
      detailByOption={props.status && props.task.dates}
      background={<View style={[styles.axis, { backgroundColor: colors.track }]} />}
      renderMarker={() => <View style={[styles.point, { backgroundColor: colors.background }]} />}
    />
  );
}

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (STATUS_MARK_SIZE - AXIS_WIDTH) / 2,
    width: AXIS_WIDTH,
    borderRadius: RADIUS.pill,
  },
  point: {
    width: 16,
    height: 16,
    borderWidth: AXIS_WIDTH,
    borderColor: BRAND.fill,
    borderRadius: RADIUS.pill,
  },
});
