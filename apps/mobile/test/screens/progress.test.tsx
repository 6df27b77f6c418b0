import { screen } from '@testing-library/react-native';
import { getWeighIns, type Profile } from '@tracker/core';
import { buildLiftSession, TODAY } from '@tracker/core/test';
import { getProfile } from '../../src/data/store/selectors';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';

const sessions = [
  buildLiftSession('bench-press', [{ kg: 120 }], { localDate: '2025-11-20' }),
  buildLiftSession('bench-press', [{ kg: 90 }], { localDate: '2026-10-12' }),
  buildLiftSession('bench-press', [{ kg: 100 }, { kg: 100 }, { kg: 100 }], { localDate: TODAY }),
];

describe('Progress', () => {
  it('opens on the score for an unknown view', async () => {
    await launchApp({ initialUrl: '/progress?view=other' });
    expect(screen.getByRole('radio', { name: 'Score' })).toBeChecked();
  });
});

describe('Records', () => {
  it('follows the selected period', async () => {
    await launchApp({ sessions, initialUrl: '/progress?view=records' });
    expect(screen.getByText('120 × 5 · 20 Nov 2025')).toBeVisible();
    await tapControl('2026', 'radio');
    expect(screen.getByText('100 × 5 · New today')).toBeVisible();
  });

  it('explains a period without records', async () => {
    await launchApp({ sessions: sessions.slice(0, 1), initialUrl: '/progress?view=records' });
    await tapControl('Last 12 weeks', 'radio');
    expect(screen.getByText('No records in the last 12 weeks')).toBeVisible();
  });
});

describe('Trends', () => {
  beforeEach(() => launchApp({ sessions, initialUrl: '/progress?view=trends' }));

  it('shows the totals of the selected week', async () => {
    expect(screen.getByText('1,500')).toBeVisible();
    await tapControl('Last week, 450 kg', 'radio');
    expect(screen.getByText('Last week · 1 session · 1 h')).toBeVisible();
  });

  it('shows the sets per muscle as a weekly mean', async () => {
    expect(screen.getByLabelText('Chest, 3 sets')).toBeVisible();
    await tapControl('12W', 'radio');
    expect(screen.getByLabelText('Chest, 0.3 sets')).toBeVisible();
  });
});

describe('bodyweight', () => {
  const firstWeighIn = { localDate: '2026-10-01', kg: 80 };

  async function openWeighInSheet(profile?: Partial<Profile>) {
    const app = await launchApp({
      profile,
      initialUrl: '/progress?view=trends',
      prepareApp: ({ documents }) => documents.saveBody('bodyweight', firstWeighIn),
    });
    await tapControl('Log bodyweight');
    return app;
  }

  async function saveWeight(text: string) {
    await fillField('Bodyweight in kg', text);
    await tapControl('Save weight');
  }

  it('updates the profile with today’s weigh-in', async () => {
    const app = await openWeighInSheet();
    await saveWeight('78,5');
    expect(getProfile(app.documents).bodyweightKg).toBe(78.5);
    expect(screen.getByText('Down 1.5 kg since 1 Oct 2026')).toBeVisible();
  });

  it('leaves the profile alone for an earlier weigh-in', async () => {
    const app = await openWeighInSheet();
    await saveWeight('79');
    await tapControl('Log bodyweight');
    await tapControl('Previous day');
    await saveWeight('85');
    expect(getProfile(app.documents).bodyweightKg).toBe(79);
  });

  it('refuses an implausible weight', async () => {
    await openWeighInSheet();
    await saveWeight('785');
    expect(screen.getByText('Enter a weight between 20 and 400 kg.')).toBeVisible();
  });

  it('stores the unrounded weight when the suggestion in pounds is not edited', async () => {
    const app = await openWeighInSheet({ unit: 'lb' });
    await tapControl('Save weight');
    expect(app.documents.listBodies('bodyweight').at(-1)).toEqual({ localDate: TODAY, kg: 80 });
  });

  it('returns the profile to the previous weigh-in when the latest is removed', async () => {
    const app = await openWeighInSheet();
    await saveWeight('88');
    await tapControl(/^Today/);
    await tapControl('Remove weigh-in');
    expect(getWeighIns(app.documents.listBodies('bodyweight'))).toEqual([firstWeighIn]);
    expect(getProfile(app.documents).bodyweightKg).toBe(80);
  });

  it('adds a weigh-in when the profile’s bodyweight changes', async () => {
    const app = await launchApp({ initialUrl: '/settings/profile' });
    await fillField('Bodyweight', '77');
    await tapControl('Save profile');
    expect(app.documents.listBodies('bodyweight')).toEqual([{ localDate: TODAY, kg: 77 }]);
  });
});
