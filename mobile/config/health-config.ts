import { WIDGET_NAME } from '../src/adapters/widget/widget-props';
import type { Language } from '../src/domain/settings';
import { COLORS } from '../src/ui/theme';
import { NATIVE_TEXTS } from './health-texts';
import type { PluginEntry } from './plugin-entry';

function buildIosStrings(language: Language): Record<string, string> {
  return {
    NSHealthShareUsageDescription: NATIVE_TEXTS[language].healthReadPurpose,
    // App Store validation requires this key even from an app that never writes.
    NSHealthUpdateUsageDescription: NATIVE_TEXTS[language].healthWritePurpose,
  };
}

function buildRationaleStrings(language: Language): Record<string, string> {
  return {
    health_rationale_title: NATIVE_TEXTS[language].rationaleTitle,
    health_rationale_message: NATIVE_TEXTS[language].rationaleParagraphs.join('\n\n'),
  };
}

const ANDROID_STRING_RESOURCES = {
  values: buildRationaleStrings('en'),
  'values-ja': {
    ...buildRationaleStrings('ja'),
    // expo-widgets writes the English values of these two.
    balance_widget_display_name: NATIVE_TEXTS.ja.widgetName,
    balance_widget_description: NATIVE_TEXTS.ja.widgetDescription,
  },
};

const BALANCE_WIDGET = {
  name: WIDGET_NAME,
  displayName: NATIVE_TEXTS.en.widgetName,
  description: NATIVE_TEXTS.en.widgetDescription,
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium'],
    initialLayout: './src/adapters/widget/balance-widget.ios.tsx',
  },
  android: {
    minWidth: 110,
    minHeight: 110,
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
    initialLayout: './src/adapters/widget/balance-widget.android.tsx',
  },
};

/** Info.plist strings for each language. */
export const HEALTH_IOS_STRINGS: Record<Language, Record<string, string>> = {
  en: buildIosStrings('en'),
  ja: buildIosStrings('ja'),
};

export const HEALTH_PLUGINS: PluginEntry[] = [
  ['@kingstinct/react-native-healthkit', { background: false, ...HEALTH_IOS_STRINGS.en }],
  ['./config/with-health-rationale.ts', ANDROID_STRING_RESOURCES],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: COLORS.light.primary, enableRemoteNotifications: false },
  ],
  ['expo-widgets', { enableAndroid: true, widgets: [BALANCE_WIDGET] }],
  'expo-background-task',
];

export const HEALTH_ANDROID_PERMISSIONS: string[] = [
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_BASAL_METABOLIC_RATE',
  'android.permission.health.READ_WEIGHT',
  'android.permission.health.READ_BODY_FAT',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_HYDRATION',
  'android.permission.SCHEDULE_EXACT_ALARM',
];
