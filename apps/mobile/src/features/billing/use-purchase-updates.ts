import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@tracker/core';
import { useEffect } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { attemptSave } from '../../ui/toast';
import { saveClockReading } from './entitlement-store';
import { submitPurchase } from './submit-purchase';
import { useEntitlementQuery } from './use-entitlement';

/** A query that is always stale also runs at start-up, on entering the foreground and on reconnection. */
const SCHEDULE = { staleTime: 0, refetchInterval: 15 * MINUTE_MS };

/** Keeps the entitlement current and submits the store's transactions, whichever screen is open. */
export function usePurchaseUpdates(): void {
  const account = useAccount();
  const services = useServices();

  useEntitlementQuery(SCHEDULE);
  useQuery({
    queryKey: ['unfinishedPurchases'],
    async queryFn() {
      const purchases = await services.purchaseGateway.listUnfinishedPurchases();
      return Promise.all(purchases.map((purchase) => submitPurchase(account, services, purchase)));
    },
    ...SCHEDULE,
    notifyOnChangeProps: [],
  });

  useEffect(
    () => services.purchaseGateway.subscribe((purchase) => void submitPurchase(account, services, purchase)),
    [account, services],
  );
  // Changing the clock means leaving the app, so the time that has passed is saved first.
  useEffect(
    () => services.appLifecycle.subscribe(() => attemptSave(() => saveClockReading(account, services.clock))),
    [account, services],
  );
}
