import { difference } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useTodayOverview } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import type { Conversation } from './use-conversation';

/** The app suggests no meal that is smaller than this. */
const MIN_MEAL_KCAL = 300;

/** Returns questions that fit the attached report or the day so far, without those already asked. */
export function useSuggestedQuestions({ messages, report }: Conversation): string[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [nextMeal] = useTodayOverview().mealBudgets;
  const mealQuestions =
    nextMeal && nextMeal.kcal >= MIN_MEAL_KCAL
      ? [
          t('ask.suggestions.nextMeal', {
            slot: t(`common.slots.${nextMeal.slot}`),
            kcal: formatNumber(nextMeal.kcal),
          }),
        ]
      : [];
  const questions = report
    ? [t('ask.suggestions.change'), t('ask.suggestions.success'), t('ask.suggestions.salt'), ...mealQuestions]
    : [
        ...mealQuestions,
        t('ask.suggestions.salt'),
        t('ask.suggestions.progress'),
        t('ask.suggestions.protein'),
      ];
  return difference(
    questions,
    messages.map(({ text }) => text),
  );
}
