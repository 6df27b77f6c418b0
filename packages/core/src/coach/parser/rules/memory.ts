import { coachIntentTypeSchema } from '../../intents';
import { ASKING, NOT, OPENING, type IntentRule } from './rule';

const DELETE = `(delete|erase|wipe|clear|remove|reset|purge|scrap|scratch|drop|discard|disregard|ignore|undo|cancel
    |rid of|take back|never mind|strike|ditch|lift|nuke|flush|throw (out|away))`;
const MEMORY = `(memory|note|notes|last message|preference|restriction|rule|fact|info|information|you
  (have)? (know|remember|saved|stored|learned|learnt|noted)|i (have|just|ever)* (said|told|mentioned)
  |(about|on) me|(thing|stuff|part|entry|one) about)`;

export const MEMORY_RULES: IntentRule[] = [
  {
    type: 'deleteMemory',
    patterns: [
      `forget | unlearn | unremember | (stop|not|no need to|not (need|want|have) you? to) remember
        & !i (always|often|keep|do not|can not)? (forget|remember) | ^forget EXERCISE today?$`,
      `${DELETE} ... ${MEMORY} & !lift`,
      `${DELETE} ~ (limit|cap|goal|exclusion|ban|swap|restriction|constraint|setting|(BODY|EXERCISE
        |EQUIPMENT|minute|injury|only) (thing|stuff))`,
      '(delete|erase|wipe|remove|reset) ~ (injury|schedule|equipment|everything|all$) | clear everything',
      `(delete|erase|scratch|disregard|undo|ignore) (that|this|it) last? (one|thing)?$
        | (from|out of|off) your? (memory|notes) | (clean|blank) slate | slate clean
        | start (over|fresh|from scratch)`,
    ],
    exceptions: [
      `${NOT} (ever|you)? (forget|delete|erase|wipe|clear)`,
      '(did|will|why) you forget | account',
    ],
    overrides: coachIntentTypeSchema.options.filter((type) => type !== 'deleteMemory'),
  },
  {
    type: 'askMemory',
    patterns: [
      `(${ASKING}|read) ... (you (have|still|even|already|currently)* (remember|recall|saved|stored|noted
        |learned|learnt|memorized|keeping|tracking|written)|memory|notes|on file|on record)`,
      `(know|have|got|stored|saved|info|information|data|hold|keep) (about|on) (me|my) & you|what
        & !(want|like) to know`,
      `(what|which|did|have) ~ i (have|ever|already)* (tell|told|say|said|mention|share|report|exclude|ban
        |ask|give you) & ${ASKING}`,
      `${ASKING} ~ my (current|saved)? (goal|injury|preference|restriction|equipment|time limit|limitation
        |exclusion) & !reach|toward|to my|with my|for my`,
      `(what|which) (injury|equipment|preference|restriction|goal|exercise) ... (you (have|know|think|got
        |avoid)|listed|saved|excluded|banned|logged|avoiding|set$)`,
      `${OPENING} (my|your|saved)? memory list?$ | ${OPENING} you? remember (me|anything|what|my BODY$)
        | do you still? (know|think) (about|that)? (my|i) (BODY|am|have|injury|goal)
        | what is (saved|stored|remembered)`,
    ],
    exceptions: [],
    overrides: coachIntentTypeSchema.options.filter(
      (type) => !['askMemory', 'deleteMemory', 'askRecord', 'askScore'].includes(type),
    ),
  },
];
