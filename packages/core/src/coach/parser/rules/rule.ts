import type { CoachIntentType } from '../../intents';
import type { WordPattern } from '../pattern';

/** A clause has the intent when it matches one of `patterns` and none of `exceptions`. */
export interface IntentRule {
  type: CoachIntentType;
  patterns: WordPattern[];
  exceptions: WordPattern[];
  /** Intents that the same clause then cannot have. */
  overrides?: CoachIntentType[];
}

export const NOT = '(not|no|never|without)';
export const OPENING = '^(so|ok|well|now|just|like|right|wait|quick question)*';
export const WORKOUT = '(workout|workouts|session|sessions|routine|program|plan|training|circuit)';
export const LOAD =
  '(weight|weights|load|heavy|heavier|light|lighter|kg|kilo|lb|pound|rep|set|deload|number|numbers)';

/** A question about training in general, which states no fact about the lifter. */
export const INQUIRY = `${OPENING} (what|how|why|which|who|when (is|do|did|should|can)|is|are|does|did (i
  |you|my)|do (i|you)|should i|am i|have i|will (i|it|this|my)) & !(how|what) about | what if | why not
  | why do not | is (it|that) (possible|ok) | is there | what (can|should) (i|we) do`;

const PERSON = `(wife|husband|partner|girlfriend|boyfriend|friend|buddy|brother|sister|mum|mom|mother|dad|father
  |son|daughter|colleague|dog|cat)`;

/** A statement about someone other than the lifter. */
export const OTHER_PERSON = `${OPENING} (my (training|gym)? ${PERSON}|he|she) & !i|me|we|us|_ my`;

/** A report of finished training, which asks for no change. */
export const TRAINING_REPORT = `${OPENING} (yesterday|today)? i (have|just|only|already)* (trained|used|did)
  & !my ~ BODY`;

/** Any request for information. */
export const ASKING = `(what|how|why|which|where|when|show|tell|list|check|see|know|explain|remind|give me
  |pull up|look up|curious|wonder|${OPENING} ((is|are|am|has|have|did|do|does|was) (i|you|we|my|it|this
  |that|there|today|tomorrow|EXERCISE|any)|any))`;
