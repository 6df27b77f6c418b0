import { describe, expect, it } from 'vitest';
import { TODAY } from '../../test/builders';
import { startConversation } from '../../test/coach-conversation';
import { addDays } from '../time';
import { getTrainingConstraints } from './memory-constraints';

const TOMORROW = addDays(TODAY, 1);

function listValues(...texts: string[]) {
  return startConversation(...texts).memories.map(({ value }) => value);
}

describe('expiry', () => {
  it('keeps a lasting fact after a fact about today expires', () => {
    const { memories } = startConversation('my knee hurts and I only have 30 minutes');
    expect(getTrainingConstraints(memories, TOMORROW)).toMatchObject({
      injuredBodyParts: ['knee'],
      timeLimitMin: null,
    });
  });

  it('returns to the lasting value after a temporary one', () => {
    const { memories } = startConversation('I usually have an hour', '20 minutes today');
    expect([TODAY, TOMORROW].map((date) => getTrainingConstraints(memories, date).timeLimitMin)).toEqual([
      20, 60,
    ]);
  });

  it('applies a fact about next week from Monday to Sunday', () => {
    const { memories } = startConversation('only bands next week');
    const dates = ['2026-10-25', '2026-10-26', '2026-11-01', '2026-11-02'];
    expect(dates.map((date) => getTrainingConstraints(memories, date).equipment)).toEqual([
      null,
      ['band'],
      ['band'],
      null,
    ]);
  });

  it('deletes expired memories on the next turn', () => {
    const conversation = startConversation('I’m tired');
    conversation.today = TOMORROW;
    conversation.sendMessage('hello');
    expect(conversation.memories).toEqual([]);
  });
});

describe('corrections', () => {
  it('clears only the side that healed', () => {
    expect(listValues('my left knee and right knee hurt', 'my left knee is fine')).toEqual([
      'Protect your right knee',
    ]);
  });

  it('retracts tiredness', () => {
    expect(listValues('I’m tired', 'actually I’m not tired')).toEqual([]);
  });

  it('allows one variant of an excluded exercise on request', () => {
    expect(startConversation('no squats', 'I love front squats').plannedIds).toContain('front-squat');
  });

  it('reverses a swap', () => {
    expect(startConversation('swap squats for leg press', 'swap leg press for squats').plannedIds).toContain(
      'back-squat',
    );
  });

  it('follows two swaps in a row', () => {
    expect(startConversation('swap back squat for leg press', 'swap it for hack squat').plannedIds).toContain(
      'hack-squat',
    );
  });
});

describe('deletion', () => {
  it.each([
    ['forget my knee injury', ['Protect your wrist', 'No lunges']],
    ['forget my injuries', ['No lunges']],
    ['forget that', ['Protect your knee', 'Protect your wrist']],
    ['forget everything', []],
    ['forget everything about my diet', ['Protect your knee', 'Protect your wrist', 'No lunges']],
  ])('deletes only what "%s" names', (text, remainingValues) => {
    expect(listValues('my knee and wrist hurt', 'no lunges', text)).toEqual(remainingValues);
  });
});
