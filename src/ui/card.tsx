import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, RADII, SHADOWS } from './theme';

type CardProps = ViewProps & {
  /** 'outlined' lies on the background, 'inset' on a surface, and 'floating' above a canvas. */
  variant?: 'outlined' | 'inset' | 'floating';
};

/** A rounded container without padding. */
export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, borderColor: colors.border, backgroundColor: colors.surface },
  outlined: { borderWidth: 1 },
  inset: { backgroundColor: colors.background },
  floating: { borderWidth: 1, boxShadow: SHADOWS.floating },
}));
