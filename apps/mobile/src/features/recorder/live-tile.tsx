import { Fragment, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Column, Divider, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import { useIsLargeText, type TextVariantName } from '../../ui/theme/typography';
import type { Tile } from './live-tiles';

interface LiveTileProps extends Tile {
  variant: TextVariantName;
  align?: ViewStyle['alignItems'];
}

export function LiveTile({ label, value, unit = '', color, variant, align }: LiveTileProps): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value} ${unit}`.trim()} gap={4} align={align}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Quantity
        variant={variant}
        value={value}
        unit={unit}
        color={color ?? (value === '—' ? 'textTertiary' : 'textPrimary')}
      />
    </Column>
  );
}

/** Equal tiles between hairlines. With large text they wrap, without the vertical lines. */
export function TileRow({ tiles, variant }: { tiles: readonly Tile[]; variant: TextVariantName }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row gap={12} wrap={isLargeText}>
      {tiles.map((tile, index) => (
        <Fragment key={tile.label}>
          {index > 0 && !isLargeText && <Divider isVertical />}
          <Column style={[styles.cell, isLargeText ? styles.wrappingCell : styles.equalCell]}>
            <LiveTile variant={variant} {...tile} />
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: 14 },
  equalCell: { flex: 1 },
  wrappingCell: { minWidth: '45%' },
});
