import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VerticalFade } from '../vertical-fade';

/** Fades the top of a map into the background, so that the status bar stays readable. */
export function MapFade({ height }: { height: number }): ReactNode {
  return (
    <View style={{ position: 'absolute', top: 0, left: 0, right: 0, height, pointerEvents: 'none' }}>
      <VerticalFade color="background" topOpacity={0.95} />
    </View>
  );
}
