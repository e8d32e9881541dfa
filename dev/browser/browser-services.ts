import { createBrowserAccountServices } from './browser-account-services';
import { createBrowserBillingService } from './browser-billing-service';
import { createBrowserDocumentServices } from './browser-document-services';
import { createBrowserPhotoLibraryService } from './browser-photo-library-service';
import { emulateDeviceInput } from './emulate-device-input';
import type { Project } from '../../src/protocol/project-schema';
import type { Services } from '../../src/services/services';
import { createSampleProjects } from '../../test/fixtures/sample-projects';
import { EXAMPLE_LEGAL_LINKS } from '../example-legal-links';
import { seedProjects } from '../seed-projects';
import { getDevelopmentServerUrl } from '../server-url';

declare global {
  interface Window {
    /** Projects that an end-to-end test injects before the page loads. */
    initialProjects?: Project[];
  }
}

/** Returns the services of the browser preview. Query parameters select simulated states. */
export async function createBrowserServices(): Promise<Services> {
  emulateDeviceInput();

  const params = new URLSearchParams(window.location.search);
  const serverUrl = params.get('serverUrl') ?? getDevelopmentServerUrl(window.location.host);
  const services: Services = {
    ...(await createBrowserAccountServices(params, serverUrl)),
    ...createBrowserDocumentServices(params),
    billing: createBrowserBillingService(params),
    legalLinks: EXAMPLE_LEGAL_LINKS,
    photoLibrary: createBrowserPhotoLibraryService(params),
  };

  const projects =
    params.get('projects') === 'sample' ? createSampleProjects() : window.initialProjects;
  if (projects) await seedProjects(services, projects);
  return services;
}
