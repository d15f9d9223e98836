import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { assertFileMatches } from './assert-file-matches';

const EXPECTED_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // A build phase of expo-dev-launcher removes this key from a release build.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ENTITLEMENTS = ['com.apple.developer.healthkit', 'com.apple.security.application-groups'];

function listPropertyListKeys(filePath: string): string[] {
  return (
    readFileSync(filePath, 'utf8')
      .match(/(?<=<key>)[^<]+/g)
      ?.sort() ?? []
  );
}

export function verifyIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const targetDirectory = path.join(iosDirectory, 'CalorieBalance');

  const infoKeys = listPropertyListKeys(path.join(targetDirectory, 'Info.plist'));
  const usageDescriptionKeys = infoKeys.filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageDescriptionKeys, EXPECTED_USAGE_DESCRIPTION_KEYS);

  const entitlements = listPropertyListKeys(path.join(targetDirectory, 'CalorieBalance.entitlements'));
  assert.deepEqual(entitlements, EXPECTED_ENTITLEMENTS);

  assertFileMatches(
    path.join(iosDirectory, 'Podfile.properties.json'),
    /"expo\.sqlite\.useSQLCipher": "true"/,
  );
  assertFileMatches(
    path.join(iosDirectory, 'CalorieBalance.xcodeproj/project.pbxproj'),
    /ExpoWidgetsTarget\.appex/,
  );
  assertFileMatches(path.join(iosDirectory, 'ExpoWidgetsTarget/index.swift'), /BalanceWidget\(\)/);
  assertFileMatches(
    path.join(targetDirectory, 'PrivacyInfo.xcprivacy'),
    /NSPrivacyTracking<\/key>\s*<false\/>/,
  );
  assertFileMatches(
    path.join(targetDirectory, 'Supporting/ja.lproj/InfoPlist.strings'),
    /CFBundleDisplayName/,
  );
}
