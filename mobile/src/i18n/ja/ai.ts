import type { ai as english } from '../en/ai';

export const ai: typeof english = {};
