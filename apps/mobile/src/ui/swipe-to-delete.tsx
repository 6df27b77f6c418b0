import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './icon';
import { createStyles } from './theme/theme';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const SLIDE_TIMING = { duration: 150 };
const RETURN_DELAY_MS = 500;

interface SwipeToDeleteProps {
  /** Must unmount the row; otherwise the row returns to its position. */
  onDelete: () => void;
  children: ReactNode;
}

/** Deletes its row on a swipe to the left. The caller offers undo, and a way to delete without the gesture. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function deleteRow(): void {
    onDelete();
    offset.set(withDelay(RETURN_DELAY_MS, withTiming(0, SLIDE_TIMING)));
  }

  // Vertical drags stay with the list, and drags to the right with the navigator's back gesture.
  const swipe = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE)
        offset.set(withTiming(-width, SLIDE_TIMING, () => scheduleOnRN(deleteRow)));
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={slideStyle}>
          {children}
          <View style={styles.action}>
            <Icon icon={Trash} color="background" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: 24,
    backgroundColor: colors.danger,
  },
}));
