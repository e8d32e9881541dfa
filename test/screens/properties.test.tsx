import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { renderApp } from './render-app';
import { fillField, pressButton, selectOption } from './user-actions';
import { createTestProject } from '../fixtures/test-project';

beforeEach(async () => {
  const project = createTestProject();
  await renderApp({ path: `/project/${project.id}/check`, projects: [project] });
  await pressButton('Properties');
});

async function commitHeight(text: string) {
  await fillField('Deck height', text);
  await fireEvent(screen.getByLabelText('Deck height'), 'blur', { nativeEvent: {} });
}

test('a committed height updates the stair risers', async () => {
  await commitHeight('8');
  expect(await screen.findByText('13 risers of 7 3/8 in')).toBeOnTheScreen();
});

test('a height out of range shows its limits', async () => {
  await commitHeight('25');
  expect(screen.getByText('Enter 10 in to 20 ft')).toBeOnTheScreen();
});

test('a height out of range records no edit', async () => {
  await commitHeight('25');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('closing the sheet reports a discarded height', async () => {
  await fillField('Deck height', '25');
  await pressButton('Properties');
  expect(await screen.findByText('Deck height wasn’t changed')).toBeOnTheScreen();
});

test('Undo restores the text of a field', async () => {
  await commitHeight('8');
  await pressButton('Undo');
  expect(screen.getByLabelText('Deck height')).toHaveDisplayValue(`4'-0"`);
});

describe('uncommitted text', () => {
  test('is committed when the sheet closes', async () => {
    await fillField('Deck height', '8');
    await pressButton('Properties');
    await pressButton('Properties');
    expect(await screen.findByLabelText('Deck height')).toHaveDisplayValue(`8'-0"`);
  });

  test('is committed when another property changes', async () => {
    await fillField('Deck height', '8');
    await selectOption('Joist size', '2×12');
    expect(screen.getByText('13 risers of 7 3/8 in')).toBeOnTheScreen();
  });

  test('is committed in its own units when the units change', async () => {
    await fillField('Deck height', '3');
    await selectOption('Units', 'Metric');
    expect(screen.getByLabelText('Deck height')).toHaveDisplayValue('0.914 m');
  });

  test('is committed by Back', async () => {
    await fillField('Deck height', '8');
    await pressButton('Back to Projects');
    await pressButton('Open Kitchen deck');
    await pressButton('Properties');
    expect(await screen.findByLabelText('Deck height')).toHaveDisplayValue(`8'-0"`);
  });

  test('is committed when the app leaves the foreground', async () => {
    await fillField('Deck height', '8');
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(() => onAppStateChange('background'));
    expect(screen.getByText('13 risers of 7 3/8 in')).toBeOnTheScreen();
  });

  test('is committed by a rotation', async () => {
    await fillField('Deck height', '8');
    const window = Dimensions.get('window');
    const rotatedWindow = { ...window, width: window.height, height: window.width };
    await act(() => Dimensions.set({ window: rotatedWindow }));
    await act(() => Dimensions.set({ window }));
    expect(screen.getByLabelText('Deck height')).toHaveDisplayValue(`8'-0"`);
  });

  test('is the edit that Undo reverts', async () => {
    await selectOption('Joist size', '2×12');
    await fillField('Deck height', '8');
    await pressButton('Undo');
    expect(screen.getByLabelText('Deck height')).toHaveDisplayValue(`4'-0"`);
  });

  test('does not restore a removed stair', async () => {
    await fillField('Stair width', '5');
    await pressButton('Remove stairs');
    expect(screen.queryByLabelText('Stair width')).toBeNull();
  });

  test('does not override Automatic joist overhang', async () => {
    await pressButton('Advanced');
    const automaticSwitch = screen.getByRole('switch', { name: 'Automatic joist overhang' });
    await fireEvent.press(automaticSwitch);
    await fillField('Joist overhang', '2');
    await fireEvent.press(automaticSwitch);
    expect(automaticSwitch).toBeChecked();
  });
});

test('switching units reformats the lengths', async () => {
  await selectOption('Units', 'Metric');
  expect(screen.getByLabelText('Deck height')).toHaveDisplayValue('1.219 m');
});

test('Add stairs adds a second stair', async () => {
  await pressButton('Add stairs');
  expect(screen.getByText('Stairs 2')).toBeOnTheScreen();
});

test('a double tap on Add stairs adds one stair', async () => {
  const button = await screen.findByRole('button', { name: 'Add stairs' });
  await fireEvent.press(button);
  await fireEvent.press(button);
  expect(screen.getAllByLabelText('Stair width')).toHaveLength(2);
});

test('Remove stairs removes the stair', async () => {
  await pressButton('Remove stairs');
  expect(screen.queryByLabelText('Stair width')).toBeNull();
});

test('selecting an edge moves the stair to it', async () => {
  await selectOption('Stair edge', `Edge 2, 12'-0"`);
  expect(screen.getByRole('radio', { name: `Edge 2, 12'-0"` })).toBeChecked();
});
