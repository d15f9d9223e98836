// Checks the output of `expo export` and `expo prebuild`. A failed assertion exits with code 1.
import path from 'node:path';
import { verifyAndroidProject } from './build-checks/android-project';
import { verifyHermesBundle } from './build-checks/hermes-bundle';
import { verifyIosProject } from './build-checks/ios-project';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

async function verifyBuild(): Promise<void> {
  verifyHermesBundle(PROJECT_DIRECTORY, 'ios');
  verifyHermesBundle(PROJECT_DIRECTORY, 'android');
  verifyIosProject(PROJECT_DIRECTORY);
  await verifyAndroidProject(PROJECT_DIRECTORY);
  console.log('The Hermes bundles and the native projects passed verification.');
}

void verifyBuild();
