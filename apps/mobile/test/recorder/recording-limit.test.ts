import { NOW } from '@tracker/core/test';
import { expect, it, onTestFinished, vi } from 'vitest';
import { advanceSeconds, TestRecorder } from './test-recorder';

it.each([
  [48 * 3600 - 1, false],
  [48 * 3600 + 1, true],
])('after %i s of recording, isAtLimit is %s', async (elapsedSec, expected) => {
  vi.useFakeTimers({ now: NOW });
  onTestFinished(() => void vi.useRealTimers());
  const phone = new TestRecorder();
  await phone.recordFor(1, { indoor: true });

  vi.setSystemTime(NOW + (elapsedSec - 1) * 1000);
  await advanceSeconds(1);

  expect(phone.metrics.isAtLimit).toBe(expected);
});
