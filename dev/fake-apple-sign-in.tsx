import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { AppleButtonProps, AppleSignInService } from '../src/services/apple-sign-in-service';

function FakeAppleButton(props: AppleButtonProps): ReactNode {
  const { isOnDarkBackground, height, cornerRadius, onPress } = props;
  const [backgroundColor, color] = isOnDarkBackground ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { height, borderRadius: cornerRadius, backgroundColor }]}
    >
      <Text style={[styles.label, { color }]}>Continue with Apple</Text>
    </Pressable>
  );
}

/** Its credential is accepted by FakeAuthService only. */
export function createFakeAppleSignIn(isAvailable: boolean): AppleSignInService {
  return {
    isAvailable: async () => isAvailable,
    requestCredential: async () => ({
      appleUserId: 'fake-apple-user-id',
      identityToken: 'fake-identity-token',
      authorizationCode: 'fake-authorization-code',
      rawNonce: 'fake-nonce',
      displayName: 'Apple User',
    }),
    Button: FakeAppleButton,
  };
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 17, fontWeight: '600' },
});
