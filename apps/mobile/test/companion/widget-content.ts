import type { WidgetContent } from '../../src/platform/widgets';

export const WIDGET_CONTENT: WidgetContent = {
  score: { route: '/', total: '768', delta: 5, arcs: [{ points: 768, maxPoints: 1000 }] },
  readiness: { route: '/', score: 82, isLow: false, days: [{ initial: 'W' }, { initial: 'T', score: 82 }] },
  plan: {
    route: '/',
    overline: 'Today',
    title: 'Medium day',
    detail: '4 × 5–6 at 77%',
    actionLabel: 'Start',
    lifts: [
      { name: 'Back squat', load: '70', unit: 'kg', plates: [{ label: '25', color: '#D62F36', scale: 1 }] },
      { name: 'Pull-up', load: '× 8', unit: '', plates: [] },
    ],
  },
  week: {
    route: '/',
    activeMinutes: 132,
    goalMinutes: 150,
    days: [
      { initial: 'M', dayOfMonth: '19', isToday: false, isPlanned: false, activity: 'strength' },
      { initial: 'T', dayOfMonth: '20', isToday: false, isPlanned: false, activity: 'run' },
      { initial: 'W', dayOfMonth: '21', isToday: true, isPlanned: false },
      { initial: 'T', dayOfMonth: '22', isToday: false, isPlanned: true },
    ],
  },
};
