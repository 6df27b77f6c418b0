import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/layout';
import { createStyles } from '../../../ui/theme/theme';

export const WAVEFORM_HEIGHT = 88;
const BAR_WIDTH = 4;

/** Mirrors `volumes` around the centre, where the newest one is; older ones fade toward the edges. */
export function Waveform({ volumes }: { volumes: readonly number[] }): ReactNode {
  const styles = useStyles();
  const heights = volumes.map((volume, index) =>
    Math.max(BAR_WIDTH, WAVEFORM_HEIGHT * volume * (1 - index / volumes.length)),
  );
  return (
    <Row aria-hidden gap={4} justify="center" style={styles.waveform}>
      {[...heights.slice(1).reverse(), ...heights].map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  waveform: { height: WAVEFORM_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.accent },
}));
