import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ViewPoint } from '../../drawing/drawing';
import {
  alignViewport,
  centerViewport,
  convertToPlan,
  getFitScale,
  getViewBounds,
  type FitItem,
  type Viewport,
  type ViewSize,
} from '../../drawing/viewport';
import { getBoundsCenter, type Bounds } from '../../engine/geometry/bounds';
import { clampValue } from '../../engine/geometry/clamp-value';
import type { Point } from '../../engine/geometry/point';

/** Points per mm: 100 ft in 120 points, and 1 in in 15 points. */
const MIN_SCALE = 0.004;
const MAX_SCALE = 0.6;
const MAX_FIT_SCALE = 0.2;
/** Panning leaves at least this many points of the content on the canvas. */
const MIN_VISIBLE_SIZE = 120;
/** Fitted content that has shrunk by this factor is fitted again. */
const MAX_FIT_RATIO = 1.5;
/** Fitted content that overflows its frame by more points than this is fitted again. */
const MAX_OVERFLOW = 4;

/** The space at each side of the canvas that fitted content leaves free. */
export type CanvasInsets = { top: number; right: number; bottom: number; left: number };

export type CanvasContent = {
  size: ViewSize;
  insets: CanvasInsets;
  items: FitItem[];
  /** A plan point to center when the size or insets change under a view that the user chose. */
  focus?: Point;
};

type ViewportState = {
  /** null until the canvas has a size. */
  content: CanvasContent | null;
  viewport: Viewport;
  /** The viewport at the end of the latest gesture or transition. */
  settledViewport: Viewport;
  actions: {
    /** Fits `content` if it is the first, the width changed, or it has outgrown a fitted view. */
    setContent: (content: CanvasContent) => void;
    fitView: () => void;
    panView: (deltaX: number, deltaY: number) => void;
    zoomView: (focus: ViewPoint, factor: number) => void;
    /** Completes a running transition at once, and updates `settledViewport`. */
    settleView: () => void;
  };
};

export type ViewportStore = StoreApi<ViewportState>;

function getFrame({ size, insets }: CanvasContent): Bounds {
  return {
    minX: insets.left,
    minY: insets.top,
    maxX: size.width - insets.right,
    maxY: size.height - insets.bottom,
  };
}

function getFittedViewport(content: CanvasContent): Viewport {
  const frame = getFrame(content);
  const scale = clampValue(getFitScale(content.items, frame), MIN_SCALE, MAX_FIT_SCALE);
  return centerViewport(content.items, frame, scale);
}

function isFitOutdated(content: CanvasContent, viewport: Viewport): boolean {
  const frame = getFrame(content);
  const bounds = getViewBounds(content.items, viewport);
  const overflow = Math.max(
    frame.minX - bounds.minX,
    frame.minY - bounds.minY,
    bounds.maxX - frame.maxX,
    bounds.maxY - frame.maxY,
  );
  return (
    overflow > MAX_OVERFLOW || getFittedViewport(content).scale > viewport.scale * MAX_FIT_RATIO
  );
}

function keepContentVisible({ size, items }: CanvasContent, viewport: Viewport): Viewport {
  const { minX, minY, maxX, maxY } = getViewBounds(items, viewport);
  return {
    scale: viewport.scale,
    offsetX:
      viewport.offsetX +
      clampValue(0, MIN_VISIBLE_SIZE - maxX, size.width - MIN_VISIBLE_SIZE - minX),
    offsetY:
      viewport.offsetY +
      clampValue(0, MIN_VISIBLE_SIZE - maxY, size.height - MIN_VISIBLE_SIZE - minY),
  };
}

function interpolateViewports(start: Viewport, end: Viewport, fraction: number): Viewport {
  return {
    scale: start.scale + (end.scale - start.scale) * fraction,
    offsetX: start.offsetX + (end.offsetX - start.offsetX) * fraction,
    offsetY: start.offsetY + (end.offsetY - start.offsetY) * fraction,
  };
}

/** A `transitionDurationMs` of 0 disables the animation of a fit. */
export function createViewportStore(transitionDurationMs: number): ViewportStore {
  return createStore<ViewportState>((set, get) => {
    /** False once the user has chosen a view, which later edits then preserve. */
    let isFitted = true;
    let frameRequestId: number | null = null;

    function settleView(): void {
      const viewport = frameRequestId === null ? get().viewport : get().settledViewport;
      if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
      frameRequestId = null;
      set({ viewport, settledViewport: viewport });
    }

    function startTransition(end: Viewport, durationMs: number): void {
      if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
      const start = get().viewport;
      const startTimeMs = performance.now();
      const renderFrame = (): void => {
        const elapsedMs = performance.now() - startTimeMs;
        const isRunning = elapsedMs < durationMs;
        frameRequestId = isRunning ? requestAnimationFrame(renderFrame) : null;
        const viewport = isRunning
          ? interpolateViewports(start, end, 1 - (1 - elapsedMs / durationMs) ** 3)
          : end;
        set({ viewport, settledViewport: end });
      };
      renderFrame();
    }

    function setContent(content: CanvasContent): void {
      const { content: previous, settledViewport } = get();
      const frame = getFrame(content);
      set({ content });
      if (previous?.size.width !== content.size.width) {
        isFitted = true;
        startTransition(getFittedViewport(content), 0);
        return;
      }
      const isReframed = !isEqual(frame, getFrame(previous));
      if (isFitted && (isReframed || isFitOutdated(content, settledViewport))) {
        startTransition(getFittedViewport(content), transitionDurationMs);
      } else if (isReframed && content.focus) {
        startTransition(
          alignViewport(content.focus, getBoundsCenter(frame), settledViewport.scale),
          transitionDurationMs,
        );
      }
    }

    function applyGesture(viewport: Viewport): void {
      const { content } = get();
      isFitted = false;
      if (content) set({ viewport: keepContentVisible(content, viewport) });
    }

    const initialViewport = { scale: MIN_SCALE, offsetX: 0, offsetY: 0 };
    return {
      content: null,
      viewport: initialViewport,
      settledViewport: initialViewport,
      actions: {
        setContent,
        settleView,
        fitView() {
          const { content } = get();
          isFitted = true;
          if (content) startTransition(getFittedViewport(content), transitionDurationMs);
        },
        panView(deltaX, deltaY) {
          const { scale, offsetX, offsetY } = get().viewport;
          applyGesture({ scale, offsetX: offsetX + deltaX, offsetY: offsetY + deltaY });
        },
        zoomView(focus, factor) {
          const { viewport } = get();
          const scale = clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
          applyGesture(alignViewport(convertToPlan(focus, viewport), focus, scale));
        },
      },
    };
  });
}
