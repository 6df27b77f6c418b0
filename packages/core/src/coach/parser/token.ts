import type { Sport } from '../../cardio';
import type { Equipment } from '../../exercises';
import type { BodyPart } from '../../programming';
import type { ExerciseMention } from '../intents';
import { matchesPattern, type WordPattern } from './pattern';

export interface Token {
  /** A stem, a punctuation mark, or a kind: BODY, CONDITION, EXERCISE, EQUIPMENT, SPORT, WEEKDAY or NUMBER. */
  symbol: string;
  bodyPart?: BodyPart;
  exercise?: ExerciseMention;
  equipment?: Equipment;
  sport?: Sport;
  /** 0 is Monday. */
  weekday?: number;
  value?: number;
}

export type Clause = readonly Token[];

export function getSymbols(clause: Clause): string[] {
  return clause.map(({ symbol }) => symbol);
}

export function matchesClause(clause: Clause, pattern: WordPattern): boolean {
  return matchesPattern(getSymbols(clause), pattern);
}
