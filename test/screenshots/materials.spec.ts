import { createDesign } from '../../src/engine/sizing/create-design';
import { test } from '../browser/fixtures';
import { scrollMaterialsList } from '../browser/materials-list';
import { createShapeDesign } from '../fixtures/finish-fixtures';
import { createTestProject } from '../fixtures/test-project';

const project = createTestProject({
  name: 'Back garden deck',
  design: createDesign({ shape: 'l', attachment: 'house' }),
});

test('material list and cut list', async ({ app, page }) => {
  await app.openProject(project, 'materials', { billing: 'premium' });
  await app.capture('materials-list');
  await scrollMaterialsList(page, 'Post caps');
  await page.getByText('Post caps').scrollIntoViewIfNeeded();
  await app.capture('materials-hardware');
  await app.selectTab('Cut list');
  await app.capture('materials-cut-list');
});

test('metric cut list with members longer than any stock', async ({ app }) => {
  const design = createShapeDesign('straight', {}, [16, 23]);
  await app.openProject(createTestProject({ design, units: 'metric' }), 'materials', {
    billing: 'premium',
  });
  await app.selectTab('Cut list');
  await app.capture('materials-cut-list-metric');
});

test('cut list for a free user', async ({ app }) => {
  await app.openProject(project, 'materials');
  await app.selectTab('Cut list');
  await app.capture('materials-cut-list-free');
});
