import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { getNativeErrorCode } from './native-error';
import { MAX_DISPLAY_NAME_LENGTH } from '../protocol/auth-schema';
import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignInService,
} from '../services/apple-sign-in-service';

function formatDisplayName(name: Apple.AppleAuthenticationFullName | null): string | null {
  const displayName = [name?.givenName, name?.familyName].filter(Boolean).join(' ');
  return displayName.slice(0, MAX_DISPLAY_NAME_LENGTH) || null;
}

async function requestCredential(): Promise<AppleCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { user, identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [
        Apple.AppleAuthenticationScope.FULL_NAME,
        Apple.AppleAuthenticationScope.EMAIL,
      ],
      // The library passes nonce to Apple unchanged; the server hashes rawNonce to compare.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('signInAsync returned no identityToken or no authorizationCode');
    }
    const displayName = formatDisplayName(fullName);
    return { appleUserId: user, identityToken, authorizationCode, rawNonce, displayName };
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function AppleButton(props: AppleButtonProps): ReactNode {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={props.isOnDarkBackground ? WHITE : BLACK}
      cornerRadius={props.cornerRadius}
      style={{ height: props.height }}
      onPress={props.onPress}
    />
  );
}

export const deviceAppleSignIn: AppleSignInService = {
  isAvailable: Apple.isAvailableAsync,
  requestCredential,
  Button: AppleButton,
};
