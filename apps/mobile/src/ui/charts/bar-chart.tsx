import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout';
import { Pressable } from '../pressable';
import { useSelectionFeedback } from '../selection-feedback';
import { Text } from '../text';
import { createStyles } from '../theme/theme';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;

export interface Bar {
  value: number;
  /** Shown above the bar. */
  valueLabel: string;
  /** Shown below the bar. */
  axisLabel: string;
  spokenLabel: string;
}

interface BarChartProps {
  /** Names the chart for screen readers. */
  label: string;
  bars: readonly Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function BarChart({ label, bars, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const styles = useStyles();
  const playFeedback = useSelectionFeedback();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));

  function selectBar(index: number): void {
    playFeedback();
    onSelect(index);
  }

  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.chart}>
      {bars.map(({ value, valueLabel, axisLabel, spokenLabel }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'textPrimary' : 'textTertiary';
        const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / maxValue);
        return (
          <Pressable
            key={axisLabel}
            role="radio"
            aria-label={spokenLabel}
            aria-checked={isSelected}
            onPress={() => selectBar(index)}
            style={styles.column}
          >
            <Text variant="tableValueSmall" color={color} maxFontSizeMultiplier={1.2}>
              {valueLabel}
            </Text>
            <View style={[styles.bar, { height }, !isSelected && styles.unselectedBar]} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.1}>
              {axisLabel}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { minHeight: PLOT_HEIGHT + 44 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  bar: { width: '66%', borderRadius: 6, backgroundColor: colors.accent },
  unselectedBar: { opacity: 0.35 },
}));
