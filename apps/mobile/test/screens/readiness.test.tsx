import { screen } from '@testing-library/react-native';
import { addDays, createReadinessEntry, DAY_MS } from '@tracker/core';
import { TODAY } from '@tracker/core/test';
import { launchApp, type TestApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';

/** A week at 55 bpm and 50 ms, then a night that gives readiness 35. */
function addBadRingNight({ documents }: TestApp) {
  const usualDays = [1, 2, 3, 4, 5, 6, 7].map((ageDays) =>
    createReadinessEntry({ date: addDays(TODAY, -ageDays), source: 'oura', restingHr: 55, hrvRmssdMs: 50 }),
  );
  const lastNight = createReadinessEntry({
    date: TODAY,
    source: 'oura',
    sleepHours: 4,
    restingHr: 63,
    hrvRmssdMs: 36,
  });
  documents.saveBodies('readiness', [...usualDays, lastNight]);
}

async function typeSleep(text: string) {
  await tapControl(/^Readiness/);
  await fillField('Last night’s sleep', text);
  await tapControl('Save sleep');
}

describe('readiness', () => {
  it('follows typed sleep', async () => {
    await launchApp();
    await typeSleep('7h30');
    expect(screen.getByText('Readiness 94')).toBeVisible();
  });

  it('keeps ambiguous text and explains it', async () => {
    await launchApp();
    await typeSleep('7.30');
    expect(screen.getByText(/can be read two ways/)).toBeVisible();
    expect(screen.getByLabelText('Last night’s sleep')).toHaveDisplayValue('7.30');
  });

  it('shows each input against its baseline', async () => {
    await launchApp({ prepareApp: addBadRingNight });
    await tapControl('Readiness 35');
    expect(screen.getByText('8 above your usual 55 · Oura')).toBeVisible();
    expect(screen.getByText('14 below your usual 50 · Oura')).toBeVisible();
  });

  it('returns to the ring when typed sleep is removed', async () => {
    await launchApp({ prepareApp: addBadRingNight });
    await typeSleep('8');
    await tapControl('Remove typed sleep');
    expect(screen.getByText('Readiness 35')).toBeVisible();
  });

  it('is a dash when the app returns the next day', async () => {
    const app = await launchApp({ prepareApp: addBadRingNight });
    await app.suspendApp(DAY_MS);
    expect(screen.getByText('Readiness —')).toBeVisible();
  });
});
