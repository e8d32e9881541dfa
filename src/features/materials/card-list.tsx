import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { ROW_BORDER_WIDTH, ROW_PADDING, useListLayout } from './use-list-layout';
import type { ListSection } from '../../engine/materials/list-section';
import { useIsShortLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';

type CardListProps<Row> = {
  header?: ReactElement;
  sections: ListSection<Row>[];
  /** Shown after the title of each section. */
  columnHeadings?: ReactNode;
  renderRow: (row: Row, sectionRows: Row[]) => ReactElement;
};

/** Enough cells to fill a tablet in portrait. */
const INITIAL_CELL_COUNT = 24;
/** Screen heights of rows that stay mounted. */
const WINDOW_SIZE = 7;

/** A virtualized list that draws each section as a card. */
export function CardList<Row extends { key: string }>({
  header,
  sections,
  columnHeadings,
  renderRow,
}: CardListProps<Row>): ReactElement {
  const styles = useStyles();
  const { contentPadding } = useListLayout();
  const isShortLayout = useIsShortLayout();
  return (
    <SectionList
      testID="materials-list"
      sections={sections.map((section) => ({ ...section, data: section.rows }))}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={!isShortLayout}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.headerBackdrop}>
          <View style={[styles.cell, styles.sectionHeader]}>
            <View style={styles.titles}>
              <Text variant="subheading" role="heading">
                {section.title}
              </Text>
              {section.subtitle !== null && (
                <Text variant="caption" color="textMuted">
                  {section.subtitle}
                </Text>
              )}
            </View>
            {columnHeadings}
          </View>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View style={[styles.cell, index === section.rows.length - 1 && styles.lastCell]}>
          {renderRow(item, section.rows)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  headerBackdrop: { paddingTop: SPACING.lg, backgroundColor: colors.background },
  cell: {
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
    borderWidth: ROW_BORDER_WIDTH,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: ROW_BORDER_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
