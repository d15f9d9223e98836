import { AskScreen } from '../features/ask/ask-screen';

export const AI_STACK_SCREENS = { Ask: AskScreen };

export const AI_SHEET_SCREENS = {};
