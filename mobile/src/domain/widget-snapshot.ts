/**
 * What the widget displays, already localized. The system stores it unencrypted, so it holds nothing
 * else. No value is null, which iOS cannot store.
 */
export interface WidgetSnapshot {
  dateText: string;
  unitText: string;
  balanceLabel: string;
  balanceText: string;
  intakeLabel: string;
  intakeText: string;
  expenditureLabel: string;
  expenditureText: string;
  remainingLabel: string;
  /** Empty until onboarding is complete. */
  remainingText: string;
  /** The kcal left as one phrase, such as "770 kcal left". */
  headline: string;
  footnote: string;
  /** The three fractions share one scale and lie in [0, 1]. */
  intakeFraction: number;
  restingFraction: number;
  expenditureFraction: number;
}

/** Has no words, because the widget can be added before the app has run and chosen a language. */
export const BLANK_WIDGET_SNAPSHOT: WidgetSnapshot = {
  dateText: '',
  unitText: 'kcal',
  balanceLabel: '',
  balanceText: '–',
  intakeLabel: '',
  intakeText: '',
  expenditureLabel: '',
  expenditureText: '',
  remainingLabel: '',
  remainingText: '',
  headline: '',
  footnote: '',
  intakeFraction: 0,
  restingFraction: 0,
  expenditureFraction: 0,
};
