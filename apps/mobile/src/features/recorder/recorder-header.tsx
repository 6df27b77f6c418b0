import { getCardioTitle, type CardioActivity } from '@tracker/core';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { goBack } from '../../ui/go-back';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { SPORT_ICONS } from '../../ui/sport-icons';
import { Text } from '../../ui/text';
import { RADII, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/typography';
import { RecorderOptionsSheet } from './recorder-options-sheet';

export function RecorderHeader({
  activity,
  isOnMap,
}: {
  activity: CardioActivity;
  isOnMap?: boolean;
}): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = getCardioTitle(activity);
  const pillStyle = [styles.pill, isOnMap && styles.mapPill];
  return (
    <Row gap={6} style={styles.header}>
      <Pressable aria-label="Minimize recording" onPress={goBack} style={[pillStyle, styles.circle]}>
        <Icon icon={ChevronDown} size={24} />
      </Pressable>
      <Pressable
        aria-label={`${title} options`}
        onPress={() => setIsSheetOpen(true)}
        style={[pillStyle, styles.shrinking]}
      >
        <Icon icon={SPORT_ICONS[activity.sport]} size={18} color="accent" />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.shrinking}>
          {title}
        </Text>
        <Icon icon={SlidersHorizontal} size={14} color="textSecondary" />
      </Pressable>
      <Pressable
        aria-label="Sensors"
        onPress={() => router.push('/sensors')}
        style={[pillStyle, styles.trailing]}
      >
        <Icon icon={Bluetooth} size={16} />
        {!isLargeText && <Text variant="footnoteStrong">Sensors</Text>}
      </Pressable>
      {isSheetOpen && <RecorderOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingTop: 4, pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  mapPill: { borderColor: colors.border, backgroundColor: colors.background },
  circle: { width: TOUCH_TARGET, paddingHorizontal: 0 },
  shrinking: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
}));
