import { getAllSets } from '@tracker/core';
import { advanceTime } from '../user-actions';
import { buildPendingBlock } from '../workout-actions';
import { launchInBackground, type BackgroundApp } from './background-app';
import { connectWatch, type TestWatch } from './test-watch';
import { WIDGET_CONTENT } from './widget-content';

let app: BackgroundApp;
let watch: TestWatch;

describe.each([
  ['sign-out', () => app.accountManager.signOut()],
  ['account deletion', () => app.accountManager.deleteAccount(app.account)],
])('%s during a rest', (_, closeAccount) => {
  beforeEach(async () => {
    app = await launchInBackground();
    watch = await connectWatch(app.fakes.watchLink);
    app.fakes.widgets.updateTimeline([{ startsAt: 0, content: WIDGET_CONTENT }]);
    await app.fakes.notifications.scheduleNotification('scoreUpdated', {
      title: 'Score',
      body: '',
      route: '/',
      deliverAt: 0,
    });
    app.workout.startSession({ blocks: [buildPendingBlock('back-squat', [{}, {}])] });
    app.workout.logSet(getAllSets(app.activeState.session!)[0]!.id);
    await advanceTime();
    await Promise.all([closeAccount(), advanceTime()]);
  });

  it('ends the activity', () => {
    expect(app.fakes.liveActivities.getContent()).toBeNull();
  });

  it('cancels the pending notification', () => {
    expect(app.fakes.notifications.getPending('restFinished')).toBeUndefined();
  });

  it('dismisses the delivered notification', () => {
    expect(app.fakes.notifications.listVisible()).toEqual([]);
  });

  it('clears the widgets', () => {
    expect(app.fakes.widgets.getTimeline()).toEqual([{ startsAt: expect.any(Number) }]);
  });

  it('sends the watch the signed-out snapshot', () => {
    expect(watch.snapshot).toEqual({ sentAt: expect.any(Number) });
  });
});
