import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { SIDE_PANEL_WIDTH, useIsShortLayout } from './layout';
import { Text } from './text';
import { BACKDROP_COLOR, createThemedStyles, RADII, SHADOWS, SPACING } from './theme';
import { useBackHandler } from './use-back-handler';
import { useFocusedInputScroll } from './use-focused-input-scroll';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

export const MAX_SHEET_WIDTH = 640;

type SheetProps = {
  title: string;
  closeLabel: string;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose: () => void;
  /** When defined, the close button and the back button call it, and the sheet stays open. */
  onRequestClose?: () => void;
  /** Height in points, limited to the height of the parent. */
  height: number;
  /** 'side' covers the side panel. */
  placement?: 'center' | 'side';
  /** A modal sheet blocks its parent and closes only explicitly, so no swipe discards typed text. */
  isModal?: boolean;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      style={[props.style, { backgroundColor: BACKDROP_COLOR }]}
    />
  );
}

/** The library's own background and handle are screen reader elements without an action. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

/**
 * A bottom sheet that opens on mount. Render it as the last child of the view that it covers.
 * A rotation remounts `children`, so the state of a form belongs in the parent.
 */
export function Sheet({
  title,
  closeLabel,
  onClose,
  onRequestClose,
  height,
  placement = 'center',
  isModal = false,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const orientation = width > windowHeight ? 'landscape' : 'portrait';
  const topInset = isModal ? insets.top + SPACING.sm : 0;
  const isFullHeight = topInset + height >= windowHeight;
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(() => [height], [height]);
  const requestClose = useCallback(() => {
    Keyboard.dismiss();
    if (onRequestClose) onRequestClose();
    else sheetRef.current?.forceClose();
  }, [onRequestClose]);
  useBackHandler(requestClose);
  // The sheet does not avoid a keyboard that was open before it.
  useEffect(() => Keyboard.dismiss(), []);

  const margins =
    placement === 'side'
      ? { marginLeft: width - SIDE_PANEL_WIDTH - insets.right, marginRight: insets.right }
      : { marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_SHEET_WIDTH) / 2) };

  return (
    <BottomSheet
      // The library reads the screen height once for its keyboard offset, and does not move a sheet
      // to the top of a resized parent.
      key={`${orientation}-${isFullHeight}`}
      ref={sheetRef}
      // The library's default merges the whole sheet into one accessibility element on iOS.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!isModal}
      enableContentPanningGesture={false}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={topInset}
      backdropComponent={isModal ? Backdrop : undefined}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
      style={margins}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={isModal ? styles.hiddenIndicator : styles.indicator}
    >
      <View
        role="dialog"
        aria-label={title}
        aria-modal={isModal}
        onAccessibilityEscape={requestClose}
        style={styles.content}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <Button variant="plain" label={closeLabel} onPress={requestClose} />
        </View>
        {children}
      </View>
    </BottomSheet>
  );
}

/** The scrolling content of a `Sheet`, with an optional fixed `footer` for its primary action. */
export function SheetBody({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  const insets = useSafeAreaInsets();
  const isShortLayout = useIsShortLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard, a phone in landscape has room for the focused field only.
  const hasFooter = footer !== undefined && !(isShortLayout && isKeyboardVisible);
  const bottomPadding = { paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + SPACING.lg };
  return (
    <>
      <ScrollView {...scrollProps}>
        <View style={[styles.body, !hasFooter && bottomPadding]}>{children}</View>
      </ScrollView>
      {hasFooter && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  handle: { paddingTop: SPACING.sm, paddingBottom: 0 },
  indicator: { width: 40, backgroundColor: colors.textMuted, opacity: 0.35 },
  hiddenIndicator: { opacity: 0 },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
  body: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
