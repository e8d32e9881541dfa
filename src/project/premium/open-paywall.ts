import { router } from 'expo-router';

import type { GatedFeature } from './gates';

/** `feature` selects the Paywall's headline. Unlike `push`, `navigate` ignores a double tap. */
export function openPaywall(feature?: GatedFeature): void {
  router.navigate({ pathname: '/paywall', params: feature && { feature } });
}
