import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProjectState } from '../../project/project-context';
import { usePropertiesLayout } from '../../project/use-properties-layout';
import { useHasLargeText, useIsWideLayout, usePagePadding } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

type ListLayout = {
  /** A table has one line of columns per row; otherwise the fields of a row are stacked. */
  isTable: boolean;
  /** Width inside the border and the padding of a row. */
  rowWidth: number;
  /** Padding of the scrolling content, safe area insets included. */
  contentPadding: ViewStyle;
};

export const ROW_PADDING = SPACING.lg;
export const ROW_BORDER_WIDTH = 1;

export function useListLayout(): ListLayout {
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { paddingLeft, paddingRight } = usePagePadding();
  const insets = useSafeAreaInsets();
  const { coveredInsets } = usePropertiesLayout();
  const isWideLayout = useIsWideLayout();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);

  const pageWidth = isPropertiesOpen ? width - coveredInsets.paddingRight : width;
  return {
    isTable: isWideLayout && !isPropertiesOpen && !hasLargeText,
    rowWidth: pageWidth - paddingLeft - paddingRight - 2 * (ROW_PADDING + ROW_BORDER_WIDTH),
    contentPadding: { paddingLeft, paddingRight, paddingBottom: insets.bottom + SPACING.xxl },
  };
}
