import { cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { createTestServices } from './test-services';
import { seedProjects } from '../../dev/seed-projects';
import type { Project } from '../../src/protocol/project-schema';
import { ServicesContext, type Services } from '../../src/services/services';

// expo-router/testing-library installs this mock, which lacks hooks that the bottom sheet calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Toasts are module state, so they would otherwise appear in the next test.
afterEach(async () => {
  await cleanup();
  toast.dismiss();
});

type RenderOptions = { path?: string; projects?: Project[]; services?: Partial<Services> };

/** Renders the app's real routes with test services, and returns those services. */
export async function renderApp({
  path = '/',
  projects = [],
  services: overrides,
}: RenderOptions = {}) {
  const services = createTestServices(overrides);
  if (projects.length > 0) await seedProjects(services, projects);
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('src/app')} location={path} />
    </ServicesContext>,
  );
  return services;
}
