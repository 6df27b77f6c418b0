import type { WordPattern } from '../pattern';

export type SmallTalk = 'rested' | 'help' | 'thanks' | 'greeting' | 'acknowledgement';

/** Messages without an intent that the coach still understands, in order of precedence. */
export const SMALL_TALK_PATTERNS: Record<SmallTalk, WordPattern> = {
  rested: `(not|no longer) (feel|that|so|too)* (tired|exhausted|fatigued)
      | ^i? (am|feel)+ (fresh|rested|great|strong|good)`,
  help: 'what (can|do) you do | ^help me?$ | (who|what) are you$ | are you (real|human|bot|ai)',
  thanks: '^~ (thank|thx|cheers|appreciate) ~ $ & !no thank',
  greeting: '^(good? (morning|afternoon|evening)|there|how are you|what is up|sup)+$',
  acknowledgement: `^(ok|cool|great|nice|good|perfect|awesome|sounds|got it|will do|never mind|no thanks|bye|goodbye|night
      |see you|later|tomorrow)+$`,
};
