import type { ReactNode } from 'react';
import { DividedList } from '../layout';
import { ListRow, type ListRowProps } from '../list';
import { Sheet, type SheetProps } from './sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

/** Calls `onClose` before the item's `onPress`, so that an item can open another sheet. */
export function MenuSheet({
  items,
  ...sheetProps
}: Omit<SheetProps, 'children'> & { items: readonly MenuItem[] }): ReactNode {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {items.map((item) => (
          <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
        ))}
      </DividedList>
    </Sheet>
  );
}
