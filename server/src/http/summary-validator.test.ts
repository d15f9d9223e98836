import { reportRequestSchema } from '@calorie-balance/contracts/answers';
import { expect, it } from 'vitest';
import { buildReportRequest } from '../../test/builders';
import { compileSummaryValidator } from './summary-validator';

const validateBody = compileSummaryValidator({ schema: reportRequestSchema, method: 'POST', url: '/' });

function buildBodyWithDay(day: object) {
  const body = buildReportRequest();
  return { ...body, report: { ...body.report, days: [{ date: '2026-05-01', ...day }] } };
}

it('accepts a valid body', () => {
  expect(validateBody(buildBodyWithDay({ intakeKcal: 1850 }))).toBe(true);
});

it.each([
  [{ intakeKcal: '1850' }, 'body.report.days.0.intakeKcal violates number.base'],
  [{ intakeKcal: -1 }, 'body.report.days.0.intakeKcal violates number.min (limit 0)'],
  [{ foodName: 'Ramen' }, 'body.report.days.0 violates object.unknown'],
])('rejects the day %j', (day, message) => {
  expect(validateBody(buildBodyWithDay(day))).toMatchObject({ error: { message } });
});

it('rejects a requestId that is not a UUID', () => {
  expect(validateBody({ ...buildReportRequest(), requestId: '1' })).toMatchObject({
    error: { message: 'body.requestId violates string.guid' },
  });
});
