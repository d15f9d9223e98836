import type { PluginEntry } from './plugin-entry';

const FONT_STYLES = { 400: '400Regular', 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };

const fontDefinitions = Object.entries(FONT_STYLES).map(([weight, style]) => ({
  path: require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
  weight: Number(weight),
}));

/** Embeds Inter as one family, so that `fontWeight` also selects the weight of the Japanese fallback. */
export const FONT_PLUGIN: PluginEntry = [
  'expo-font',
  {
    android: { fonts: [{ fontFamily: 'Inter', fontDefinitions }] },
    ios: { fonts: fontDefinitions.map(({ path }) => path) },
  },
];
