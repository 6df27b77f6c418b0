import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout';
import { Text } from '../text';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/theme';

/** Sits at the top of a chart, clear of the finger. `fraction` runs from 0 (left edge) to 1 (right edge). */
export function ChartTooltip({ text, fraction }: { text: string; fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.track}>
      <View style={{ flexGrow: fraction }} />
      <View style={styles.tooltip}>
        <Text variant="tableValueSmall" color="background" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { position: 'absolute', top: -8, left: 0, right: 0, pointerEvents: 'none' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.cell,
    backgroundColor: colors.textPrimary,
  },
}));
