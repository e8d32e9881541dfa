import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

import { Icon } from './icon';
import { MAX_FONT_SCALE } from './text';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING, useColors } from './theme';

const MAX_TOAST_WIDTH = 440;
/** Keeps toasts below the toolbar, so that Undo and Back stay reachable. */
const TOP_OFFSET = 76;

const ICONS = {
  success: <Icon icon={CircleCheck} color="pass" />,
  error: <Icon icon={CircleAlert} color="fail" />,
  warning: <Icon icon={TriangleAlert} color="warn" />,
  info: <Icon icon={Info} color="accent" />,
};

/** The library's own overlay hides the rest of the app from VoiceOver while a toast is visible. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

/** Displays the messages passed to sonner-native's `toast`. */
export function ToastHost(): ReactElement {
  const colors = useColors();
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
          marginHorizontal: Math.max(SPACING.lg, (width - MAX_TOAST_WIDTH) / 2),
          borderWidth: 1,
          borderColor: colors.border,
          borderRadius: RADII.card,
          backgroundColor: colors.surface,
          boxShadow: SHADOWS.floating,
        },
        titleStyle: {
          color: colors.text,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 15,
          fontWeight: 'normal',
        },
        descriptionStyle: {
          color: colors.textMuted,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 13,
        },
        actionButtonStyle: {
          justifyContent: 'center',
          minHeight: MIN_TOUCH_SIZE,
          paddingHorizontal: SPACING.lg,
          borderWidth: 0,
          borderRadius: RADII.control,
          backgroundColor: colors.accentFill,
        },
        actionButtonTextStyle: {
          color: colors.accent,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 15,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
