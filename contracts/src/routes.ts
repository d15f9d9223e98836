/** Paths of the routes that the app calls. All except `installations` need a bearer token. */
export const API_PATHS = {
  installations: '/v1/installations',
  usage: '/v1/usage',
  mealEstimate: '/v1/estimates/meal',
  exerciseEstimate: '/v1/estimates/exercise',
  report: '/v1/reports',
  ask: '/v1/ask',
  purchases: '/v1/purchases',
} as const;
