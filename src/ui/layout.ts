import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme';

const WIDE_LAYOUT_MIN_WIDTH = 900;
const TABLET_MIN_SIZE = 600;
const SHORT_LAYOUT_MAX_HEIGHT = 500;
const REGULAR_TEXT_MAX_FONT_SCALE = 1.2;

export const SIDE_PANEL_WIDTH = 360;

/** A wide window has a top toolbar and a side panel; any other has bottom tabs. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  // A large phone in landscape has the width, but its safe area is too narrow for the toolbar.
  return width >= WIDE_LAYOUT_MIN_WIDTH && height > SHORT_LAYOUT_MAX_HEIGHT;
}

/** True for a phone in landscape. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height <= SHORT_LAYOUT_MAX_HEIGHT;
}

/** True for a tablet in either orientation, unless Split View makes its window narrow. */
export function useIsTabletLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIZE;
}

/** True when the system's text size needs stacked content in place of columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > REGULAR_TEXT_MAX_FONT_SCALE;
}

function usePageMargin(): number {
  return useIsTabletLayout() ? SPACING.xxxl : SPACING.lg;
}

/** Returns the padding above the header of a page, the safe area inset included. */
export function usePageTopPadding(): number {
  return usePageMargin() + useSafeAreaInsets().top;
}

/** Returns the horizontal padding of a full-width page, safe area insets included. */
export function usePagePadding(): { paddingLeft: number; paddingRight: number } {
  const insets = useSafeAreaInsets();
  const margin = usePageMargin();
  return { paddingLeft: margin + insets.left, paddingRight: margin + insets.right };
}
