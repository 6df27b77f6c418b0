import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import type { AppleButtonProps, AppleSignIn } from '../apple-sign-in';

function AppleButton({ isDarkTheme, height, cornerRadius, onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDarkTheme ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

export const deviceAppleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (identityToken === null) throw new Error('The Apple credential has no identityToken');
      return { identityToken, authorizationCode };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
