import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProjectCard } from './project-card';
import type { Project } from '../../protocol/project-schema';
import { usePagePadding } from '../../ui/layout';
import type { MenuAnchor } from '../../ui/menu';
import { SPACING } from '../../ui/theme';

const MIN_CARD_WIDTH = 280;
const CARD_GAP = SPACING.xxl;
const INITIAL_ROW_COUNT = 3;
const RENDERED_SCREEN_COUNT = 5;

type ProjectGridProps = {
  projects: Project[];
  /** Scrolls with the cards. */
  header: ReactElement;
  onOpenMenu: (project: Project, anchor: MenuAnchor) => void;
};

export function ProjectGrid({ projects, header, onOpenMenu }: ProjectGridProps): ReactElement {
  const padding = usePagePadding();
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - padding.paddingLeft - padding.paddingRight;
  const columnCount = Math.max(1, Math.floor((gridWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)));
  const cardWidth = (gridWidth + CARD_GAP) / columnCount - CARD_GAP;

  return (
    <FlatList
      // FlatList does not support a change of numColumns.
      key={columnCount}
      data={projects}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ItemSeparatorComponent={RowSeparator}
      renderItem={({ item }) => (
        <ProjectCard project={item} width={cardWidth} onOpenMenu={onOpenMenu} />
      )}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[padding, { paddingBottom: insets.bottom + SPACING.xxl }]}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ row: { gap: CARD_GAP }, separator: { height: CARD_GAP } });
