import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

export function SupersetLetter({ group }: { group: string | null }): ReactNode {
  const styles = useStyles();
  if (group === null) return null;
  return (
    <View accessible aria-label={`Superset ${group}`} style={styles.letter}>
      <Text variant="tableValue" color="background">
        {group}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  letter: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: RADII.cell,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textPrimary,
  },
}));
