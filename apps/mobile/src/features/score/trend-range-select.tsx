import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { MenuSheet } from '../../ui/sheets/menu-sheet';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/metrics';

export interface TrendRange {
  label: string;
  dayCount: number;
}

export const DEFAULT_TREND_RANGE: TrendRange = { label: '12 weeks', dayCount: 84 };

const TREND_RANGES: readonly TrendRange[] = [
  { label: '4 weeks', dayCount: 28 },
  DEFAULT_TREND_RANGE,
  { label: '1 year', dayCount: 364 },
  { label: 'All time', dayCount: Infinity },
];

interface TrendRangeSelectProps {
  range: TrendRange;
  onChange: (range: TrendRange) => void;
}

export function TrendRangeSelect({ range, onChange }: TrendRangeSelectProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const items = TREND_RANGES.map((option) => ({
    title: option.label,
    trailing: option === range && <Icon icon={Check} color="accent" />,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <Pressable
        aria-label={`Trend period, ${range.label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="footnoteStrong" color="textSecondary">
          {range.label}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Pressable>
      {isOpen && <MenuSheet title="Trend period" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH_TARGET },
});
