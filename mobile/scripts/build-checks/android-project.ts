import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { difference, partition, uniq } from 'es-toolkit/array';
import { AndroidConfig } from 'expo/config-plugins';
import { assertFileMatches } from './assert-file-matches';

/** An exact list, so that it also excludes every permission to write to Health Connect. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reschedules reminders.
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK', // WorkManager, which refreshes the widget.
  'android.permission.WRITE_EXTERNAL_STORAGE', // The camera before Android 10.
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_BASAL_METABOLIC_RATE',
  'android.permission.health.READ_BODY_FAT',
  'android.permission.health.READ_HYDRATION',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_WEIGHT',
  'com.android.vending.BILLING',
];

/** Maven artifacts of the ads SDK request these. Their manifests are not on disk, so only the removal is checked. */
const ADVERTISING_ID_PERMISSIONS = [
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'com.google.android.gms.permission.AD_ID',
];

interface ManifestPermissions {
  requestedNames: string[];
  removedNames: string[];
}

/** Gradle merges these into the app's manifest. */
function listLibraryManifestPaths(projectDirectory: string): string[] {
  const { dependencies } = JSON.parse(readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'));
  return Object.keys(dependencies)
    .flatMap((packageName) =>
      module.paths.map((modulesDirectory) =>
        path.join(modulesDirectory, packageName, 'android/src/main/AndroidManifest.xml'),
      ),
    )
    .filter(existsSync);
}

async function readPermissions(manifestPaths: string[]): Promise<ManifestPermissions> {
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const attributeSets = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const [removals, requests] = partition(
    attributeSets,
    (attributes) => attributes['tools:node'] === 'remove',
  );
  return {
    requestedNames: uniq(requests.map((attributes) => attributes['android:name'])),
    removedNames: removals.map((attributes) => attributes['android:name']),
  };
}

export async function verifyAndroidProject(projectDirectory: string): Promise<void> {
  const androidDirectory = path.join(projectDirectory, 'android');
  const appManifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');

  const { requestedNames, removedNames } = await readPermissions([
    appManifestPath,
    ...listLibraryManifestPaths(projectDirectory),
  ]);
  assert.deepEqual(difference(requestedNames, removedNames).sort(), EXPECTED_PERMISSIONS);
  for (const name of ADVERTISING_ID_PERMISSIONS)
    assert.ok(removedNames.includes(name), `${appManifestPath} must remove the permission ${name}`);

  assertFileMatches(appManifestPath, /android:allowBackup="false"/);
  assertFileMatches(appManifestPath, /<receiver android:name="\.BalanceWidgetProvider"/);
  assertFileMatches(path.join(androidDirectory, 'gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  assertFileMatches(
    path.join(androidDirectory, 'app/src/main/res/values-b+ja/strings.xml'),
    /name="app_name"/,
  );
}
