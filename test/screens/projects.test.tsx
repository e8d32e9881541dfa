import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { fillField, pressButton, selectOption } from './user-actions';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

async function selectMenuItem(name: string) {
  await renderApp({ projects: [createTestProject()] });
  await pressButton('More actions for Kitchen deck');
  await fireEvent.press(await screen.findByRole('menuitem', { name }));
}

test('an empty repository shows "No decks yet"', async () => {
  await renderApp();
  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

test('a card shows the name, shape, area, check status and date', async () => {
  await renderApp({ projects: [createCheckedProject()] });
  expect(await screen.findByRole('button', { name: 'Open Kitchen deck' })).toHaveTextContent(
    'Kitchen deckStraight · 192 sq ftPassedToday',
  );
});

test('search hides the cards that do not match', async () => {
  await renderApp({ projects: [createTestProject({ name: 'Été' }), createTestProject()] });
  await fillField('Search by name', 'ETE');
  expect(screen.getByRole('button', { name: /^Open / })).toHaveAccessibleName('Open Été');
});

test('Rename stores the trimmed name', async () => {
  await selectMenuItem('Rename');
  await fillField('Name', '  Side porch ');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Open Side porch' })).toBeOnTheScreen();
});

test('Rename rejects a blank name', async () => {
  await selectMenuItem('Rename');
  await fillField('Name', ' ');
  await pressButton('Save');
  expect(await screen.findByText('Give your deck a name')).toBeOnTheScreen();
});

test('Duplicate adds a copy', async () => {
  await selectMenuItem('Duplicate');
  expect(await screen.findByText('Kitchen deck copy')).toBeOnTheScreen();
});

test('Delete removes the project after confirmation', async () => {
  await selectMenuItem('Delete');
  await pressButton('Delete');
  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

test('canceling Delete keeps the project', async () => {
  await selectMenuItem('Delete');
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Open Kitchen deck' })).toBeOnTheScreen();
});

describe('New project', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('New project');
  });

  test('opens the created project', async () => {
    await fillField('Name', 'Patio');
    await pressButton('Create deck');
    expect(await screen.findByRole('heading', { name: 'Patio' })).toBeOnTheScreen();
  });

  test('Keep editing after Cancel keeps the typed name', async () => {
    await fillField('Name', 'Patio');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Patio');
  });

  test('Discard after Cancel closes the sheet', async () => {
    await fillField('Width', '30');
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Width')).toBeNull();
  });

  test('Cancel needs no confirmation without typed text', async () => {
    await selectOption('Shape', 'U-shaped');
    await pressButton('Cancel');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('shows the parsed value of a typed length', async () => {
    await fillField('Width', '12.5');
    expect(screen.getByText(`= 12'-6"`)).toBeOnTheScreen();
  });

  test('replaces a default size when the units change', async () => {
    await selectOption('Units', 'Metric');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('4.80 m');
  });

  test('keeps a typed size when the shape changes', async () => {
    await fillField('Width', '30');
    await selectOption('Shape', 'U-shaped');
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('30');
  });

  test('preselects freestanding for a gazebo', async () => {
    await selectOption('Shape', 'Gazebo');
    expect(screen.getByRole('radio', { name: 'Attached to house' })).not.toBeChecked();
  });
});
