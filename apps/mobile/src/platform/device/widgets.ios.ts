import { createURL } from 'expo-linking';
import { createWidget, type Widget } from 'expo-widgets';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme/colors';
import type { WidgetContent, WidgetEntry, Widgets } from '../widgets';
import type { WidgetProps } from './widget-layouts/layout-props';
import { PlanWidgetLayout } from './widget-layouts/plan-widget.ios';
import { ReadinessWidgetLayout } from './widget-layouts/readiness-widget.ios';
import { ScoreWidgetLayout } from './widget-layouts/score-widget.ios';
import { WeekWidgetLayout } from './widget-layouts/week-widget.ios';

const THEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The props are stored in a property list, which cannot hold an undefined value. */
function removeUndefinedValues<TValue>(value: TValue): TValue {
  return JSON.parse(JSON.stringify(value)) as TValue;
}

function updateWidget<TName extends keyof WidgetContent>(
  widget: Widget<WidgetProps<WidgetContent[TName]>>,
  name: TName,
  entries: readonly WidgetEntry[],
): void {
  widget.updateTimeline(
    entries.map((entry) => {
      const content = entry.content?.[name];
      const props = { content, url: createURL(content?.route ?? '/'), themes: THEMES };
      return { date: new Date(entry.startsAt), props: removeUndefinedValues(props) };
    }),
  );
}

/** The widget names are those of `config/widgets.js`. */
export function createDeviceWidgets(): Widgets {
  const scoreWidget = createWidget('ScoreWidget', ScoreWidgetLayout);
  const readinessWidget = createWidget('ReadinessWidget', ReadinessWidgetLayout);
  const planWidget = createWidget('PlanWidget', PlanWidgetLayout);
  const weekWidget = createWidget('WeekWidget', WeekWidgetLayout);
  return {
    isSupported: true,
    updateTimeline(entries) {
      updateWidget(scoreWidget, 'score', entries);
      updateWidget(readinessWidget, 'readiness', entries);
      updateWidget(planWidget, 'plan', entries);
      updateWidget(weekWidget, 'week', entries);
    },
  };
}
