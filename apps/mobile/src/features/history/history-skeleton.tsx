import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column } from '../../ui/layout';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { RADII } from '../../ui/theme/metrics';
import { MonthGrid } from './month-grid';

export function HistorySkeleton({ month }: { month: string }): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <Column style={styles.header}>
          <SkeletonBlock width={140} height={20} />
        </Column>
        <MonthGrid
          month={month}
          renderDay={() => <SkeletonBlock width={32} height={32} radius={RADII.pill} />}
        />
      </Card>
      <Column gap={4}>
        <SkeletonBlock width={80} height={12} />
        <SkeletonRows count={4} />
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingBottom: 28 },
  header: { height: 46, paddingLeft: 10 },
});
