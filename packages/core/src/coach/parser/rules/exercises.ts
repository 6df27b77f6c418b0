import { INQUIRY, NOT, OPENING, OTHER_PERSON, TRAINING_REPORT, WORKOUT, type IntentRule } from './rule';

const TARGET = '(EXERCISE|it|them|those|these|(that|this) (one|exercise|lift|movement|move))';
const SWAP = '(swap|replace|switch|substitute|sub|trade|exchange|change)';
const REMOVE = `(skip|remove|drop|cut|cutting|ditch|avoid|exclude|ban|scrap|axe|nix|lose|kill|bin|omit
  |eliminate|blacklist|cancel|delete|stop|quit|scratch|dump|chuck|yeet|retire|pause|shelve|veto|strike|toss
  |bail on|give up|block|rid of|(take|leave) (out|off|away)|lay off|(stay|keep me) (away|off)|steer clear
  |hold off|pass on|forget|screw|fuck|enough)`;
const DISLIKE = `(hate|dislike|despise|detest|loathe|dread|(sick|tired|bored) (of|with)|fed up|(am|so)
  (done with|over)|^done with|not (stand|bear))`;
const LIKE = `(love|like|prefer|enjoy|adore|dig|fan of|keen (on|to)|vibe with|(am|so) into|obsessed with|fancy|miss
    |favour|favor|partial to|mood for|swear by|lean toward|(get on|do|respond) much? (better|best|well)
    (with|to|on)|all about)`;
const INCLUDE = `(add|include|keep|put|throw|sprinkle|pick|choose|go with|default to|emphasize|emphasise|bring back
    |program|prioritize|prioritise|work in|incorporate|stick (with|to)|focus on|use|make sure)`;
const REFUSAL = `(${NOT}|refuse to|unable to) (ever|even|more|longer|want|wish|like|love|enjoy|do|to|be|see
  |any|give|make|have me|me|put|program|include|add|need|big|huge|fan of|keen on|into|feel|going|able
  |allowed|care for|schedule|suggest|prescribe|heavy|with|for|get on|handle|bother|use|plan|anymore
  |interested in|think about|dare|those|these|of|awful|stupid|dumb|show|another|single|all|much|many|touch
  |try|have|perform|stomach|manage|near|comfortable|you|us)*`;
const KEPT = `(${NOT} (ever|want|you|to|dare)* (${REMOVE}|${SWAP}|take|leave))`;

export const EXERCISE_RULES: IntentRule[] = [
  {
    type: 'swapExercise',
    patterns: [
      `${SWAP} ~ EXERCISE & !change my mind`,
      `(swap|replace|substitute|sub) (out|in)? (${TARGET}|that|this)
        | (switch|change) (${TARGET}|that|this) (out|for|to|with) & !NUMBER|goal|strength|hypertrophy`,
      `EXERCISE ~ (swap|replace|switch|substitute|sub) | EXERCISE becomes EXERCISE
        | (turn|make) EXERCISE into? EXERCISE | EXERCISE out EXERCISE in`,
      `EXERCISE & instead | in (place|lieu) of | in (it is|their) place | alternative | replacement
        | (something|anything) (else|different|other) | besides
        | (different|another|other) (exercise|movement|lift|option) & !prefer`,
      `EXERCISE ~ rather than ~ EXERCISE | rather than ~ EXERCISE ... EXERCISE | EXERCISE not EXERCISE
        & !prefer|like|love`,
      `${REMOVE} EXERCISE (for|in favour of) EXERCISE | rather ~ EXERCISE than ~ EXERCISE`,
    ],
    exceptions: [
      KEPT,
      `${INQUIRY} & !instead|alternative|replace|replacement|substitute|swap|sub`,
      `${OPENING} why & !why (do)? not`,
    ],
    overrides: ['excludeExercise', 'preferExercise', 'setEquipment', 'askPlan', 'generateWorkout', 'setGoal'],
  },
  {
    type: 'excludeExercise',
    patterns: [
      `(${REMOVE}|${DISLIKE}) ~ EXERCISE & !${REMOVE} ~ (weight|load|set|rep)`,
      `(skip|remove|drop|ditch|avoid|exclude|ban|cut|rid of|hate) ${TARGET} (out|today|from|for|$)`,
      `(take|leave|keep|get|cut|pull) all? ${TARGET}+ (out|off|away)`,
      `${REFUSAL} EXERCISE`,
      '(less|fewer|except|other than|minus|NUMBER more) EXERCISE & !NUMBER',
      `EXERCISE ~ (suck|worst|awful|terrible|horrible|boring|stupid|evil|not for me|not my (thing|favourite
        |jam)|no go|(is|are) (hard|big)? (no|pass)|off (table|limits|menu)|(have|has|need|got) to go|(can
        |must) go$|no thanks|never again|banned) | (no|pass) (on|to) EXERCISE`,
      'EXERCISE (is|are) out | EXERCISE (out of|off|gone from|removed from) (my|today)',
    ],
    exceptions: [
      INQUIRY,
      OTHER_PERSON,
      `${TRAINING_REPORT} & !like|enjoy`,
      KEPT,
      'not have EXERCISE | no EXERCISE (at|here|available) | (has|is) no EXERCISE',
      `${NOT} (${DISLIKE}|mind)`,
      'i (skipped|dropped) ... (yesterday|last)',
      'EXERCISE (pr|pb|record|max|progress|(more than|over) NUMBER) | ^my EXERCISE (suck|is)',
    ],
    overrides: ['preferExercise', 'askPlan', 'setGoal'],
  },
  {
    type: 'preferExercise',
    patterns: [
      `${LIKE} ~ EXERCISE & !(feel|felt|look) like EXERCISE (is|are)`,
      `${INCLUDE} ~ EXERCISE & !i keep | (add|put) (NUMBER|weight)`,
      `(more|extra|lots of|always|rather) ~ EXERCISE
        | EXERCISE (more|every (time|day|${WORKOUT})|whenever|back in)`,
      `(want|give me|let us|let me|can (i|we)) (to|do|try|have|get|start|see|keep)* EXERCISE
        & !EXERCISE (pr|pb|record|max|progress|numbers|stats)`,
      'EXERCISE & favourite | my (go to|jam|thing) | preference | preferred',
      `EXERCISE ~ ((is|are) (best|great|awesome|fun|life|amazing|king|goat)|(feel|work) (way|much|so)*
        (better|best|well)|suit me|rock|rule|all day|all way|for life|ftw) | EXERCISE over EXERCISE`,
      `${KEPT} ~ EXERCISE | not mind ... EXERCISE`,
      'prefer ~ EQUIPMENT | like EQUIPMENT ~ (better|more)',
    ],
    exceptions: [INQUIRY, OTHER_PERSON, '(like|love|want) to (know|see my)'],
    overrides: ['generateWorkout', 'askPlan'],
  },
];
