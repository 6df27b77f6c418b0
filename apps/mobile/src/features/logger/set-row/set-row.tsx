import { isLogged, type BrokenRecord } from '@tracker/core';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { IconButton } from '../../../ui/button';
import { SwipeToDelete } from '../../../ui/swipe-to-delete';
import { createStyles } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/typography';
import { RecordLine } from '../record-line';
import type { EditorMode } from '../session-editor';
import type { SetField } from '../set-fields';
import { getSetName } from '../set-labels';
import { useLogHaptic } from '../use-log-haptic';
import { NextRowRefContext } from '../use-next-set-scroll';
import type { SetCommands } from '../use-set-commands';
import { LogCheckbox } from './log-checkbox';
import { isLoggedState, type RowLayoutProps, type RowState } from './row-layout';
import { StackedNextRow, StackedRow } from './stacked-row';
import { TableRow } from './table-row';

interface SetRowProps extends Pick<RowLayoutProps, 'location' | 'context' | 'fields' | 'previousSet'> {
  mode: EditorMode;
  record: BrokenRecord | undefined;
  hasTargets: boolean;
  isNext: boolean;
  commands: SetCommands;
}

function getRowState({ mode, location, record, isNext }: SetRowProps): RowState {
  if (mode !== 'active') return 'editable';
  if (isLogged(location.set)) return record ? 'record' : 'logged';
  return isNext ? 'next' : 'pending';
}

export function SetRow(props: SetRowProps): ReactNode {
  const { location, context, fields, previousSet, record, hasTargets, commands } = props;
  const { set } = location;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const nextRowRef = use(NextRowRefContext);
  const state = getRowState(props);
  const name = `${context.exercise.name} ${getSetName(location)}`;
  const toggleLogged = (): void => commands.toggleLogged(set);
  const deleteSet = (): void => commands.deleteSet(set);
  useLogHaptic(isLogged(set), record !== undefined);

  function renderLayout(): ReactNode {
    const action =
      state === 'editable' ? (
        <IconButton
          icon={X}
          iconSize={18}
          color="textTertiary"
          label={`Delete ${name}`}
          onPress={deleteSet}
        />
      ) : (
        <LogCheckbox label={`Log ${name}`} state={state} isLarge={isLargeText} onPress={toggleLogged} />
      );
    const onOpen = (field: SetField): void => commands.openSet(set, field);
    const layoutProps = { name, state, location, context, fields, previousSet, action, onOpen };
    if (!isLargeText)
      return (
        <TableRow
          {...layoutProps}
          hasTargets={hasTargets}
          onToggleWarmup={() => commands.toggleWarmup(set)}
        />
      );
    return state === 'next' ? (
      <StackedNextRow {...layoutProps} onLog={toggleLogged} />
    ) : (
      <StackedRow {...layoutProps} />
    );
  }

  return (
    <View ref={state === 'next' ? nextRowRef : null} collapsable={false} style={styles.container}>
      <SwipeToDelete onDelete={deleteSet}>
        {isLoggedState(state) && (
          <Animated.View
            entering={FadeIn.duration(220)}
            style={[StyleSheet.absoluteFill, record ? styles.recordFill : styles.loggedFill]}
          />
        )}
        {renderLayout()}
        {state === 'record' && record && <RecordLine record={record} unit={context.unit} />}
      </SwipeToDelete>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { marginBottom: 1 },
  loggedFill: { backgroundColor: colors.accentSubtle },
  recordFill: { backgroundColor: colors.recordSubtle },
}));
