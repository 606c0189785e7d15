import type { MatchTask } from '@tawny/domain/content';
import { FIGURE_PALETTES } from '@tawny/domain/figures';
import type { Hue } from '@tawny/domain/figures';
import { stripInlineMarkup } from '@tawny/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { GUTTER_WIDTH, MatchLinks } from './MatchLinks';
import { OptionCard } from './OptionCard';
import { getOptionColors } from './optionColors';
import type { OptionColors } from './optionColors';
import { findOptionIcon } from './taskInputProps';
import type { TaskInputProps } from './taskInputProps';
import { TaskInstruction } from './TaskInstruction';
import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { SPACE } from '../../theme';
import { putPair } from '../../utils/task/taskInput';
import type { Pair } from '../../utils/task/taskInput';

/** Green, amber and orange are left out: they mean correct, incorrect and selected. */
const PAIR_HUES: Hue[] = ['blue', 'pink', 'teal', 'purple', 'brown', 'grey'];
const MIN_COLUMN_FRACTION = 0.44;

/** A column's value is its index in a `Pair`. */
const TERM_COLUMN = 0;
const OPTION_COLUMN = 1;

interface Cell {
  column: typeof TERM_COLUMN | typeof OPTION_COLUMN;
  text: string;
}

/** The column that has more text is wider. */
function getTermFraction(terms: string[], options: string[]): number {
  const termLength = terms.join('').length;
  const fraction = termLength / (termLength + options.join('').length);
  return clamp(fraction, MIN_COLUMN_FRACTION, 1 - MIN_COLUMN_FRACTION);
}

export function MatchInput({
  task,
  options,
  icons,
  value: pairs,
  status,
  statusByItem,
  onChange,
}: TaskInputProps<MatchTask, Pair[]>): ReactNode {
  const { scheme, colors } = useTheme();
  const [selectedCell, setSelectedCell] = useState<Cell>();
  const [centerYByRow, setCenterYByRow] = useState<Record<number, number>>({});
  const { isTablet } = useLayout();
  // Half of a phone's width is less than one word of large text.
  const isStacked = useIsLargeText() && !isTablet;
  const terms = task.answer.map(([term]) => term);
  const termFraction = getTermFraction(terms, options);

  function getPairColors([term]: Pair): OptionColors {
    if (status) {
      return getOptionColors(colors, statusByItem.get(term));
    }
    const hue = PAIR_HUES[terms.indexOf(term) % PAIR_HUES.length];
    return {
      backgroundColor: FIGURE_PALETTES[scheme].get(`${hue}-soft`) ?? colors.card,
      borderColor: FIGURE_PALETTES[scheme].get(`${hue}-mid`) ?? colors.track,
      color: colors.text,
    };
  }

  function handleCellPress(cell: Cell): void {
    if (selectedCell && selectedCell.column !== cell.column) {
      const pair: Pair =
        cell.column === TERM_COLUMN
          ? [cell.text, selectedCell.text]
          : [selectedCell.text, cell.text];
      onChange(putPair(pairs, pair));
      setSelectedCell(undefined);
      AccessibilityInfo.announceForAccessibility(pair.map(stripInlineMarkup).join(' paired with '));
      return;
    }
    onChange(pairs.filter((pair) => pair[cell.column] !== cell.text));
    setSelectedCell(selectedCell?.text === cell.text ? undefined : cell);
  }

  function handleRowLayout(rowIndex: number, { y, height }: LayoutRectangle): void {
    setCenterYByRow((centers) => ({ ...centers, [rowIndex]: y + height / 2 }));
  }

  function renderCell(cell: Cell): ReactNode {
    const isTerm = cell.column === TERM_COLUMN;
    const pair = pairs.find((candidate) => candidate[cell.column] === cell.text);
    const partner = pair?.[isTerm ? OPTION_COLUMN : TERM_COLUMN];
    const isSelected = selectedCell?.column === cell.column && selectedCell.text === cell.text;
    const pairDescription = partner && `paired with ${stripInlineMarkup(partner)}`;
    return (
      <View
        key={`${cell.column}:${cell.text}`}
        style={!isStacked && { flex: isTerm ? termFraction : 1 - termFraction }}
      >
        <OptionCard
          text={cell.text}
          detail={isStacked ? pairDescription : undefined}
          spokenState={isStacked ? undefined : pairDescription}
          accessibilityState={{ selected: isSelected }}
          icon={findOptionIcon(task, icons, cell.text)}
          layout="smallTile"
          isSelected={isSelected}
          status={pair && statusByItem.get(pair[TERM_COLUMN])}
          hasStatusMark={!isTerm}
          customColors={pair && getPairColors(pair)}
          disabled={status !== undefined}
          onPress={() => handleCellPress(cell)}
          style={styles.card}
        />
      </View>
    );
  }

  if (isStacked) {
    return (
      <View style={styles.rows}>
        {terms.map((text) => renderCell({ column: TERM_COLUMN, text }))}
        <TaskInstruction text="Pair each card above with one below" />
        {options.map((text) => renderCell({ column: OPTION_COLUMN, text }))}
      </View>
    );
  }

  const links = pairs.map((pair) => ({
    term: pair[TERM_COLUMN],
    termY: centerYByRow[terms.indexOf(pair[TERM_COLUMN])] ?? 0,
    optionY: centerYByRow[options.indexOf(pair[OPTION_COLUMN])] ?? 0,
    color: getPairColors(pair).borderColor,
  }));

  return (
    <View style={styles.rows}>
      <MatchLinks links={links} termFraction={termFraction} />
      {terms.map((term, rowIndex) => (
        <View
          key={term}
          style={styles.row}
          onLayout={({ nativeEvent }) => handleRowLayout(rowIndex, nativeEvent.layout)}
        >
          {renderCell({ column: TERM_COLUMN, text: term })}
          {renderCell({ column: OPTION_COLUMN, text: options[rowIndex] ?? '' })}
        </View>
      ))}
      {!status && (
        <TaskInstruction
          text={
            pairs.length === 0
              ? 'Tap one on each side to link them'
              : 'Tap a linked card to undo its link'
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: GUTTER_WIDTH },
  card: { flexGrow: 1 },
});
