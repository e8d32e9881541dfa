import { createDesign } from '../../src/engine/sizing/create-design';
import { expect, test } from '../browser/fixtures';
import { createTestProject } from '../fixtures/test-project';

test('Properties', async ({ app, page }) => {
  const sheet = page.getByRole('dialog', { name: 'Properties' });
  const scrollToSection = (title: string) =>
    sheet
      .getByText(title, { exact: true })
      .evaluate((heading) => heading.scrollIntoView({ container: 'nearest' }));

  await app.openProject(
    createTestProject({
      name: 'Back garden deck',
      design: createDesign({ shape: 'l', attachment: 'house' }),
    }),
  );
  await app.pressButton('Properties');
  await app.getButton('Done').click({ trial: true });
  await app.capture('properties-basics');

  await app.fillField('Deck height', '25');
  await page.keyboard.press('Enter');
  await app.capture('properties-invalid-value');

  await scrollToSection('Beams and posts');
  await app.capture('properties-beams');

  await app.selectOption('Decking type', 'Composite');
  await scrollToSection('Decking');
  await app.capture('properties-decking');

  await app.pressButton('Add stairs');
  await scrollToSection('Railing and stairs');
  await app.capture('properties-stairs-added');
  await app.pressButton('Remove stairs 2');
  await app.pressButton('Remove stairs');
  await scrollToSection('Railing and stairs');
  await app.capture('properties-stairs-removed');

  await scrollToSection('Loads');
  await app.capture('properties-loads');

  await app.pressButton('Advanced');
  await scrollToSection('Advanced');
  await app.capture('properties-advanced');

  await app.pressButton('Done');
  await expect(page.getByText('Deck height wasn’t changed')).toBeVisible();
  await app.capture('properties-value-discarded');
});
