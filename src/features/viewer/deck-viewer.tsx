import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CameraBar } from './camera-bar';
import { ControlOverlay } from './control-overlay';
import { SnapshotButton } from './snapshot-button';
import { StatusCard } from './status-card';
import { useCameraGesture } from './use-camera-gesture';
import { useSceneViewer } from './use-scene-viewer';
import { useProject, useProjectState } from '../../project/project-context';
import { useSaveToPhotos } from '../../project/use-save-to-photos';
import type { CameraCommand } from '../../scene/camera/camera-controller';
import { encodePng } from '../../scene/encoding/encode-png';
import type { SceneContent, ViewMode } from '../../scene/scene-content';
import { Card } from '../../ui/card';
import { useIsTabletLayout } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { SPACING } from '../../ui/theme';
import { waitForPaint } from '../../ui/wait-for-paint';

const MODE_OPTIONS: SegmentOption<ViewMode>[] = [
  { value: 'finished', label: 'Finished' },
  { value: 'framing', label: 'Framing' },
];
const MAX_COMPACT_WIDTH = 520;

type DeckViewerProps = { content: SceneContent; onModeChange: (mode: ViewMode) => void };

export function DeckViewer({ content, onModeChange }: DeckViewerProps): ReactElement {
  const project = useProject();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const isTabletLayout = useIsTabletLayout();
  const [context, setContext] = useState<ExpoWebGLRenderingContext | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { viewer, isReady, preset } = useSceneViewer(context, content, size);
  const { saveToPhotos, isSaving } = useSaveToPhotos();
  const moveCamera = (command: CameraCommand): void => viewer.moveCamera(command);
  const gesture = useCameraGesture(moveCamera);
  const isCompact = size.width <= MAX_COMPACT_WIDTH;
  // On a phone, Properties leaves room only for the deck.
  const hasControls = isReady && (isTabletLayout || !isPropertiesOpen);

  async function createSnapshotPng(): Promise<Uint8Array> {
    await waitForPaint();
    return encodePng(viewer.captureSnapshot());
  }

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="3D view of the deck"
          collapsable={false}
          style={styles.fill}
        >
          {/* SceneRenderer does its own antialiasing. */}
          <GLView
            testID="gl-view"
            msaaSamples={0}
            onContextCreate={setContext}
            onLayout={(event) => setSize(event.nativeEvent.layout)}
            style={styles.fill}
          />
        </View>
      </GestureDetector>
      {!isReady && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState label="Building your deck in 3D…" />
        </View>
      )}
      {hasControls && (
        <ControlOverlay
          topControls={
            <>
              <Card variant="floating" style={[styles.modeCard, !isCompact && styles.wideModeCard]}>
                <SegmentedControl
                  label="View mode"
                  options={MODE_OPTIONS}
                  value={content.mode}
                  onChange={onModeChange}
                />
              </Card>
              <StatusCard project={project} isCompact={isCompact} />
            </>
          }
          bottomControls={
            <>
              <CameraBar preset={preset} isCompact={isCompact} onCommand={moveCamera} />
              <SnapshotButton
                isCompact={isCompact}
                isBusy={isSaving}
                onPress={() =>
                  saveToPhotos({ title: `${project.name} 3D`, createPng: createSnapshotPng })
                }
              />
            </>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modeCard: { flexShrink: 1, padding: SPACING.xs },
  wideModeCard: { minWidth: 200 },
});
