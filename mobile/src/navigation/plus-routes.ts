import { PrivacyPolicyScreen, TermsScreen } from '../features/paywall/legal-screens';
import { PaywallScreen } from '../features/paywall/paywall-screen';
import { PlanScreen } from '../features/paywall/plan-screen';

export const PLUS_STACK_SCREENS = {};

export const PLUS_SHEET_SCREENS = {
  Paywall: PaywallScreen,
  Plan: PlanScreen,
  Terms: TermsScreen,
  PrivacyPolicy: PrivacyPolicyScreen,
};
