import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableSheet } from './zoomable-sheet';
import type { ViewSize } from '../../drawing/viewport';
import type { Sheet } from '../../plan-set/plan-set';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { WindowModal } from '../../ui/window-modal';

type SheetViewerProps = {
  /** The sheets that the user may see. */
  sheets: Sheet[];
  /** Includes the locked sheets. */
  sheetCount: number;
  sheetSize: ViewSize;
  sheetNumber: number;
  onSelect: (sheetNumber: number) => void;
  onClose: () => void;
};

/** Shows one sheet over the whole window. */
export function SheetViewer({
  sheets,
  sheetCount,
  sheetSize,
  sheetNumber,
  onSelect,
  onClose,
}: SheetViewerProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [frameSize, setFrameSize] = useState<ViewSize | null>(null);
  // A change from another device can remove the open sheet; the cover then takes its place.
  const index = Math.max(
    0,
    sheets.findIndex(({ number }) => number === sheetNumber),
  );
  const sheet = sheets[index];
  return (
    <WindowModal label="Sheet viewer" onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.viewer}>
        <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          <View style={styles.barContent}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <View aria-live="polite" style={styles.fill}>
              <Text variant="subheading" role="heading">
                {sheet.title}
              </Text>
              <Text
                variant="caption"
                color="textMuted"
              >{`Sheet ${sheet.number} of ${sheetCount}`}</Text>
            </View>
            <IconButton
              variant="filled"
              icon={ChevronLeft}
              label="Previous sheet"
              isDisabled={index === 0}
              onPress={() => onSelect(sheets[index - 1].number)}
            />
            <IconButton
              variant="filled"
              icon={ChevronRight}
              label="Next sheet"
              isDisabled={index === sheets.length - 1}
              onPress={() => onSelect(sheets[index + 1].number)}
            />
          </View>
        </View>
        <View
          style={[styles.fill, { marginBottom: bottom, marginLeft: left, marginRight: right }]}
          onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
        >
          {frameSize && (
            <ZoomableSheet
              key={`${sheet.number} ${frameSize.width}`}
              sheet={sheet}
              sheetSize={sheetSize}
              frameSize={frameSize}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </WindowModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  barContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
