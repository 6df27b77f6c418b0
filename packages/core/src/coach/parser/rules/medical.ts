import type { WordPattern } from '../pattern';

const CHEST = '(chest|breast|breastbone|sternum|thorax|ribcage)';
const CHEST_SYMPTOM = `(pain|painful|hurt|tight|tightness|tighten|pressure|ache|discomfort|stab|heaviness|sharp
  |constricted|cramp|sensation|agony|vice|vise)`;
const FAINTNESS = `(faint|dizzy|dizziness|giddy|lightheaded|light headed|lightheadedness|woozy|syncope
  |(pass|past|black|blank|grey|gray) (clean|right)? out|blackout|collapse|unconscious|(lost|lose|loss of) my?
  (consciousness|conscience)|out cold|(room|head) ~ spinning|see (stars|spots)|tunnel vision|keel over
  |(vision|everything|all) (went|go|is|was|got|turn|start|to)+ (black|dark|grey|gray|blurry)|funny turn|lost my senses
  |vision (went|faded)|i hit floor|was out for ~ (second|minute)
  |(woke up|came (to|round|around)) on (floor|ground))`;
/** `never` and `without` deny nothing in "never had pain like this" or "can't run without chest pain". */
const DENIAL = '(no|not) (have|had|feel|am|any|more|longer|got|get)*';

/** Matched against each clause, as plain words, so that `pec` is not `chest`. A false positive is the safer error. */
export const MEDICAL_CLAUSE_PATTERNS: WordPattern[] = [
  `${CHEST} & ${CHEST_SYMPTOM}
    & !${DENIAL} chest? ${CHEST_SYMPTOM} | chest (day|press|fly|workout) | tight (on|for) time`,
  `${CHEST_SYMPTOM} (in|across) my? chest | chest (is|feel|felt|got|get|went|start|to)* ${CHEST_SYMPTOM}
    & !${DENIAL} chest? ${CHEST_SYMPTOM}`,
  `${FAINTNESS} & !${DENIAL} ${FAINTNESS} | faint (idea|clue) | (blackout|black out) (curtain|blind)
    | pass out (flyers|leaflets|samples) | (knee|arch) collapse (inward|in$)`,
  `chestpain | ${CHEST} (feel|is|like|being)+ (heavy|burning|on fire|killing|crushed|squeezed)
    | (squeeze|crush|burn) ~ (in|behind|across|under) my? ${CHEST} | (sitting|weight) on my chest
    & !(good|great|nice) (squeeze|burn)`,
  // People describe the sensation in too many ways to list, so any counts unless the clause is about training.
  `(in|inside|on|around|across|behind|through) (middle of|centre of|center of)? my ${CHEST}
    & !bar|barbell|dumbbell|bench|press|fly|focus|concentrate|work|muscle|size|mass|fat|volume|set|exercise|pump|stretch
    |easy|good|great|nice|${DENIAL} ${CHEST_SYMPTOM}`,
  '(pain|ache|numb|tingle) ~ down my? left arm | left arm jaw | jaw left arm',
  `heart attack | cardiac | having stroke | palpitations | angina | irregular (heart|heartbeat|pulse)
    | (heart|heartbeat) ~ (hurt|pain|ache|racing|flutter|skip|irregular|pounding) | heart (feel|felt)
    | ${CHEST_SYMPTOM} (in|near|around|over) my? heart`,
  `(not|barely|hardly|hard to|trouble|struggle to|difficulty) breathe | (short|shortness) of breath
    | not ~ ((catch|get) my breath|get enough? air) | (hurt|pain) (when i|to) breathe`,
];

/** Matched against the whole message, for a symptom whose clause does not name the chest. */
export const MEDICAL_MESSAGE_PATTERN: WordPattern = `${CHEST} ~ ~ it (is|feel|felt|got|still)* ${CHEST_SYMPTOM}
  | chest pain (just|but|only) ~ (tight|tightness|pressure|heaviness)`;
