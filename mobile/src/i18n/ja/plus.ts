import type { plus as english } from '../en/plus';

export const plus: typeof english = {};
