import {
  convertFromKg,
  DAY_PRESCRIPTIONS,
  dayTypeSchema,
  DEFAULT_INVENTORIES,
  getBarTotal,
  loadBar,
} from '@tracker/core';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Mic from 'lucide-react-native/icons/mic';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfile } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { PlateStack } from '../../ui/plates/plate-stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';
import { VerticalFade } from '../../ui/vertical-fade';
import { formatDaysLeft } from './billing-labels';
import { useEntitlement } from './use-entitlement';

const EXAMPLE_E1RM_KG = 134;
/** A shorter window has no room for the example week above the plans. */
const MIN_FULL_LAYOUT_HEIGHT = 800;

const BENEFITS = [
  { icon: TrendingUp, text: 'Exact loads that rise as you get stronger' },
  { icon: BatteryMedium, text: 'Lighter days when your body needs rest' },
  { icon: Mic, text: 'A chat and voice coach that remembers' },
];

function ExampleWeek(): ReactNode {
  const styles = useStyles();
  const { unit } = useProfile();
  const inventory = DEFAULT_INVENTORIES[unit];
  return (
    <Row gap={8} align="flex-end">
      {dayTypeSchema.options.map((dayType, index) => {
        const { label, setCount, repRange, e1rmFraction } = DAY_PRESCRIPTIONS[dayType];
        const loadedBar = loadBar(
          convertFromKg(EXAMPLE_E1RM_KG * e1rmFraction, unit),
          inventory.defaultBar,
          inventory,
        );
        return (
          <Column key={dayType} gap={6} fill>
            {index === 0 && (
              <Text variant="caption" color="textSecondary">
                A week of squats
              </Text>
            )}
            <Column justify="space-between" gap={2} style={[styles.day, { minHeight: 108 + 12 * index }]}>
              <View aria-hidden style={StyleSheet.absoluteFill}>
                <VerticalFade color="accent" topOpacity={0.16} />
              </View>
              <Quantity variant="title1" value={String(getBarTotal(loadedBar))} unit={unit} />
              <Column>
                <PlateStack plates={loadedBar.plates} unit={unit} />
                <Text variant="footnoteStrong">{label}</Text>
                <Text variant="caption" color="textSecondary">
                  {setCount} × {repRange}
                </Text>
              </Column>
            </Column>
          </Column>
        );
      })}
    </Row>
  );
}

function TrialBadge(): ReactNode {
  const { trialEndsAt, trialDaysLeft, subscription } = useEntitlement();
  if (trialEndsAt === null || subscription) return null;
  if (trialDaysLeft === 0) return <Badge label="Trial ended" />;
  return <Badge label={`Trial, ${formatDaysLeft(trialDaysLeft)}`} tone="accent" />;
}

export function PaywallPitch(): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  return (
    <>
      <Column gap={6}>
        <Row justify="space-between" wrap>
          <Text variant="overline" color="accent">
            Strength Tracker Coach
          </Text>
          <TrialBadge />
        </Row>
        <Text role="heading" variant={isCompact ? 'largeTitle' : 'display4'}>
          Walk in knowing{'\n'}what to lift.
        </Text>
      </Column>
      {!isCompact && <ExampleWeek />}
    </>
  );
}

export function PaywallBenefits(): ReactNode {
  return (
    <Column gap={8}>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={text} gap={12}>
          <Icon icon={icon} color="accent" />
          <Text fill>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderTopWidth: 2,
    borderColor: colors.accent,
  },
}));
