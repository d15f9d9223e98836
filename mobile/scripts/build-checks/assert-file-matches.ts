import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

export function assertFileMatches(filePath: string, pattern: RegExp): void {
  assert.ok(pattern.test(readFileSync(filePath, 'utf8')), `${filePath} must match ${pattern}`);
}
