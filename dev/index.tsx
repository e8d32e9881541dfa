import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { Root } from '../src/root';
import type { Services } from '../src/services/services';

/**
 * The imports are dynamic because native modules throw when a browser evaluates them.
 * The explicit else lets constant folding drop those modules from a web export.
 */
async function loadServices(): Promise<Services> {
  if (process.env.EXPO_OS === 'web') {
    const { createBrowserServices } = await import('./browser/browser-services');
    return createBrowserServices();
  } else {
    const { createDevelopmentBuildServices } = await import('./development-build-services');
    return createDevelopmentBuildServices();
  }
}

const servicesPromise = loadServices();

function DevelopmentRoot(): ReactElement {
  return <Root services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentRoot />
  </Suspense>
));
