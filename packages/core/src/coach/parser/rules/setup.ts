import type { TrainingGoal } from '../../../programming';
import type { WordPattern } from '../pattern';
import { INQUIRY, NOT, OPENING, OTHER_PERSON, TRAINING_REPORT, WORKOUT, type IntentRule } from './rule';

export const GEAR = '(equipment|gear|kit|weights)';
export const OUT_OF_USE = `(broken|broke|busted|taken|busy|occupied|in use|out of (order|service|action)|unavailable|not available
    |down|gone|missing|hogging)`;
export const NO_GEAR = `${NOT} (have|got|any|access|to|get|go|make it|at|my)* (${GEAR}|gym)
  | nothing to lift | lost (access to|my) gym | yoga mat | (just|only) my? (floor|own body|body)$
  | gym is? (closed|shut)`;
export const FULL_GYM = `(full|proper|commercial|real|regular|normal|usual|equipped|big) gym
  | back (at|in|to) my? gym | gym has everything | (all|full) my? ${GEAR} | gym (access|membership)
  & !${NOT}|lost|cancel`;
/** Names equipment without saying whether it is available. */
export const EQUIPMENT_REMARK = `EQUIPMENT only? (is|are|go|weigh|feel) | (prefer|like|love) ~ EQUIPMENT
  | i use EQUIPMENT for & !${NOT}|${OUT_OF_USE}|all|have|got|available|fixed|free|back`;
export const NO_TIME_LIMIT = `no time (limit|cap|constraint|pressure) | (plenty|lots|loads) of time | (have|got) all (day|time)
    | no rush | not in (rush|hurry) | unlimited time & !not (have|got)? (lots|loads|all)`;

/** In order of precedence. */
export const GOAL_PATTERNS: Record<TrainingGoal, WordPattern> = {
  fatLoss: `(lose|drop|shed|burn|cut|shift|rid of|reduce) ~ (fat|belly|gut|pound|lb|kg|kilo|stone|flab
    |bodyfat|bod|love handles) | (lose|shed|cut) ~ weight | to drop weight | (fat|weight) loss
    | lean (out|down)
    | (get|be|look) (good (at|on|for|naked|in)|lean|leaner|shredded|ripped|cut|skinny|thinner) | slim
    | trim | tone | cutting | (on|to|start) cut$ | (on|start|to) cut (for|now) | recomp
    | want visible? BODY$ | NUMBER pack`,
  muscle: `muscle | muscular | hypertrophy | bulk | mass | size | bigger
      | (get|be|look) (big|huge|jacked|buff|massive) | swole | grow | bodybuilding
      | gain ~ (weight|kg|lb|pound|kilo) | put on (weight|NUMBER) | aesthetics | physique
      | build my? (BODY|leg)`,
  endurance: `endurance | stamina | conditioning | cardio | SPORT | triathlon | ironman | hyrox | race | aerobic
      | athletic | fitter | (get|stay|keep|be) (fit|healthy|healthier|active) | health | in shape
      | general fitness`,
  strength: `strength | strong | stronger | powerlifting | powerlifter | strongman | power | meet
      | lift (heavy|heavier|more) | EXERCISE ~ NUMBER | NUMBER ~ EXERCISE
      | (increase|improve|boost|raise|get) my ~ (EXERCISE|total|max|lifts)`,
};
const ANY_GOAL = `(${Object.values(GOAL_PATTERNS).join('|')})`;
const AIM = `(want|would (like|love)|(try|train|look|hope|need|plan|time|like|here|going) to|aim|goal|focus
  |priority|prioritize|prioritise|objective|target|help me|(train|prep|prepare|sign up|go|ready|here|in it
  |program|optimize) for|work (on|toward)|care (more|most|mostly)? about|interested in|switch|shift|move to
  |let us|all about|(get|make) me|after|chasing|matters|main thing|phase|block|mode|season|rather)`;

export const UNRELATED_DURATION = `(slept|sleep|SPORT|rest|took|did|spent|was|held|nap|drove|waited) (for
  |only|about|like|just|in|me|under|barely|around)* (NUMBER (or|to)?)? NUMBER minute
  | NUMBER minute (of? (sleep|rest|SPORT|nap|power|drive|commute)|ago|between|last night)
  | (back|there|you|(at|to) gym) in NUMBER minute | ran | add NUMBER minute`;

export const DAY_COUNT =
  'NUMBER (training|gym|lifting)? (day|time|x|d|session|sessions|workout|workouts|morning|evening|night)';

export const SETUP_RULES: IntentRule[] = [
  {
    type: 'setEquipment',
    patterns: [
      `EQUIPMENT
        & ${NOT}|only|just|have|has|got|own|bought|access|available|with|use|using|home|hotel|garage|gym
        |picked up|added|sold|nothing|limited|all|stick|setup|new|arrived|today|pair|${GEAR}|${WORKOUT}
        |${OUT_OF_USE}`,
      '^EQUIPMENT+ EXERCISE?$',
      NO_GEAR,
      FULL_GYM,
      `(train|workout|work out|lift|stuck|am) (at|from|in) my? (home|hotel)
        | (hotel|home|garage) (gym|room) | (limited|minimal) ${GEAR}`,
      `(not (have|got|own)|(has|have|got|is) no|no access to) EXERCISE | no EXERCISE (at|in|here|available)
        & !${WORKOUT}`,
      `EXERCISE (is|are) all? (broken|taken|busy|occupied|in use|out of order|unavailable)`,
    ],
    exceptions: [INQUIRY, OTHER_PERSON, `${TRAINING_REPORT} & !not`, EQUIPMENT_REMARK],
  },
  {
    type: 'setTimeLimit',
    patterns: [
      `NUMBER minute
        & only|just|have|got|max|maximum|top|under|within|less|limit|cap|keep|make|fit|spare|free|left|most
        |more than|longer than|over|done|out|leave|finish|quick|short|today|tonight|tomorrow|can|give|need
        |all|available|cut|shorten|trim|squeeze|window|each|per|time|lunch|closes|something|want|do
        |${WORKOUT}`,
      `${OPENING} (about|around|for|in|say)? (NUMBER (to|or)?)? NUMBER minute (or so|ish|long)? ($|no)`,
      `(short|tight|low|pressed|pushed|strapped|crunched|limited) (on|for)? time
        | time (crunch|is (tight|short|limited))
        | (not (have|got)? (much|lot of)|barely any|hardly any) time | not (have|got) long`,
      `in (rush|hurry) | tight schedule | on clock
        | (keep|make) (it|this|today|my? ${WORKOUT}) (short|shorter|quick|quicker|brief|fast)
        | (shorter|shorten) ~ ${WORKOUT} | time (limit|cap) ~ NUMBER`,
      '(only (have|got)|keep it (under|to)) (about|like)? NUMBER (today|tonight)?$',
      NO_TIME_LIMIT,
    ],
    exceptions: [INQUIRY, OTHER_PERSON, UNRELATED_DURATION],
  },
  {
    type: 'setSchedule',
    patterns: [
      `${DAY_COUNT} (per|each|every|this|next|in|of|out of)? (week|weekly) | NUMBER per week
        | NUMBER day (split|program|plan|routine|schedule)`,
      `(train|lift|workout|gym|do|come|go|make it|manage|commit|switch|drop|down|up|bump|cut|cutting|change
        |move|schedule|only|want) ~ ${DAY_COUNT} & !for ~ NUMBER | NUMBER x NUMBER
        | day (ago|off|in row|straight)`,
      `WEEKDAY (to|through|thru|or)? WEEKDAY | mwf | every (other day|weekday)
        | (only|just) on? (weekend|weekday) | (weekend|weekday) only`,
      `(train|lift|workout|work out|gym|available|free|come) ~ (every single? day|everyday|daily|weekend
        |weekday|WEEKDAY)`,
      `not (do|make) ~ WEEKDAY | WEEKDAY ~ (not work|rest day|off|out$)
        | (change|update|set|new) ~ (schedule|frequency|training day) | schedule has? changed
        | (add|drop|cut) (another|NUMBER)? training? day | day per? week ~ NUMBER`,
    ],
    exceptions: [
      INQUIRY,
      OTHER_PERSON,
      TRAINING_REPORT,
      '(went|did|missed) ~ NUMBER | last week',
      'i (play|SPORT) & !train|lift|gym|workout',
    ],
    overrides: ['askPlan'],
  },
  {
    type: 'setGoal',
    patterns: [
      `${AIM} & ${ANY_GOAL} & !after (my|that|yesterday|SPORT|long)`,
      `(goal|aim|objective|target|priority) ~ is | (new|change|set|update|switch) my? goal
        | is my ~ (goal|priority|focus)`,
      `${OPENING} (i am|am)? (currently|now|going)? (bulking|cutting|on (cut|bulk)|start ~ (cut|bulk))
        & !cutting (back|it|down to)`,
      `${OPENING} (build|gain|get|lose|burn|put on|pack on|add|improve|increase|more|pure)? (my|more|lean)?
        (muscle|mass|size|strength|stronger|hypertrophy|endurance|stamina|fat|(fat|weight) loss)+ (now|only
        |first|instead)?$ | ^lose weight`,
      '(have|got|doing|entered) ~ (meet|race|competition|triathlon|SPORT) (in|coming|next)',
    ],
    exceptions: [
      INQUIRY,
      OTHER_PERSON,
      'EXERCISE ~ NUMBER ~ today',
      `${NOT} (want|try|look|care|interested) & !just|only`,
      '(want|like|love|need) to (know|see|check) | score | pulled | going to SPORT | go for SPORT',
    ],
    overrides: ['preferExercise', 'askRecord', 'askProgress'],
  },
];
