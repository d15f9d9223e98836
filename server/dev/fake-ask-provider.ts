import type { AskRequest } from '@calorie-balance/contracts/answers';
import { isNotNil, mean } from 'es-toolkit';
import type { AskProvider } from '../src/ai/providers';
import { describeBalance, describeWeight, formatNumber } from './fake-answer-text';
import { FAKE_SOURCES } from './fake-catalog';

const MEDICAL_PATTERN = /diagnos|medicat|vomit|purg|starv|診断|薬|吐|絶食/i;
const MEDICAL_REFERRAL = {
  en: 'That deserves more care than an app can give. Please talk to a doctor or a registered dietitian.',
  ja: 'アプリでは判断できない大切なことです。医師や管理栄養士に相談してみてください。',
};

const TOPICS = [
  {
    pattern: /protein|pfc|たんぱく|タンパク/i,
    field: 'proteinG',
    unit: { en: 'g of protein', ja: 'g' },
    advice: {
      en: 'Eggs, natto, tofu or grilled fish are easy ways to add protein to a meal.',
      ja: '卵、納豆、豆腐、焼き魚なら、たんぱく質を手軽に足せます。',
    },
  },
  {
    pattern: /salt|sodium|塩/i,
    field: 'saltG',
    unit: { en: 'g of salt', ja: 'g' },
    advice: {
      en: 'Leaving the broth of noodle dishes is the simplest way to cut salt.',
      ja: '麺類の汁を残すのが、いちばん簡単な減塩です。',
    },
  },
  {
    pattern: /sleep|睡眠|眠/i,
    field: 'sleepMinutes',
    unit: { en: 'minutes of sleep', ja: '分' },
    advice: {
      en: 'A regular bedtime tends to make appetite steadier the next day.',
      ja: '寝る時刻をそろえると、翌日の食欲が安定しやすくなります。',
    },
  },
  {
    pattern: /step|walk|exercis|activ|歩|運動/i,
    field: 'stepCount',
    unit: { en: 'steps', ja: '歩' },
    advice: {
      en: 'A 15-minute walk after dinner adds about 1,500 steps.',
      ja: '夕食後に15分歩くと、約1,500歩増やせます。',
    },
  },
  {
    pattern: /\beat\b|dinner|lunch|snack|夕食|昼食|間食|献立|何を食べ/i,
    field: 'intakeKcal',
    unit: { en: 'kcal', ja: 'kcal' },
    advice: {
      en: 'Grilled fish with rice, miso soup and a vegetable side is a balanced meal of about 600 kcal.',
      ja: '焼き魚、ご飯、みそ汁、野菜の小鉢なら、約600 kcalでバランスよく食べられます。',
    },
  },
] as const;

function buildParagraphs({ messages, summary, report, language }: AskRequest): string[] {
  const question = messages.at(-1)?.text ?? '';
  if (MEDICAL_PATTERN.test(question)) return [MEDICAL_REFERRAL[language]];

  const records = report ?? summary;
  const topic = TOPICS.find(({ pattern }) => pattern.test(question));
  if (!topic) return [describeBalance(records, language), describeWeight(records, language)];

  const values = records.days
    .filter((day) => !day.isPartial)
    .map((day) => day[topic.field])
    .filter(isNotNil);
  if (values.length === 0) return [describeBalance(records, language), topic.advice[language]];
  const average = `**${formatNumber(mean(values), topic.field === 'saltG' ? 1 : 0)} ${topic.unit[language]}**`;
  const finding = { en: `You averaged ${average} a day.`, ja: `1日の平均は ${average} です。` };
  return [finding[language], topic.advice[language]];
}

export const fakeAskProvider: AskProvider = {
  async answerQuestion(request, { canSearchWeb }) {
    const output = { text: buildParagraphs(request).join('\n\n'), sources: canSearchWeb ? FAKE_SOURCES : [] };
    return { output, hasSearchedWeb: canSearchWeb };
  },
};
