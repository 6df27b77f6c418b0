import { ASKING, INQUIRY, NOT, OTHER_PERSON, WORKOUT, type IntentRule } from './rule';
import { EQUIPMENT_REMARK, UNRELATED_DURATION } from './setup';

const PAST = '(yesterday|last (night|week|time)|ago|earlier|was|were|did|went|finished|trained|used)';
const OFF_TOPIC =
  '(eat|meal|dinner|lunch|protein|water|weather|rain|news|wear|time is it|date|game|how are you)';

/** Looser rules for a whole message in which no clause has an intent. Only the first match counts. */
export const FALLBACK_RULES: readonly IntentRule[] = [
  {
    type: 'deleteMemory',
    patterns: [
      'i can do? EXERCISE (again|now) | EXERCISE (is|are) (ok|fine|allowed) (again|now) | (allow|unban) EXERCISE',
    ],
    exceptions: [INQUIRY, NOT],
  },
  {
    type: 'reportInjury',
    patterns: [
      '(^|my|left|right) BODY (is|are|has|have|been|keep|feel|felt|went|start|will not|do not)',
      '(landed|fell|dropped ~) on my ~ BODY',
      'something ~ in my ~ BODY',
      '^my? BODY again$',
    ],
    exceptions: [
      INQUIRY,
      '^(if|when|once)',
      `big|bigger|small|smaller|tiny|skinny|huge|grow|strong|stronger|weak|lag|pump|look|long|short|cold
        |sweaty|show|fine|good|great|ok|happy`,
      `${NOT} ~ (hurt|sore|injured|bad)`,
    ],
  },
  {
    type: 'excludeExercise',
    patterns: [
      `EXERCISE & no (thank|way|more|$) | nope | nah | never again
        | not (today|happening|again|for me|fan|anymore) | die | hell | hate | rather not | hard pass
        | yuck | gross | overrated | give EXERCISE (miss|rest) | break from | gone$ | out$ | skip | remove
        | bye | (can|will|do) not (do|want|like) (it|them|those) | avoid | ditch | waste | pointless`,
    ],
    exceptions: [INQUIRY, OTHER_PERSON, PAST, `${NOT} hate`],
  },
  {
    type: 'preferExercise',
    patterns: [
      `EXERCISE & agree with me | EXERCISE (guy|girl|gal|person|fan|lover|addict) | love | enjoy | yes
        | more of | staple | must | (keep|add|include|put) (it|them|those) | feel (great|good|amazing)
        | get enough | main (lift|EXERCISE) | nothing beats | happy | happier | fun
        | would be (nice|great|good) | prefer`,
    ],
    exceptions: [INQUIRY, OTHER_PERSON, PAST],
  },
  {
    type: 'setEquipment',
    patterns: ['EQUIPMENT'],
    exceptions: [INQUIRY, OTHER_PERSON, PAST, EQUIPMENT_REMARK, 'buy | cost | vs'],
  },
  {
    type: 'setTimeLimit',
    patterns: [
      'NUMBER minute',
      '(done|out|up|finish|this|it|leave|here) (in|within|under) NUMBER$',
      '(quick|short|fast) one | make it snappy | in out | running late | no time',
    ],
    exceptions: [INQUIRY, OTHER_PERSON, PAST, UNRELATED_DURATION],
  },
  {
    type: 'setSchedule',
    patterns: [
      'NUMBER (day|sessions|workouts)',
      '(bump|move|drop|switch) me (up|down)? to NUMBER$',
      '(can do|only|work for me) & WEEKDAY|weekend|weekday',
      '(train|lift|workout) (more|less) (often|day)',
    ],
    exceptions: [INQUIRY, OTHER_PERSON, PAST, '(for|in) NUMBER | day (off|in row|straight)'],
  },
  {
    type: 'askLoadReason',
    patterns: [
      '(why|how come) & increase|decrease|jump|drop|change|bump|lower|higher|less|more|up|down|EXERCISE',
    ],
    exceptions: ['my BODY | app | phone'],
  },
  {
    type: 'generateWorkout',
    patterns: ['at gym ~ (let us (go|do this)|ready)'],
    exceptions: [],
  },
  {
    type: 'askProgress',
    patterns: [
      'how (is|are|has|have) ... my ~ (EXERCISE|lifts|training)',
      `${ASKING} & EXERCISE|lifts|strength|numbers|volume|training
        & lately|recently|so far|since|over time|(past|last) ~ (week|month|year)|history`,
    ],
    exceptions: [],
  },
  {
    type: 'askPlan',
    patterns: [
      '(what|which) (is|are|do) ... (today|tonight|tomorrow)$ | what (is|come) (after|before) EXERCISE',
      `(today|tomorrow|tonight|next) ${WORKOUT}$`,
      '(leg|BODY|upper|lower|heavy|light|push|pull) (day|or ~) today$',
      'what (now|next|today|do i do)$',
    ],
    exceptions: [PAST, OFF_TOPIC, 'love | great | good | thanks | nice'],
  },
];
