import { describeMemory, type CoachMemory } from '@tracker/core';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useToday } from '../../platform/use-clock';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { useDeleteMemory } from './use-thread';

export function MemoryChip({ memory }: { memory: CoachMemory }): ReactNode {
  const styles = useStyles();
  const description = describeMemory(memory, useToday());
  const { mutate: deleteMemory, isPending } = useDeleteMemory(memory.key);
  return (
    <Row style={styles.chip}>
      <Icon icon={BookmarkCheck} size={16} color="accent" />
      <Text variant="captionStrong" color="accent" style={styles.label}>
        Remembered: {description}
      </Text>
      <IconButton
        icon={X}
        iconSize={16}
        color="accent"
        label={`Forget: ${description}`}
        isDisabled={isPending}
        onPress={deleteMemory}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: 14,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.accentSubtle,
  },
  label: { flexShrink: 1, marginLeft: 6, marginRight: -6, paddingVertical: 6 },
}));
