import {
  formatCount,
  getBlockWarmups,
  getSupersetPartners,
  type ExerciseBlock,
  type Session,
} from '@tracker/core';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Unlink from 'lucide-react-native/icons/unlink';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useCatalog, useLoadContext, useProfile } from '../../../data/hooks';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { MenuSheet, type MenuItem } from '../../../ui/sheets/menu-sheet';
import { formatRest, RestSheet } from '../../../ui/sheets/rest-sheet';
import { isPerformedSet, type SessionEditor } from '../session-editor';
import { hasField } from '../set-fields';
import { SupersetLetter } from '../superset-letter';
import { ReorderSheet } from './reorder-sheet';
import { useBlockCommands } from './use-block-commands';

export type MenuPage = 'options' | 'superset' | 'reorder' | 'rest' | 'remove';

interface ExerciseMenuProps {
  session: Session;
  block: ExerciseBlock;
  editor: SessionEditor;
  page: MenuPage;
  onOpenPage: (page: MenuPage) => void;
  onClose: () => void;
}

export function ExerciseMenu({
  session,
  block,
  editor,
  page,
  onOpenPage,
  onClose,
}: ExerciseMenuProps): ReactNode {
  const { getExercise } = useCatalog();
  const profile = useProfile();
  const context = useLoadContext(block.exerciseId);
  const commands = useBlockCommands(block, context, editor);
  const { exercise, unit } = context;
  const loggedCount = block.sets.filter((set) => isPerformedSet(set, editor.mode)).length;
  const partners = getSupersetPartners(session, block);
  const supersetCandidates = session.blocks.filter((other) => other !== block && !partners.includes(other));

  function getOptions(): MenuItem[] {
    const warmups = getBlockWarmups(block, context);
    const otherUnit = unit === 'kg' ? 'lb' : 'kg';
    const options: (MenuItem | false)[] = [
      warmups.length > 0 && {
        icon: Flame,
        title: 'Add warm-up sets',
        onPress: () => commands.addWarmups(warmups),
      },
      exercise.tracking === 'weightReps' && {
        icon: TrendingDown,
        title: 'Add drop set',
        onPress: commands.addDropSet,
      },
      { icon: ArrowLeftRight, title: 'Swap exercise', onPress: commands.pickReplacement },
      session.blocks.length > 1 && {
        icon: ArrowDownUp,
        title: 'Reorder exercises',
        onPress: () => onOpenPage('reorder'),
      },
      supersetCandidates.length > 0 && {
        icon: Link,
        title: 'Superset with…',
        onPress: () => onOpenPage('superset'),
      },
      block.supersetGroup !== null && {
        icon: Unlink,
        title: 'Remove from superset',
        onPress: commands.leaveSuperset,
      },
      editor.mode !== 'past' && {
        icon: Timer,
        title: 'Rest',
        value: formatRest(block.restSec),
        onPress: () => onOpenPage('rest'),
      },
      hasField(exercise, 'weight') && {
        icon: Weight,
        title: `Use ${otherUnit} for this exercise`,
        onPress: () => commands.changeUnit(otherUnit === profile.unit ? null : otherUnit),
      },
      {
        icon: Trash,
        title: 'Remove exercise',
        isDestructive: true,
        onPress: loggedCount > 0 ? () => onOpenPage('remove') : commands.removeExercise,
      },
    ];
    return options.filter((option) => option !== false);
  }

  switch (page) {
    case 'options':
      return <MenuSheet key={page} title={exercise.name} items={getOptions()} onClose={onClose} />;
    case 'superset': {
      const items = supersetCandidates.map((candidate) => ({
        icon: Link,
        // The position tells two blocks of one exercise apart.
        title: `${session.blocks.indexOf(candidate) + 1}. ${getExercise(candidate.exerciseId).name}`,
        trailing: <SupersetLetter group={candidate.supersetGroup} />,
        onPress: () => commands.joinSuperset(candidate.id),
      }));
      return (
        <MenuSheet
          key={page}
          title="Superset with"
          subtitle={`Alternate sets with ${exercise.name}, then rest`}
          items={items}
          onClose={onClose}
        />
      );
    }
    case 'reorder':
      return <ReorderSheet session={session} editor={editor} onClose={onClose} />;
    case 'rest':
      return (
        <RestSheet
          title="Rest"
          subtitle={`${exercise.name}, in every workout`}
          restSec={block.restSec}
          onChange={commands.changeRest}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <ConfirmSheet
          isDestructive
          title={`Remove ${exercise.name}?`}
          message={`${formatCount(loggedCount, 'logged set')} will be removed with it.`}
          confirmLabel="Remove exercise"
          cancelLabel="Keep it"
          onConfirm={commands.removeExercise}
          onClose={onClose}
        />
      );
  }
}
