import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import {
  getElementCenter,
  fireCanvasLayout,
  queryPlanLabel,
  renderDesigner,
  startGesture,
  tapPoint,
  tapTarget,
} from './designer-actions';
import { fillField, pressButton } from './user-actions';
import { layoutFrame } from '../../src/engine/framing/layout-frame';
import { interpolatePoints } from '../../src/engine/geometry/point';
import { FakeBillingService } from '../fake-billing-service';
import { createFailingDesign } from '../fixtures/failing-design';
import { createCheckedProject } from '../fixtures/test-project';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
// An animated fit would update the view in frames outside act().
jest.mock('../../src/project/plan-canvas/viewport-store', () => ({
  createViewportStore: () =>
    jest.requireActual('../../src/project/plan-canvas/viewport-store').createViewportStore(0),
}));
jest.mock('../../src/engine/framing/layout-frame', () => {
  const actual = jest.requireActual('../../src/engine/framing/layout-frame');
  return { ...actual, layoutFrame: jest.fn(actual.layoutFrame) };
});

/** Drags the right edge of the 16 x 12 ft deck in two steps, to `widthFt` from the left edge. */
function startWidthDrag(widthFt: number) {
  const start = getElementCenter(/^Edge 2,/);
  const end = interpolatePoints(getElementCenter(/^Edge 4,/), start, widthFt / 16);
  return startGesture('plan-pan', start, interpolatePoints(start, end, 0.5), end);
}

/** The offset exceeds the 22 pt hit radius of the edge itself. */
function getTopDimensionCenter() {
  const { x, y } = getElementCenter(/^Edge 1,/);
  return { x, y: y - 26 };
}

async function typeEdgeLength(text: string) {
  await tapTarget(/^Edge 1,/);
  await pressButton('Length');
  await fillField('Edge length', text);
}

async function pressSwitch(name: string) {
  await fireEvent.press(screen.getByRole('switch', { name }));
}

async function selectTab(name: string) {
  await fireEvent.press(screen.getByRole('tab', { name }));
}

describe('dragging', () => {
  beforeEach(() => renderDesigner());

  test('area and perimeter follow the pointer before its release', async () => {
    await startWidthDrag(10);
    expect(screen.getByText('120 sq ft')).toBeOnTheScreen();
    expect(screen.getByText(`44'-0"`)).toBeOnTheScreen();
  });

  test('a readout shows the lengths that change', async () => {
    await startWidthDrag(10);
    expect(screen.getByText(`Edges 10'-0" and 10'-0"`)).toBeOnTheScreen();
  });

  test('one undo reverts a whole drag', async () => {
    await (await startWidthDrag(10)).endGesture();
    expect(screen.getByText('120 sq ft')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('192 sq ft')).toBeOnTheScreen();
  });

  test('a canceled drag changes nothing', async () => {
    await (await startWidthDrag(10)).cancelGesture();
    expect(screen.getByText('192 sq ft')).toBeOnTheScreen();
  });

  test('a second pointer cancels the drag', async () => {
    const { updateGesture, endGesture } = await startWidthDrag(10);
    await updateGesture({ numberOfPointers: 2 });
    await endGesture();
    expect(screen.getByText('192 sq ft')).toBeOnTheScreen();
  });

  test('an undo during a drag is not overwritten by its release', async () => {
    await (await startWidthDrag(14)).endGesture();
    const { endGesture } = await startWidthDrag(10);
    await pressButton('Undo');
    await endGesture();
    expect(screen.getByText('192 sq ft')).toBeOnTheScreen();
  });

  test('a rejected drag gives its reason and a haptic', async () => {
    await (await startWidthDrag(-2)).endGesture();
    expect(await screen.findByText('Edges cross')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith('error');
  });

  test('the Snapping switch turns the grid off', async () => {
    await pressSwitch('Snapping');
    await (await startWidthDrag(12.0625)).endGesture();
    expect(screen.getByRole('button', { name: `Edge 3, bottom, 12'-0 3/4"` })).toBeOnTheScreen();
  });

  test('pan and zoom move the plan without generating framing', async () => {
    const originalCenter = getElementCenter('Corner 1');
    jest.mocked(layoutFrame).mockClear();
    await (
      await startGesture('plan-pan', { x: 5, y: 5 }, { translationX: 30, translationY: 0 })
    ).endGesture();
    await (await startGesture('plan-pinch', {}, { scale: 2, focalX: 0, focalY: 0 })).endGesture();
    expect(getElementCenter('Corner 1').x).toBeCloseTo(2 * (originalCenter.x + 30));
    expect(layoutFrame).not.toHaveBeenCalled();
  });
});

describe('length entry', () => {
  beforeEach(() => renderDesigner());

  test('previews a typed length without committing it', async () => {
    await typeEdgeLength('20');
    expect(screen.getAllByText(`20'-0"`, { includeHiddenElements: true })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('Set commits the length', async () => {
    await typeEdgeLength('20 ft 6 in');
    await pressButton('Set');
    expect(await screen.findByText('246 sq ft')).toBeOnTheScreen();
  });

  test('Cancel discards the length', async () => {
    await typeEdgeLength('20');
    await pressButton('Cancel');
    expect(screen.getByText('192 sq ft')).toBeOnTheScreen();
  });

  test('a tap on the canvas commits the previewed length', async () => {
    await typeEdgeLength('20');
    await tapPoint({ x: 5, y: 1090 });
    expect(screen.getByText('240 sq ft')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a length, like 12 ft 6 in'],
    ['6 in', 'Edges must be at least 12 in long'],
    ['18 in', 'The stairs need a longer edge'],
    ['140', 'A deck can be at most 100 ft per side'],
  ])('"%s" shows "%s"', async (text, message) => {
    await typeEdgeLength(text);
    await pressButton('Set');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a screen reader selects an edge and sets its length', async () => {
    const edge = screen.getByRole('button', { name: `Edge 2, right, 12'-0"` });
    await fireEvent(edge, Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction');
    await pressButton('Length');
    await fillField('Edge length', '10');
    await pressButton('Set');
    expect(await screen.findByRole('button', { name: `Edge 2, right, 10'-0"` })).toBeSelected();
  });
});

describe('selection actions', () => {
  beforeEach(() => renderDesigner());

  test('a tap on a dimension selects its edge', async () => {
    await tapPoint(getTopDimensionCenter());
    expect(screen.getByRole('button', { name: /^Edge 1,/ })).toBeSelected();
  });

  test('a second tap on a dimension opens its length', async () => {
    await tapPoint(getTopDimensionCenter());
    await tapPoint(getTopDimensionCenter());
    expect(screen.getByLabelText('Edge length')).toHaveDisplayValue(`16'-0"`);
  });

  test('Add stairs selects the new stair', async () => {
    await tapTarget(/^Edge 2,/);
    await pressButton('Add stairs');
    expect(screen.getByRole('button', { name: `Stairs on edge 2, 4'-0" wide` })).toBeSelected();
  });

  test('undoing Add stairs clears the selection', async () => {
    await tapTarget(/^Edge 2,/);
    await pressButton('Add stairs');
    await pressButton('Undo');
    expect(screen.queryByLabelText('Selection actions')).toBeNull();
  });

  test('Remove stairs removes the selected stair', async () => {
    await tapTarget(/^Stairs on edge/);
    await pressButton('Remove stairs');
    expect(screen.queryByRole('button', { name: /^Stairs on edge/ })).toBeNull();
  });

  test('Width resizes the selected stair', async () => {
    await tapTarget(/^Stairs on edge/);
    await pressButton('Width');
    await fillField('Stair width', '6');
    await pressButton('Set');
    expect(
      await screen.findByRole('button', { name: `Stairs on edge 3, 6'-0" wide` }),
    ).toBeOnTheScreen();
  });

  test('Against house marks the selected edge', async () => {
    await tapTarget(/^Edge 4,/);
    await pressSwitch('Against house');
    expect(
      screen.getByRole('button', { name: `Edge 4, left, 12'-0", against the house` }),
    ).toBeOnTheScreen();
  });

  test('Make custom enables Add corner', async () => {
    await tapTarget(/^Edge 2,/);
    await pressButton('Make custom');
    await pressButton('Add corner');
    expect(screen.getAllByRole('button', { name: /^Corner/ })).toHaveLength(5);
  });
});

test('the Dimensions layer hides the dimensions', async () => {
  await renderDesigner();
  await pressButton('Layers');
  await pressSwitch('Dimensions');
  expect(queryPlanLabel(`16'-0"`)).toBeNull();
});

test('the first-use hint stays dismissed when the Designer opens again', async () => {
  await renderDesigner();
  await pressButton('Got it');
  await selectTab('Check');
  await selectTab('Plan');
  await fireCanvasLayout();
  expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
});

test('an issue from the Check screen is labeled on the plan until it is cleared', async () => {
  const label = `11'-11" span, 11'-1" allowed`;
  await renderDesigner(createCheckedProject({ design: createFailingDesign() }), {
    billing: new FakeBillingService({ isPremium: true }),
  });
  await pressButton('Structural check: 1 failure');
  await pressButton(/joists span too far/);
  await selectTab('Plan');
  await fireCanvasLayout();
  expect(queryPlanLabel(label)).not.toBeNull();

  await pressButton('Clear highlight');
  expect(queryPlanLabel(label)).toBeNull();
});
