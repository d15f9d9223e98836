import { NOW } from '../dev/seeds/builders';
import { parseImportFile } from '../src/domain/csv-import';

export function parseLines(lines: string[], options = {}) {
  return parseImportFile(lines.join('\n'), { now: NOW, ...options });
}
