import { clamp, getScoreTotal, type LocalDate } from '@tracker/core';
import { createDemoProfile, createRandom } from './demo-day';
import { toDemoDocuments, type DemoDocument } from './demo-documents';

const MEMBER_COUNT = 64;

/** Returns opted-in lifters of the demo account's sex, age and weight. */
export function generateCohort(today: LocalDate): { email: string; documents: DemoDocument[] }[] {
  const { drawNormal } = createRandom(5);
  return Array.from({ length: MEMBER_COUNT }, (_, index) => {
    const fitness = drawNormal(0, 10);
    const drawValue = (mean: number): number => Math.round(clamp(drawNormal(mean + fitness, 8), 0, 100));
    const values = {
      activity: drawValue(85),
      aerobic: drawValue(56),
      strength: drawValue(68),
      recovery: drawValue(80),
      wellness: drawValue(75),
    };
    const snapshot = {
      ...values,
      date: today,
      total: getScoreTotal(values),
      lastSessionDate: today,
      drivers: [],
    };
    return {
      email: `demo-cohort-${index}@example.com`,
      documents: [
        ...toDemoDocuments('profile', [createDemoProfile(today)]),
        ...toDemoDocuments('rankingConsent', [{ isOptedIn: true }]),
        ...toDemoDocuments('scoreSnapshot', [snapshot]),
      ],
    };
  });
}
