import { fireEvent, screen } from '@testing-library/react-native';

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
  expect(screen.getByText(`Enter 0'-10" to 20'-0"`)).toBeOnTheScreen();
});

test('a height out of range records no edit', async () => {
  await commitHeight('25');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Undo restores the text of a field', async () => {
  await commitHeight('8');
  await pressButton('Undo');
  expect(screen.getByLabelText('Deck height')).toHaveDisplayValue(`4'-0"`);
});

test('closing the sheet commits the text of the focused field', async () => {
  await fillField('Deck height', '8');
  await pressButton('Properties');
  await pressButton('Properties');
  expect(await screen.findByLabelText('Deck height')).toHaveDisplayValue(`8'-0"`);
});

test('switching units reformats the lengths', async () => {
  await selectOption('Units', 'Metric');
  expect(screen.getByLabelText('Deck height')).toHaveDisplayValue('1.219 m');
});

test('Add stairs adds a second stair', async () => {
  await pressButton('Add stairs');
  expect(screen.getByText('Stairs 2')).toBeOnTheScreen();
});

test('Remove stairs removes the stair', async () => {
  await pressButton('Remove stairs');
  expect(screen.queryByLabelText('Stair width')).toBeNull();
});

test('selecting an edge moves the stair to it', async () => {
  await selectOption('Stair edge', `Edge 2, 12'-0"`);
  expect(screen.getByRole('radio', { name: `Edge 2, 12'-0"` })).toBeChecked();
});
