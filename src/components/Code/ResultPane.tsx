import { getOutputText, isPreviewLanguage, isRunActive } from '@tawny/domain/studio';
import type { Language, OutputBlock, Run } from '@tawny/domain/studio';
import { useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { OutputBlockView } from './OutputBlockView';
import { RunnerView } from './RunnerView';
import type { CodeRunner } from '../../hooks/studio/useCodeRunner';
import { BRAND, MIN_TOUCH_SIZE, SPACE } from '../../theme';
import { splitOutput } from '../../utils/studio/splitOutput';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';

const EMPTY_TEXT_BY_STATUS: Partial<Record<Run['status'] | 'idle', string>> = {
  idle: 'Run your code to see what it does.',
  starting: 'Getting ready…',
  running: 'Running…',
  success: 'Your code finished without printing anything.',
};

/** A list cannot scroll to rows that it has not measured, so the jump to the end keeps only these. */
const TAIL_ROW_COUNT = 3;
const LONG_OUTPUT_LENGTH = 1000;

interface ResultPaneProps {
  language: Language;
  runner: CodeRunner;
  /** For a verdict that shows the output itself. */
  isOutputHidden?: boolean;
  /** The verdict. */
  children: ReactNode;
}

/** The console, and the preview of a language that has one. It also hosts the runner's WebView. */
export function ResultPane({
  language,
  runner,
  isOutputHidden = false,
  children,
}: ResultPaneProps): ReactNode {
  const { run, clearRun, attachClient } = runner;
  const output = isOutputHidden ? undefined : run?.output;
  const rows = useMemo(() => splitOutput(output ?? []), [output]);
  const hasPreview = isPreviewLanguage(language) && run !== undefined;
  const isEmpty = rows.length === 0 && !hasPreview && !isOutputHidden;
  const listRef = useRef<FlatList<OutputBlock>>(null);
  const [tailRun, setTailRun] = useState<Run>();
  const isTailShown = run !== undefined && run === tailRun;

  function jumpToStart(): void {
    setTailRun(undefined);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function jumpToEnd(): void {
    setTailRun(run);
    // Longer output changes the content's size, and scrolls in `onContentSizeChange`.
    if (rows.length <= TAIL_ROW_COUNT) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function renderJumpButton(finishedRun: Run): ReactNode {
    if (isOutputHidden || getOutputText(finishedRun, 'stdout').length < LONG_OUTPUT_LENGTH) {
      return null;
    }
    return (
      <GlyphButton
        glyph={isTailShown ? 'arrow-up' : 'arrow-down'}
        label={isTailShown ? 'Jump to the start' : 'Jump to the end'}
        onPress={isTailShown ? jumpToStart : jumpToEnd}
      />
    );
  }

  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" tone="textSecondary" style={styles.heading}>
          {isPreviewLanguage(language) ? 'Preview' : 'Output'}
        </AppText>
        {isRunActive(run) ? (
          <ActivityIndicator
            accessible
            accessibilityLabel="Running"
            color={BRAND.fill}
            style={styles.spinner}
          />
        ) : (
          run && (
            <>
              {renderJumpButton(run)}
              <GlyphButton glyph="close" label="Close the result" onPress={clearRun} />
            </>
          )
        )}
      </View>
      <FlatList
        ref={listRef}
        data={isTailShown ? rows.slice(-TAIL_ROW_COUNT) : rows}
        onContentSizeChange={(_width, height) => {
          if (isTailShown) listRef.current?.scrollToOffset({ offset: height, animated: false });
        }}
        renderItem={({ item }) => <OutputBlockView block={item} />}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.verdict}>
            {children}
            <View>
              {isEmpty && (
                <AppText tone="textSecondary">
                  {EMPTY_TEXT_BY_STATUS[run?.status ?? 'idle']}
                </AppText>
              )}
              {isTailShown && rows.length > TAIL_ROW_COUNT && (
                <AppText tone="textSecondary">Jump to the start for the earlier lines.</AppText>
              )}
            </View>
          </View>
        }
        style={hasPreview && styles.consoleAbovePreview}
        contentContainerStyle={[
          styles.console,
          (!hasPreview || rows.length > 0) && styles.bottomPadding,
        ]}
      />
      {language !== 'java' && (
        <RunnerView language={language} isVisible={hasPreview} onClientChange={attachClient} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  heading: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
  verdict: { gap: SPACE.sm },
  console: { paddingHorizontal: SPACE.lg },
  bottomPadding: { paddingBottom: SPACE.lg },
  consoleAbovePreview: { flexGrow: 0, maxHeight: '50%' },
});
