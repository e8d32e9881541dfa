import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type * as GestureTestUtils from 'react-native-gesture-handler/jest-utils';

import { renderApp } from './render-app';
import type { Point } from '../../src/engine/geometry/point';
import type { Project } from '../../src/protocol/project-schema';
import type { Services } from '../../src/services/services';
import { createTestProject } from '../fixtures/test-project';

// Loaded after render-app, whose imports mock react-native-worklets.
const { createGestureController } = jest.requireActual<typeof GestureTestUtils>(
  'react-native-gesture-handler/jest-utils',
);

export async function fireCanvasLayout() {
  await fireEvent(await screen.findByTestId('plan-canvas'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 750, height: 1100 } },
  });
}

export async function renderDesigner(
  project: Project = createTestProject(),
  services?: Partial<Services>,
) {
  await renderApp({ path: `/project/${project.id}/plan`, projects: [project], services });
  await fireCanvasLayout();
}

/** Returns the canvas position of the edge, stair or corner whose accessibility label matches. */
export function getElementCenter(name: string | RegExp): Point {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getByRole('button', { name }).props.style,
  );
  return { x: left + width / 2, y: top + height / 2 };
}

export function queryPlanLabel(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

/** Starts a gesture with the first of `events`, and updates it with the others. */
export async function startGesture(
  testId: 'plan-pan' | 'plan-pinch' | 'plan-tap',
  ...[firstEvent, ...updates]: Record<string, number>[]
) {
  const gesture = createGestureController(testId);
  await act(() => gesture.begin(firstEvent));
  await act(() => gesture.activate(firstEvent));
  for (const event of updates) await act(() => gesture.update(event));
  return {
    updateGesture: (event: Record<string, number>) => act(() => gesture.update(event)),
    endGesture: () => act(() => gesture.end()),
    cancelGesture: () => act(() => gesture.cancel()),
  };
}

export async function tapPoint(point: Point) {
  const { endGesture } = await startGesture('plan-tap', point);
  await endGesture();
}

export async function tapTarget(name: string | RegExp) {
  await tapPoint(getElementCenter(name));
}
