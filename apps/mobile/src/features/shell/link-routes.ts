/** The routes that notifications and widgets open. */
export const LINK_ROUTES = {
  history: '/history',
  paywall: '/paywall',
  plan: '/plan',
  readiness: '/sheet/readiness',
  score: '/progress?view=score',
  start: '/sheet/start',
  workout: '/workout',
} as const;
