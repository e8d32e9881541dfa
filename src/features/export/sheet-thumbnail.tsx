import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { createThemedStyles, SHADOWS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type SheetThumbnailProps = {
  title: string;
  number: number;
  /** null for a sheet that the user may not see. */
  svg: string | null;
  width: number;
  height: number;
  onPress: () => void;
};

const SheetPicture = memo(SvgXml);

export function SheetThumbnail({
  title,
  number,
  svg,
  width,
  height,
  onPress,
}: SheetThumbnailProps): ReactElement {
  const styles = useStyles();
  const label = `Sheet ${number}: ${title}`;
  return (
    <Touchable
      label={svg === null ? `${label}, locked` : label}
      onPress={onPress}
      style={[styles.thumbnail, { width }]}
    >
      <View aria-hidden style={[styles.paper, { height }]}>
        {svg === null ? (
          <>
            <IconTile icon={Lock} tone="accent" />
            <Text variant="caption" color="textMuted" align="center">
              Included with Premium
            </Text>
          </>
        ) : (
          <SheetPicture xml={svg} width={width} height={height} />
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" color="textMuted">
          {number}
        </Text>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { gap: SPACING.sm, justifyContent: 'flex-start' },
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: SPACING.xs,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  caption: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
}));
