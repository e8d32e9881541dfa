import { DepthTexture, SRGBColorSpace, WebGLRenderer, WebGLRenderTarget } from 'three';

import { ResolvePass, type SceneImage } from './resolve-pass';
import { ALPHA_OFFSET, createBitmap, type Bitmap } from '../bitmap';
import type { OrbitPose, Size } from '../camera/orbit-pose';
import { buildDeckScene, createSceneResources, type DeckScene } from '../deck-scene';
import type { SceneContent } from '../scene-content';

/** An expo-gl context. A device displays nothing until `endFrameEXP` is called. */
export type GlContext = WebGL2RenderingContext & { endFrameEXP: () => void };

/** What to draw. `size` is in pixels. */
export type Frame = { content: SceneContent; pose: OrbitPose; size: Size };

/** A moving camera renders drafts, and the frame at rest adds supersampling and occlusion. */
export type FrameQuality = 'draft' | 'final';

/** `scale` is the number of samples along each side of an output pixel. */
const SAMPLING_LIMITS: Record<FrameQuality, { scale: number; sampleCount: number }> = {
  draft: { scale: 1, sampleCount: 2_000_000 },
  final: { scale: 2, sampleCount: 5_000_000 },
};

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function createWebGlRenderer(context: GlContext): WebGLRenderer {
  // A device has no DOM. These are the members of a canvas that WebGLRenderer uses.
  const canvas = { width: 1, height: 1, addEventListener() {}, removeEventListener() {} };
  const renderer = new WebGLRenderer({ context, canvas: canvas as unknown as HTMLCanvasElement });
  renderer.shadowMap.enabled = true;
  renderer.debug.onShaderError = (gl, program) => {
    throw new Error(`shader program failed to link: ${gl.getProgramInfoLog(program)}`);
  };
  return renderer;
}

/**
 * Draws a deck with one GL context. The scene goes to a render target first, because expo-gl has
 * no multisampling on Android and its default depth buffer can have only 16 bits.
 */
export class SceneRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly resources = createSceneResources();
  private readonly resolvePass = new ResolvePass();
  private readonly targets: Record<FrameQuality, WebGLRenderTarget> = {
    draft: new WebGLRenderTarget(1, 1, { colorSpace: SRGBColorSpace }),
    final: new WebGLRenderTarget(1, 1, {
      colorSpace: SRGBColorSpace,
      depthTexture: new DepthTexture(1, 1),
    }),
  };
  private cache: { content: SceneContent; deckScene: DeckScene } | null = null;

  constructor(private readonly context: GlContext) {
    this.renderer = createWebGlRenderer(context);
  }

  /** expo-gl's own `isContextLost` is always false, but a destroyed context returns no parameter. */
  isContextLost(): boolean {
    return !this.context.getParameter(this.context.VERSION);
  }

  presentFrame(frame: Frame, quality: FrameQuality): void {
    const image = this.renderScene(frame, quality);
    this.renderer.setRenderTarget(null);
    this.renderer.setViewport(0, 0, frame.size.width, frame.size.height);
    this.resolvePass.drawImage(this.renderer, image, frame.size);
    this.context.endFrameEXP();
  }

  /** Renders off screen, so it also works with a headless context. */
  captureFrame(frame: Frame): Bitmap {
    const { width, height } = frame.size;
    const image = this.renderScene(frame, 'final');
    const output = new WebGLRenderTarget(width, height, { depthBuffer: false });
    const bitmap = createBitmap(width, height);
    this.renderer.setRenderTarget(output);
    this.resolvePass.drawImage(this.renderer, image, frame.size);
    this.renderer.readRenderTargetPixels(
      output,
      0,
      0,
      width,
      height,
      new Uint8Array(bitmap.pixels.buffer),
    );
    output.dispose();
    // GL does not throw when a read fails. A rendered pixel is opaque, and an unread one is not.
    if (bitmap.pixels[ALPHA_OFFSET] === 0) {
      throw new Error(`readPixels returned no image for ${width} x ${height} pixels`);
    }
    return bitmap;
  }

  dispose(): void {
    this.cache?.deckScene.dispose();
    this.resources.dispose();
    this.resolvePass.dispose();
    this.targets.draft.dispose();
    this.targets.final.dispose();
    this.renderer.dispose();
  }

  private getDeckScene(content: SceneContent): DeckScene {
    if (this.cache?.content !== content) {
      this.cache?.deckScene.dispose();
      this.cache = { content, deckScene: buildDeckScene(content, this.resources) };
    }
    return this.cache.deckScene;
  }

  private renderScene({ content, pose, size }: Frame, quality: FrameQuality): SceneImage {
    const { scene, prepareView } = this.getDeckScene(content);
    const { scale, sampleCount } = SAMPLING_LIMITS[quality];
    const { width, height } = scaleSize(
      size,
      Math.min(scale, Math.sqrt(sampleCount / (size.width * size.height))),
    );
    const target = this.targets[quality];
    target.setSize(width, height);
    this.renderer.setRenderTarget(target);
    const camera = prepareView(pose, size);
    this.renderer.render(scene, camera);
    return { target, camera };
  }
}
