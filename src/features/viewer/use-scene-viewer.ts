import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsScreenActive } from './use-is-screen-active';
import type { CameraPreset } from '../../scene/camera/fit-pose';
import type { Size } from '../../scene/camera/orbit-pose';
import type { GlContext } from '../../scene/rendering/scene-renderer';
import { SceneViewer } from '../../scene/rendering/scene-viewer';
import type { SceneContent } from '../../scene/scene-content';

type SceneViewerState = { viewer: SceneViewer; isReady: boolean; preset: CameraPreset | null };

/** expo-gl reports no error when a device fails to create a context. */
const CONTEXT_TIMEOUT_MS = 10_000;

/** Owns a `SceneViewer` for `context`. A graphics failure goes to the nearest error boundary. */
export function useSceneViewer(
  context: GlContext | null,
  content: SceneContent,
  { width, height }: Size,
): SceneViewerState {
  const { showBoundary } = useErrorBoundary();
  const { scale: pixelRatio } = useWindowDimensions();
  const isActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const [preset, setPreset] = useState<CameraPreset | null>('corner');
  const [viewer] = useState(
    () =>
      new SceneViewer({
        onFirstFrame: () => setIsReady(true),
        onPresetChange: setPreset,
        onError: showBoundary,
      }),
  );

  useEffect(() => {
    if (!context) return;
    viewer.attachContext(context);
    return () => viewer.detachContext();
  }, [viewer, context]);

  useEffect(() => {
    if (context || !isActive) return;
    const timeout = setTimeout(
      () => showBoundary(new Error(`GLView created no context in ${CONTEXT_TIMEOUT_MS} ms`)),
      CONTEXT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [context, isActive, showBoundary]);

  useEffect(() => {
    if (width > 0 && height > 0) {
      viewer.setInputs({ content, size: { width, height }, pixelRatio, isActive, isMotionReduced });
    }
  }, [viewer, content, width, height, pixelRatio, isActive, isMotionReduced]);

  return { viewer, isReady, preset };
}
