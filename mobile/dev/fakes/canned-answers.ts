import type { Source } from '@calorie-balance/contracts/ai-request';
import type { AskRequest, ReportRequest } from '@calorie-balance/contracts/answers';
import type { RecordSummary } from '@calorie-balance/contracts/summaries';
import { mean } from 'es-toolkit/math';
import type { Language } from '../../src/domain/settings';
import { createFormatters } from '../../src/i18n/formatters';

interface Figures {
  average: string;
  goal: string;
}

const TEXTS = {
  en: {
    sourceTitles: ['Nutrition facts for rice bowls and set meals', 'A guide to portions and salt'],
    noRecords: 'There aren’t enough records to say yet. **Log a few days of meals**, then ask again.',
    mealIdeas:
      '**Three ideas with plenty of protein:**\n\n1. Grilled salmon set, about 560 kcal\n2. Chicken and tofu hot pot, about 430 kcal\n3. Cold soba with an egg, about 400 kcal',
    describeBalance: ({ average, goal }: Figures): string =>
      `**Your balance averaged ${average} kcal a day** on the days you logged, against a goal of ${goal} kcal.\n\n- Plan the one or two meals a week that tend to run large.\n- A 45-minute walk burns about 170 kcal.\n\nSmall, steady changes are the easiest to keep.`,
    describeSalt: ({ average, goal }: Figures): string =>
      `**You averaged ${average} g of salt a day**, against a limit of ${goal} g.\n\n- Leaving noodle broth saves 2 to 3 g.\n- Dip in soy sauce instead of pouring it.`,
  },
  ja: {
    sourceTitles: ['丼もの・定食の栄養成分一覧', '食事の量と塩分の目安'],
    noRecords: 'まだ記録が十分ではありません。**数日分の食事を記録**してから、もう一度ご相談ください。',
    mealIdeas:
      '**たんぱく質がしっかりとれる3つの案です。**\n\n1. 焼き鮭定食（約560 kcal）\n2. 鶏と豆腐の鍋（約430 kcal）\n3. 冷やし月見そば（約400 kcal）',
    describeBalance: ({ average, goal }: Figures): string =>
      `**記録した日の収支は1日平均${average} kcalでした。**目標は${goal} kcalです。\n\n- 量が多くなりがちな食事を、週に1〜2回だけ先に決めておきましょう。\n- 45分のウォーキングで約170 kcal消費できます。\n\n小さな工夫ほど長く続けられます。`,
    describeSalt: ({ average, goal }: Figures): string =>
      `**食塩相当量は1日平均${average} gでした。**目標は${goal} g未満です。\n\n- 麺類の汁を残すと2〜3 g減らせます。\n- しょうゆは「かける」より「つける」がおすすめです。`,
  },
};

function describeAverage(
  { days, goals }: RecordSummary,
  field: 'balanceKcal' | 'saltG',
  language: Language,
): string {
  const { noRecords, describeBalance, describeSalt } = TEXTS[language];
  const { formatNumber, formatSignedNumber } = createFormatters(language, 'kg');
  const countedDays = days.length === 1 ? days : days.filter(({ isPartial }) => !isPartial);
  const values = countedDays.flatMap((day) => day[field] ?? []);
  if (values.length === 0) return noRecords;
  return field === 'saltG'
    ? describeSalt({ average: formatNumber(mean(values), 1), goal: formatNumber(goals.saltG, 1) })
    : describeBalance({
        average: formatSignedNumber(mean(values)),
        goal: formatSignedNumber(goals.balanceKcal),
      });
}

export function buildCannedReport({ report, language }: ReportRequest): string {
  return describeAverage(report, 'balanceKcal', language);
}

export function buildCannedAnswer({
  summary,
  report,
  messages,
  language,
}: Omit<AskRequest, 'requestId'>): string {
  const question = messages.at(-1)?.text ?? '';
  if (/breakfast|lunch|dinner|protein|[朝昼夕]食|たんぱく質/i.test(question))
    return TEXTS[language].mealIdeas;
  return describeAverage(report ?? summary, /salt|塩/i.test(question) ? 'saltG' : 'balanceKcal', language);
}

export function listCannedSources(language: Language): Source[] {
  return TEXTS[language].sourceTitles.map((title, index) => ({
    title,
    url: `https://nutrition.example/articles/${index + 1}`,
  }));
}
