import type { TapTask } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from './OptionCard';
import { findOptionIcon } from './taskInputProps';
import type { TaskInputProps } from './taskInputProps';
import { Grid } from '../Grid';

const MAX_TILE_TEXT_LENGTH = 14;
const MIN_TILE_WIDTH = 140;

export function TapInput({
  task,
  options,
  icons,
  value,
  status,
  statusByItem,
  onChange,
}: TaskInputProps<TapTask, string>): ReactNode {
  const hasTiles =
    options.length % 2 === 0 &&
    options.every((option) => stripInlineMarkup(option).length <= MAX_TILE_TEXT_LENGTH);
  return (
    <View role="radiogroup" aria-label="Answers">
      <Grid minColumnWidth={MIN_TILE_WIDTH} maxColumnCount={hasTiles ? 2 : 1}>
        {options.map((option) => (
          <OptionCard
            key={option}
            role="radio"
            aria-checked={option === value}
            text={option}
            icon={findOptionIcon(task, icons, option)}
            layout={hasTiles ? 'tile' : 'row'}
            isSelected={option === value}
            status={statusByItem.get(option)}
            disabled={status !== undefined}
            onPress={() => onChange(option)}
            style={styles.option}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
});
