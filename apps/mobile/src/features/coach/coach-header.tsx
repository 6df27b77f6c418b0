import { formatCount } from '@tracker/core';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { TabHeader } from '../../ui/screen';
import { useEntitlement } from '../billing/use-entitlement';
import { useMemories } from './use-thread';

export function CoachHeader(): ReactNode {
  const memoryCount = useMemories().length;
  const { isEntitled } = useEntitlement();
  const label = memoryCount === 0 ? 'Memory' : `Remembers ${formatCount(memoryCount, 'thing')}`;
  return (
    <TabHeader title="Coach">
      {(isEntitled || memoryCount > 0) && (
        <Chip icon={Bookmark} label={label} onPress={() => router.push('/coach-memory')} />
      )}
    </TabHeader>
  );
}
