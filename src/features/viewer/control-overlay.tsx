import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

type ControlOverlayProps = { topControls: ReactNode; bottomControls: ReactNode };

/** Floats two rows of controls inside the safe area. Touches between the controls pass through. */
export function ControlOverlay({ topControls, bottomControls }: ControlOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const margin = isWideLayout ? SPACING.xl : SPACING.md;
  const position = {
    top: margin,
    right: margin + insets.right,
    // In the narrow layout, the tab bar covers the bottom inset.
    bottom: margin + (isWideLayout ? insets.bottom : 0),
    left: margin + insets.left,
  };
  return (
    <View style={[styles.overlay, position]}>
      <View style={[styles.row, styles.topRow]}>{topControls}</View>
      <View style={[styles.row, styles.bottomRow]}>{bottomControls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  topRow: { flexWrap: 'wrap' },
  bottomRow: { flexWrap: 'wrap-reverse' },
});
