/** The names are those that `src/platform/device/widgets.ios.ts` registers. */
const WIDGETS = [
  {
    name: 'ScoreWidget',
    displayName: 'Score',
    description: 'Your fitness score and its latest change.',
    ios: { supportedFamilies: ['systemSmall', 'accessoryCircular'] },
  },
  {
    name: 'ReadinessWidget',
    displayName: 'Readiness',
    description: 'How well you have recovered today.',
    ios: { supportedFamilies: ['systemSmall', 'accessoryCircular'] },
  },
  {
    name: 'PlanWidget',
    displayName: 'Today',
    description: 'Your next session and its loads.',
    ios: { supportedFamilies: ['systemMedium', 'accessoryRectangular'] },
  },
  {
    name: 'WeekWidget',
    displayName: 'Week',
    description: 'Your active minutes and the days you trained.',
    ios: { supportedFamilies: ['systemMedium', 'accessoryRectangular'] },
  },
];

module.exports = { WIDGETS };
