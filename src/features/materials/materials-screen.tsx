import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CutList } from './cut-list';
import { CutListOffer } from './cut-list-offer';
import { ListTotals } from './list-totals';
import { MaterialList } from './material-list';
import { ShareListButton } from './share-list-button';
import { useListLayout } from './use-list-layout';
import { getCutTotals } from '../../engine/materials/cut-sections';
import { buildDeckLists } from '../../engine/materials/deck-lists';
import { getMaterialTotals } from '../../engine/materials/material-sections';
import { getDeckModel } from '../../project/engine-cache';
import { usePremiumGate } from '../../project/premium/use-premium-gate';
import { useProjectState } from '../../project/project-context';
import { usePagePadding } from '../../ui/layout';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { SPACING } from '../../ui/theme';

type ListTab = 'materials' | 'cuts';

const TAB_OPTIONS: SegmentOption<ListTab>[] = [
  { value: 'materials', label: 'Material list' },
  { value: 'cuts', label: 'Cut list' },
];
/** The tabs and the totals fill the width of any phone, but not of a tablet. */
const CONTROL_MAX_WIDTH = 408;

export function MaterialsScreen(): ReactElement {
  const [tab, setTab] = useState<ListTab>('materials');
  const { isUnlocked } = usePremiumGate('cut_list');
  const { isTable } = useListLayout();
  const pagePadding = usePagePadding();
  // A control in Properties responds first, and the lists follow.
  const design = useDeferredValue(useProjectState((state) => state.project.design));
  const units = useProjectState((state) => state.project.units);
  const lists = useMemo(() => buildDeckLists(getDeckModel(design), units), [design, units]);

  const isGated = tab === 'cuts' && !isUnlocked;
  const getTotals = tab === 'cuts' ? getCutTotals : getMaterialTotals;
  const List = tab === 'cuts' ? CutList : MaterialList;
  const totals = isGated ? undefined : (
    <ListTotals
      totals={getTotals(lists)}
      style={isTable ? styles.inlineTotals : styles.listTotals}
    />
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.controls, isTable && styles.tableControls, pagePadding]}>
        <SegmentedControl
          role="tab"
          label="Lists"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
          style={styles.tabs}
        />
        {tab === 'materials' && <ShareListButton lists={lists} />}
        {isTable && totals}
      </View>
      {isGated ? (
        <CutListOffer lists={lists} />
      ) : (
        <List lists={lists} header={isTable ? undefined : totals} />
      )}
    </View>
  );
}

/** The height of the controls with totals, so that the tabs do not move when the totals are gated. */
const TABLE_CONTROLS_HEIGHT = 76;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.md },
  tableControls: { minHeight: TABLE_CONTROLS_HEIGHT, paddingTop: SPACING.xxl },
  tabs: { flex: 1, maxWidth: CONTROL_MAX_WIDTH },
  inlineTotals: { marginLeft: 'auto', paddingLeft: SPACING.xxl, gap: SPACING.xxxl },
  listTotals: { paddingTop: SPACING.lg, maxWidth: CONTROL_MAX_WIDTH },
});
