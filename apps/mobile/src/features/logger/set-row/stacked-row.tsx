import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { isBlankSet, isLogged } from '@tracker/core';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import { formatField, getFieldHeader, MEASURED_FIELDS } from '../set-fields';
import { formatFullSet, getSetTitle, getTarget } from '../set-labels';
import type { RowLayoutProps } from './row-layout';

/** The large-text layout of every set but the next: two lines that open the set's sheet. */
export function StackedRow({ name, state, location, context, action, onOpen }: RowLayoutProps): ReactNode {
  const styles = useStyles();
  const { set } = location;
  const value = isBlankSet(set) && !isLogged(set) ? 'Not set' : formatFullSet(set, context);
  return (
    <Row gap={12} style={styles.row}>
      <Pressable
        aria-label={`${name}: ${value}`}
        onPress={() => onOpen(MEASURED_FIELDS[context.exercise.tracking][0])}
        style={styles.summary}
      >
        <Text variant="footnote" color="textSecondary">
          {getSetTitle(location)}
          {set.rpe !== null && ` · RPE ${set.rpe}`}
        </Text>
        <Text variant="title3" color={state === 'pending' ? 'textTertiary' : 'textPrimary'}>
          {value}
        </Text>
      </Pressable>
      {action}
    </Row>
  );
}

/** The large-text layout of the next set: a tile for each field, above a full-width button. */
export function StackedNextRow(props: RowLayoutProps & { onLog: () => void }): ReactNode {
  const { name, location, context, fields, previousSet, onOpen, onLog } = props;
  const styles = useStyles();
  const target = getTarget(location.set);
  return (
    <Column gap={8} style={[styles.row, styles.nextRow]}>
      <Column>
        <Text variant="footnoteStrong" color="accent">
          {getSetTitle(location)}
        </Text>
        {target && (
          <Text variant="footnote" color="textSecondary">
            Target {formatFullSet(target, context)}
          </Text>
        )}
        {previousSet && (
          <Text variant="footnote" color="textTertiary">
            Previous {formatFullSet(previousSet, context)}
          </Text>
        )}
      </Column>
      <Row gap={8} wrap>
        {fields.map((field) => {
          const value = formatField(field, location.set, context);
          return (
            <Pressable
              key={field}
              aria-label={`${name} ${field}: ${value ?? 'not set'}`}
              onPress={() => onOpen(field)}
              style={styles.tile}
            >
              <Text variant="title1">{value ?? '–'}</Text>
              <Text variant="footnote" color="textSecondary">
                {getFieldHeader(field, context)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
      <Button icon={Check} label="Log set" spokenLabel={`Log ${name}`} onPress={onLog} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: SCREEN_MARGIN },
  summary: { flex: 1, paddingVertical: 8 },
  nextRow: { paddingVertical: 12 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceRaised,
  },
}));
