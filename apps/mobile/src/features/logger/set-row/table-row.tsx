import { getSetNumber, isWorkingSet, type LoadContext, type SetValues } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme/colors';
import { RADII, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import { formatField, getFieldHeader, type SetField } from '../set-fields';
import { formatCompactSet, getTarget, SET_TYPE_MARKS } from '../set-labels';
import { isLoggedState, type RowLayoutProps } from './row-layout';

/** The window width, at 100% text size, that fits the previous set beside the target. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 385;

const columns = StyleSheet.create({
  control: { width: TOUCH_TARGET },
  weight: { width: 64 },
  reps: { width: TOUCH_TARGET },
  time: { width: 68 },
  distance: { width: 64 },
  RPE: { width: TOUCH_TARGET },
});

/** The previous set and, when there is one, the target: side by side, or stacked on a narrow screen. */
function ReferenceColumns({ previous, target }: { previous: ReactNode; target: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (!target || width / fontScale < MIN_WIDTH_FOR_TWO_COLUMNS) {
    return (
      <Column fill>
        {previous}
        {target}
      </Column>
    );
  }
  return (
    <>
      <Column fill>{previous}</Column>
      <Column fill>{target}</Column>
    </>
  );
}

interface TableHeaderProps {
  context: LoadContext;
  fields: readonly SetField[];
  hasTargets: boolean;
}

export function TableHeader({ context, fields, hasTargets }: TableHeaderProps): ReactNode {
  const styles = useStyles();
  const renderHeader = (label: string, style?: ViewStyle): ReactNode => (
    <View key={label} style={style}>
      <Text variant="label" color="textTertiary" align="center">
        {label}
      </Text>
    </View>
  );
  return (
    <Row aria-hidden style={[styles.row, styles.header]}>
      {renderHeader('Set', columns.control)}
      <ReferenceColumns previous={renderHeader('Previous')} target={hasTargets && renderHeader('Target')} />
      {fields.map((field) => renderHeader(getFieldHeader(field, context), columns[field]))}
      <View style={columns.control} />
    </Row>
  );
}

interface TableRowProps extends RowLayoutProps {
  hasTargets: boolean;
  onToggleWarmup: () => void;
}

export function TableRow(props: TableRowProps): ReactNode {
  const { name, state, location, context, fields, previousSet, hasTargets, action, onOpen, onToggleWarmup } =
    props;
  const { set } = location;
  const styles = useStyles();
  const mark = SET_TYPE_MARKS[set.type];
  const numberColor = state === 'next' ? 'accent' : 'textPrimary';

  const renderReference = (values: SetValues | null, color: ColorName): ReactNode => (
    <Text variant="tableValueSmall" color={color} align="center">
      {formatCompactSet(values, context)}
    </Text>
  );

  function renderCell(field: SetField, index: number): ReactNode {
    const value = formatField(field, set, context);
    return (
      <Pressable
        key={field}
        aria-label={`${name} ${field}: ${value ?? 'not set'}`}
        onPress={() => onOpen(field)}
        style={[styles.target, columns[field]]}
      >
        <View
          style={[
            styles.cell,
            !isLoggedState(state) && styles.editableCell,
            state === 'next' && index === 0 && styles.nextCell,
          ]}
        >
          <Text
            variant="title3"
            numberOfLines={1}
            adjustsFontSizeToFit
            color={value === null || state === 'pending' ? 'textTertiary' : 'textPrimary'}
          >
            {value ?? '–'}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Row style={styles.row}>
      <Pressable
        role="checkbox"
        aria-label={`${name} is a warm-up`}
        aria-checked={!isWorkingSet(set)}
        accessibilityHint={isWorkingSet(set) ? mark?.label : undefined}
        onPress={onToggleWarmup}
        style={[styles.target, columns.control]}
      >
        <Text variant="tableValue" align="center" color={mark?.color ?? numberColor}>
          {mark?.letter ?? getSetNumber(location)}
        </Text>
      </Pressable>
      <ReferenceColumns
        previous={renderReference(previousSet, 'textTertiary')}
        target={hasTargets && renderReference(getTarget(set), 'textSecondary')}
      />
      {fields.map(renderCell)}
      {action}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingLeft: 4, paddingRight: 12 },
  header: { paddingBottom: 4 },
  target: { minHeight: 45, justifyContent: 'center', paddingHorizontal: 2 },
  cell: { minHeight: 36, borderRadius: RADII.cell, alignItems: 'center', justifyContent: 'center' },
  editableCell: { backgroundColor: colors.surfaceRaised },
  nextCell: { borderWidth: 1.5, borderColor: colors.accent },
}));
