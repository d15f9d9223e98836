import type { PluginEntry } from './plugin-entry';

export const HEALTH_PLUGINS: PluginEntry[] = [];
export const HEALTH_ANDROID_PERMISSIONS: string[] = [];
/** Info.plist strings for each language. */
export const HEALTH_IOS_STRINGS: Record<'en' | 'ja', Record<string, string>> = { en: {}, ja: {} };
