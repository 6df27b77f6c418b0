import type { ReactNode } from 'react';
import type { AppleButtonProps, AppleSignIn } from '../../src/platform/apple-sign-in';
import { Pressable } from '../../src/ui/pressable';
import { Text } from '../../src/ui/text';

function FakeAppleButton({ isDarkTheme, height, cornerRadius, onPress }: AppleButtonProps): ReactNode {
  return (
    <Pressable
      onPress={onPress}
      style={{
        height,
        borderRadius: cornerRadius,
        justifyContent: 'center',
        backgroundColor: isDarkTheme ? 'white' : 'black',
      }}
    >
      <Text variant="headline" color="background" align="center">
        Sign in with Apple
      </Text>
    </Pressable>
  );
}

/** Produces the token that the dev server's fake verifier accepts. */
export const fakeAppleSignIn: AppleSignIn = {
  Button: FakeAppleButton,
  requestCredential: (nonce) =>
    Promise.resolve({ identityToken: `fake-apple:${nonce}`, authorizationCode: null }),
};
