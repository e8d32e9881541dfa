import Constants from 'expo-constants';

import { EXAMPLE_LEGAL_LINKS } from './example-legal-links';
import { createFakeBackendServices } from './fake-backend-services';
import { getDevelopmentServerUrl } from './server-url';
import { createDeviceServices } from '../src/adapters/device-services';
import type { Services } from '../src/services/services';
import { FakeBillingService } from '../test/fake-billing-service';

/** Returns the device adapters with fake billing, and a fake backend unless a server is running. */
export function createDevelopmentBuildServices(): Services {
  const serverUrl = getDevelopmentServerUrl(Constants.expoConfig?.hostUri ?? 'localhost');
  const deviceServices = createDeviceServices(serverUrl ?? '', EXAMPLE_LEGAL_LINKS);
  return {
    ...deviceServices,
    ...(serverUrl
      ? {}
      : createFakeBackendServices(new URLSearchParams(), deviceServices.preferences)),
    billing: new FakeBillingService(),
  };
}
