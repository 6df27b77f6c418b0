import { describe, expect, it } from 'vitest';
import { getCardioRecordCounts, getCardioRecords, rankCardioResults } from '..';
import { buildHistory, TODAY } from '../../test/builders';
import { buildCardioSession } from '../../test/cardio-builders';

const build5Km = (durationSec: number, localDate: string, indoor = false) =>
  buildCardioSession({ durationSec, indoor }, { localDate });

describe('cardio records', () => {
  it('keeps indoor and outdoor apart', () => {
    const history = buildHistory([build5Km(1500, '2026-10-01'), build5Km(1440, '2026-10-02', true)]);
    expect(getCardioRecords(history, 'alltime', TODAY)).toMatchObject([
      { indoor: false, value: 1500 },
      { indoor: true, value: 1440 },
    ]);
  });

  it('leaves a tie at one second with the earlier session', () => {
    const earlier = build5Km(1500.4, '2026-10-01');
    const [record] = getCardioRecords(
      buildHistory([earlier, build5Km(1499.6, '2026-10-02')]),
      'alltime',
      TODAY,
    );
    expect(record?.session.id).toBe(earlier.id);
  });

  it('drops a current record after 12 weeks', () => {
    const history = buildHistory([build5Km(1400, '2026-07-30'), build5Km(1500, '2026-07-31')]);
    expect(getCardioRecords(history, 'current', TODAY)).toMatchObject([{ value: 1500 }]);
  });

  it('prefers the higher 20-minute power', () => {
    const sessions = [200, 231].map((best20MinPowerW) =>
      buildCardioSession({ sport: 'ride', distanceM: 0, best20MinPowerW }),
    );
    expect(getCardioRecords(buildHistory(sessions), 'alltime', TODAY)).toMatchObject([
      { distanceM: null, value: 231 },
    ]);
  });

  it('reports the widest scope that a session beat', () => {
    const session = build5Km(1450, '2026-10-20');
    const history = buildHistory([build5Km(1400, '2025-05-01'), build5Km(1500, '2026-10-01'), session]);
    expect(rankCardioResults(session, history)).toMatchObject([
      { scope: 'year', previousValue: 1500, allTimeValue: 1400 },
    ]);
  });

  it('counts no record for a first result', () => {
    const faster = build5Km(1450, '2026-10-20');
    expect([...getCardioRecordCounts(buildHistory([build5Km(1500, '2026-10-01'), faster]))]).toEqual([
      [faster.id, 1],
    ]);
  });
});
