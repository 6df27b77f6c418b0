import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';

interface ThreadScrollViewProps {
  earlierTurns: ReactNode;
  lastTurnId: string;
  /** The last turn. */
  children: ReactNode;
}

/**
 * Shows as much of the last turn as fits, from its start, while the content or the keyboard changes the sizes.
 * After a drag it leaves the position alone until the next turn.
 */
export function ThreadScrollView({ earlierTurns, lastTurnId, children }: ThreadScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const draggedTurnIdRef = useRef<string | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [earlierHeight, setEarlierHeight] = useState(0);

  useEffect(() => {
    if (draggedTurnIdRef.current === lastTurnId) return;
    scrollRef.current?.scrollTo({
      y: Math.min(earlierHeight, contentHeight - viewportHeight),
      animated: false,
    });
  }, [lastTurnId, viewportHeight, contentHeight, earlierHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScrollBeginDrag={() => {
        draggedTurnIdRef.current = lastTurnId;
      }}
    >
      <View
        style={styles.earlierTurns}
        onLayout={(event) => setEarlierHeight(event.nativeEvent.layout.height)}
      >
        {earlierTurns}
      </View>
      <View style={styles.lastTurn}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  earlierTurns: { gap: 16 },
  lastTurn: { flexGrow: 1, gap: 16, paddingTop: 16, paddingBottom: 12 },
});
