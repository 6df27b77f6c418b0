import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useHasPulled, useHistory } from '../../data/hooks';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme/metrics';
import { StartPrompt } from '../start/start-prompt';
import { BodyweightTrend } from './bodyweight-trend';
import { MuscleSets } from './muscle-sets';
import { WeeklyVolume } from './weekly-volume';

export function TrendsView(): ReactNode {
  const hasSessions = useHistory().sessions.length > 0;
  const hasPulled = useHasPulled();
  if (!hasSessions && !hasPulled) {
    return (
      <Skeleton>
        <SkeletonBlock width={260} height={36} radius={RADII.pill} />
        <SkeletonBlock width={150} height={56} />
        <SkeletonBlock height={150} radius={RADII.card} />
        <SkeletonBlock height={280} radius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <>
      {hasSessions ? (
        <>
          <WeeklyVolume />
          <MuscleSets />
        </>
      ) : (
        <StartPrompt
          icon={ChartColumn}
          title="No trends yet"
          message="Finish a workout to see your weekly volume and the muscles you train."
        />
      )}
      <BodyweightTrend />
    </>
  );
}
