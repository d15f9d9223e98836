import type { food as english } from '../en/food';

export const food: typeof english = {};
