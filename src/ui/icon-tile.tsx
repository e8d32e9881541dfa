import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { TONE_COLORS, useColors, type Tone } from './theme';

const CORNER_RADIUS_RATIO = 0.28;

type IconTileProps = { icon: LucideIcon; tone: Tone; size?: number };

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, tone, size = 44 }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RADIUS_RATIO,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
