import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 13_000_000;
const APP_SOURCE_PATH = '/mobile/src/create-app.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/mobile\/((dev|test|e2e|benchmarks)\/|src\/.*\.test\.)/;

export function verifyHermesBundle(projectDirectory: string, platform: 'ios' | 'android'): void {
  const exportDirectory = path.join(projectDirectory, 'dist');
  const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} must be Hermes bytecode`);

  const { size } = statSync(bundlePath);
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `The ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
  );

  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // If the format of these paths changed, the pattern below would match nothing and always pass.
  assert.ok(sourcePaths.includes(APP_SOURCE_PATH), `The ${platform} source map must list ${APP_SOURCE_PATH}`);
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  assert.deepEqual(developmentPaths, [], `The ${platform} bundle must contain no development code`);
}
