import type { importExport as english } from '../en/import-export';

export const importExport: typeof english = {};
