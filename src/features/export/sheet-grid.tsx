import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SheetThumbnail } from './sheet-thumbnail';
import { SheetViewer } from './sheet-viewer';
import { getSheetSize } from '../../plan-set/page/page-layout';
import type { PlanSet, Sheet } from '../../plan-set/plan-set';
import type { SheetKind } from '../../plan-set/sheet-draft';
import { usePremiumGate, type PremiumGate } from '../../project/premium/use-premium-gate';
import { useIsTabletLayout } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { SPACING } from '../../ui/theme';

type SheetGridProps = { planSet: PlanSet | null; header?: ReactElement };

const MIN_THUMBNAIL_WIDTHS = { tablet: 300, phone: 160 };
/** A sheet has hundreds of native nodes, so few are mounted beyond the visible ones. */
const RENDERED_SCREEN_COUNT = 3;
const RENDER_BATCH_ROW_COUNT = 2;

export function SheetGrid({ planSet, header }: SheetGridProps): ReactElement {
  const isTablet = useIsTabletLayout();
  const [gridWidth, setGridWidth] = useState(0);
  const [openSheetNumber, setOpenSheetNumber] = useState<number | null>(null);
  const gates: Partial<Record<SheetKind, PremiumGate>> = {
    check: usePremiumGate('issue_detail'),
    cut_list: usePremiumGate('cut_list'),
  };
  const isVisible = ({ kind }: Sheet): boolean => gates[kind]?.isUnlocked ?? true;

  const gap = isTablet ? SPACING.xxl : SPACING.lg;
  const minWidth = MIN_THUMBNAIL_WIDTHS[isTablet ? 'tablet' : 'phone'];
  const columnCount = Math.max(1, Math.floor((gridWidth - gap) / (minWidth + gap)));
  const width = (gridWidth - gap) / columnCount - gap;
  const sheets = planSet && gridWidth > 0 ? planSet.sheets : [];
  const sheetSize = getSheetSize(planSet?.input.units ?? 'imperial');

  return (
    <View
      testID="sheet-grid"
      style={styles.grid}
      onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
    >
      <FlatList
        key={columnCount}
        data={sheets}
        numColumns={columnCount}
        keyExtractor={({ number }) => `${number}`}
        windowSize={RENDERED_SCREEN_COUNT}
        initialNumToRender={RENDER_BATCH_ROW_COUNT}
        maxToRenderPerBatch={RENDER_BATCH_ROW_COUNT}
        contentContainerStyle={{ flexGrow: 1, padding: gap / 2 }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ padding: gap / 2 }}
        ListEmptyComponent={<LoadingState label="Drawing your plans…" />}
        renderItem={({ item: sheet }) => (
          <View style={{ padding: gap / 2 }}>
            <SheetThumbnail
              title={sheet.title}
              number={sheet.number}
              svg={isVisible(sheet) ? sheet.svg : null}
              width={width}
              height={(width * sheetSize.height) / sheetSize.width}
              onPress={() =>
                isVisible(sheet)
                  ? setOpenSheetNumber(sheet.number)
                  : gates[sheet.kind]?.runWhenUnlocked()
              }
            />
          </View>
        )}
      />
      {openSheetNumber !== null && (
        <SheetViewer
          sheets={sheets.filter(isVisible)}
          sheetCount={sheets.length}
          sheetSize={sheetSize}
          sheetNumber={openSheetNumber}
          onSelect={setOpenSheetNumber}
          onClose={() => setOpenSheetNumber(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
