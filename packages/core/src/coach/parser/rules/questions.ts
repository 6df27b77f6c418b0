import { ASKING, LOAD, NOT, OPENING, WORKOUT, type IntentRule } from './rule';

const WHY = `(why|how come|reason|reasoning|rationale|logic|thinking (behind|with)|what is behind|explain
  |justify|what is (up|deal)? with|what made you|what gives|what happened to|based on|how (did|do|does|is
  |was|are|were) ~ (pick|choose|chosen|decide|calculate|come up|get|workout|work out|figure|determine
  |arrive|land|set)|where (did|does|do|is|are) ... from)`;
const RECORD = `(pr|pb|record|personal best|max|maximum|NUMBER rm|heaviest|(biggest|highest|top|strongest)
  (ever|EXERCISE|lift|weight)|fastest|longest|all time|(my|lifetime) (best|top|biggest|strongest)|best
  (ever|EXERCISE|SPORT|lift|lifts|set|i have)|EXERCISE best|most ~ i have? (ever|EXERCISE|lifted|pulled
  |done))`;
const PROGRESS = `(progress|progression|improve|improvement|gains|trend|plateau|stall|stagnate|headway
  |results|(get|got|gotten|any|i) (any)? (stronger|better|weaker|fitter|faster)|come along|paying off
  |getting anywhere|on track|compare|stats)`;
const WHEN = '(today|tonight|tomorrow|next|this (morning|afternoon|evening|week)|WEEKDAY)';
const CREATE = `(generate|regenerate|create|build|make|design|write|(put|throw) me? together|(whip|cook
  |draw|set|line|spin|come|knock|dream|fire|queue|work) me? up|map out|craft|compose|give me|get me
  |hit me with|hook me up|set me up|need|want|would like|can (i|we) (get|have|do)|suggest|recommend|prepare
  |prep|send|plan (me|my|out|today)|program (me|my|today)|^plan|^program|you (plan|program)|draft|redo
  |rebuild|reroll|refresh|start|pick|sort|let us do)`;

export const QUESTION_RULES: IntentRule[] = [
  {
    type: 'askScore',
    patterns: [
      `score | readiness | percentile | fitness (level|number|rating|age) | my (rank|rating)
        | how (fit|recovered|ready) am i | am i (ready|recovered) (enough|to train|today|$) | (many|my) points`,
      '(where|how) do i (rank|stack up|stand) | compare ~ (other|others|people|lifters|everyone)',
    ],
    exceptions: ['game|match|football|soccer|basketball|cricket|credit|movie|exam|lakers', 'not care'],
    overrides: ['askLoadReason', 'askProgress', 'askPlan', 'askRecord', 'generateWorkout', 'askMemory'],
  },
  {
    type: 'askLoadReason',
    patterns: [
      `${WHY} & ${LOAD}|NUMBER|eased|easy|easier|back off|backoff|so (much|low|high|hard)|intensity|volume`,
      `${WHY} & EXERCISE|it|lift|lifts|me|you
        & up|down|lower|higher|low|high|less|more|drop|increase|decrease|reduce|jump|bump|raise|same|change
        |only|cut`,
      `${OPENING} (why|how come) (that|this|though|is that)?$`,
      `${LOAD}|EXERCISE & (seem|look|is not (that|this|NUMBER)) ~ (heavy|light|low|high|lot|much)`,
      `(EXERCISE|weight|weights|load) ~ too (heavy|light)
        | (drop|cut|lower|reduce) my? EXERCISE down? (to|by) NUMBER`,
    ],
    exceptions: ['(lose|gain) weight | how do i | why not | NUMBER (minute|day)'],
    overrides: [
      'askPlan',
      'askProgress',
      'askRecord',
      'generateWorkout',
      'excludeExercise',
      'preferExercise',
      'setGoal',
      'setEquipment',
      'swapExercise',
    ],
  },
  {
    type: 'askRecord',
    patterns: [
      `${ASKING} & ${RECORD}`,
      `^~ ${RECORD} ~ $ & !minute|day|week|hit|got|set|new|record (my|this|that)`,
      `${OPENING} (heaviest|most|best|fastest) ~ i have`,
      `how (much|heavy|many) ~ (can|have) i ever? (EXERCISE|lift|gone|done|do) | how strong (is my|am i)
        | how fast (have|can) i | have i ever (EXERCISE|lifted|hit|pulled)`,
    ],
    exceptions: [
      `world | at my best | heart rate | vo | (to|i|you) record | on record | minute (max|maximum)
        | (max|maximum) NUMBER minute | what (is|does) (pr|pb|e? NUMBER rm) (mean|stand|$)`,
    ],
    overrides: ['askPlan', 'preferExercise', 'generateWorkout', 'askMemory'],
  },
  {
    type: 'askProgress',
    patterns: [
      `${ASKING} & ${PROGRESS}`,
      '^~ (progress|gains|trend|improvement|stats) ~ $ | ^getting (stronger|better)',
      '(i (have|am)|EXERCISE (has|have|is)) hit? (plateau|stall|stagnate) | compare my (EXERCISE|lifts|numbers)',
      `how (am i|have i been|are we|did i|i am|have i) (do|done|going|getting on|tracking|performing
        |training|lifting) | how far ~ come | how much (stronger|better|fitter)`,
      `how (is|are|has|have|was|did) my? ~ (EXERCISE|SPORT|lift|lifts|training|strength|numbers|volume|week
        |month|consistency|fitness) & !today|done$`,
      `${OPENING} (is|are|has|have|did|am|how much) ~ (EXERCISE|SPORT|lift|lifts|strength|numbers|weights
        |volume|max|i) ... (up|increase|grow|grown|move|change|gain|better|stronger|more than|heavier than
        |stuck)`,
      `(recap|summary|summarize|summarise|review|overview|report) ... (week|month|year|training|lifting)
        | how (many|often|consistent) ... (have i|did i) | is ~ (this|it|${WORKOUT}) working`,
    ],
    exceptions: ['how (do|can|should|to) i? (improve|get|progress|break) | what is progressive | i ever'],
    overrides: ['askPlan', 'askRecord', 'preferExercise', 'generateWorkout'],
  },
  {
    type: 'generateWorkout',
    patterns: [
      `${CREATE} ~ ~ (${WORKOUT}|(leg|push|pull|upper|lower|BODY|body) day|(full|upper|lower) body)
        & !(make|want|need|give me|like) (all? my|today|this|each|every)? (workouts|sessions)
        | (make|want|need) (my|this|each|every) ${WORKOUT} _
        | (want|need|like) to (train|workout|know|see|plan) | start training
        | (make|need) ${WORKOUT} (short|shorter|to|under|NUMBER|fit)`,
      `${CREATE} ~ (something|(new|another|different|fresh|quick) one)`,
      `generate | regenerate | reroll | surprise me | train me | put me (to work|through)
        | (whip|cook|put|throw) me? something | set me up | hook me up | (plan|program) (me|my day|today$)`,
      `(new|another|different|fresh) ${WORKOUT}
        | ${OPENING} (quick|NUMBER minute|EQUIPMENT|leg|full body|upper body)* (workout|session) (me|now
        |time)?$`,
      `(let us|ready to|time to) (go|get)? (train|lift|workout|get (to work|after it|started)|hit (gym|it
        |leg|weights)) & !NUMBER (day|time|x) | train for`,
      `(got|have) ${WORKOUT} for me | ${WORKOUT} (idea|suggestion)`,
      'want to (train|workout|lift) (now|today|leg|BODY)',
    ],
    exceptions: [
      `${NOT} (want|need|generate|make|create|build|give)`,
      `${OPENING} (what|why|how|when) & !how about`,
      'love|thanks for | build (muscle|strength|mass)',
      `(in|from|of|off|into|EXERCISE to) (my|this|today|every|each)? ${WORKOUT}`,
    ],
    overrides: ['askPlan'],
  },
  {
    type: 'askPlan',
    patterns: [
      `${ASKING} ... (${WORKOUT}|agenda|menu|docket|on deck|on tap|in store|lined up|lineup|on cards
        |scheduled|coming up) & !how (do|can|to|often) | (before|after|pre|post|best|good) _? ${WORKOUT}
        | (was|did) | how many (day|time)`,
      `(what|which) ~ (am i|are we|we|should (i|we)|do (i|we)|i am|will i|shall we|i should) (be
        |supposed to|meant to|going to|have to|need to)* (do|train|lift|hit|work|workout|have|got|EXERCISE)
        & !wrong|about|if|rest day`,
      `what is (on|up)? for? ${WHEN} (like|look like|going to be)?$ | what is (on|first|up next)$
        | (what|how) (does|is) ${WHEN} look | what about ${WHEN}`,
      `what ~ you (got|have) (for|planned)
        | (what|which) (exercise|lift|lifts|muscle|movement) ... (${WHEN}|i|we)`,
      `${OPENING} (is|am|are|do|any|will) & ${WHEN}
        & EXERCISE|leg|BODY|upper|lower|heavy|light|volume|intensity|medium|rest|lift|push|pull`,
      `is it ~ (leg|BODY|push|pull|rest|heavy|light|volume|intensity|medium|EXERCISE) day
        | how (many|much|heavy|long) ... ${WHEN} & !eat|protein|water|calorie`,
      `what (weight|weights|load) | how many (set|rep|exercise) ~ (i|we|EXERCISE)
        | what (type|kind|sort) of day | what is my? (next|first) (lift|exercise)
        | when (do|will|am) i next? EXERCISE | when is my? next? (EXERCISE|leg|BODY) day`,
      `${OPENING} my? (${WHEN} ${WORKOUT}|${WORKOUT} for? ${WHEN}|plan)$ | (run|walk|talk|take) me through
        | (rundown|preview|show me) ~ ${WHEN} | anything (planned|scheduled|on)`,
    ],
    exceptions: ['eat|meal|diet|subscription|price|cost|weather|cancel|music|wear|dinner|your plan'],
    overrides: ['preferExercise'],
  },
];
