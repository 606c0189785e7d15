import type { ReactNode } from 'react';

import { Chip } from '../Chip';
import { RadioRow } from './RadioRow';

interface ChoiceChipsProps<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  onSelect: (option: Option) => void;
  renderIcon?: (option: Option) => ReactNode;
}

export function ChoiceChips<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
  renderIcon,
}: ChoiceChipsProps<Option>): ReactNode {
  return (
    <RadioRow
      label={label}
      selectedIndex={options.findIndex((option) => option === selectedOption)}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option}
          leading={renderIcon?.(option)}
          aria-checked={option === selectedOption}
          isHighlighted={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </RadioRow>
  );
}
