import { INQUIRY, NOT, OPENING, OTHER_PERSON, WORKOUT, type IntentRule } from './rule';

export const ACUTE_INJURY = `(injure|injury|tweak|strain|sprain|pulled|tore|torn|tear|twist|roll|jam|broke
  |fracture|dislocate|hyperextend|rupture|herniated|surgery|operation|post op|threw out|threw my|blew
  |hurt my)`;
const COMPLAINT = `(hurt|pain|painful|injure|injury|tweak|sprain|twinge|niggle|tendonitis|tendinitis|tendinopathy|arthritis
    |bursitis)`;
const SYMPTOM = `(${COMPLAINT}|${ACUTE_INJURY}|ache|achy|achey|sore|soreness|bother|bug|niggly|tweaky|flare
  |act up|play up|kill|killed|murder|stiff|stiffness|tight|tightness|swollen|swell|inflamed|inflammation
  |tender|throb|pinch|pinchy|pop|click|clicky|crack|crunchy|creaky|grind|spasm|cramp|seize|lock|crick|kink
  |knot|dodgy|bad|bum|gammy|bust|broken|messed|jacked up|banged|screwed|fucked|buggered|wonky|funny|funky
  |weird|iffy|sketchy|cranky|grumpy|angry|unhappy|scream|bark|complain|irritate|aggravate|trouble|problem
  |issue|grief|discomfort|uncomfortable|numb|tingle|on fire|sting|bruise|rehab|blown|unstable|buckle|agony
  |worse|sensitive|(gave|give|went|is) out|gave way|(feel|is) (off|wrong|rough|awful|terrible)|(wrong|off
  |up|going on) with my|physio|trapped|nerve|ping|gimpy|janky|brace|sling|cast|crutches|limp|mri|recovering
  |healing|ouch|ow|damage|snap|wrench|sharp|stab|shooting|jar|fragile|delicate|tweaked|stub|hurty|dicky|sus
  |flaky|touchy|pulling|nag|grumble|(give|gave) me (hell|fits|gyp)|wobbly|catch|hate me)`;
/** Means an injury when said of a joint, and tiredness when said of the legs or the lifter. */
const WORN_OUT = '(wrecked|shot|destroyed|trashed|toast|knackered|ruined|done in|beat up|smashed)';
const RECOVERED = `(better|fine|ok|good|great|healed|recovered|normal|gone|cleared|clear|sorted|fixed
  |resolved|settled|mended|perfect|healthy|solid|pain free|went away|calmed|subsided|bounced back|brand new
  |like new|out of woods|no trouble|trouble free|fantastic|strong again|happy again|back to strength
  |good to go|passed|behaving|history|disappeared|cured|amazing|awesome|right as rain|eased|behind me
  |back in action)`;
const BODY_PART = '(BODY|CONDITION)';
const DENIED_SYMPTOM = `(${NOT}|stopped|quit|nothing) (more|longer|have|had|got|feel|in|any|been|give|cause
  |me|my|even|as|that|so|deal|struggle|suffer|with|from|left|right|BODY)* (${SYMPTOM}|CONDITION)
  & !not (stop|quit)`;
const NOT_RECOVERED = `(${NOT}|until|till|hope|almost|nearly|once|let|to|far from|get) (feel|get|got|gotten
  |been|any|yet|all|too|so|that|do|look|it|is|my|BODY|back to|much)* ${RECOVERED}
  & !(is|are|BODY) back to normal`;
const UNCONFIRMED_RECOVERY = `${OPENING} (if|when|once) | wish | hope | hopefully | i thought
  | (should|will|might) be ${RECOVERED} | ${RECOVERED} (when|if|unless|until)`;

const TIRED = `(tired|exhausted|exhaustion|fatigue|drained|sleepy|sluggish|lethargic|weary|groggy|worn (out
  |down)|wiped|(burnt|burned) out|burnout|run down|(am|feel) rundown|barely awake|feel (yesterday
  |last night)|(am|feel|so) out of it|no spark|low on sleep|wasted|shattered|pooped|gassed|zonked|bushed
  |drowsy|hungover|hung over|hangover|jet lag|jetlag|overtrained|overworked|doms|zombie|depleted|frazzled
  |insomnia|all nighter|sleep deprived|(fall|half) asleep|need (nap|sleep)|yawn|under recovered|underslept
  |under weather|unwell|flu|fever)`;
const SPENT = `(${WORN_OUT}|dead|beat|spent|fried|cooked|smoked|weak|flat|dragging|fading|flagging|jelly
  |jello|lead|concrete|cement|bricks|noodles|mush|hell|rough|crap|crappy|shit|garbage|rubbish|lousy|foggy
  |off|heavy|slow|stiff|empty|broken|trash|death|awful|terrible|meh|ill|sick|stressed|battered|sore|achy)`;

export const BODY_RULES: IntentRule[] = [
  {
    type: 'clearInjury',
    patterns: [
      `(${BODY_PART}|leg|${COMPLAINT}|soreness|swelling) ... ${RECOVERED} & !still ${SYMPTOM}
        | good (workout|session|exercise) | better (to|not|skip) | BODY has? gone`,
      `(recovered|bounced back|healed|over|cleared|clear|fixed|rehabbed|green light|signed off) ...
        (${BODY_PART}|${COMPLAINT}) & !(all|fell|bent|bend) over`,
      `${BODY_PART}|anymore|more|longer|now|stopped|^no pain & ${DENIED_SYMPTOM}`,
      `(pain|injury) free | (am|all|is|has|have) (all|now)? healed
        | (physio|doctor|doc|pt|surgeon|therapist) ... (cleared|all clear|green light|good to go|go ahead)
        | (am|been|got) cleared`,
      `${OPENING} (it|that) (is|feel|has) (all|much|way|lot|now|feeling)* ${RECOVERED} (now|again)
        | ^(all|much) better`,
      `(stop|no need to|not (need|have) to|not|quit) (worry|baby|protect|avoid|go easy|_ around
        |be careful) ... ${BODY_PART}`,
    ],
    exceptions: [
      INQUIRY,
      OTHER_PERSON,
      NOT_RECOVERED,
      UNCONFIRMED_RECOVERY,
      '(want|need|build) ~ (better|good|great)',
    ],
    overrides: ['reportInjury', 'reportFatigue', 'excludeExercise', 'preferExercise'],
  },
  {
    type: 'reportInjury',
    patterns: [
      'CONDITION',
      `BODY & ${SYMPTOM}|${WORN_OUT}`,
      `BODY & ${NOT_RECOVERED}`,
      `${COMPLAINT} & !everything|everywhere|all over|whole body|no gain|feelings|head
        & !tweak (my|this|today)? ${WORKOUT}`,
      `(leg|muscle|something|joint|tendon|nerve|ligament) & ${ACUTE_INJURY}|pinch|pop`,
      `(did|done) (something to|in) my ~ BODY | i (did|done) my BODY | (did|done|put) my ~ BODY (in|out)
        | BODY (went|has gone) | BODY ~ not (like|love|happy|feel right|right|cooperate|take|handle|agree)`,
      `(easy on|careful (with|of)|gentle (on|with)|protect|spare|nursing|icing|work around|(avoid|not|no
        |nothing that) (load|stress|use)|(weight|pressure|stress|load) (on|off)|mindful of|watch|mind|not
        (bend|move|straighten|raise|lift|turn)|barely (bend|move|raise|lift|turn)) my? (left|right)? BODY`,
    ],
    exceptions: [
      `${INQUIRY} & !my ~ ${BODY_PART}`,
      DENIED_SYMPTOM,
      OTHER_PERSON,
      `${OPENING} what? if | used to (have|get|hurt)`,
      'doms | (avoid|prevent|not want to) (get|any)? (injury|injured|hurt)',
      '(EXERCISE|that|it|this|you) (is|are) pain in (ass|BODY) | (his|her|their) ~ BODY',
    ],
  },
  {
    type: 'reportFatigue',
    patterns: [
      TIRED,
      `(am|feel|felt|been|woke up|(leg|body|everything|cns|muscle) (is|are)?) (so|too|all|still|just|like
        |feeling|rather|proper|extremely|mega|hella|well)* ${SPENT} & !(BODY|EXERCISE) ~ ${SPENT}
        | in my ~ BODY`,
      `${OPENING} (too|still|proper)? ${SPENT} (today|from|after|all over|everywhere|af|as|this|$) & !BODY`,
      `BODY (is|are|feel) (so|still)? (dead|fried|cooked|smoked|spent)
        | (leg|body|everything) (is|are|feel) (so|still)? heavy`,
      '(everything|whole body|all over|everywhere) & hurt|ache|sore',
      `(sleep|slept)
        & not|no|bad|badly|barely|hardly|poor|poorly|terrible|terribly|awful|horrible|horribly|only|like
        |rough|lack|crap|shit|rubbish|NUMBER & !great|slept well$|how`,
      `(no|low|NUMBER|out of|lack|not have|not got|not much|barely any) ~ (energy|gas|juice|steam)
        | (energy|battery|tank) ~ (low|empty|gone|NUMBER|flat|dead|floor|tanked|shot)`,
      `on (fumes|empty) | (nothing|not much) ~ in tank | nothing left | hit by (truck|bus|train)
        | (up|awake) (all|half|most of) night | (rough|bad|sleepless|late) night | kept me (up|awake)
        | eyes open`,
      `not (feel|am|have|been)* (recovered|recovering|rested|fresh) & !BODY`,
      'not feel (it|great|good|well|strong|perfect|so|too|my best|up to) & !BODY|EXERCISE',
      `(need|want|use|have) (deload|(easy|easier|light|lighter|recovery) (day|one|week|${WORKOUT}))
        | (go|take it) (easy|easier|light|lighter) (on me|today|$) & !BODY`,
      `can (barely|hardly) (move|stand|SPORT|function|stay awake) | (have|got|down with|fighting) cold
        | coming down with | not at my best | (long|brutal|exhausting) (day|week|shift)$`,
    ],
    exceptions: [
      `${INQUIRY} & !why (am i|do i feel)`,
      `${NOT} (am|feel|even|that|too|so|at all|longer|more|as|all|been)* (${TIRED}|${SPENT})`,
      'phone | (tired|sick) of | (slept|sleep) (great|fine|like (baby|log|rock)) & !not (sleep|slept)',
      OTHER_PERSON,
      `(if|when|whenever) i (am|get|feel) | (will|going to) be ~ tomorrow | was ${TIRED} (yesterday|last|earlier)`,
    ],
  },
];
