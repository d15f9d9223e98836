import { assertReleaseSettings, SAMPLE_ADMOB_APP_IDS } from './release-settings';

const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://api.example.com',
  EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~1111111111',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~2222222222',
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: 'ca-app-pub-1111111111111111/3333333333',
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/4444444444',
  MEXT_WORKBOOK_PATH: '/data/mext.xlsx',
};
const RELEASE_ENVIRONMENT = { APP_VARIANT: 'release', ...REQUIRED_SETTINGS };

it.each([{}, { NODE_ENV: 'development' }, { NODE_ENV: 'production', APP_VARIANT: 'development' }])(
  'requires no settings in the environment %j',
  (environment) => {
    expect(() => assertReleaseSettings(environment)).not.toThrow();
  },
);

it('treats a production bundle without APP_VARIANT as a release build', () => {
  expect(() => assertReleaseSettings({ NODE_ENV: 'production' })).toThrow('EXPO_PUBLIC_SERVER_URL');
});

it('accepts a release build with every setting', () => {
  expect(() => assertReleaseSettings(RELEASE_ENVIRONMENT)).not.toThrow();
});

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when a release build lacks it', (name) => {
  expect(() => assertReleaseSettings({ ...RELEASE_ENVIRONMENT, [name]: undefined })).toThrow(
    `"${name}" is required`,
  );
});

it.each([
  ['EXPO_PUBLIC_SERVER_URL', ''],
  ['EXPO_PUBLIC_SERVER_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://api.example.com/'],
  ['ADMOB_IOS_APP_ID', SAMPLE_ADMOB_APP_IDS.ios],
  ['EXPO_PUBLIC_ADMOB_IOS_BANNER_ID', REQUIRED_SETTINGS.ADMOB_IOS_APP_ID],
])('rejects a release build whose %s is "%s"', (name, value) => {
  expect(() => assertReleaseSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(name);
});
