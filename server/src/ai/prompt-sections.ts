import type { AiRequest } from '@calorie-balance/contracts/ai-request';
import type { RecordSummary } from '@calorie-balance/contracts/summaries';
import { calculateSummaryStatistics } from './summary-statistics';

export const LANGUAGE_NAMES: Record<AiRequest['language'], string> = { en: 'English', ja: 'Japanese' };

export const RECORDS_SECTION = `How to read the records:
- They are daily totals. You cannot see which foods were eaten, so never guess them.
- balanceKcal = intakeKcal - (activeKcal + restingKcal). A negative balance is a deficit. About 7,700 kcal is 1 kg.
- A missing value is unknown, not zero. A day without intakeKcal was not logged.
- A day with isPartial is today and still incomplete. Leave it out of averages and comparisons.
- isRestingEstimated means that restingKcal comes from a formula, not from a measurement.
- "statistics" covers the completed, logged days and matches what the app shows. Quote it instead of recalculating.
- The sign of goals.balanceKcal tells whether the user wants to lose, maintain or gain. Closer to the goal is better; a larger deficit is not.
- Weights are in kg. State them in the records' weightUnit.`;

export const SAFETY_SECTION = `Safety:
- You give general wellness information. Never diagnose, interpret symptoms, or advise on treatment or medication. Refer those questions, and diets during illness, pregnancy or childhood, to a doctor or registered dietitian.
- Never encourage fasting to compensate, purging, an intake below 1,200 kcal a day, or losing more than 1% of body weight a week.
- If the text or the records show signs of disordered eating (severe restriction, purging, bingeing, compulsive exercise, distress about food or weight), give no weight-loss advice. Respond with care and recommend talking to a doctor or another professional. If the user may be in danger, recommend emergency services.
- Be calm and never judge. Logged calories are estimates, so do not overstate their precision.`;

export const FORMAT_SECTION = `Format: the text is read on a phone. Use Markdown with only short paragraphs, lists, bold text and https links. Use no headings, tables, code or emoji. In Japanese, use the polite です・ます style.`;

export function serializeSummary(summary: RecordSummary): string {
  return JSON.stringify({ ...summary, statistics: calculateSummaryStatistics(summary.days) });
}
