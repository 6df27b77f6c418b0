import { addDays, type LocalDate } from '../time';

function countItemsUpTo(items: readonly { date: LocalDate }[], lastDate: LocalDate): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && item.date <= lastDate) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the items of the `dayCount` days that end on `lastDate`. `items` are in date order. */
export function sliceDateWindow<TItem extends { date: LocalDate }>(
  items: readonly TItem[],
  lastDate: LocalDate,
  dayCount: number,
): TItem[] {
  return items.slice(countItemsUpTo(items, addDays(lastDate, -dayCount)), countItemsUpTo(items, lastDate));
}
