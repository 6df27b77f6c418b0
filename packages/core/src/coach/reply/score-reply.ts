import {
  COMPONENT_LABELS,
  COMPONENT_MAX_POINTS,
  getComponentPoints,
  MAX_SCORE,
  SCORE_COMPONENTS,
} from '../../score';
import { formatCount } from '../../units';
import { joinPhrases } from '../memory-labels';
import { joinSentences, type ReplyContext, type ReplyPart } from './reply-context';

export function answerScoreQuestion({ lifter: { score, readiness } }: ReplyContext): ReplyPart {
  const {
    total,
    values,
    advice,
    drivers: [driver],
  } = score;
  const readinessText =
    readiness === null ? 'There’s no readiness for today yet.' : `Today’s readiness is ${readiness}.`;
  if (total === null) return { text: `You’ll have a score after your first session. ${readinessText}` };

  const components = SCORE_COMPONENTS.flatMap((component) => {
    const value = values[component];
    return value === null ? [] : `${COMPONENT_LABELS[component]} ${value}`;
  });
  const [weakest] = SCORE_COMPONENTS.map((component) => ({
    component,
    missingPoints: COMPONENT_MAX_POINTS[component] - getComponentPoints(component, values),
  }))
    .filter(({ missingPoints }) => missingPoints > 0)
    .sort((a, b) => b.missingPoints - a.missingPoints);
  const summary = joinSentences(
    `Your score is ${total} of ${MAX_SCORE}: ${joinPhrases(components)}.`,
    driver &&
      `The latest change: ${COMPONENT_LABELS[driver.component]} ${driver.points < 0 ? 'lost' : 'added'} ${formatCount(Math.abs(driver.points), 'point')} (${driver.reason}).`,
    readinessText,
  );
  const outlook = joinSentences(
    weakest && `${COMPONENT_LABELS[weakest.component]} has the most points to gain.`,
    weakest && advice[weakest.component],
    'Your ranking is under Progress.',
  );
  return { text: `${summary}\n\n${outlook}` };
}
