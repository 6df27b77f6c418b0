import type { Unsubscribe } from '../../platform/emitter';
import type { Services } from '../../platform/services';
import { combineSubscriptions } from '../../platform/subscriptions';
import { startLockScreenService } from '../lock-screen/lock-screen-service';
import { startNotificationService } from '../notifications/notification-service';
import { startWatchService } from '../watch/watch-service';
import { startWidgetService } from '../widgets/widget-service';

const runningServices = new WeakMap<Services, { retainCount: number; stop: Unsubscribe }>();

/**
 * Runs the watch link, the lock screen, the notifications and the widgets until every caller has released them.
 * A phone's entry point never does, so they work before the first render and without a UI.
 */
export function retainCompanionService(services: Services): Unsubscribe {
  const running = runningServices.get(services) ?? {
    retainCount: 0,
    stop: combineSubscriptions([
      startNotificationService(services),
      startLockScreenService(services),
      startWatchService(services),
      startWidgetService(services),
    ]),
  };
  runningServices.set(services, running);
  running.retainCount += 1;
  return () => {
    running.retainCount -= 1;
    if (running.retainCount > 0) return;
    running.stop();
    runningServices.delete(services);
  };
}
