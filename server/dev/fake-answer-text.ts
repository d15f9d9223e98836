import type { AiRequest } from '@calorie-balance/contracts/ai-request';
import type { RecordSummary } from '@calorie-balance/contracts/summaries';
import { isNotNil } from 'es-toolkit';
import { calculateSummaryStatistics } from '../src/ai/summary-statistics';

type Language = AiRequest['language'];

const POUNDS_PER_KG = 2.20462;

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString('en', { maximumFractionDigits }).replace('-', '−');
}

function describeToday({ days, goals }: RecordSummary, language: Language): string {
  const intakeKcal = days.find((day) => day.isPartial)?.intakeKcal;
  if (intakeKcal === undefined) {
    return {
      en: 'There are no logged meals to look at yet. Log a few days and a pattern will start to show.',
      ja: 'まだ食事の記録がありません。数日分を記録すると、傾向が見えてきます。',
    }[language];
  }
  const [intake, goal] = [formatNumber(intakeKcal), formatNumber(goals.intakeKcal)];
  return {
    en: `So far today you have eaten **${intake} kcal** of your ${goal} kcal goal.`,
    ja: `今日はここまで、目標${goal} kcalに対して **${intake} kcal** を食べています。`,
  }[language];
}

export function describeBalance(summary: RecordSummary, language: Language): string {
  const { loggedDayCount, averageIntakeKcal, averageBalanceKcal } = calculateSummaryStatistics(summary.days);
  if (averageIntakeKcal === null || averageBalanceKcal === null) return describeToday(summary, language);
  const [intake, intakeGoal] = [formatNumber(averageIntakeKcal), formatNumber(summary.goals.intakeKcal)];
  const [balance, balanceGoal] = [formatNumber(averageBalanceKcal), formatNumber(summary.goals.balanceKcal)];
  return {
    en: [
      `Your daily averages over ${loggedDayCount} logged ${loggedDayCount === 1 ? 'day' : 'days'}:\n`,
      `- Eaten: **${intake} kcal** (goal ${intakeGoal})`,
      `- Balance: **${balance} kcal** (goal ${balanceGoal})`,
    ],
    ja: [
      `記録のある${loggedDayCount}日間の1日平均です。\n`,
      `- 摂取: **${intake} kcal** （目標 ${intakeGoal}）`,
      `- 収支: **${balance} kcal** （目標 ${balanceGoal}）`,
    ],
  }[language].join('\n');
}

export function describeWeight({ days, weightUnit }: RecordSummary, language: Language): string {
  const weights = days
    .map((day) => day.weightKg)
    .filter(isNotNil)
    .map(
      (weightKg) => `${(weightUnit === 'lb' ? weightKg * POUNDS_PER_KG : weightKg).toFixed(1)} ${weightUnit}`,
    );
  if (weights.length < 2) {
    return {
      en: 'Weighing yourself a few mornings a week shows whether the scale agrees with your balance.',
      ja: '週に数回、朝に体重を測ると、収支と体重の動きを比べられます。',
    }[language];
  }
  return {
    en: `Your weight went from ${weights[0]} to ${weights.at(-1)}. Daily swings are mostly water, so go by the trend.`,
    ja: `体重は${weights[0]}から${weights.at(-1)}になりました。日々の増減は水分の影響が大きいので、傾向で見ましょう。`,
  }[language];
}
