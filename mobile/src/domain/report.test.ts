import { buildBalanceDays, buildDailySummaries } from '../../test/daily-summary-builders';
import { buildReport } from './report';

const LAST_MONDAY = '2027-01-04';
const THIS_MONDAY = '2027-01-11';

describe('buildReport', () => {
  it('returns null when no day is logged', () => {
    expect(buildReport(buildBalanceDays(LAST_MONDAY, [null, null]))).toBeNull();
  });

  it('totals 0 for five days at 0 and two unlogged days', () => {
    const report = buildReport(buildBalanceDays(LAST_MONDAY, [0, 0, null, 0, 0, null, 0]));

    expect(report).toMatchObject({ balance: { total: 0 }, loggedDayCount: 5, completedDayCount: 7 });
  });

  it('excludes the expenditure of unlogged days', () => {
    const report = buildReport(buildBalanceDays(LAST_MONDAY, [-200, null, -400]));

    expect(report).toMatchObject({
      intake: { total: 3400 },
      expenditure: { total: 4000 },
      balance: { total: -600 },
    });
  });

  it('excludes today from totals, goal counts and the ranking', () => {
    const report = buildReport(buildBalanceDays(THIS_MONDAY, [-300, -100, -200, -1500]));

    expect(report).toMatchObject({
      balance: { total: -600 },
      balanceGoalDayCount: 1,
      worstDay: { localDate: '2027-01-12' },
    });
  });

  it('reports today without a ranking when it is the only logged day', () => {
    const report = buildReport(buildBalanceDays(THIS_MONDAY, [null, null, null, -900]));

    expect(report).toMatchObject({
      balance: { total: -900, isTodayOnly: true },
      balanceGoalDayCount: 0,
      bestDay: null,
    });
  });

  it('ranks the day closest to the goal as best and the largest deficit as worst', () => {
    const report = buildReport(buildBalanceDays(LAST_MONDAY, [-1200, -310, 240]));

    expect(report).toMatchObject({ bestDay: { balanceKcal: -310 }, worstDay: { balanceKcal: -1200 } });
  });

  it('does not rank a single logged day', () => {
    const report = buildReport(buildBalanceDays(LAST_MONDAY, [null, 290]));

    expect(report).toMatchObject({ bestDay: null, worstDay: null });
  });

  it('has no worst day when all days are equally far from the goal', () => {
    expect(buildReport(buildBalanceDays(LAST_MONDAY, [-250, -350]))?.worstDay).toBeNull();
  });

  it('judges each day by the goal in force on it', () => {
    const days = buildDailySummaries(LAST_MONDAY, [
      { balanceKcal: -100, goals: { intakeKcal: 2000 } },
      { balanceKcal: -100, goals: { intakeKcal: 1800 } },
    ]);

    expect(buildReport(days)?.intakeGoalDayCount).toBe(1);
  });
});
