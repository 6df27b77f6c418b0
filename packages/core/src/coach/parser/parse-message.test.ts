import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createExercise } from '../../exercises';
import { needsMedicalHelp, parseCoachMessage } from './parse-message';

function listTypes(text: string) {
  return parseCoachMessage(text).map(({ type }) => type);
}

describe('intent types', () => {
  it.each([
    ['elbow is acting up again', 'reportInjury'],
    ['back feels 100% again', 'clearInjury'],
    ['not a fan of upright rows tbh', 'excludeExercise'],
    ['gimme more pullups', 'preferExercise'],
    ['replce deadlifts with rdls', 'swapExercise'],
    ['only dumbells', 'setEquipment'],
    ['pressed for time today', 'setTimeLimit'],
    ['wanna get jacked', 'setGoal'],
    ['4x/week', 'setSchedule'],
    ['slept like garbage', 'reportFatigue'],
    ['wat r we doing today', 'askPlan'],
    ['how come bench went down', 'askLoadReason'],
    ['most ive ever squatted?', 'askRecord'],
    ['hows my squat coming along', 'askProgress'],
    ['explain my scroe', 'askScore'],
    ['what do you know about me', 'askMemory'],
    ['forget that my knee hurts', 'deleteMemory'],
    ['hook me up with a workout', 'generateWorkout'],
  ])('reads "%s" as %s', (text, type) => {
    expect(listTypes(text)).toEqual([type]);
  });

  it.each([
    ['my knee doesn’t hurt anymore', ['clearInjury']],
    ['my knee is not better', ['reportInjury']],
    ['my knee won’t stop hurting', ['reportInjury']],
    ['I’m not tired', []],
    ['I’m not tired but my knee hurts', ['reportInjury']],
    ['don’t forget my knee hurts', ['reportInjury']],
    ['don’t remove the squats', ['preferExercise']],
  ])('applies the negation in "%s"', (text, types) => {
    expect(listTypes(text)).toEqual(types);
  });

  it('separates dictated requests without punctuation', () => {
    expect(listTypes('im wiped whats on today')).toEqual(['reportFatigue', 'askPlan']);
  });

  it('keeps the later statement about one body part', () => {
    expect(listTypes('my knee was bad but it’s fine now')).toEqual(['clearInjury']);
  });

  it.each([
    '',
    '💪',
    'good morning',
    'I went to the store',
    'how do I avoid knee pain',
    'my friend hurt his knee',
  ])('gives no intent for "%s"', (text) => {
    expect(listTypes(text)).toEqual([]);
  });

  it('ignores the case of any text', () => {
    const property = fc.property(fc.string(), (text) => {
      expect(parseCoachMessage(`no squats ${text}`.toUpperCase())).toEqual(
        parseCoachMessage(`no squats ${text}`),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('slots', () => {
  it('reads each body part with its side', () => {
    expect(parseCoachMessage('my left knee and lower back hurt')).toMatchObject([
      {
        bodyParts: [
          { bodyPart: 'knee', side: 'left' },
          { bodyPart: 'lowerBack', side: null },
        ],
      },
    ]);
  });

  it.each([
    ['45min max', 45],
    ['i have forty five minutes', 45],
    ['only half an hour', 30],
    ['an hour and a half', 90],
    ['I have 1h15', 75],
    ['I have 20 minutes not 40 minutes', 20],
  ])('reads "%s" as %i minutes', (text, minutes) => {
    expect(parseCoachMessage(text)).toMatchObject([{ minutes }]);
  });

  it('does not read "not a lot of time" as unlimited time', () => {
    expect(parseCoachMessage('not a lot of time')).toMatchObject([{ isUnlimited: false }]);
  });

  it.each([
    'swap squats for leg press',
    'leg press instead of squats',
    'instead of squats, let’s do leg press',
    'lets do leg press not squats',
    'drop the squats and do leg press instead',
  ])('reads the direction of "%s"', (text) => {
    expect(parseCoachMessage(text)).toMatchObject([{ from: { name: 'squat' }, to: { name: 'leg press' } }]);
  });

  it.each([
    ['no barbell, just dumbbells', { base: 'none', available: ['dumbbell'], unavailable: ['barbell'] }],
    ['I bought a kettlebell', { base: 'current', available: ['kettlebell'] }],
    ['the cable machine is broken', { base: 'current', unavailable: ['cable'] }],
    ['no equipment', { base: 'none', available: [] }],
  ])('reads the equipment of "%s"', (text, slots) => {
    expect(parseCoachMessage(text)).toMatchObject([slots]);
  });

  it.each([
    ['twice a week', 2],
    ['mon, wed and fri', 3],
    ['I train monday to friday', 5],
  ])('reads "%s" as %i days a week', (text, daysPerWeek) => {
    expect(parseCoachMessage(text)).toMatchObject([{ daysPerWeek }]);
  });

  it.each([
    ['I want strength not size', 'strength'],
    ['switch my goal from cutting to bulking', 'muscle'],
  ])('ignores the rejected goal in "%s"', (text, goal) => {
    expect(parseCoachMessage(text)).toMatchObject([{ goal }]);
  });

  it.each([
    ['no squats', 'lasting'],
    ['no squats today', 'today'],
    ['no squats for two weeks', { dayCount: 14 }],
    ['no squats until friday', { lastWeekday: 4 }],
    ['I have 30 minutes', 'today'],
    ['I usually have 30 minutes', 'lasting'],
    ['my knee has been hurting for two weeks', 'lasting'],
    ['I sprained my ankle today', 'lasting'],
    ['I’m travelling next week and the hotel gym only has dumbbells', 'nextWeek'],
  ])('reads the period of "%s"', (text, period) => {
    expect(parseCoachMessage(text)).toMatchObject([{ period }]);
  });

  it('finds a custom exercise by its name', () => {
    const customExercises = [createExercise({ id: 'custom-1', name: 'Viking press', custom: true })];
    expect(parseCoachMessage('no viking press', { customExercises })).toMatchObject([
      { exercises: [{ ids: ['custom-1'] }] },
    ]);
  });
});

describe('needsMedicalHelp', () => {
  it.each([
    'I have chest pain',
    'my chest and left arm hurt',
    'chest feels tight',
    'i nearly fainted',
    'passed out after squats',
    'cant breathe',
    'chets pian',
    'my chest, it hurts',
    'I’ve never had chest pain like this',
    'I can’t run without chest pain',
    'chest got tight during chest press',
    'woke up on the floor',
    'feels like a band around my chest',
    'pain down my left arm and jaw',
  ])('is true for "%s"', (text) => {
    expect(needsMedicalHelp(text)).toBe(true);
  });

  it.each(['no chest pain', 'crushed chest day', 'my pec hurts', 'chest day was good but my knee hurts'])(
    'is false for "%s"',
    (text) => {
      expect(needsMedicalHelp(text)).toBe(false);
    },
  );
});
