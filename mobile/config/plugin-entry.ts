import type { ExpoConfig } from 'expo/config';

export type PluginEntry = NonNullable<ExpoConfig['plugins']>[number];
