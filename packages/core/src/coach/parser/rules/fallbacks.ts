import { ASKING, INQUIRY, NOT, WORKOUT, type IntentRule } from './rule';

const PAST = '(yesterday|last (night|week|time)|ago|earlier|was|were|did|finished)';

/** Looser rules for a whole message in which no clause has an intent. Only the first match counts. */
export const FALLBACK_RULES: readonly IntentRule[] = [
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
      'big|bigger|small|smaller|tiny|skinny|huge|grow|strong|stronger|weak|lag|pump|look|long|short|cold|sweaty|show|fine|good|great|ok|happy',
      `${NOT} ~ (hurt|sore|injured|bad)`,
    ],
  },
  {
    type: 'excludeExercise',
    patterns: [
      'EXERCISE & no (thank|way|more|$) | nope | nah | never again | not (today|happening|again|for me|fan|anymore) | die | hell | hate | rather not | hard pass | yuck | gross | overrated | give EXERCISE (miss|rest) | break from | gone$ | out$ | skip | remove | bye',
    ],
    exceptions: [INQUIRY, PAST, `${NOT} hate`],
  },
  {
    type: 'preferExercise',
    patterns: [
      'EXERCISE & agree with me | EXERCISE (guy|girl|gal|person|fan|lover|addict) | love | enjoy | yes | more of | staple | must | (keep|add|include|put) (it|them|those) | feel (great|good|amazing) | get enough | main (lift|EXERCISE) | nothing beats',
    ],
    exceptions: [INQUIRY, PAST],
  },
  {
    type: 'setEquipment',
    patterns: ['EQUIPMENT'],
    exceptions: [INQUIRY, PAST, 'buy | cost | vs'],
  },
  {
    type: 'setTimeLimit',
    patterns: [
      '(done|out|finish|this|it|leave|here) (in|within|under) NUMBER$',
      '(quick|short|fast) one | make it snappy | in out | running late | no time',
    ],
    exceptions: [INQUIRY, PAST],
  },
  {
    type: 'generateWorkout',
    patterns: ['at gym ~ (let us (go|do this)|ready)'],
    exceptions: [],
  },
  {
    type: 'askProgress',
    patterns: [
      `${ASKING} & EXERCISE|lifts|strength|numbers|volume|training & lately|recently|so far|since|over time|(past|last) ~ (week|month|year)|history`,
    ],
    exceptions: [],
  },
  {
    type: 'askPlan',
    patterns: [
      `(today|tomorrow|tonight|next) ${WORKOUT}$`,
      '(leg|BODY|upper|lower|heavy|light|push|pull) (day|or ~) today$',
      'what (now|next|today|do i do)$',
    ],
    exceptions: [PAST, 'love | great | good | thanks | nice'],
  },
];
