import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatEditDate } from './format-edit-date';
import { SHAPE_LABELS } from '../../engine/design/labels';
import { getArea } from '../../engine/geometry/polygon';
import { formatArea } from '../../engine/units/format';
import { getCheckBadgeProps } from '../../project/check-badge';
import { DeckThumbnail } from '../../project/illustration/deck-thumbnail';
import { LawnBackdrop } from '../../project/illustration/lawn-backdrop';
import { openProject } from '../../project/project-tabs';
import type { Project } from '../../protocol/project-schema';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { useIsShortLayout } from '../../ui/layout';
import type { MenuAnchor } from '../../ui/menu';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const PICTURE_HEIGHT = 188;
/** Keeps the name visible without scrolling on a phone in landscape. */
const SHORT_PICTURE_HEIGHT = 124;

type ProjectCardProps = {
  project: Project;
  width: number;
  onOpenMenu: (project: Project, anchor: MenuAnchor) => void;
};

export const ProjectCard = memo(function ProjectCard({
  project,
  width,
  onOpenMenu,
}: ProjectCardProps): ReactElement {
  const { id, name, design, units, updatedAt, isConflictCopy } = project;
  const summary = `${SHAPE_LABELS[design.shape]} · ${formatArea(getArea(design.vertices), units)}`;
  const checkBadge = getCheckBadgeProps(project);
  const editDate = formatEditDate(new Date(updatedAt), new Date());
  const pictureHeight = useIsShortLayout() ? SHORT_PICTURE_HEIGHT : PICTURE_HEIGHT;

  // A press from a screen reader or a keyboard has no coordinates.
  const openMenu = ({ nativeEvent: { pageX = 0, pageY = 0 } }: GestureResponderEvent): void =>
    onOpenMenu(project, { pageX, pageY });

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        label={`Open ${name}`}
        accessibilityHint={`${summary}. ${checkBadge.label}. Edited ${editDate}.`}
        onPress={() => openProject(id)}
        onLongPress={openMenu}
        style={styles.target}
      >
        <View style={[styles.picture, { height: pictureHeight }]}>
          <LawnBackdrop />
          <DeckThumbnail design={design} style={styles.thumbnail} />
          {isConflictCopy && (
            <View style={styles.conflictBadge}>
              <Badge tone="warn" icon={Copy} label="Copy · edited on two devices" />
            </View>
          )}
        </View>
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text variant="subheading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
          </View>
          <View style={styles.footer}>
            <Badge {...checkBadge} />
            <Text variant="caption" color="textMuted">
              {editDate}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`More actions for ${name}`}
        onPress={openMenu}
        style={[styles.menuButton, { top: pictureHeight + SPACING.sm }]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  target: { flexGrow: 1 },
  picture: { pointerEvents: 'none' },
  thumbnail: { flex: 1, marginVertical: SPACING.xl, marginHorizontal: SPACING.xxl },
  conflictBadge: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
  },
  details: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.lg },
  heading: { paddingRight: MIN_TOUCH_SIZE - SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  menuButton: { position: 'absolute', right: SPACING.xs },
});
