import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useListLayout } from './use-list-layout';
import { groupItems, sumItems } from '../../engine/materials/collections';
import type { StockBoard } from '../../engine/materials/cut-list';
import type { DeckLists } from '../../engine/materials/deck-lists';
import { CATEGORY_LABELS } from '../../engine/materials/material-labels';
import { formatCount } from '../../engine/units/format';
import { PremiumOffer } from '../../project/premium/premium-offer';
import { Card } from '../../ui/card';
import { useIsTabletLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

const OFFER_MAX_WIDTH = 560;
/** Proportions of the masked bars. They are constants, so that they reveal no cut of the deck. */
const MASKED_BARS = [[7, 2, 1], [1], [1, 1, 1, 1], [4, 4, 2], [3, 2]];

function formatPieceCount(boards: StockBoard[]): string {
  return formatCount(
    sumItems(boards, (board) => board.cuts.length),
    'piece',
  );
}

/** Replaces the cut list for a free user. It counts the pieces but shows no length or waste. */
export function CutListOffer({ lists }: { lists: DeckLists }): ReactElement {
  const styles = useStyles();
  const { contentPadding } = useListLayout();
  const isTabletLayout = useIsTabletLayout();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isTabletLayout && styles.centered, contentPadding]}
    >
      <PremiumOffer
        feature="cut_list"
        title={`Cut all ${formatPieceCount(lists.stockBoards)} with little waste`}
        message="The cut list shows which pieces to saw from each board you buy, drawn to scale with every length."
        style={styles.offer}
      >
        <Card variant="inset" style={styles.preview}>
          {groupItems(lists.stockBoards, (board) => board.category).map((boards, index) => (
            <View key={boards[0].category} accessible style={styles.category}>
              <View style={styles.labels}>
                <Text variant="label">{CATEGORY_LABELS[boards[0].category]}</Text>
                <Text color="textMuted">{formatPieceCount(boards)}</Text>
              </View>
              <View style={styles.bar}>
                {MASKED_BARS[index].map((flex, segmentIndex) => (
                  <View key={segmentIndex} style={[styles.segment, { flex }]} />
                ))}
              </View>
            </View>
          ))}
        </Card>
      </PremiumOffer>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { alignItems: 'center', paddingTop: SPACING.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
  offer: { width: '100%', maxWidth: OFFER_MAX_WIDTH },
  preview: { gap: SPACING.md, padding: SPACING.lg },
  category: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: {
    flexDirection: 'row',
    gap: SPACING.xs / 2,
    height: SPACING.lg,
    overflow: 'hidden',
    borderRadius: SPACING.xs,
  },
  segment: { backgroundColor: colors.joist, opacity: 0.5 },
}));
