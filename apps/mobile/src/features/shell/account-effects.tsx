import { useReopenActiveSession } from './use-reopen-active-session';

/** The work that runs for an onboarded account, whichever screen is open. */
export function AccountEffects(): null {
  useReopenActiveSession();
  return null;
}
