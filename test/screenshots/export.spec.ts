import type { AppDriver } from '../browser/app-driver';
import { expect, test } from '../browser/fixtures';
import { createFailingDesign } from '../fixtures/failing-design';
import { createSizedDesign, SAMPLE_LOT, SAMPLE_PLAN_DETAILS } from '../fixtures/plan-set-fixtures';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

const name = 'Back garden deck';
const project = createCheckedProject({
  name,
  design: createSizedDesign('l'),
  planDetails: SAMPLE_PLAN_DETAILS,
});

async function openExport(
  app: AppDriver,
  openedProject = project,
  params: Record<string, string> = {},
) {
  await app.openProject(openedProject, 'export', { billing: 'premium', ...params });
  await expect(app.getButton('Sheet 1: Cover').locator('image')).toBeAttached({ timeout: 90_000 });
}

test('previews, viewer and plan details', async ({ app }) => {
  await openExport(app);
  await app.capture('export-previews');
  await app.pressButton('Sheet 2: Deck plan');
  await app.capture('export-viewer');
  await app.pressButton('Close');
  await app.pressButton('Plan details');
  await app.capture('export-plan-details');
  await app.fillField('Lot width', '30');
  await app.pressButton('Save');
  await app.capture('export-plan-details-invalid');
});

test('check not current, with a lot that is too small', async ({ app }) => {
  const planDetails = { ...SAMPLE_PLAN_DETAILS, lot: { ...SAMPLE_LOT, widthMm: 9144 } };
  await openExport(app, createTestProject({ name, planDetails }));
  await app.capture('export-check-not-current');
});

test('failed check', async ({ app }) => {
  await openExport(app, createCheckedProject({ name, design: createFailingDesign() }));
  await app.capture('export-failed-check');
});

test('progress', async ({ app, page }) => {
  await openExport(app, project, { pdf: 'slow' });
  await app.pressButton('Share');
  await expect(page.getByText('Creating the PDF…')).toBeVisible();
  await app.capture('export-progress');
});

test('error', async ({ app }) => {
  await openExport(app, project, { pdf: 'failing' });
  await app.pressButton('Share');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.capture('export-error');
});

test('free user', async ({ app, page }) => {
  await openExport(app, project, { billing: 'free' });
  await app.capture('export-free');
  const lockedSheet = page.getByRole('button', { name: /Cut list, locked/ }).first();
  await expect(async () => {
    await page
      .getByRole('button', { name: /^Sheet/ })
      .last()
      .scrollIntoViewIfNeeded();
    await lockedSheet.scrollIntoViewIfNeeded({ timeout: 1000 });
  }).toPass();
  await app.capture('export-free-locked-sheets');
});
