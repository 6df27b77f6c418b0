import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';
import { CardioActivityLayout } from '../../src/platform/device/widget-layouts/cardio-activity.ios';
import { PlanWidgetLayout } from '../../src/platform/device/widget-layouts/plan-widget.ios';
import { ReadinessWidgetLayout } from '../../src/platform/device/widget-layouts/readiness-widget.ios';
import { ScoreWidgetLayout } from '../../src/platform/device/widget-layouts/score-widget.ios';
import { StrengthActivityLayout } from '../../src/platform/device/widget-layouts/strength-activity.ios';
import { WeekWidgetLayout } from '../../src/platform/device/widget-layouts/week-widget.ios';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/theme/colors';
import { WIDGET_CONTENT } from './widget-content';

/** Babel has turned `layout` into a string. Like the widget extension, this runs it with only @expo/ui in scope. */
function evaluateLayout(layout: unknown, props: object, environment: object) {
  const globals = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  return runInNewContext(`(${String(layout)})`, globals)(props, environment);
}

/** Returns the texts that are not empty, with `timer` for one that the system updates. */
function listTexts(element: ReactElement) {
  return render(element)
    .UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && (props.text || 'date' in props))
    .map(({ props }) => props.text ?? 'timer');
}

describe.each([
  { name: 'score', layout: ScoreWidgetLayout, widgetFamily: 'systemSmall', text: '↑5' },
  { name: 'score', layout: ScoreWidgetLayout, widgetFamily: 'accessoryCircular', text: '768' },
  { name: 'readiness', layout: ReadinessWidgetLayout, widgetFamily: 'systemSmall', text: '82' },
  { name: 'readiness', layout: ReadinessWidgetLayout, widgetFamily: 'accessoryCircular', text: '82' },
  { name: 'plan', layout: PlanWidgetLayout, widgetFamily: 'systemMedium', text: 'Back squat' },
  { name: 'plan', layout: PlanWidgetLayout, widgetFamily: 'accessoryRectangular', text: 'Medium day' },
  { name: 'week', layout: WeekWidgetLayout, widgetFamily: 'systemMedium', text: 'of 150 active min' },
  { name: 'week', layout: WeekWidgetLayout, widgetFamily: 'accessoryRectangular', text: '132 of 150 min' },
] as const)('the $name widget as $widgetFamily', ({ name, layout, widgetFamily, text }) => {
  const props = { url: 'strengthtracker:///', themes: { light: LIGHT_COLORS, dark: DARK_COLORS } };
  const listWidgetTexts = (layoutProps: object) =>
    listTexts(evaluateLayout(layout, layoutProps, { widgetFamily }));

  it('shows its content', () => {
    expect(listWidgetTexts({ ...props, content: WIDGET_CONTENT[name] })).toContain(text);
  });

  it('has a signed-out state', () => {
    expect(listWidgetTexts(props).join()).toMatch(/—|Open the app/);
  });

  it('has a placeholder without props', () => {
    expect(listWidgetTexts({})).toHaveLength(1);
  });
});

function listBannerTexts(layout: unknown, content: object, isStale = false) {
  return listTexts(
    evaluateLayout(layout, { content, colors: DARK_COLORS, restStepSec: 15 }, { isStale }).banner,
  );
}

describe('the strength activity', () => {
  const content = {
    title: 'Back squat',
    nextSet: '70 kg × 5',
    position: 'Set 4 of 4',
    plates: 'Each side 25',
    startedAt: 0,
  };
  const createRest = () => ({ endsAt: Date.now() + 100_000, durationSec: 150 });

  it('shows the countdown and its buttons during a rest', () => {
    expect(listBannerTexts(StrengthActivityLayout, { ...content, rest: createRest() }).join(' | ')).toBe(
      'Back squat | Next: | 70 kg × 5 | timer | rest | +15 | Skip | Set 4 of 4 | Each side 25',
    );
  });

  it('says that the rest has finished once it is stale', () => {
    expect(listBannerTexts(StrengthActivityLayout, { ...content, rest: createRest() }, true)).toContain(
      'Rest finished',
    );
  });

  it('shows the elapsed time without a rest', () => {
    expect(listBannerTexts(StrengthActivityLayout, content)).toContain('elapsed');
  });
});

describe('the cardio activity', () => {
  const pausedContent = {
    title: 'Outdoor run',
    distance: '3.46',
    distanceUnit: 'km',
    duration: '18:12',
    pace: '5:06',
    paceLabel: 'Pace /km',
    heartRate: '158 bpm',
    split: { startLabel: '3 km', endLabel: '4 km', fraction: 0.46 },
  };
  const content = { ...pausedContent, timerStartedAt: 1 };

  it('shows the live metrics', () => {
    expect(listBannerTexts(CardioActivityLayout, content).join(' | ')).toBe(
      'Outdoor run | 158 bpm | DISTANCE | 3.46 | km | TIME | timer | PACE /KM | 5:06 | 3 km | 4 km',
    );
  });

  it('shows a fixed time during a pause', () => {
    expect(listBannerTexts(CardioActivityLayout, pausedContent)).toContain('18:12');
  });

  it('hides the pace once it is stale', () => {
    expect(listBannerTexts(CardioActivityLayout, content, true)).not.toContain('5:06');
  });
});
