import { buildRejection } from '../../dev/fakes/fake-ai-client';
import { classifyAiFailure } from './ai-failure';

it.each([
  ['allowance_exhausted', 'limitReached'],
  ['request_in_progress', 'inProgress'],
  ['too_many_attempts', 'rateLimited'],
  ['too_many_registrations', 'rateLimited'],
  ['deadline_exceeded', 'timeout'],
  ['estimate_failed', 'estimateFailed'],
  ['no_food_found', 'noFood'],
  ['answer_refused', 'refused'],
  ['daily_spend_exceeded', 'serverError'],
] as const)('classifies the error code %s as %s', (code, expectedFailure) => {
  expect(classifyAiFailure(buildRejection(code))).toBe(expectedFailure);
});

it.each([
  [429, 'rateLimited'],
  [502, 'serverError'],
  [504, 'timeout'],
])('classifies status %d from a proxy as %s', (httpStatus, expectedFailure) => {
  expect(classifyAiFailure({ reason: 'rejected', httpStatus, error: null })).toBe(expectedFailure);
});
