import { EditCardsScreen } from '../features/trends/edit-cards-screen';

export const SHARING_STACK_SCREENS = {};

export const SHARING_SHEET_SCREENS = { EditCards: EditCardsScreen };
