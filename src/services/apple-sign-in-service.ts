import type { ComponentType } from 'react';

import type { AppleSignIn } from '../protocol/auth-schema';

export type AppleCredential = Omit<AppleSignIn, 'defaultUnits'> & { appleUserId: string };

export type AppleButtonProps = {
  isOnDarkBackground: boolean;
  height: number;
  cornerRadius: number;
  onPress: () => void;
};

export type AppleSignInService = {
  isAvailable: () => Promise<boolean>;
  /** Resolves with null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
  /** Apple's own button, which App Review requires. */
  Button: ComponentType<AppleButtonProps>;
};
