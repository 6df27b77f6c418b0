import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { ColorName } from './theme/colors';
import { RADII, type Spacing } from './theme/metrics';
import { useColors } from './theme/theme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

export function Card({
  background = 'surface',
  style,
  ...props
}: FlexProps & { background?: ColorName }): ReactNode {
  const backgroundColor = useColors()[background];
  return <Column style={[styles.card, { backgroundColor }, style]} {...props} />;
}

export function Divider({ isVertical }: { isVertical?: boolean }): ReactNode {
  const { border } = useColors();
  return (
    <View
      style={[{ backgroundColor: border, alignSelf: 'stretch' }, isVertical ? { width: 1 } : { height: 1 }]}
    />
  );
}

/** Draws a hairline between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.card, padding: 16 } });
