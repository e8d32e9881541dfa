import { useEffect, useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { CanvasControls } from './canvas-controls';
import { ContextCard } from './context-card';
import { DesignerCanvas } from './designer-canvas';
import { DesignerStoreContext } from './designer-context';
import { createDesignerStore, type DesignerStore } from './designer-store';
import { KeyboardAvoidingArea } from './keyboard-avoiding-area';
import { SidePanel } from './side-panel';
import { useDesignerLayout } from './use-designer-layout';
import { useDesignerSettings } from './use-designer-settings';
import { getEditErrorMessage } from '../../editor/edit-result';
import { useViewportStore } from '../../project/plan-canvas/use-viewport-store';
import { useProjectState, useProjectStore } from '../../project/project-context';
import type { ProjectStore } from '../../project/project-store';
import { playResultHaptic, playSnapHaptic } from '../../ui/haptics';

function createStoreWithFeedback(projectStore: ProjectStore): DesignerStore {
  return createDesignerStore(projectStore, {
    onSnap: playSnapHaptic,
    onError(error) {
      const message = getEditErrorMessage(error, projectStore.getState().project.units);
      playResultHaptic('fail');
      toast.error(message, { id: 'edit-error' });
      AccessibilityInfo.announceForAccessibility(message);
    },
  });
}

function DesignerContent(): ReactElement {
  const viewportStore = useViewportStore();
  const settings = useDesignerSettings();
  const layout = useDesignerLayout();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  return (
    <View style={styles.screen}>
      <View style={styles.canvas}>
        <KeyboardAvoidingArea isEnabled={!isPropertiesOpen && !layout.isShort}>
          <DesignerCanvas
            viewportStore={viewportStore}
            insets={layout.canvasInsets}
            settings={settings}
          />
        </KeyboardAvoidingArea>
        {!isPropertiesOpen && (
          <CanvasControls
            layout={layout}
            settings={settings}
            onFit={viewportStore.getState().actions.fitView}
          />
        )}
      </View>
      {layout.hasSidePanel && !isPropertiesOpen && (
        <SidePanel header={layout.isShort && <ContextCard settings={settings} isCompact />} />
      )}
    </View>
  );
}

export function DesignerScreen(): ReactElement {
  const projectStore = useProjectStore();
  const store = useMemo(() => createStoreWithFeedback(projectStore), [projectStore]);
  useEffect(() => store.getState().actions.startObserving(), [store]);
  return (
    <DesignerStoreContext value={store}>
      <DesignerContent />
    </DesignerStoreContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1 },
});
