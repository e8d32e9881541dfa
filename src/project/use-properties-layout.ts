import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_PANEL_WIDTH, useIsShortLayout, useIsWideLayout } from '../ui/layout';

const BOTTOM_SHEET_HEIGHT_FRACTION = 0.5;

type PropertiesLayout = {
  placement: 'side' | 'center';
  height: number;
  /** The part of the project frame that the open sheet covers. */
  coveredInsets: { paddingRight: number; paddingBottom: number };
};

export function usePropertiesLayout(): PropertiesLayout {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  if (isWideLayout || isShortLayout) {
    const paddingRight = SIDE_PANEL_WIDTH + insets.right;
    return {
      placement: 'side',
      height: windowHeight,
      coveredInsets: { paddingRight, paddingBottom: 0 },
    };
  }
  const height = Math.round(windowHeight * BOTTOM_SHEET_HEIGHT_FRACTION);
  return { placement: 'center', height, coveredInsets: { paddingRight: 0, paddingBottom: height } };
}
