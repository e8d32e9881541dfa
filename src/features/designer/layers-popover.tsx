import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DesignerSettings } from './use-designer-settings';
import type { PlanLayers } from '../../drawing/plan/draw-plan';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';

const LAYER_OPTIONS: { layer: keyof PlanLayers; label: string }[] = [
  { layer: 'framing', label: 'Framing' },
  { layer: 'decking', label: 'Decking' },
  { layer: 'dimensions', label: 'Dimensions' },
];

type LayersPopoverProps = { settings: DesignerSettings; onClose: () => void };

export function LayersPopover({
  settings: { layers, updateSettings },
  onClose,
}: LayersPopoverProps): ReactElement {
  useBackHandler(onClose);
  return (
    <Card variant="floating" onAccessibilityEscape={onClose} style={styles.popover}>
      {LAYER_OPTIONS.map(({ layer, label }) => (
        <SwitchRow
          key={layer}
          label={label}
          value={layers[layer]}
          onChange={(isShown) => updateSettings({ layers: { ...layers, [layer]: isShown } })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  popover: {
    alignSelf: 'flex-end',
    minWidth: 220,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
