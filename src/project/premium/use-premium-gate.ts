import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { GatedFeature } from './gates';
import { openPaywall } from './open-paywall';
import { useEntitlement } from './use-entitlement';

export type PremiumGate = {
  isUnlocked: boolean;
  /**
   * Runs `action` now if the gate is unlocked. Otherwise opens the Paywall, and runs `action` when
   * the user returns from it with a subscription. The calling component must stay mounted.
   */
  runWhenUnlocked: (action?: () => void) => void;
};

export function usePremiumGate(feature: GatedFeature): PremiumGate {
  const { isPremium } = useEntitlement();
  const deferredActionRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const deferredAction = deferredActionRef.current;
      deferredActionRef.current = undefined;
      if (isPremium) deferredAction?.();
    }, [isPremium]),
  );

  function runWhenUnlocked(action?: () => void): void {
    if (isPremium) {
      action?.();
      return;
    }
    deferredActionRef.current = action;
    openPaywall(feature);
  }

  return { isUnlocked: isPremium, runWhenUnlocked };
}
