import { createDesign } from '../../src/engine/sizing/create-design';
import { DesignerDriver, getCenter } from '../browser/designer-driver';
import { expect, test } from '../browser/fixtures';
import { performTouchGesture } from '../browser/touch';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

test(
  'a drag that crosses edges is rejected and reverted',
  { tag: '@acceptance-3' },
  async ({ app, page }) => {
    const designer = new DesignerDriver(page);
    await app.openProject(
      createTestProject({ design: createDesign({ shape: 'custom', attachment: 'house' }) }),
    );
    const releasePointer = await designer.startCrossingDrag();
    await expect(designer.getLabel('Edges cross')).toBeVisible();

    await releasePointer();
    await expect(designer.getLabel('Edges cross')).toHaveCount(0);
    await expect(page.getByText('Edges cross')).toBeVisible();
    await expect(page.getByText('264 sq ft', { exact: true })).toBeVisible();
    await expect(app.getButton('Undo')).toBeDisabled();
  },
);

test(
  'dragging an edge makes a passed check stale',
  { tag: '@acceptance-6' },
  async ({ app, page }) => {
    const designer = new DesignerDriver(page);
    await app.openProject(createCheckedProject());
    await expect(page.getByText('Passed', { exact: true })).toBeVisible();

    const releasePointer = await designer.startDrag(designer.getEdge(2), { x: -60, y: 0 });
    await releasePointer();
    await expect(page.getByText('Stale', { exact: true })).toBeVisible();
  },
);

test('a canceled drag changes nothing', async ({ app, page }) => {
  const designer = new DesignerDriver(page);
  const originalArea = page.getByText('192 sq ft', { exact: true });
  await app.openProject(createTestProject());
  const releasePointer = await designer.startDrag(designer.getCorner(3), { x: -60, y: -40 });
  await expect(originalArea).toHaveCount(0);

  await releasePointer('touchCancel');
  await expect(originalArea).toBeVisible();
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a pinch that starts on an edge zooms about the fingers without editing', async ({
  app,
  page,
}) => {
  const designer = new DesignerDriver(page);
  const measureWidth = async () =>
    (await getCenter(designer.getCorner(2))).x - (await getCenter(designer.getCorner(1))).x;
  await app.openProject(createTestProject());
  const originalWidth = await measureWidth();
  const { x, y } = await getCenter(designer.getEdge(1));

  await performTouchGesture(
    page,
    [
      { x: x - 40, y },
      { x: x - 160, y },
    ],
    [
      { x: x + 40, y },
      { x: x + 160, y },
    ],
  );
  await expect.poll(measureWidth).toBeGreaterThan(2 * originalWidth);
  const zoomedCenter = await getCenter(designer.getEdge(1));
  expect(Math.hypot(zoomedCenter.x - x, zoomedCenter.y - y)).toBeLessThan(16);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('an L-shaped deck with exact lengths and stairs goes from New to a passed check', async ({
  app,
  page,
}) => {
  const designer = new DesignerDriver(page);
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Name', 'Back garden deck');
  await page.getByRole('radio', { name: 'L-shaped' }).tap();
  await app.pressButton('Create deck');
  await app.pressButton('Got it');

  await designer.setEdgeLength(1, '20 ft 6');
  await designer.setEdgeLength(2, '8');
  await designer.setEdgeLength(3, '7.5');
  await designer.tapTarget(designer.getEdge(2));
  await app.getButton('Add stairs').tap();
  await expect(designer.getStairs()).toHaveCount(2);
  await expect(designer.getLabel(`20'-6"`)).toBeVisible();
  await expect(page.getByText('242 sq ft', { exact: true }).last()).toBeVisible();

  await app.selectTab('Check');
  await app.pressButton('Run check');
  await expect(page.getByText('Check passed')).toBeVisible();
});
