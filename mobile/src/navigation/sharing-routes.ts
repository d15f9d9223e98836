export const SHARING_STACK_SCREENS = {};

export const SHARING_SHEET_SCREENS = {};
