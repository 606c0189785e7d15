import type { SortTask } from '@tawny/domain/content';
import type { ReactNode } from 'react';

import { OrderList } from './OrderList';
import type { TaskInputProps } from './taskInputProps';
import { AppText } from '../AppText';

export function SortInput(props: TaskInputProps<SortTask, string[]>): ReactNode {
  return (
    <OrderList
      {...props}
      endLabels={props.task.endLabels}
      renderMarker={(index) => (
        <AppText variant="label" tone="textSecondary">
          {index + 1}
        </AppText>
      )}
    />
  );
}
