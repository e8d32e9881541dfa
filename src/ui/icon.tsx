import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useColors, type ColorName } from './theme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return <Glyph color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
});
