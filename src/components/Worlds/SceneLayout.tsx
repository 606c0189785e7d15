import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailCard } from './DetailCard';
import { SCENE_HEADER_HEIGHT, SceneHeader } from './SceneHeader';
import { WorldAbout } from './WorldAbout';
import { useLayout } from '../../context/LayoutContext';
import { SidePanelContext } from '../../context/SidePanelContext';
import { MAX_READING_WIDTH, SPACE, WORLD_COLORS } from '../../theme';
import type { Stage } from '../../utils/worlds/stage';
import { PanelScroll } from '../PanelScroll';

const SIDE_PANEL_WIDTH = 360;
const PAGED_PANEL_HEIGHT = 394;
/** On a shorter stage `detail` would hide its own subject, so it covers the panel instead. */
const MIN_OVERLAID_STAGE_HEIGHT = 420;

interface SceneLayoutProps {
  /** Called once the stage has been measured. */
  renderStage: (stage: Stage) => ReactNode;
  /** The stage's minimum height below the header. A panel below the stage shrinks and scrolls. */
  minStageHeight?: number;
  /** The panel's content: below the stage, or beside it in landscape. */
  controls?: ReactNode;
  /** For a panel with several pages: it keeps a fixed height, and scrolls to the top for a new key. */
  pageKey?: string;
  /** Scrolls a panel below the stage to its end whenever it grows. */
  isPanelAnchoredToEnd?: boolean;
  /** A card that appears without resizing the stage: over its bottom edge, or in the panel's area. */
  detail?: ReactNode;
  /** Puts `detail` below the header, for a subject in the lower half of the stage. */
  isDetailAtTop?: boolean;
  /** Header buttons. */
  actions?: ReactNode;
  /** Shrinks the scene to the area above the keyboard. */
  hasTextInput?: boolean;
  /** Fills a side panel that has no `detail` with the world's description. */
  hasAboutCard?: boolean;
}

export function SceneLayout({
  renderStage,
  minStageHeight = 0,
  controls,
  pageKey,
  isPanelAnchoredToEnd = false,
  detail,
  isDetailAtTop = false,
  actions,
  hasTextInput = false,
  hasAboutCard = false,
}: SceneLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { contentWidth } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const [size, setSize] = useState<LayoutRectangle>();
  const hasPanel = Boolean(controls);
  const hasSidePanel = hasPanel && contentWidth > windowHeight;
  const topInset = insets.top + SCENE_HEADER_HEIGHT;
  const hasOverlay = !hasSidePanel && Boolean(detail);
  const isStageShort = hasPanel && size !== undefined && size.height < MIN_OVERLAID_STAGE_HEIGHT;
  const detailScroll = <PanelScroll style={styles.detail}>{detail}</PanelScroll>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasTextInput}
      style={[styles.scene, hasSidePanel && styles.row]}
    >
      <View
        // A covered screen can report a width of zero, which must not reset the stage.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        style={[styles.stage, { minHeight: topInset + minStageHeight }]}
      >
        <SceneHeader actions={actions} />
        {size && renderStage({ width: size.width, height: size.height, topInset })}
        {hasOverlay && !isStageShort && (
          <View
            style={[
              styles.overlay,
              !hasPanel && { bottom: insets.bottom },
              isDetailAtTop && [styles.topOverlay, { top: topInset }],
            ]}
          >
            {detailScroll}
          </View>
        )}
      </View>
      {hasPanel && (
        <PanelScroll
          key={pageKey}
          isAnchoredToEnd={isPanelAnchoredToEnd && !hasSidePanel}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.panel,
            hasSidePanel ? styles.sidePanel : styles.bottomPanel,
            !hasSidePanel && pageKey !== undefined && styles.pagedPanel,
          ]}
          contentContainerStyle={[
            styles.controls,
            { paddingBottom: insets.bottom + SPACE.md },
            hasSidePanel && { paddingTop: insets.top + SPACE.xl, gap: SPACE.lg },
          ]}
        >
          <SidePanelContext value={hasSidePanel}>{controls}</SidePanelContext>
          {hasSidePanel && detail}
          {hasSidePanel && hasAboutCard && !detail && (
            <DetailCard title="About">
              <WorldAbout />
            </DetailCard>
          )}
        </PanelScroll>
      )}
      {hasOverlay && isStageShort && (
        <View style={[styles.panelOverlay, { top: size.height, paddingBottom: insets.bottom }]}>
          {detailScroll}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: WORLD_COLORS.stage },
  row: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    top: '40%',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  topOverlay: { bottom: '40%', justifyContent: 'flex-start', paddingTop: 0 },
  panelOverlay: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    backgroundColor: WORLD_COLORS.detailCard,
  },
  detail: { flexGrow: 0, width: '100%', maxWidth: MAX_READING_WIDTH },
  panel: { flexGrow: 0, backgroundColor: WORLD_COLORS.panel },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  bottomPanel: { maxHeight: '50%' },
  pagedPanel: { height: PAGED_PANEL_HEIGHT },
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
