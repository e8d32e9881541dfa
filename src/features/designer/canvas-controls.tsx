import Layers from 'lucide-react-native/icons/layers';
import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ContextCard } from './context-card';
import { useDesignerState } from './designer-context';
import { selectLengthTarget } from './designer-store';
import { LayersPopover } from './layers-popover';
import { Legend } from './legend';
import { LengthEntry } from './length-entry';
import { SummaryBar } from './summary-bar';
import type { DesignerLayout } from './use-designer-layout';
import type { DesignerSettings } from './use-designer-settings';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { BACKDROP_COLOR, createThemedStyles, RADII, SPACING } from '../../ui/theme';

type CanvasControlsProps = {
  layout: DesignerLayout;
  settings: DesignerSettings;
  onFit: () => void;
};

/** Everything that floats above the canvas. */
export function CanvasControls({ layout, settings, onFit }: CanvasControlsProps): ReactElement {
  const styles = useStyles();
  const [isPopoverOpen, setIsPopoverOpen] = useState(false);
  const lengthTarget = useDesignerState(selectLengthTarget);
  const { layers, isSnapping, updateSettings } = settings;
  const closePopover = (): void => setIsPopoverOpen(false);

  if (lengthTarget) {
    return (
      <View style={[styles.overlay, layout.controlPadding]}>
        <LengthEntry key={`${lengthTarget.type}-${lengthTarget.index}`} selection={lengthTarget} />
      </View>
    );
  }

  const hasContextCard = !isPopoverOpen && !layout.isShort;
  const toolRow = (
    <View style={styles.toolRow}>
      {!layout.isShort && !layout.hasOneControlRow && <Legend hasFraming={layers.framing} />}
      <Card variant="floating" style={[styles.tools, !layout.isShort && styles.horizontal]}>
        <IconButton icon={Layers} label="Layers" onPress={() => setIsPopoverOpen(!isPopoverOpen)} />
        <IconButton
          icon={Magnet}
          label="Snapping"
          isChecked={isSnapping}
          onPress={() => updateSettings({ isSnapping: !isSnapping })}
          style={isSnapping && styles.checkedTool}
        />
        <IconButton icon={Scan} label="Zoom to fit" onPress={onFit} />
      </Card>
    </View>
  );
  return (
    <View style={[styles.overlay, styles.bottomAligned, layout.controlPadding]}>
      {isPopoverOpen && (
        <>
          <Pressable
            role="button"
            aria-label="Close layers"
            onPress={closePopover}
            style={styles.backdrop}
          />
          <LayersPopover settings={settings} onClose={closePopover} />
        </>
      )}
      {hasContextCard && (
        <ContextCard
          settings={settings}
          isCompact={layout.isCompact}
          fallback={layout.hasOneControlRow && toolRow}
        />
      )}
      {!(hasContextCard && layout.hasOneControlRow) && toolRow}
      {!layout.hasSidePanel && <SummaryBar />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, gap: SPACING.sm, pointerEvents: 'box-none' },
  // On Android, react-native-gesture-handler passes touches through a view without a background.
  backdrop: { position: 'absolute', inset: 0, backgroundColor: BACKDROP_COLOR, opacity: 0.08 },
  bottomAligned: { justifyContent: 'flex-end' },
  toolRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  tools: { padding: 2 },
  horizontal: { flexDirection: 'row' },
  checkedTool: { borderRadius: RADII.control, backgroundColor: colors.accentFill },
}));
