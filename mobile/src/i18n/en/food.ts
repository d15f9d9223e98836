export const food = {};
