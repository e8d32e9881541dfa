import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { CheckStatus } from '../../engine/checks/issue';
import { createThemedStyles, RADII, useColors } from '../../ui/theme';

/** The right end of the track, unless the utilization is higher. */
const MIN_SCALE_UTILIZATION = 1.25;

type MeterProps = { utilization: number; status: CheckStatus; style?: StyleProp<ViewStyle> };

/** A bar with a mark at a utilization of 1. The adjacent text states the value. */
export function Meter({ utilization, status, style }: MeterProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const percentPerUnit = 100 / Math.max(MIN_SCALE_UTILIZATION, utilization);
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        style={[
          styles.bar,
          { width: `${utilization * percentPerUnit}%`, backgroundColor: colors[status] },
        ]}
      />
      <View style={[styles.limitMark, { left: `${percentPerUnit}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.fill },
  bar: { height: 6, minWidth: 6, borderRadius: RADII.pill },
  limitMark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
