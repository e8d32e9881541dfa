import isEqual from 'fast-deep-equal';

import { scaleSize, SceneRenderer, type FrameQuality, type GlContext } from './scene-renderer';
import type { Bitmap } from '../bitmap';
import { CameraController, type CameraCommand } from '../camera/camera-controller';
import type { CameraPreset } from '../camera/fit-pose';
import type { Size } from '../camera/orbit-pose';
import type { SceneContent } from '../scene-content';
import { createSceneLayout } from '../scene-layout';

export type ViewerInputs = {
  content: SceneContent;
  /** The size of the view in points, above 0. expo-gl never updates `drawingBufferWidth`. */
  size: Size;
  pixelRatio: number;
  /** Nothing is rendered while false. */
  isActive: boolean;
  isMotionReduced: boolean;
};

export type ViewerListeners = {
  onFirstFrame: () => void;
  onPresetChange: (preset: CameraPreset | null) => void;
  onError: (error: unknown) => void;
};

/** The final frame follows the last draft after this delay, so a slow drag renders only drafts. */
const FINAL_FRAME_DELAY_MS = 120;
const NOMINAL_FRAME_TIME_MS = 16;
/** The longer side of a snapshot. */
const SNAPSHOT_LENGTH_PX = 1920;

/** An interactive view of a deck. It renders only when its inputs or its camera change. */
export class SceneViewer {
  private renderer: SceneRenderer | null = null;
  private view: { inputs: ViewerInputs; camera: CameraController } | null = null;
  private animationFrameId: number | null = null;
  private finalFrameTimeout: ReturnType<typeof setTimeout> | undefined;
  /** null while the camera is at rest. */
  private previousFrameTimeMs: number | null = null;
  /** A surface is resized asynchronously and can lose the first frame, so that one is a draft. */
  private isDraftRequired = true;
  private hasPresentedFrame = false;

  constructor(private readonly listeners: ViewerListeners) {}

  /** Android creates a new context after it loses its surface. The camera keeps its pose. */
  attachContext(context: GlContext): void {
    try {
      this.detachContext();
      this.renderer = new SceneRenderer(context);
      this.requestFrame();
    } catch (error) {
      this.listeners.onError(error);
    }
  }

  /** Stops rendering and releases all GPU resources. */
  detachContext(): void {
    this.cancelFrames();
    this.renderer?.dispose();
    this.renderer = null;
  }

  setInputs(inputs: ViewerInputs): void {
    const layout = createSceneLayout(inputs.content.model);
    const camera = this.view?.camera ?? new CameraController(layout, inputs.size);
    camera.setSubject(layout, inputs.size);
    if (!isEqual(inputs.size, this.view?.inputs.size)) {
      camera.advanceTime(Infinity);
      this.isDraftRequired = true;
    }
    this.view = { inputs, camera };
    if (inputs.isActive) this.requestFrame();
    else this.cancelFrames();
  }

  moveCamera(command: CameraCommand): void {
    if (!this.view) return;
    const { camera } = this.view;
    const previousPreset = camera.preset;
    camera.applyCommand(command);
    if (camera.preset !== previousPreset) this.listeners.onPresetChange(camera.preset);
    this.isDraftRequired = true;
    this.requestFrame();
  }

  /** Returns the current view, without the controls that cover it. */
  captureSnapshot(): Bitmap {
    if (!this.renderer || !this.view) {
      throw new Error('captureSnapshot requires a GL context and inputs');
    }
    const { content, size } = this.view.inputs;
    const scale = SNAPSHOT_LENGTH_PX / Math.max(size.width, size.height);
    return this.renderer.captureFrame({
      content,
      pose: this.view.camera.pose,
      size: scaleSize(size, scale),
    });
  }

  private requestFrame(): void {
    clearTimeout(this.finalFrameTimeout);
    if (!this.renderer || !this.view?.inputs.isActive) return;
    this.animationFrameId ??= requestAnimationFrame((timeMs) => this.runFrame(timeMs));
  }

  private cancelFrames(): void {
    clearTimeout(this.finalFrameTimeout);
    if (this.animationFrameId !== null) cancelAnimationFrame(this.animationFrameId);
    this.animationFrameId = null;
    this.previousFrameTimeMs = null;
  }

  private runFrame(timeMs: number): void {
    this.animationFrameId = null;
    if (!this.view) return;
    const { camera, inputs } = this.view;
    const isDraft = this.isDraftRequired || camera.isMoving;
    const elapsedMs =
      this.previousFrameTimeMs === null ? NOMINAL_FRAME_TIME_MS : timeMs - this.previousFrameTimeMs;
    camera.advanceTime(inputs.isMotionReduced ? Infinity : elapsedMs);
    this.previousFrameTimeMs = camera.isMoving ? timeMs : null;
    this.isDraftRequired = false;

    if (camera.isMoving) this.requestFrame();
    else if (isDraft) {
      this.finalFrameTimeout = setTimeout(() => this.presentFrame('final'), FINAL_FRAME_DELAY_MS);
    }
    this.presentFrame(isDraft ? 'draft' : 'final');
  }

  private presentFrame(quality: FrameQuality): void {
    if (!this.renderer || !this.view) return;
    const { content, size, pixelRatio } = this.view.inputs;
    try {
      this.renderer.presentFrame(
        { content, pose: this.view.camera.pose, size: scaleSize(size, pixelRatio) },
        quality,
      );
    } catch (error) {
      this.cancelFrames();
      // A lost context is not a failure: its replacement arrives through attachContext.
      if (!this.renderer.isContextLost()) this.listeners.onError(error);
      return;
    }
    if (!this.hasPresentedFrame) this.listeners.onFirstFrame();
    this.hasPresentedFrame = true;
  }
}
