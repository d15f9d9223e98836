import Joi from 'joi';

/** The publisher of Google's sample app and ad units, which serve test ads and earn nothing. */
const SAMPLE_PUBLISHER_ID = 'ca-app-pub-3940256099942544';

export const SAMPLE_ADMOB_APP_IDS = {
  ios: `${SAMPLE_PUBLISHER_ID}~1458002511`,
  android: `${SAMPLE_PUBLISHER_ID}~3347511713`,
};

const adMobIdSchema = Joi.string()
  .pattern(new RegExp(SAMPLE_PUBLISHER_ID), { invert: true })
  .message('{{#label}} must not be one of Google’s sample IDs')
  .required();
const appIdSchema = adMobIdSchema.pattern(/^ca-app-pub-\d+~\d+$/, 'ca-app-pub-NUMBER~NUMBER');
const adUnitIdSchema = adMobIdSchema.pattern(/^ca-app-pub-\d+\/\d+$/, 'ca-app-pub-NUMBER/NUMBER');

const releaseSettingsSchema = Joi.object({
  EXPO_PUBLIC_SERVER_URL: Joi.string()
    .uri({ scheme: 'https' })
    .pattern(/\/$/, { invert: true })
    .message('{{#label}} must not end with a slash')
    .required(),
  EXPO_PUBLIC_CONTACT_EMAIL: Joi.string().email().required(),
  ADMOB_IOS_APP_ID: appIdSchema,
  ADMOB_ANDROID_APP_ID: appIdSchema,
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: adUnitIdSchema,
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: adUnitIdSchema,
  MEXT_WORKBOOK_PATH: Joi.string().required(),
}).unknown();

type Environment = Record<string, string | undefined>;

/** Expo sets NODE_ENV to production when it bundles for a release, also inside Xcode and Gradle. */
function isReleaseBuild({ APP_VARIANT, NODE_ENV }: Environment): boolean {
  return APP_VARIANT === 'release' || (NODE_ENV === 'production' && APP_VARIANT !== 'development');
}

/** In a release build, throws an error that names every missing or invalid setting. */
export function assertReleaseSettings(environment: Environment): void {
  if (!isReleaseBuild(environment)) return;
  const { error } = releaseSettingsSchema.validate({ ...environment }, { abortEarly: false });
  if (!error) return;
  const problems = error.details.map(({ message }) => `- ${message}`);
  throw new Error(
    [
      'Invalid settings for a release build:',
      ...problems,
      'See docs/releasing.md, or set APP_VARIANT=development.',
    ].join('\n'),
  );
}
