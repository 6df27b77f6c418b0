import type { WorkoutPlan } from '@tracker/core';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Card, Divider } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { PlanSummary } from '../plan/plan-card';

export function ThreadPlanCard({ plan, overline }: { plan: WorkoutPlan; overline?: string }): ReactNode {
  if (plan.exercises.length === 0) {
    return (
      <Banner
        icon={BedDouble}
        title="Take a rest day"
        message="Every exercise is ruled out. Say when something feels better."
      />
    );
  }
  return (
    <Card gap={6} style={styles.card}>
      {overline !== undefined && (
        <Text variant="overline" color="textTertiary">
          {overline}
        </Text>
      )}
      <PlanSummary plan={plan} isFallback={false} />
      <Divider />
      <Pressable onPress={() => router.push('/plan')} style={styles.link}>
        <Text variant="bodyStrong" color="accent" fill>
          Preview workout
        </Text>
        <Icon icon={ArrowRight} color="accent" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  link: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
