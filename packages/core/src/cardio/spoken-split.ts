import { formatCount } from '../units';
import type { CardioSplit } from './cardio-entry';
import { formatCardioSpeed, getEffortSpeedMps, type CardioUnits } from './format-cardio';

function formatSpokenDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const counts = {
    hour: Math.floor(totalSec / 3600),
    minute: Math.floor(totalSec / 60) % 60,
    second: totalSec % 60,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' ');
}

/** Returns `Kilometre 3. 5 minutes 21 seconds.`, followed by the speed on a ride. */
export function formatSpokenSplit(split: CardioSplit, units: CardioUnits): string {
  const unitName = units.split === 'km' ? 'Kilometre' : 'Mile';
  const text = `${unitName} ${split.index + 1}. ${formatSpokenDuration(split.durationSec)}.`;
  if (units.pace) return text;
  return `${text} ${formatCardioSpeed(getEffortSpeedMps(split), units).value} ${unitName.toLowerCase()}s per hour.`;
}
