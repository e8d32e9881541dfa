import { expect, test } from '../browser/fixtures';
import { createFailingDesign } from '../fixtures/failing-design';
import { createCheckedProject } from '../fixtures/test-project';

test.beforeEach(async ({ app }) => {
  await app.openProject(createCheckedProject({ design: createFailingDesign() }), 'check', {
    billing: 'premium',
  });
});

test('tapping an issue labels its members on the plan', async ({ page }) => {
  await page.getByRole('button', { name: /joists span too far/ }).tap();
  await expect(page.getByText(`11'-11" span, 11'-1" allowed`).first()).toBeVisible();
});

test('Fix all makes a failing deck pass', async ({ app, page }) => {
  await app.getButton('Fix all').tap();
  await expect(page.getByText('Check passed')).toBeVisible();
});
