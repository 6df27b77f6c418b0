import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { useBottomPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { EndRecordingSheet } from './end-recording-sheet';
import type { LiveMetrics } from './engine/live-metrics';
import { PoolLapSheet } from './pool-lap-sheet';
import { useRecorder } from './use-recorder';

type OpenSheet = { name: 'lap' } | { name: 'end'; wasPaused: boolean };

export function RecorderControls({ metrics }: { metrics: LiveMetrics }): ReactNode {
  const styles = useStyles();
  const recorder = useRecorder();
  const { haptics } = useServices();
  const paddingBottom = useBottomPadding();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const { poolLengthM } = metrics.activity;
  const isRecording = metrics.phase === 'recording';
  const lapColor = isRecording ? 'textPrimary' : 'textTertiary';
  // An auto-pause ends by itself, so the button still offers a pause that lasts.
  const isPaused = metrics.phase === 'paused';

  function markLap(): void {
    haptics.playEffect('light');
    if (poolLengthM === null) recorder.endLap();
    else setOpenSheet({ name: 'lap' });
  }

  function togglePause(): void {
    haptics.playEffect('medium');
    if (isPaused) recorder.resumeRecording();
    else recorder.pauseRecording();
  }

  /** The clock stops while the user confirms or types a distance. */
  function confirmEnd(): void {
    recorder.pauseRecording();
    setOpenSheet({ name: 'end', wasPaused: isPaused });
  }

  function closeSheet(): void {
    if (openSheet?.name === 'end' && !openSheet.wasPaused) recorder.resumeRecording();
    setOpenSheet(null);
  }

  return (
    <Row gap={8} align="stretch" style={[styles.controls, { paddingBottom }]}>
      <Pressable aria-label="Lap" disabled={!isRecording} onPress={markLap} style={styles.button}>
        <Icon icon={Flag} color={lapColor} />
        <Text variant="footnoteStrong" color={lapColor}>
          Lap
        </Text>
      </Pressable>
      <Pressable
        aria-label={isPaused ? 'Resume' : 'Pause'}
        disabled={metrics.isAtLimit}
        onPress={togglePause}
        style={[styles.button, styles.mainButton]}
      >
        <Icon isFilled icon={isPaused ? Play : Pause} size={22} color="onAccent" />
        <Text variant="headline" color="onAccent" maxFontSizeMultiplier={1.5}>
          {isPaused ? 'Resume' : 'Pause'}
        </Text>
      </Pressable>
      <Pressable aria-label="End" onPress={confirmEnd} style={styles.button}>
        <Icon isFilled icon={Square} size={18} />
        <Text variant="footnoteStrong">End</Text>
      </Pressable>
      {openSheet?.name === 'end' && <EndRecordingSheet metrics={metrics} onClose={closeSheet} />}
      {openSheet?.name === 'lap' && poolLengthM !== null && (
        <PoolLapSheet metrics={metrics} poolLengthM={poolLengthM} onClose={closeSheet} />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  button: {
    minWidth: 80,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 24,
    backgroundColor: colors.surfaceRaised,
  },
  mainButton: { flex: 1, flexDirection: 'row', gap: 8, backgroundColor: colors.accent },
}));
