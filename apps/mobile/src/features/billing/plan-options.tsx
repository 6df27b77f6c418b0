import {
  billingPlanSchema,
  formatPricePerMonth,
  getYearlySavingPercent,
  type BillingPlan,
  type StorePrices,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { SelectableCard, SelectionMark } from '../../ui/selectable';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { PLAN_LABELS } from './billing-labels';

const CARD_HEIGHTS: Record<BillingPlan, number> = { yearly: 62, monthly: 52 };

interface PlanOptionProps {
  plan: BillingPlan;
  prices: StorePrices;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ plan, prices, isSelected, onPress }: PlanOptionProps): ReactNode {
  const { name, period } = PLAN_LABELS[plan];
  const savingPercent = plan === 'yearly' ? getYearlySavingPercent(prices) : 0;
  return (
    <SelectableCard
      label={`${name}, ${prices[plan].text} a ${period}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.card, { minHeight: CARD_HEIGHTS[plan] }]}
    >
      <SelectionMark isSelected={isSelected} />
      <Row fill wrap justify="space-between">
        <Column>
          <Row gap={8} align="baseline">
            <Text variant="headline">{name}</Text>
            {savingPercent > 0 && (
              <Text variant="captionStrong" color="accent">
                Save {savingPercent}%
              </Text>
            )}
          </Row>
          {plan === 'yearly' && (
            <Text variant="footnote" color="textSecondary">
              About {formatPricePerMonth(prices.yearly)} a month
            </Text>
          )}
        </Column>
        <Quantity variant="title2" value={prices[plan].text} unit={`/${period}`} />
      </Row>
    </SelectableCard>
  );
}

interface PlanOptionsProps {
  prices: StorePrices;
  selectedPlan: BillingPlan;
  onSelect: (plan: BillingPlan) => void;
}

export function PlanOptions({ prices, selectedPlan, onSelect }: PlanOptionsProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Plan" gap={8}>
      {billingPlanSchema.options.map((plan) => (
        <PlanOption
          key={plan}
          plan={plan}
          prices={prices}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </Column>
  );
}

export function PlanOptionsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={8}>
        {billingPlanSchema.options.map((plan) => (
          <SkeletonBlock key={plan} height={CARD_HEIGHTS[plan]} radius={RADII.button} />
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
