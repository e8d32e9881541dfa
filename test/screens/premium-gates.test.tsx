import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { pressButton, selectOption } from './user-actions';
import type { Project } from '../../src/protocol/project-schema';
import { createTestSubscription, FakeBillingService } from '../fake-billing-service';
import { createFailingDesign } from '../fixtures/failing-design';
import { createCheckedProject } from '../fixtures/test-project';

const PROJECT_LIMIT_HEADLINE = 'Make room for every deck';

function createProjects(projectCount: number): Project[] {
  return Array.from({ length: projectCount }, (_, index) =>
    createCheckedProject({ name: `Deck ${index + 1}` }),
  );
}

async function duplicateFirstProject() {
  await pressButton('More actions for Deck 1');
  await fireEvent.press(await screen.findByRole('menuitem', { name: 'Duplicate' }));
}

async function completePurchase() {
  await pressButton('Subscribe');
  await pressButton('Continue');
}

describe('a free user with 2 projects', () => {
  let billing: FakeBillingService;

  beforeEach(async () => {
    billing = new FakeBillingService();
    await renderApp({ projects: createProjects(2), services: { billing } });
  });

  test('sees no Paywall at launch', async () => {
    await screen.findByText('Free plan: 2 decks');
    expect(screen.queryByText('Restore purchases')).toBeNull();
  });

  test('gets the duplicate after a purchase', async () => {
    await duplicateFirstProject();
    await completePurchase();
    expect(await screen.findByText('Deck 1 copy')).toBeOnTheScreen();
  });

  test('discards the deferred action by closing the Paywall', async () => {
    await pressButton('New project');
    await pressButton('Close');
    await act(async () => billing.deliverTransaction(createTestSubscription()));
    expect(screen.queryByText('Free plan: 2 decks')).toBeNull();
    expect(screen.queryByText('Create deck')).toBeNull();
  });

  test('opens one Paywall with a double tap on New project', async () => {
    await screen.findByText('Deck 1');
    const button = screen.getByRole('button', { name: 'New project' });
    await fireEvent.press(button);
    await fireEvent.press(button);
    expect(
      await screen.findAllByText(PROJECT_LIMIT_HEADLINE, { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

describe('an expired subscriber with 5 projects', () => {
  beforeEach(async () => {
    const subscription = createTestSubscription({ expiresAt: Date.now() - 1 });
    await renderApp({
      projects: createProjects(5),
      services: { billing: new FakeBillingService({ subscription }) },
    });
  });

  test.each(['Deck 1', 'Deck 2', 'Deck 3', 'Deck 4', 'Deck 5'])(
    'can open and edit %s',
    async (name) => {
      await pressButton(`Open ${name}`);
      await pressButton('Properties');
      await selectOption('Joist spacing', '12 in');
      await pressButton('Back to Projects');
      await screen.findByText('Stale');
      expect(screen.getByRole('button', { name: `Open ${name}` })).toHaveTextContent(/Stale/);
    },
  );

  test('gets the Paywall for New project', async () => {
    await screen.findByText('Deck 1');
    await pressButton('New project');
    expect(await screen.findByText(PROJECT_LIMIT_HEADLINE)).toBeOnTheScreen();
  });

  test('gets the Paywall for Duplicate', async () => {
    await duplicateFirstProject();
    expect(await screen.findByText(PROJECT_LIMIT_HEADLINE)).toBeOnTheScreen();
  });
});

describe('a free user with a failed check', () => {
  async function openTab(tab: string) {
    const project = createCheckedProject({ design: createFailingDesign() });
    await renderApp({ path: `/project/${project.id}/${tab}`, projects: [project] });
  }

  test.each(['plan', 'check'])(
    'has no issue detail in any text or label of the %s tab',
    async (tab) => {
      await openTab(tab);
      const layout = { x: 0, y: 0, width: 700, height: 600 };
      await fireEvent(await screen.findByTestId('plan-canvas'), 'layout', {
        nativeEvent: { layout },
      });

      const strings = screen.container
        .queryAll(() => true)
        .flatMap((element) => [...Object.values(element.props), ...element.children])
        .filter((value) => typeof value === 'string');
      expect(strings).toContainEqual(expect.stringMatching(/1 failure/));
      expect(strings.filter((text) => /span too far|11'-1"|Use 2×10|R507/.test(text))).toEqual([]);
    },
  );

  test('returns to the issue detail after a purchase', async () => {
    await openTab('check');
    await pressButton('Unlock details and fixes');
    await completePurchase();
    expect(await screen.findByRole('button', { name: /joists span too far/ })).toBeOnTheScreen();
  });
});
