import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { pressButton } from './user-actions';
import type { Project } from '../../src/protocol/project-schema';
import { FakeBillingService } from '../fake-billing-service';
import { createShapeDesign } from '../fixtures/finish-fixtures';
import { createTestProject } from '../fixtures/test-project';

type Options = Partial<Project> & { isPremium?: boolean };

async function renderMaterials({ isPremium = false, ...overrides }: Options = {}) {
  const project = createTestProject({ design: createShapeDesign('straight'), ...overrides });
  const services = await renderApp({
    path: `/project/${project.id}/materials`,
    projects: [project],
    services: { billing: new FakeBillingService({ isPremium }) },
  });
  await screen.findByText('Boards to buy');
  return services;
}

async function renderCutList(options: Options) {
  await renderMaterials(options);
  await userEvent.press(screen.getByRole('tab', { name: 'Cut list' }));
}

describe('material list', () => {
  test('shows a free user the decking area with its overage', async () => {
    await renderMaterials();
    expect(screen.getByText('192 sq ft + 10% overage = 212 sq ft')).toBeOnTheScreen();
  });

  test('uses the units of the project', async () => {
    await renderMaterials({ units: 'metric' });
    expect(screen.getByText('5/4×6 × 4.88 m')).toBeOnTheScreen();
  });

  test('marks a member that is longer than any stock', async () => {
    await renderMaterials({ design: createShapeDesign('straight', {}, [16, 25]) });
    expect(screen.getByText('Longer than 20 ft: not a stock length')).toBeOnTheScreen();
  });

  test('Share list sends the list as plain text', async () => {
    const { share } = await renderMaterials();
    await pressButton('Share list');
    expect(share.shareText).toHaveBeenCalledWith(
      expect.stringContaining('- 676 pieces, #8 × 2 1/2 in: Decking screws'),
      'Materials for Kitchen deck',
    );
  });

  test('a failed share shows an error toast', async () => {
    const { share } = await renderMaterials();
    jest.mocked(share.shareText).mockRejectedValue(new Error('share sheet is unavailable'));
    await pressButton('Share list');
    expect(await screen.findByText('Couldn’t share the list. Try again.')).toBeOnTheScreen();
  });
});

describe('cut list for a subscriber', () => {
  test('labels each row with its count, stock, cuts and waste', async () => {
    await renderCutList({ isPremium: true });
    expect(
      await screen.findByLabelText(`26 boards of 16 ft: Deck board 16'-0". 0% waste`),
    ).toBeOnTheScreen();
  });

  test('shows the total waste', async () => {
    await renderCutList({ isPremium: true });
    expect(await screen.findByText('Total waste')).toBeOnTheScreen();
  });

  test('mounts only the first rows of a long list', async () => {
    const design = createShapeDesign(
      'octagon',
      { deckingAngleDeg: 45, interiorBeamCount: 5 },
      [60, 60],
    );
    await renderCutList({ isPremium: true, design });
    expect((await screen.findAllByLabelText(/% waste$/)).length).toBeLessThan(25);
  });
});

describe('cut list for a free user', () => {
  test('counts the pieces of this deck', async () => {
    await renderCutList({ isPremium: false });
    expect(screen.getByText('26 pieces')).toBeOnTheScreen();
  });

  test('has no cut length or waste in the view tree', async () => {
    await renderCutList({ isPremium: false });
    expect(screen.queryAllByText(/\d'-\d|%|Total waste/, { includeHiddenElements: true })).toEqual(
      [],
    );
  });

  test('opens the Paywall', async () => {
    await renderCutList({ isPremium: false });
    await pressButton('Unlock the cut list');
    expect(await screen.findByText('Get more from every board')).toBeOnTheScreen();
  });
});
