import type { AppleCredential } from '@tracker/core';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  isDarkTheme: boolean;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleSignIn {
  Button: ComponentType<AppleButtonProps>;
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
