import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ExportActions } from './export-actions';
import { ExportSummary } from './export-summary';
import { PlanDetailsDialog } from './plan-details-dialog';
import { SheetGrid } from './sheet-grid';
import { usePdfExport } from './use-pdf-export';
import { usePlanImage } from './use-plan-image';
import { usePlanSet } from './use-plan-set';
import { useProjectState } from '../../project/project-context';
import { SIDE_PANEL_WIDTH, useIsShortLayout, useIsWideLayout } from '../../ui/layout';
import { createThemedStyles, SPACING } from '../../ui/theme';

export function ExportScreen(): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const planSet = usePlanSet();
  const pdfExport = usePdfExport();
  const planImage = usePlanImage();

  const isSideBySide = isWideLayout || isShortLayout;
  const summary = (
    <ExportSummary
      sheetCount={planSet?.sheets.length}
      isUnlocked={pdfExport.isUnlocked}
      onEditDetails={() => setIsEditingDetails(true)}
    />
  );
  const actions = (
    <ExportActions
      layout={isWideLayout ? 'panel' : 'bar'}
      pdfExport={pdfExport}
      planImage={planImage}
    />
  );
  const controls = isSideBySide ? (
    <SafeAreaView edges={isWideLayout ? ['right', 'bottom'] : ['right']} style={styles.sidePanel}>
      <View style={styles.sidePanelContent}>
        <ScrollView contentContainerStyle={styles.panelSection}>{summary}</ScrollView>
        <View style={isShortLayout ? styles.bottomBar : styles.panelSection}>{actions}</View>
      </View>
    </SafeAreaView>
  ) : (
    <View style={styles.bottomBar}>{actions}</View>
  );

  return (
    <View style={styles.fill}>
      {planImage.captureView}
      <SafeAreaView edges={['left']} style={[styles.screen, isSideBySide && styles.row]}>
        <SheetGrid
          planSet={planSet}
          header={isSideBySide || isPropertiesOpen ? undefined : summary}
        />
        {!isPropertiesOpen && controls}
      </SafeAreaView>
      {isEditingDetails && <PlanDetailsDialog onClose={() => setIsEditingDetails(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  sidePanel: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  sidePanelContent: { flex: 1, width: SIDE_PANEL_WIDTH },
  panelSection: { padding: SPACING.xl },
  bottomBar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
