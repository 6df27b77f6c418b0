import { createContext, use } from 'react';
import type { Account } from './account';
import type { AccountManager } from './account-manager';

export const AccountManagerContext = createContext<AccountManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAccountManager(): AccountManager {
  const accountManager = use(AccountManagerContext);
  if (!accountManager) throw new Error('useAccountManager requires an AccountManagerContext provider');
  return accountManager;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in account');
  return account;
}
