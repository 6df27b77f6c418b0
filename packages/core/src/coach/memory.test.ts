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

  it.each([
    'give me a workout with just dumbbells',
    'I’m at home with just bands',
    'skip squats',
    'what can I do instead of deadlifts',
  ])('applies "%s" to today only', (text) => {
    expect(startConversation(text).memories).toMatchObject([{ dates: { first: TODAY, last: TODAY } }]);
  });

  it('expires muscle soreness after three days', () => {
    expect(startConversation('my quads are sore').memories).toMatchObject([
      { dates: { last: addDays(TODAY, 2) } },
    ]);
  });

  it('applies a fact about a weekday to that date only', () => {
    expect(startConversation('I have 30 minutes on Monday').memories).toMatchObject([
      { dates: { first: '2026-10-26', last: '2026-10-26' } },
    ]);
  });

  it('keeps a time limit that comes with a schedule', () => {
    const { memories } = startConversation('I can do five days but only half an hour');
    expect(getTrainingConstraints(memories, TOMORROW).timeLimitMin).toBe(30);
  });

  it('keeps the date of a time limit while asking for its minutes', () => {
    expect(startConversation('short on time tomorrow', '20').memories).toMatchObject([
      { dates: { first: TOMORROW } },
    ]);
  });

  it('deletes expired memories on the next turn', () => {
    const conversation = startConversation('I’m tired');
    conversation.today = TOMORROW;
    conversation.sendMessage('hello');
    expect(conversation.memories).toEqual([]);
  });
});

describe('remarks', () => {
  it.each([
    'my wife has a bad back',
    'I used to have back pain',
    'if my knee hurts should I stop',
    'I don’t want to hurt my back',
    'I slept 8 hours',
    'I didn’t do squats yesterday',
    'drop the squat to 80',
    'I can’t squat more than 60kg',
    'my bench sucks',
    'I trained Monday and Tuesday',
    'I run 3 times a week',
    'I will be at the gym in 20 minutes',
    'my dumbbells only go up to 30kg',
    'the barbell is really cold',
    'I have a pull-up bar',
  ])('saves nothing for "%s"', (text) => {
    expect(listValues(text)).toEqual([]);
  });
});

describe('equipment', () => {
  it.each([
    ['I hate machines', ['barbell', 'dumbbell', 'cable', 'pullUpBar']],
    ['I also have a kettlebell', ['barbell', 'dumbbell', 'machine', 'cable', 'pullUpBar', 'kettlebell']],
    ['I have nothing but dumbbells', ['dumbbell']],
    ['I’m in a hotel, they have dumbbells', ['dumbbell']],
  ])('plans with the equipment that "%s" leaves', (text, equipment) => {
    expect(startConversation(text).constraints.equipment).toEqual(equipment);
  });
});

describe('corrections', () => {
  it.each([
    'my knee is a little better',
    'my knee is getting better',
    'I wish my knee was better',
    'my knee should be fine next week',
  ])('keeps an injury after "%s"', (text) => {
    expect(listValues('my left knee hurts', text)).toEqual(['Protect your left knee']);
  });

  it('keeps the other side when one of both heals', () => {
    expect(listValues('both knees hurt', 'left knee is better now')).toEqual(['Protect your right knee']);
  });

  it('reads the side of "the left one"', () => {
    expect(listValues('right knee is fine but the left one hurts')).toEqual(['Protect your left knee']);
  });

  it('allows an excluded exercise again', () => {
    expect(listValues('no lunges', 'I can do lunges again')).toEqual([]);
  });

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
    ['forget everything except my knee', ['Protect your knee']],
    ['forget everything about my diet', ['Protect your knee', 'Protect your wrist', 'No lunges']],
  ])('deletes only what "%s" names', (text, remainingValues) => {
    expect(listValues('my knee and wrist hurt', 'no lunges', text)).toEqual(remainingValues);
  });
});
