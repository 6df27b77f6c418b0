import type { Session } from '@tracker/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MenuSheet, type MenuItem } from '../../ui/sheets/menu-sheet';
import { useGpxMenuItem } from '../export/use-gpx-menu-item';

interface CardioOptionsSheetProps {
  session: Session;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function CardioOptionsSheet({
  session,
  onEdit,
  onDelete,
  onClose,
}: CardioOptionsSheetProps): ReactNode {
  const gpxItem = useGpxMenuItem(session);
  const items: MenuItem[] = [
    { icon: Pencil, title: 'Edit session', onPress: onEdit },
    ...(gpxItem ? [gpxItem] : []),
    { icon: Trash, title: 'Delete session', isDestructive: true, onPress: onDelete },
  ];
  return <MenuSheet title={session.title} items={items} onClose={onClose} />;
}
