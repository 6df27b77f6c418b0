import type { WordPattern } from '../pattern';

const CHEST_SYMPTOM = '(pain|painful|hurt|tight|tightness|tighten|pressure|ache|discomfort|stab|heaviness)';
const FAINTNESS = `(faint|dizzy|dizziness|lightheaded|light headed|woozy|(pass|black) out|blackout|collapse
  |unconscious|lost consciousness|room ~ spinning|see (stars|spots)|vision ~ (black|dark|blurry)|keel over)`;
const DENIAL = '(no|not|never|without) (have|had|feel|am|any|more|longer|got|get|been)*';

/** Symptoms that need medical help. They match plain words, so that `pec` is not `chest`. */
export const MEDICAL_PATTERNS: WordPattern[] = [
  `chest & ${CHEST_SYMPTOM} & !${DENIAL} chest? ${CHEST_SYMPTOM} | chest (day|press|fly|workout)`,
  `(${CHEST_SYMPTOM} in my chest | my chest (is|feel)? ${CHEST_SYMPTOM} | chest pain)
    & !${DENIAL} (chest pain|${CHEST_SYMPTOM} in my chest)`,
  `${FAINTNESS} & !${DENIAL} ${FAINTNESS} | faint (idea|clue)`,
  `chestpain | chest (feel|is) (heavy|burning|killing) | (squeeze|crush|burn) ~ in my chest
    | (sitting|weight) on my chest | heart attack | having stroke | palpitations | angina
    | irregular (heart|heartbeat|pulse)`,
  '(heart|heartbeat) ~ (hurt|pain|racing|flutter|skip|irregular|pounding)',
  `(not|barely|hardly|hard to|trouble|struggle to|difficulty) breathe | (short|shortness) of breath
    | not catch my breath`,
];
