import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignerState } from './designer-context';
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
  controlPadding: ViewStyle;
  canvasInsets: CanvasInsets;
};

const COMPACT_MAX_WIDTH = 620;
/** The space that the fitted plan leaves for each floating control, its gap included. */
const TOOLS_SIZE = 58;
const CONTEXT_CARD_HEIGHT = 76;
const SUMMARY_BAR_HEIGHT = 80;
const LENGTH_ENTRY_HEIGHT = 128;

export function useDesignerLayout(): DesignerLayout {
  const { width } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const isEnteringLength = useDesignerState((state) => state.draftDesign !== null);

  return useMemo(() => {
    const hasSidePanel = isWide || isShort;
    const isCompact = width - (hasSidePanel ? SIDE_PANEL_WIDTH : 0) < COMPACT_MAX_WIDTH;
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
    if (isEnteringLength && !isShort) canvasInsets.top += LENGTH_ENTRY_HEIGHT;
    if (hasTools && isShort) canvasInsets.right += TOOLS_SIZE;
    if (hasTools && !isShort) canvasInsets.bottom += TOOLS_SIZE + CONTEXT_CARD_HEIGHT;
    if (hasTools && !hasSidePanel) canvasInsets.bottom += SUMMARY_BAR_HEIGHT;

    const padding = isCompact ? SPACING.md : SPACING.xl;
    const controlPadding = {
      paddingTop: padding,
      paddingRight: right + padding,
      paddingBottom: bottom + padding,
      paddingLeft: left + padding,
    };
    return { hasSidePanel, isShort, isCompact, controlPadding, canvasInsets };
  }, [width, safeArea, isWide, isShort, isPropertiesOpen, isEnteringLength]);
}
