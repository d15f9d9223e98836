import { readFileSync } from 'node:fs';

/** Returns the content of the file at `MEXT_WORKBOOK_PATH`, or null if that variable is not set. */
export function readMextWorkbook(): Buffer | null {
  const workbookPath = process.env.MEXT_WORKBOOK_PATH;
  if (!workbookPath) return null;
  try {
    return readFileSync(workbookPath);
  } catch (cause) {
    throw new Error(`MEXT_WORKBOOK_PATH must be the absolute path of a file, received "${workbookPath}"`, {
      cause,
    });
  }
}
