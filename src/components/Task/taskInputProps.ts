import type { Icon, IconTable, Task } from '@tawny/domain/content';

import type { CheckedAnswer } from '../../utils/lesson/lessonSession';

/** The props of the six task components. They display `value` and report changes, and never grade. */
export interface TaskInputProps<SpecificTask extends Task, Value> {
  task: SpecificTask;
  /** `task.options` in their initial display order. */
  options: string[];
  icons: IconTable;
  value: Value;
  /** Set after the check, which makes the component read-only. */
  status: CheckedAnswer['status'] | undefined;
  /** The result of each option, or of each term of a match. Empty before the check. */
  statusByItem: ReadonlyMap<string, CheckedAnswer['status']>;
  errorMessage: string | undefined;
  onChange: (value: Value) => void;
  /** Called by the keyboard's return key. */
  onSubmit: () => void;
}

export function findOptionIcon(task: Task, icons: IconTable, option: string): Icon | undefined {
  const iconName = task.optionIcons?.[option];
  return iconName === undefined ? undefined : icons[iconName];
}
