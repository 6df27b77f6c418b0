import { useScoreSnapshots } from '../score/use-score-snapshots';
import { usePurchaseUpdates } from '../billing/use-purchase-updates';
import { useRecorderLifecycle } from '../recorder/use-recorder-lifecycle';
import { useHealthSync } from '../integrations/use-health-sync';
import { useOpenPendingLink } from './pending-link';
import { useReopenActiveSession } from './use-reopen-active-session';

/** The work that runs for an onboarded account, whichever screen is open. */
export function AccountEffects(): null {
  useReopenActiveSession();
  useOpenPendingLink();
  useScoreSnapshots();
  usePurchaseUpdates();
  useRecorderLifecycle();
  useHealthSync();
  return null;
}
