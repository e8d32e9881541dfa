import { createViewportStore, type CanvasContent } from './viewport-store';
import { convertToPlan, convertToView, createFitItems } from '../../drawing/viewport';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function createContent(widthMm: number, changes: Partial<CanvasContent> = {}): CanvasContent {
  return {
    size: { width: 400, height: 800 },
    insets: NO_INSETS,
    items: createFitItems([
      { x: 0, y: 0 },
      { x: widthMm, y: 2000 },
    ]),
    ...changes,
  };
}

/** The content is fitted at a scale of 0.1, with its origin at (0, 300). */
function createFittedStore() {
  const store = createViewportStore(0);
  const { actions } = store.getState();
  actions.setContent(createContent(4000));
  return { ...actions, getViewport: () => store.getState().viewport };
}

test('the first content is fitted and centered', () => {
  expect(createFittedStore().getViewport()).toEqual({ scale: 0.1, offsetX: 0, offsetY: 300 });
});

test('zoomView keeps the plan point under its focus', () => {
  const { zoomView, getViewport } = createFittedStore();
  zoomView({ x: 100, y: 350 }, 2);
  expect(convertToPlan({ x: 100, y: 350 }, getViewport())).toEqual({ x: 1000, y: 500 });
});

test.each([
  [1000, 0.6],
  [0.001, 0.004],
])('zoomView by %d stops at a scale of %d', (factor, expectedScale) => {
  const { zoomView, getViewport } = createFittedStore();
  zoomView({ x: 200, y: 400 }, factor);
  expect(getViewport().scale).toBe(expectedScale);
});

test('panView keeps part of the content on the canvas', () => {
  const { panView, getViewport } = createFittedStore();
  panView(5000, 10);
  expect(getViewport()).toEqual({ scale: 0.1, offsetX: 280, offsetY: 310 });
});

test.each([
  { change: 'refits content that outgrows it', widthMm: 8000, expectedScale: 0.05 },
  { change: 'keeps its scale for slightly smaller content', widthMm: 3500, expectedScale: 0.1 },
  { change: 'refits much smaller content', widthMm: 2000, expectedScale: 0.2 },
])('a fitted view $change', ({ widthMm, expectedScale }) => {
  const { setContent, getViewport } = createFittedStore();
  setContent(createContent(widthMm));
  expect(getViewport().scale).toBe(expectedScale);
});

test('a zoomed view keeps its scale when the content changes', () => {
  const { zoomView, setContent, getViewport } = createFittedStore();
  zoomView({ x: 200, y: 400 }, 4);
  setContent(createContent(8000));
  expect(getViewport().scale).toBe(0.4);
});

test('a zoomed view refits on rotation', () => {
  const { zoomView, setContent, getViewport } = createFittedStore();
  zoomView({ x: 200, y: 400 }, 4);
  setContent(createContent(4000, { size: { width: 800, height: 400 } }));
  expect(getViewport()).toEqual({ scale: 0.2, offsetX: 0, offsetY: 0 });
});

test('a zoomed view centers the focus when the keyboard shortens the canvas', () => {
  const { zoomView, setContent, getViewport } = createFittedStore();
  const focus = { x: 4000, y: 2000 };
  zoomView({ x: 200, y: 400 }, 4);
  setContent(createContent(4000, { size: { width: 400, height: 500 }, focus }));
  expect(convertToView(focus, getViewport())).toEqual({ x: 200, y: 250 });
});
