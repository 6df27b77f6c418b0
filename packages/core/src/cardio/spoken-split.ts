import { splitDuration } from '../time';
import { formatCount } from '../units';
import type { CardioSplit } from './cardio-entry';
import { formatCardioSpeed, getEffortSpeedMps, type CardioUnits } from './format-cardio';

function formatSpokenDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return Object.entries({ hour: hours, minute: minutes, second: seconds })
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
