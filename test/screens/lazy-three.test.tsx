import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { createTestProject } from '../fixtures/test-project';

const mockEvaluateThree = jest.fn();
jest.mock('three', () => mockEvaluateThree());

// The router evaluates every route at launch in development, to validate it, but not in a release.
test('opening a project does not evaluate three', async () => {
  const project = createTestProject();
  await renderApp({ path: `/project/${project.id}/plan`, projects: [project] });
  await screen.findByRole('tab', { name: '3D' });
  expect(mockEvaluateThree).not.toHaveBeenCalled();
});
