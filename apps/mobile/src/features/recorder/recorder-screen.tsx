import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapFade } from '../../ui/route/map-fade';
import { createStyles } from '../../ui/theme/theme';
import { useCardioUnits } from '../cardio/use-cardio-units';
import { useLeaveWhenSessionEnds } from '../start/use-leave-when-session-ends';
import type { LiveMetrics } from './engine/live-metrics';
import { isTrackingLocation } from './live-tiles';
import { MapDashboard } from './map-dashboard';
import { RecorderControls } from './recorder-controls';
import { TileDashboard } from './tile-dashboard';
import { useLiveMetrics } from './use-recorder';

function LiveRecording({ metrics }: { metrics: LiveMetrics }): ReactNode {
  const units = useCardioUnits(metrics.activity);
  const { top } = useSafeAreaInsets();
  const hasMap = isTrackingLocation(metrics);
  const Dashboard = hasMap ? MapDashboard : TileDashboard;
  return (
    <>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        style={!hasMap && { marginTop: top }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Dashboard metrics={metrics} units={units} />
      </ScrollView>
      {hasMap && <MapFade height={top} />}
      <RecorderControls metrics={metrics} />
    </>
  );
}

export function RecorderScreen(): ReactNode {
  const styles = useStyles();
  const metrics = useLiveMetrics();
  useLeaveWhenSessionEnds('cardio');
  return <View style={styles.screen}>{metrics && <LiveRecording metrics={metrics} />}</View>;
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
