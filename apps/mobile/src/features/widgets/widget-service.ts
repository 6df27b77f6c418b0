import { runSilently } from '../../platform/background-task';
import type { Unsubscribe } from '../../platform/emitter';
import type { Services } from '../../platform/services';
import { getOnboardedAccount, observeAccount } from '../shell/observe-account';

/** Clears the widgets while no account is open; `useWidgetUpdates` fills them. */
export function startWidgetService(services: Services): Unsubscribe {
  return observeAccount(services, () => {
    if (getOnboardedAccount(services)) return;
    runSilently('Clearing the widgets', () =>
      services.widgets.updateTimeline([{ startsAt: services.clock.getNow() }]),
    );
  });
}
