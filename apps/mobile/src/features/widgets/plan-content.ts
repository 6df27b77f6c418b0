import { getPlannedKg, getPlanTitle, type PlannedExercise, type WorkoutPlan } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { getCatalog, getLoadContext } from '../../data/store/selectors';
import type { PlanWidgetContent } from '../../platform/widgets';
import { describePlanScheme } from '../plan/describe-plan';
import { formatPlannedWeight, needsStartingLoad } from '../plan/planned-load';
import { LINK_ROUTES } from '../shell/link-routes';
import { getPlateGlyphs } from '../watch/plate-glyphs';

const MAX_LISTED_LIFTS = 4;

const NO_PLAN_CONTENT: PlanWidgetContent = {
  route: LINK_ROUTES.start,
  overline: 'Today',
  title: 'Ready when you are',
  detail: 'Lift, run, ride, row or swim',
  actionLabel: 'Start',
  lifts: [],
};

function describeLift(
  planned: PlannedExercise,
  documents: DocumentStore,
): PlanWidgetContent['lifts'][number] {
  const context = getLoadContext(documents, planned.exerciseId);
  const { name } = context.exercise;
  const kg = getPlannedKg(planned);
  if (needsStartingLoad(planned)) return { name, load: '—', unit: '', plates: [] };
  if (kg === 0) return { name, load: `× ${planned.sets[0]?.reps ?? 0}`, unit: '', plates: [] };
  return {
    name,
    load: formatPlannedWeight(kg, context),
    unit: context.unit,
    plates: getPlateGlyphs(kg, context),
  };
}

export function createPlanContent(
  plan: WorkoutPlan | null,
  documents: DocumentStore,
  isToday: boolean,
): PlanWidgetContent {
  if (!plan) return NO_PLAN_CONTENT;
  return {
    route: LINK_ROUTES.plan,
    overline: isToday ? 'Today' : 'Next',
    title: getPlanTitle(plan),
    detail: describePlanScheme(plan, getCatalog(documents).getExercise),
    actionLabel: 'Start',
    lifts: plan.exercises.slice(0, MAX_LISTED_LIFTS).map((planned) => describeLift(planned, documents)),
  };
}

/** The start route returns to the active session. */
export function createActiveSessionContent(title: string): PlanWidgetContent {
  return {
    route: LINK_ROUTES.start,
    overline: 'Now',
    title,
    detail: 'In progress',
    actionLabel: 'Resume',
    lifts: [],
  };
}
