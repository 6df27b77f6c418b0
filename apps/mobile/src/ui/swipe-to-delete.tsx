import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './icon';
import { createStyles } from './theme/theme';

const DELETE_THRESHOLD = 110;

interface SwipeToDeleteProps {
  /** Must unmount the row. */
  onDelete: () => void;
  children: ReactNode;
}

/** Deletes its row on a swipe to the left. The caller offers undo, and a way to delete without the gesture. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      // A swipe to the right stays with the navigator's back gesture.
      dragOffsetFromLeftEdge={width}
      childrenContainerStyle={styles.row}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash} color="background" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.background },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    backgroundColor: colors.danger,
  },
}));
