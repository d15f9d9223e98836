// Expo replaces each EXPO_PUBLIC_ variable with its value when it builds the bundle.
export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8787';
export const SENTRY_DSN: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN;
export const CONTACT_EMAIL: string | undefined = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
