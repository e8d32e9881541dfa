import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { pressButton, selectOption } from './user-actions';
import { FakeBillingService } from '../fake-billing-service';
import { createFailingDesign } from '../fixtures/failing-design';
import { createTestProject } from '../fixtures/test-project';

async function runFailingCheck({ isPremium = true } = {}) {
  const project = createTestProject({ design: createFailingDesign() });
  await renderApp({
    path: `/project/${project.id}/check`,
    projects: [project],
    services: { billing: new FakeBillingService({ isPremium }) },
  });
  await pressButton('Run check');
}

test('an issue shows its computed and allowed values and its code table', async () => {
  await runFailingCheck();
  expect(await screen.findByRole('button', { name: /joists span too far/ })).toHaveTextContent(
    /Span11'-11"Allowed11'-1".*IRC Table R507\.6/,
  );
});

test('the disclaimer is shown', async () => {
  await runFailingCheck();
  expect(screen.getByText(/does not replace your local building code/)).toBeOnTheScreen();
});

test('Apply runs the check again', async () => {
  await runFailingCheck();
  await pressButton('Apply: Use 2×10 joists');
  expect(await screen.findByText('Check passed')).toBeOnTheScreen();
});

test('Apply states what changed', async () => {
  await runFailingCheck();
  await pressButton('Apply: Use 2×10 joists');
  expect(await screen.findByText('Joists from 2×8 to 2×10')).toBeOnTheScreen();
});

test('Undo fix reverts Fix all in one step', async () => {
  await runFailingCheck();
  await pressButton('Fix all');
  await pressButton('Undo fix');
  expect(await screen.findByText('Needs reinforcement')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a property change makes the result stale', async () => {
  await runFailingCheck();
  await pressButton('Properties');
  await selectOption('Joist spacing', '12 in');
  await pressButton('Properties');
  expect(await screen.findByText('Check not current')).toBeOnTheScreen();
});

test('a free user sees the status and the issue count', async () => {
  await runFailingCheck({ isPremium: false });
  expect(await screen.findByText('Needs reinforcement')).toBeOnTheScreen();
  expect(screen.getByText(/^1 failure/)).toBeOnTheScreen();
});

test('the view tree of a free user contains no issue detail', async () => {
  await runFailingCheck({ isPremium: false });
  await screen.findByRole('button', { name: 'Unlock details and fixes' });
  expect(
    screen.queryByText(/span too far|11'-1"|2×10/, { includeHiddenElements: true }),
  ).toBeNull();
});
