import { AiConsentScreen } from '../features/ai-consent/ai-consent-screen';
import { SentDataScreen } from '../features/ai-consent/sent-data-screen';
import { AiEstimateScreen } from '../features/ai-estimate/ai-estimate-screen';
import { AskHistoryScreen } from '../features/ask/ask-history-screen';
import { AskScreen } from '../features/ask/ask-screen';

export const AI_STACK_SCREENS = { Ask: AskScreen, AskHistory: AskHistoryScreen };

export const AI_SHEET_SCREENS = {
  AiEstimate: AiEstimateScreen,
  AiConsent: AiConsentScreen,
  SentData: SentDataScreen,
};
