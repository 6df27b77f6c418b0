import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import type { SyncState } from '../../data/store/sync-queue';
import { Badge } from '../../ui/badge';

const BADGES = {
  queued: { label: 'Queued', icon: CloudUpload, tone: 'neutral' },
  synced: { label: 'Synced', icon: Check, tone: 'neutral' },
  failed: { label: 'Sync failed', icon: CircleAlert, tone: 'danger' },
} as const;

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  return <Badge {...BADGES[state]} />;
}
