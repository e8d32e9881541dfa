import { SHAPES } from '../../src/engine/design/deck-design';
import { getDefaultAttachment, getDefaultSize } from '../../src/engine/design/templates';
import { createDesign } from '../../src/engine/sizing/create-design';
import { DesignerDriver, getCenter } from '../browser/designer-driver';
import { expect, test } from '../browser/fixtures';
import { performTouchGesture } from '../browser/touch';
import { createFailingDesign } from '../fixtures/failing-design';
import { createFortyVertexDesign } from '../fixtures/large-designs';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

for (const shape of SHAPES) {
  test(`Designer with the ${shape} template`, async ({ app }) => {
    await app.openProject(
      createCheckedProject({
        design: createDesign({ shape, attachment: getDefaultAttachment(shape) }),
      }),
    );
    await app.pressButton('Got it');
    await app.capture(`designer-shape-${shape}`);
  });
}

test('Designer selection and length entry', async ({ app, page }) => {
  const designer = new DesignerDriver(page);
  await app.openProject(
    createTestProject({
      name: 'Back garden deck',
      design: createDesign({ shape: 'l', attachment: 'house' }),
    }),
  );
  await expect(app.getButton('Got it')).toBeVisible();
  await app.capture('designer-first-use');

  await designer.tapTarget(designer.getStairs());
  await app.capture('designer-stairs-selected');
  const releaseStairs = await designer.startDrag(designer.getStairs(), { x: 35, y: 0 });
  await app.capture('designer-stairs-sliding');
  await releaseStairs('touchCancel');
  await designer.tapTarget(designer.getEdge(3));
  await app.capture('designer-edge-selected');

  await designer.typeEdgeLength(2, '10 ft 6');
  await app.capture('designer-length-entry');
  await app.fillField('Edge length', '140');
  await app.pressButton('Set');
  await app.capture('designer-length-error');
});

test('Designer drags of a custom shape', async ({ app, page }) => {
  const designer = new DesignerDriver(page);
  await app.openProject(
    createTestProject({
      name: 'Hillside',
      design: createDesign({ shape: 'custom', attachment: 'house' }),
    }),
  );
  await designer.tapTarget(designer.getCorner(4));
  await app.capture('designer-corner-selected');

  const offsetX =
    (await getCenter(designer.getCorner(3))).x - (await getCenter(designer.getCorner(4))).x;
  const releaseAlignedDrag = await designer.startDrag(designer.getCorner(3), {
    x: 2 - offsetX,
    y: -offsetX,
  });
  await app.capture('designer-drag-guides');
  await releaseAlignedDrag('touchCancel');

  const releaseCrossingDrag = await designer.startCrossingDrag();
  await app.capture('designer-edges-cross');
  await releaseCrossingDrag();
  await app.capture('designer-edges-cross-reverted');
});

test('Designer with a highlighted issue', async ({ app, page }) => {
  await app.openProject(
    createCheckedProject({ name: 'Back garden deck', design: createFailingDesign() }),
    'plan',
    { billing: 'premium' },
  );
  await app.pressButton('Got it');
  await app.capture('designer-weak-members');
  await app.selectTab('Check');
  await page.getByText(/joists span too far/).click();
  await app.selectTab('Plan');
  await expect(app.getButton('Clear highlight')).toBeVisible();
  await app.capture('designer-highlighted-issue');
});

test('Designer layers in metric units', async ({ app, page }) => {
  const design = createDesign({
    shape: 'wraparound',
    attachment: 'house',
    ...getDefaultSize('wraparound', 'metric'),
  });
  await app.openProject(createTestProject({ name: 'Lake house', units: 'metric', design }));
  await app.pressButton('Layers');
  await page.getByRole('switch', { name: 'Decking' }).click();
  await app.capture('designer-layers');
});

test('Designer with 40 corners', async ({ app, page }) => {
  await app.openProject(createTestProject({ name: 'Lodge', design: createFortyVertexDesign() }));
  await app.pressButton('Got it');
  await app.capture('designer-forty-corners');
  const { x, y } = await getCenter(new DesignerDriver(page).getCorner(19));
  await performTouchGesture(
    page,
    [
      { x: x - 20, y },
      { x: x - 140, y },
    ],
    [
      { x: x + 20, y },
      { x: x + 140, y },
    ],
  );
  await app.capture('designer-zoomed');
});
