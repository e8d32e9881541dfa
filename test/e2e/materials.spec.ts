import { createDesign } from '../../src/engine/sizing/create-design';
import { expect, test } from '../browser/fixtures';
import { scrollMaterialsList } from '../browser/materials-list';
import { createTestProject } from '../fixtures/test-project';

const LAST_ITEM = 'Footing form tubes';

test(
  'a freestanding deck lists no ledger, ledger fastener or flashing',
  { tag: '@acceptance-7' },
  async ({ app, page }) => {
    const design = createDesign({ shape: 'freestanding', attachment: 'freestanding' });
    await app.openProject(createTestProject({ design }), 'materials');
    const text = await scrollMaterialsList(page, LAST_ITEM);
    expect(text).toContain('Hardware');
    expect(text).not.toMatch(/ledger|flashing/i);
  },
);

test('an attached deck lists its ledger, ledger fasteners and flashing', async ({ app, page }) => {
  await app.openProject(createTestProject(), 'materials');
  expect(await scrollMaterialsList(page, LAST_ITEM)).toMatch(
    /ledger.*Decking.*Ledger lag screws.*Ledger flashing/is,
  );
});
