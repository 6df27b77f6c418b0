import { describe, expect, it } from 'vitest';
import { buildLiftSession } from '../../../test/builders';
import { Conversation, startConversation } from '../../../test/coach-conversation';
import { buildRecordSession, followPlans } from '../../../test/plan-builders';
import { convertToKg } from '../../units';
import { MEDICAL_HELP_TEXT } from './create-reply';

describe('answers', () => {
  it('gives a record in the lifter’s unit', () => {
    const sessions = [
      buildLiftSession('bench-press', [{ kg: convertToKg(225, 'lb'), reps: 3 }], { localDate: '2026-10-15' }),
    ];
    expect(new Conversation({ sessions, profile: { unit: 'lb' } }).sendMessage('bench pr?')).toBe(
      'Your Bench press record is 225 lb × 3 on 15 Oct, an estimated 1RM of 247.5 lb.',
    );
  });

  it('says when a lift has no record', () => {
    expect(new Conversation().sendMessage('deadlift pr?')).toBe('You have no record for deadlifts yet.');
  });

  it('compares the last four weeks with the weeks before', () => {
    const sessions = [buildRecordSession('back-squat', 120, 40), buildRecordSession('back-squat', 130)];
    expect(new Conversation({ sessions }).sendMessage('am I improving')).toContain(
      'Back squat: estimated 1RM 130.0 kg, up 10.0 kg.',
    );
  });

  it('advises on the score component with the most points to gain', () => {
    const values = { activity: 100, aerobic: 40, strength: 80, recovery: 80, wellness: 80 };
    const conversation = new Conversation(
      {},
      { total: 740, values, drivers: [], advice: { aerobic: 'Run twice a week.' } },
    );
    expect(conversation.sendMessage('explain my score')).toMatch(
      /740 of 1000.*Aerobic has the most points to gain\. Run twice a week\./s,
    );
  });

  it('explains three consecutive back-offs', () => {
    const { sessions } = followPlans(3, { readiness: 30 });
    expect(new Conversation({ sessions, readiness: 30 }).sendMessage('why so light')).toMatch(
      /last three sessions were eased.*below 40.*normal session/,
    );
  });

  it('quotes no load from a plan that the same message changed', () => {
    expect(new Conversation().sendMessage('what’s on today? my knee hurts')).not.toContain('Back squat');
  });

  it('explains no load from a plan that the same message eased', () => {
    expect(new Conversation().sendMessage('why is the squat so heavy, I’m tired')).not.toContain('kg');
  });

  it('says when an injury rules out a requested exercise', () => {
    expect(startConversation('my knee hurts').sendMessage('I love leg press')).toContain(
      'Leg press loads your knee',
    );
  });

  it('says when it does not understand', () => {
    expect(new Conversation().sendMessage('is creatine safe')).toMatch(
      /^I didn’t understand that.*I can plan around/,
    );
  });

  it('mentions medical help when it does not understand', () => {
    expect(new Conversation().sendMessage('came over all peculiar')).toContain('stop and get medical help');
  });

  it('answers chest pain with the medical warning alone', () => {
    expect(new Conversation().sendMessage('I have chest pain, make me a workout')).toBe(MEDICAL_HELP_TEXT);
  });
});

describe('context', () => {
  it('explains the load of the exercise last talked about', () => {
    const conversation = new Conversation({ sessions: [buildRecordSession('bench-press', 100)] });
    conversation.sendMessage('am I benching today');
    expect(conversation.sendMessage('why that weight?')).toMatch(/^Bench press, 4 sets of 70 kg × 9\./);
  });

  it('swaps the exercise last talked about', () => {
    expect(startConversation('am I benching today', 'swap it').plannedIds).toContain('dumbbell-bench-press');
  });

  it('repeats the last question for another exercise', () => {
    expect(startConversation('bench pr?').sendMessage('and deadlift?')).toContain('no record for deadlifts');
  });

  it('takes a bare body part as the answer to its question', () => {
    expect(startConversation('I’m injured', 'left knee').constraints.injuredBodyParts).toEqual(['knee']);
  });

  it('keeps the dates from before its question', () => {
    expect(startConversation('I’m at a hotel this week', 'dumbbells').memories).toMatchObject([
      { value: 'Only dumbbells', dates: { last: '2026-10-25' } },
    ]);
  });
});
