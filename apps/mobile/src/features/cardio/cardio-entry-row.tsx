import { describeCardioEntry, getCardioTitle, type CardioEntry } from '@tracker/core';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { IconCircle } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { SPORT_ICONS } from '../../ui/sport-icons';

export function CardioEntryRow({ entry, onPress }: { entry: CardioEntry; onPress?: () => void }): ReactNode {
  const { quantity, detail } = describeCardioEntry(entry, useProfile().unit);
  return (
    <ListRow
      leading={<IconCircle icon={SPORT_ICONS[entry.sport]} />}
      title={getCardioTitle(entry)}
      subtitle={detail}
      trailing={<Quantity {...quantity} />}
      onPress={onPress}
    />
  );
}
