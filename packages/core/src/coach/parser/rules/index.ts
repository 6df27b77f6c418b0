import { BODY_RULES } from './body';
import { EXERCISE_RULES } from './exercises';
import { MEMORY_RULES } from './memory';
import { QUESTION_RULES } from './questions';
import type { IntentRule } from './rule';
import { SETUP_RULES } from './setup';

/** In order of precedence: a rule that is overridden by an earlier one overrides nothing itself. */
export const INTENT_RULES: readonly IntentRule[] = [
  ...MEMORY_RULES,
  ...BODY_RULES,
  ...QUESTION_RULES,
  ...SETUP_RULES,
  ...EXERCISE_RULES,
];
