import type { IntentOfType } from '../intents';
import type { CoachMemory } from '../memory';
import { describeMemory } from '../memory-labels';
import { isMemoryOfBodyPart } from './body-replies';
import { formatList, type ReplyContext, type ReplyPart } from './reply-context';

export function answerMemoryQuestion({ memories, lifter }: ReplyContext): ReplyPart {
  if (memories.length === 0) {
    return {
      text: 'Nothing yet. Tell me about an injury, your equipment, your time or your goal, and I’ll remember it.',
    };
  }
  return {
    text: formatList(
      'Here’s what I remember:',
      memories.map((memory) => describeMemory(memory, lifter.today)),
    ),
  };
}

/** The most specific slot decides: "forget my knee injury" keeps the other injuries. */
function isMemoryNamed(
  memory: CoachMemory,
  { kinds, bodyParts, exercises }: IntentOfType<'deleteMemory'>,
): boolean {
  const { fact } = memory;
  if (bodyParts.length + exercises.length === 0) return kinds.includes(fact.kind);
  const ids = [
    ...('exercise' in fact ? fact.exercise.ids : []),
    ...('selectedId' in fact ? [fact.selectedId] : []),
  ];
  return (
    bodyParts.some((mention) => isMemoryOfBodyPart(memory, mention)) ||
    exercises.some((mention) => mention.ids.some((id) => ids.includes(id)))
  );
}

function selectMemories(
  intent: IntentOfType<'deleteMemory'>,
  { memories, lastMemoryKeys }: ReplyContext,
): CoachMemory[] {
  const { isEverything, isInverted, isLatest, kinds, bodyParts, exercises } = intent;
  const named = memories.filter((memory) => isMemoryNamed(memory, intent));
  if (isInverted) return named.length === 0 ? [] : memories.filter((memory) => !named.includes(memory));
  if (kinds.length + bodyParts.length + exercises.length > 0) return named;
  return memories.filter(({ key }) => isEverything || (isLatest && lastMemoryKeys.includes(key)));
}

export function answerDeletion(intent: IntentOfType<'deleteMemory'>, context: ReplyContext): ReplyPart {
  const deleted = selectMemories(intent, context);
  const listMemories = (heading: string, memories: readonly CoachMemory[]): string =>
    formatList(
      heading,
      memories.map((memory) => describeMemory(memory, context.lifter.today)),
    );
  if (context.memories.length === 0) return { text: 'I have nothing saved about you.' };
  if (deleted.length === 0)
    return {
      text: listMemories(
        'I couldn’t find that, so I’ve deleted nothing. Here’s what I remember:',
        context.memories,
      ),
    };
  return { text: listMemories('I’ve forgotten:', deleted), deletedKeys: deleted.map(({ key }) => key) };
}
