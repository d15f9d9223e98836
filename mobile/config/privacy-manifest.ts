import type { ExpoConfig } from 'expo/config';

/** Apple's reason codes, as declared by React Native and the Expo modules that are linked into the app. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1', '1C8F.1'], // 1C8F.1 covers the App Group that the widget reads.
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** What the app's own code sends. Linked data travels with the installation token. The ads SDK has its own manifest. */
const COLLECTED_DATA = [
  { dataType: 'UserID', isLinked: true },
  { dataType: 'PurchaseHistory', isLinked: true },
  { dataType: 'ProductInteraction', isLinked: true },
  { dataType: 'Health', isLinked: true },
  { dataType: 'Fitness', isLinked: true },
  { dataType: 'PhotosorVideos', isLinked: true },
  { dataType: 'OtherUserContent', isLinked: true },
  { dataType: 'CrashData', isLinked: false },
];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ dataType, isLinked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
