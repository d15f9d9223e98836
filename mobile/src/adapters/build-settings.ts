// Expo replaces each EXPO_PUBLIC_ variable with its value when it builds the bundle.
// An empty value, as in a copy of .env.example, counts as unset.
export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:8787';
export const SENTRY_DSN: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN || undefined;
export const CONTACT_EMAIL: string | undefined = process.env.EXPO_PUBLIC_CONTACT_EMAIL || undefined;
export const IOS_BANNER_UNIT_ID: string | undefined =
  process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID || undefined;
export const ANDROID_BANNER_UNIT_ID: string | undefined =
  process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID || undefined;
