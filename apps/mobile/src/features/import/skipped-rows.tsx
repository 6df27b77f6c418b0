import { formatCount, formatInteger, type SkippedRow } from '@tracker/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheets/sheet';
import { PAGE_SIZE, ShowMoreButton } from './show-more-button';

interface SkippedRowsProps {
  rows: readonly SkippedRow[];
}

function SkippedRowList({ rows }: SkippedRowsProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <DividedList>
      {rows.slice(0, visibleCount).map(({ line, reason }) => (
        <ListRow key={line} title={`Line ${formatInteger(line)}`} subtitle={reason} />
      ))}
      {visibleCount < rows.length && (
        <ShowMoreButton totalCount={rows.length} visibleCount={visibleCount} onChange={setVisibleCount} />
      )}
    </DividedList>
  );
}

/** A list row that opens the line number and reason of each skipped row. */
export function SkippedRows({ rows }: SkippedRowsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(rows.length, 'row')} skipped`;
  return (
    <>
      <ListRow
        leading={<Icon icon={TriangleAlert} color="warning" />}
        title={title}
        subtitle="See which and why"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          subtitle="These lines of your file aren’t imported"
          onClose={() => setIsOpen(false)}
        >
          <SkippedRowList rows={rows} />
        </Sheet>
      )}
    </>
  );
}
