import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { background } = useColors();
  return (
    <View style={{ flex: 1, padding: SCREEN_MARGIN, backgroundColor: background }}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Everything you logged is saved, including a workout in progress."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}
