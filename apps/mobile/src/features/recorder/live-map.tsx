import { getMapRoute, METRES_PER_UNIT, type CardioUnits } from '@tracker/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services-context';
import { IconButton } from '../../ui/button';
import { Icon, IconCircle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MapFade } from '../../ui/route/map-fade';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import type { LiveMetrics } from './engine/live-metrics';
import { PauseBadge } from './pause-badge';
import { RecorderHeader } from './recorder-header';

const SIGNALS = {
  searching: { icon: SignalLow, color: 'warning', label: 'No GPS' },
  weak: { icon: SignalMedium, color: 'warning', label: 'GPS weak' },
  strong: { icon: Signal, color: 'accent', label: 'GPS strong' },
} as const;

/** The route so far, under the recorder's header. */
export function LiveMap({ metrics, units }: { metrics: LiveMetrics; units: CardioUnits }): ReactNode {
  const styles = useStyles();
  const { RouteMap } = useServices().maps;
  const { top } = useSafeAreaInsets();
  const [isPanned, setIsPanned] = useState(false);
  const { overview, position } = metrics;
  const signal = SIGNALS[metrics.gpsSignal];
  return (
    <View style={[styles.map, { paddingTop: top, minHeight: top + 260 }]}>
      {position ? (
        <View role="img" aria-label="Map of the route so far" style={StyleSheet.absoluteFill}>
          <RouteMap
            isLive
            route={getMapRoute([...overview, position], METRES_PER_UNIT[units.split])}
            insets={{ top: top + 72, right: 56, bottom: 64, left: 56 }}
            isPanned={isPanned}
            onPan={() => setIsPanned(true)}
          />
        </View>
      ) : (
        <Column gap={8} align="center" justify="center" style={[StyleSheet.absoluteFill, { top }]}>
          <IconCircle icon={LocateFixed} size={56} color="accent" background="accentSubtle" />
          <Text variant="footnote" color="textSecondary">
            Finding you. Open sky helps.
          </Text>
        </Column>
      )}
      <MapFade height={top + 40} />
      <RecorderHeader isOnMap activity={metrics.activity} />
      <Row gap={8} justify="flex-end" wrap style={styles.status}>
        <PauseBadge phase={metrics.phase} />
        <Row gap={4} style={styles.signal}>
          <Icon icon={signal.icon} size={14} color={signal.color} />
          <Text variant="captionStrong">{signal.label}</Text>
        </Row>
        <IconButton
          icon={LocateFixed}
          label="Show the whole route"
          color={isPanned ? 'accent' : 'textPrimary'}
          background="background"
          onPress={() => setIsPanned(false)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  map: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  status: { paddingBottom: 12, pointerEvents: 'box-none' },
  signal: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
