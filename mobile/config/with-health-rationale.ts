import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** String resources by name, for each resource directory such as `values-ja`. */
type StringResources = Record<string, Record<string, string>>;

const ACTIVITY_NAME = 'HealthRationaleActivity';

function buildActivitySource(packageName: string): string {
  return `package ${packageName}

import android.os.Bundle
import androidx.appcompat.app.AlertDialog
import androidx.appcompat.app.AppCompatActivity

class ${ACTIVITY_NAME} : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    AlertDialog.Builder(this)
      .setTitle(R.string.health_rationale_title)
      .setMessage(R.string.health_rationale_message)
      .setPositiveButton(android.R.string.ok, null)
      .setOnDismissListener { finish() }
      .show()
  }
}
`;
}

/** Android 13 and earlier start the activity. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: { 'android:name': `.${ACTIVITY_NAME}`, 'android:exported': 'true' },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and later start the alias. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const activities = application.activity ?? [];
    if (!activities.some(({ $ }) => $['android:name'] === ACTIVITY.$['android:name'])) {
      application.activity = [...activities, ACTIVITY];
      application['activity-alias'] = [...(application['activity-alias'] ?? []), ACTIVITY_ALIAS];
    }
    return manifestConfig;
  });

const withSourceFiles: ConfigPlugin<StringResources> = (config, stringResources) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const packageName = projectConfig.android?.package;
      if (!packageName) throw new Error('android.package must be set in the app config');
      const mainDirectory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src/main');
      const sourceDirectory = path.join(mainDirectory, 'java', ...packageName.split('.'));
      await mkdir(sourceDirectory, { recursive: true });
      await writeFile(path.join(sourceDirectory, `${ACTIVITY_NAME}.kt`), buildActivitySource(packageName));
      for (const [resourceDirectory, strings] of Object.entries(stringResources)) {
        const items = Object.entries(strings).map(([name, value]) =>
          AndroidConfig.Resources.buildResourceItem({ name, value }),
        );
        await XML.writeXMLAsync({
          path: path.join(mainDirectory, 'res', resourceDirectory, 'health_strings.xml'),
          xml: { resources: { string: items } },
        });
      }
      return projectConfig;
    },
  ]);

/**
 * Adds the screen behind the privacy policy link of Health Connect's permission dialog. It replaces
 * the plugin of react-native-health-connect, whose only effect is to point that link at MainActivity.
 */
const withHealthRationale: ConfigPlugin<StringResources> = (config, stringResources) =>
  withSourceFiles(withManifestEntries(config), stringResources);

export default withHealthRationale;
