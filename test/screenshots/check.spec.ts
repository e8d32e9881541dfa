import { createDesign } from '../../src/engine/sizing/create-design';
import { expect, test } from '../browser/fixtures';
import { createFailingDesign } from '../fixtures/failing-design';
import { createCheckedProject, createTestProject } from '../fixtures/test-project';

const PREMIUM = { billing: 'premium' };

test('Check not run, passed and stale', async ({ app }) => {
  await app.openProject(createTestProject(), 'check', PREMIUM);
  await app.capture('check-not-run');
  await app.pressButton('Run check');
  await app.capture('check-passed');
  await app.setProperty('Joist size', '2×12');
  await app.capture('check-stale');
});

test('Check with warnings', async ({ app }) => {
  const design = createDesign({ shape: 'gazebo', attachment: 'freestanding' });
  await app.openProject(createCheckedProject({ name: 'Garden gazebo', design }), 'check', PREMIUM);
  await app.capture('check-warnings');
});

test('Check failed and fixed', async ({ app }) => {
  await app.openProject(
    createCheckedProject({ name: 'Back garden deck', design: createFailingDesign() }),
    'check',
    PREMIUM,
  );
  await expect(app.getButton('Apply: Use 2×10 joists')).toBeVisible();
  await app.capture('check-failed');
  await app.pressButton('Apply: Use 2×10 joists');
  await app.capture('check-fix-applied');
});

test('Check for a free user', async ({ app }) => {
  await app.openProject(createCheckedProject({ design: createFailingDesign() }), 'check');
  await app.capture('check-free');
});
