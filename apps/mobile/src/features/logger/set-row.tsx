import {
  formatWeight,
  getSetNumber,
  isBlankSet,
  isLogged,
  isWorkingSet,
  updateSet,
  type BrokenRecord,
  type LoadContext,
  type SetChanges,
  type SetLocation,
  type SetValues,
  type WeightUnit,
} from '@tracker/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { RADII, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { RecordLine } from './record-line';
import type { SessionEditor } from './session-editor';
import { formatCompactSet, getSetName, getTarget } from './set-labels';
import { useLogHaptic } from './use-log-haptic';

type RowState = 'pending' | 'next' | 'logged' | 'record';

const CHECK_COLORS = {
  pending: 'textTertiary',
  next: 'accent',
  logged: 'onAccent',
  record: 'onRecord',
} as const;

const columns = StyleSheet.create({
  narrow: { width: TOUCH_TARGET },
  text: { flex: 1 },
  weight: { width: 64 },
});

export function SetColumnHeaders({ unit, hasTargets }: { unit: WeightUnit; hasTargets: boolean }): ReactNode {
  const styles = useStyles();
  const renderHeader = (label: string, style: ViewStyle): ReactNode => (
    <View style={style}>
      <Text variant="label" color="textTertiary" align="center">
        {label}
      </Text>
    </View>
  );
  return (
    <Row aria-hidden style={[styles.row, styles.headers]}>
      {renderHeader('Set', columns.narrow)}
      {renderHeader('Previous', columns.text)}
      {hasTargets && renderHeader('Target', columns.text)}
      {renderHeader(unit, columns.weight)}
      {renderHeader('Reps', columns.narrow)}
      {renderHeader('RPE', columns.narrow)}
      <View style={columns.narrow} />
    </Row>
  );
}

interface SetRowProps {
  location: SetLocation;
  context: LoadContext;
  previousSet: SetValues | null;
  record: BrokenRecord | undefined;
  hasTargets: boolean;
  isNext: boolean;
  editor: SessionEditor;
  onOpen: () => void;
}

function getRowState({ location, record, isNext }: SetRowProps): RowState {
  if (isLogged(location.set)) return record ? 'record' : 'logged';
  return isNext ? 'next' : 'pending';
}

export function SetRow(props: SetRowProps): ReactNode {
  const { location, context, previousSet, record, hasTargets, editor, onOpen } = props;
  const { set } = location;
  const styles = useStyles();
  const state = getRowState(props);
  const name = `${context.exercise.name} ${getSetName(location)}`;
  const isBlank = !isLogged(set) && isBlankSet(set);
  const changeSet = (changes: SetChanges): void =>
    editor.updateSession((session) => updateSet(session, set.id, changes));
  useLogHaptic(isLogged(set), record !== undefined);

  function toggleLogged(): void {
    if (isLogged(set)) changeSet({ loggedAt: null });
    else if (isBlank) onOpen();
    else editor.logSet(set.id);
  }

  function renderCell(label: string, value: string | null, column: ViewStyle): ReactNode {
    return (
      <Pressable
        aria-label={`${name} ${label}: ${value ?? 'not set'}`}
        onPress={onOpen}
        style={[styles.target, column]}
      >
        <View
          style={[
            styles.cell,
            !isLogged(set) && styles.editableCell,
            state === 'next' && column === columns.weight && styles.next,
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

  const numberColor = state === 'next' ? 'accent' : 'textPrimary';
  return (
    <View style={styles.container}>
      {isLogged(set) && (
        <Animated.View
          entering={FadeIn.duration(220)}
          style={[StyleSheet.absoluteFill, record ? styles.recordFill : styles.loggedFill]}
        />
      )}
      <Row style={styles.row}>
        <Pressable
          role="checkbox"
          aria-label={`${name} is a warm-up`}
          aria-checked={!isWorkingSet(set)}
          onPress={() => changeSet({ type: isWorkingSet(set) ? 'warmup' : 'normal' })}
          style={[styles.target, columns.narrow]}
        >
          <Text variant="tableValue" align="center" color={isWorkingSet(set) ? numberColor : 'warning'}>
            {isWorkingSet(set) ? getSetNumber(location) : 'W'}
          </Text>
        </Pressable>
        <Text variant="tableValueSmall" color="textTertiary" align="center" fill>
          {formatCompactSet(previousSet, context)}
        </Text>
        {hasTargets && (
          <Text variant="tableValueSmall" color="textSecondary" align="center" fill>
            {formatCompactSet(getTarget(set), context)}
          </Text>
        )}
        {renderCell(
          'weight',
          isBlank && set.kg === 0 ? null : formatWeight(set.kg, context.unit),
          columns.weight,
        )}
        {renderCell('reps', isBlank ? null : String(set.reps), columns.narrow)}
        {renderCell('RPE', set.rpe === null ? null : String(set.rpe), columns.narrow)}
        <Pressable
          role="checkbox"
          aria-label={`Log ${name}`}
          aria-checked={isLogged(set)}
          onPress={toggleLogged}
          style={[styles.target, columns.narrow]}
        >
          <View style={[styles.cell, styles.check, styles[state]]}>
            <Icon icon={Check} color={CHECK_COLORS[state]} strokeWidth={2.5} />
          </View>
        </Pressable>
      </Row>
      {record && <RecordLine record={record} unit={context.unit} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { marginBottom: 1 },
  row: { paddingLeft: 4, paddingRight: 12 },
  headers: { paddingBottom: 4 },
  loggedFill: { backgroundColor: colors.accentSubtle },
  recordFill: { backgroundColor: colors.recordSubtle },
  target: { minHeight: 45, justifyContent: 'center', paddingHorizontal: 2 },
  cell: { minHeight: 36, borderRadius: RADII.cell, alignItems: 'center', justifyContent: 'center' },
  editableCell: { backgroundColor: colors.surfaceRaised },
  check: { width: 36, alignSelf: 'flex-end' },
  pending: { borderWidth: 1, borderColor: colors.borderStrong },
  next: { borderWidth: 1.5, borderColor: colors.accent },
  logged: { backgroundColor: colors.accent },
  record: { backgroundColor: colors.recordFill },
}));
