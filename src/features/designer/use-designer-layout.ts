import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignerState } from './designer-context';
import { clampValue } from '../../engine/geometry/clamp-value';
import type { CanvasInsets } from '../../project/plan-canvas/viewport-store';
import { useProjectState } from '../../project/project-context';
import { SIDE_PANEL_WIDTH, useIsShortLayout, useIsWideLayout } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

export type DesignerLayout = {
  hasSidePanel: boolean;
  /** A short canvas has vertical tools, and leaves the context card to the side panel. */
  isShort: boolean;
  /** True when the canvas is too narrow for a row of actions with their icons beside them. */
  isCompact: boolean;
  /** True on a small phone or with large text: the context card replaces the legend and tools. */
  hasOneControlRow: boolean;
  controlPadding: ViewStyle;
  canvasInsets: CanvasInsets;
};

const COMPACT_MAX_WIDTH = 620;
const TWO_ROW_MIN_HEIGHT = 700;
/** Controls grow less than their text, because their padding is fixed. */
const MAX_CONTROL_SCALE = 1.5;
/** The space that the fitted plan leaves for each floating control, its gap included. */
const TOOLS_SIZE = 58;
const CONTEXT_CARD_HEIGHT = 76;
const SUMMARY_BAR_HEIGHT = 80;
const LENGTH_ENTRY_HEIGHT = 128;

export function useDesignerLayout(): DesignerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const isEnteringLength = useDesignerState((state) => state.draftDesign !== null);

  return useMemo(() => {
    const hasSidePanel = isWide || isShort;
    const isCompact = width - (hasSidePanel ? SIDE_PANEL_WIDTH : 0) < COMPACT_MAX_WIDTH;
    const controlScale = clampValue(fontScale, 1, MAX_CONTROL_SCALE);
    const hasOneControlRow = !isShort && height < TWO_ROW_MIN_HEIGHT * controlScale;
    const left = safeArea.left;
    const right = hasSidePanel ? 0 : safeArea.right;
    const bottom = isWide ? safeArea.bottom : 0;

    const margin = isCompact ? SPACING.sm : SPACING.xxl;
    const canvasInsets = {
      top: margin,
      right: right + margin,
      bottom: bottom + margin,
      left: left + margin,
    };
    const hasTools = !isEnteringLength && !isPropertiesOpen;
    if (isEnteringLength && !isShort) canvasInsets.top += LENGTH_ENTRY_HEIGHT * controlScale;
    if (hasTools && isShort) canvasInsets.right += TOOLS_SIZE;
    if (hasTools && !isShort) {
      canvasInsets.bottom +=
        (hasOneControlRow ? 0 : TOOLS_SIZE) + CONTEXT_CARD_HEIGHT * controlScale;
    }
    if (hasTools && !hasSidePanel) canvasInsets.bottom += SUMMARY_BAR_HEIGHT * controlScale;

    const padding = isCompact ? SPACING.md : SPACING.xl;
    const controlPadding = {
      paddingTop: padding,
      paddingRight: right + padding,
      paddingBottom: bottom + padding,
      paddingLeft: left + padding,
    };
    return { hasSidePanel, isShort, isCompact, hasOneControlRow, controlPadding, canvasInsets };
  }, [width, height, fontScale, safeArea, isWide, isShort, isPropertiesOpen, isEnteringLength]);
}
