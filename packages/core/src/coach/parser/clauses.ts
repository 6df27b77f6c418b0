import { matchesClause, type Clause, type Token } from './token';

const LOOKAHEAD_TOKEN_COUNT = 5;
/** Reading the slots of a clause takes quadratic time. */
const MAX_CLAUSE_TOKEN_COUNT = 40;
const LISTED_KINDS = ['BODY', 'EXERCISE', 'EQUIPMENT', 'WEEKDAY'];

export const CLAUSE_PATTERNS = {
  conjunction: `^(and|but|also|then|because|plus|though|although|however|otherwise)
    | ^(so|since|as|cause) (i|my|can|could|no|let|do|what|just|keep|make|give|skip|go|take|it|you|we|only
    |swap|nothing|leave|drop|bring|put|add|build|avoid|remove|forget|replace|use|stick|focus|need|plan
    |clear|delete|cut|change|switch|EQUIPMENT|NUMBER)`,
  /** Dictated text has no punctuation, so these openings also start a clause. */
  opening: `^(what|why|how|i (am|have|only|just|want|need|can|do|would|hate|love|like|prefer|feel|slept|got
    |think|hurt) | (can|could) (you|we|i) | (give|make|build|show|tell|write) me | let us | am i | swap
    | replace | skip | forget | generate | my (left|right)? (BODY|goal) (is|are|feel|hurt|still|do|has)
    | only (have|got) | it is)`,
  /** A clause cannot end with one of these. */
  unfinished: `(do|did|does|can|could|should|would|will|am|is|are|was|have|has|what|that|if|when|where|how
    |why|whether|to|not|you|we|i|us|me|about|of|on|with|for|than|like|just|all|everything|anything|whatever
    |thing|stuff|think|know|see|explain|wonder|idea|sure|understand|remember|forget|delete|erase|ignore
    |clear|remove|disregard|scratch|mind|said|say|mention|most|heaviest|best|fastest|weight|much|since
    |until|while|last|time|reason|never|curious|else|something|nothing|been|keep|stop|quit|exercise)$`,
  /** After an exercise, an opinion of another one: "love deadlifts hate lunges". */
  nextOpinion: '^EXERCISE (love|like|hate|more|less|fewer|no more?|add|keep|drop|prefer) EXERCISE',
  /** `weight` is otherwise unfinished: "I don't want to lose weight I want muscle". */
  nextGoal: '^weight i just? want',
  /** Fragments that belong to the next clause, and to the previous one. */
  prefix: '^(instead of|rather than|in place of) ~ EXERCISE today?$',
  suffix: `^(why|how come|why is that|what gives|what happened|explain|gone|all (good|better)|healed|fixed
      |sorted)$ | ^(except|apart from)`,
  questionOpening: '^(what|which|how (many|much)?) _$',
  listItems: `^(my|left|right|both|${LISTED_KINDS.join('|')})+$`,
  subjectAndVerb: '^my? (left|right)? _ (is|are|feel|hurt|still|for)',
};

/** True for the separator in "my knee and my hip hurt", but not in "I hurt my knee and my hip is fine". */
function continuesList(clause: Clause, following: Clause): boolean {
  const kind = clause.at(-1)?.symbol ?? '';
  if (!LISTED_KINDS.includes(kind) || !matchesClause(following, `^and? my? (left|right)? ${kind}`))
    return false;
  return (
    matchesClause(clause, CLAUSE_PATTERNS.listItems) ||
    !matchesClause(following, CLAUSE_PATTERNS.subjectAndVerb)
  );
}

function startsClause(clause: Clause, upcoming: Clause): boolean {
  if (clause.length >= MAX_CLAUSE_TOKEN_COUNT) return true;
  const lastToken = clause.slice(-1);
  const boundary = [...lastToken, ...upcoming];
  if (matchesClause(boundary, CLAUSE_PATTERNS.nextOpinion)) return true;
  if (matchesClause(boundary, CLAUSE_PATTERNS.nextGoal)) return true;
  if (matchesClause(clause, CLAUSE_PATTERNS.questionOpening)) return false;
  return (
    matchesClause(upcoming, CLAUSE_PATTERNS.opening) && !matchesClause(lastToken, CLAUSE_PATTERNS.unfinished)
  );
}

function splitAtBoundaries(tokens: readonly Token[]): Clause[] {
  const clauses: Token[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    const clause = clauses.at(-1) ?? [];
    const upcoming = tokens.slice(index, index + LOOKAHEAD_TOKEN_COUNT);
    if ([',', 'and'].includes(token.symbol) && continuesList(clause, upcoming.slice(1))) continue;
    if (/[.,!?]/.test(token.symbol) || matchesClause(upcoming, CLAUSE_PATTERNS.conjunction)) clauses.push([]);
    else if (startsClause(clause, upcoming)) clauses.push([token]);
    else clause.push(token);
  }
  return clauses.filter(({ length }) => length > 0);
}

/** Splits `tokens` so that a negation or a question word affects only its own clause. */
export function splitClauses(tokens: readonly Token[]): Clause[] {
  const clauses: Token[][] = [];
  for (const part of splitAtBoundaries(tokens)) {
    const previous = clauses.at(-1);
    if (
      previous &&
      (matchesClause(previous, CLAUSE_PATTERNS.prefix) || matchesClause(part, CLAUSE_PATTERNS.suffix))
    )
      previous.push(...part);
    else clauses.push([...part]);
  }
  return clauses;
}
