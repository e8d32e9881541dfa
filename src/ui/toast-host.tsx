import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

import { MAX_FONT_SCALE } from './text';
import { DARK_COLORS, FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from './theme';

const MAX_TOAST_WIDTH = 440;
/** Keeps toasts below the toolbar, so that Undo and Back stay reachable. */
const TOP_OFFSET = 73;
const ICON_SIZE = 20;

const ICONS = {
  success: <CircleCheck size={ICON_SIZE} color={DARK_COLORS.pass} />,
  error: <CircleAlert size={ICON_SIZE} color={DARK_COLORS.fail} />,
  warning: <TriangleAlert size={ICON_SIZE} color={DARK_COLORS.warn} />,
  info: <Info size={ICON_SIZE} color={DARK_COLORS.accent} />,
};

/** The library's own overlay hides the rest of the app from VoiceOver while a toast is visible. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

/**
 * Displays the messages passed to sonner-native's `toast`. They are dark in both color schemes, so
 * that they differ from the cards that they cover.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Toaster
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      icons={ICONS}
      offset={insets.top + TOP_OFFSET}
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={{
        style: {
          marginHorizontal: Math.max(SPACING.md, (width - MAX_TOAST_WIDTH) / 2),
          borderWidth: 1,
          borderColor: DARK_COLORS.surfaceRaised,
          borderRadius: RADII.card,
          backgroundColor: DARK_COLORS.fill,
          boxShadow: SHADOWS.floating,
        },
        titleStyle: {
          color: DARK_COLORS.text,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 15,
          fontWeight: 'normal',
        },
        descriptionStyle: {
          color: DARK_COLORS.textMuted,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 13,
        },
        actionButtonStyle: {
          justifyContent: 'center',
          minHeight: MIN_TOUCH_SIZE,
          paddingHorizontal: SPACING.lg,
          borderWidth: 0,
          borderRadius: RADII.control,
          backgroundColor: DARK_COLORS.accent,
        },
        actionButtonTextStyle: {
          color: DARK_COLORS.onAccent,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 15,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
