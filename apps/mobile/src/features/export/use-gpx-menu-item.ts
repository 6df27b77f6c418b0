import { canExportGpx, type Session } from '@tracker/core';
import Share from 'lucide-react-native/icons/share';
import { useServices } from '../../platform/services-context';
import type { MenuItem } from '../../ui/sheets/menu-sheet';
import { useSessionTrack } from '../cardio/use-session-track';
import { createGpxFile } from './export-files';
import { shareExport } from './share-export';

/** Returns null when `session` has no route. */
export function useGpxMenuItem(session: Session): MenuItem | null {
  const { fileExchange } = useServices();
  const track = useSessionTrack(session);
  if (!canExportGpx(track)) return null;
  return {
    icon: Share,
    title: 'Export route as GPX',
    onPress: () => void shareExport(fileExchange, createGpxFile(session, track)),
  };
}
