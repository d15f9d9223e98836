import { createPrivateKey, X509Certificate } from 'node:crypto';
import Joi from 'joi';
import { DEFAULT_LIMITS } from './limits/limits';

export interface Settings {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  HOST: string;
  PORT: number;
  LOG_LEVEL: string;
  TRUSTED_PROXIES?: string;
  OPENAI_API_KEY: string;
  OPENAI_MODEL: string;
  ANTHROPIC_API_KEY: string;
  ANTHROPIC_MODEL: string;
  APP_STORE_BUNDLE_ID: string;
  APP_STORE_APP_ID: number;
  APP_STORE_ROOT_CERTIFICATE: string;
  GOOGLE_PLAY_PACKAGE_NAME: string;
  GOOGLE_PLAY_CLIENT_EMAIL: string;
  GOOGLE_PLAY_PRIVATE_KEY: string;
  GOOGLE_PUBSUB_AUDIENCE: string;
  GOOGLE_PUBSUB_SERVICE_ACCOUNT: string;
  REGISTRATIONS_PER_HOUR: number;
  ATTEMPTS_PER_HOUR: number;
  WEB_SEARCHES_PER_DAY: number;
  FREE_PROVIDER_CALLS_PER_DAY: number;
  PAID_PROVIDER_CALLS_PER_DAY: number;
  SANDBOX_PROVIDER_CALLS_PER_DAY: number;
}

function validateCertificate(certificateBase64: string): string {
  return new X509Certificate(Buffer.from(certificateBase64, 'base64')).raw.toString('base64');
}

function validatePrivateKey(privateKeyPem: string): string {
  createPrivateKey(privateKeyPem);
  return privateKeyPem;
}

function validateAddressList(addressList: string): string {
  for (const address of addressList.split(',')) Joi.assert(address.trim(), Joi.string().ip());
  return addressList;
}

const textSchema = Joi.string().empty('');
const countSchema = Joi.number().integer().min(0).empty('');

const settingsSchema = Joi.object<Settings, true>({
  DATABASE_URL: textSchema.uri({ scheme: ['postgres', 'postgresql'] }).required(),
  DATABASE_POOL_SIZE: countSchema.min(1).default(10),
  HOST: textSchema.default('127.0.0.1'),
  PORT: countSchema.port().default(8787),
  LOG_LEVEL: textSchema.valid('error', 'warn', 'info').default('info'),
  TRUSTED_PROXIES: textSchema
    .custom(validateAddressList)
    .message('{{#label}} must be comma-separated IP addresses or CIDR ranges'),
  OPENAI_API_KEY: textSchema.required(),
  OPENAI_MODEL: textSchema.required(),
  ANTHROPIC_API_KEY: textSchema.required(),
  ANTHROPIC_MODEL: textSchema.required(),
  APP_STORE_BUNDLE_ID: textSchema.required(),
  APP_STORE_APP_ID: countSchema.required(),
  APP_STORE_ROOT_CERTIFICATE: textSchema
    .custom(validateCertificate)
    .message('{{#label}} must be a base64-encoded certificate')
    .required(),
  GOOGLE_PLAY_PACKAGE_NAME: textSchema.required(),
  GOOGLE_PLAY_CLIENT_EMAIL: textSchema.required(),
  // A key copied from the service account's JSON file has escaped line breaks.
  GOOGLE_PLAY_PRIVATE_KEY: textSchema
    .replace(/\\n/g, '\n')
    .custom(validatePrivateKey)
    .message('{{#label}} must be a PEM-encoded private key')
    .required(),
  GOOGLE_PUBSUB_AUDIENCE: textSchema.required(),
  GOOGLE_PUBSUB_SERVICE_ACCOUNT: textSchema.required(),
  REGISTRATIONS_PER_HOUR: countSchema.default(DEFAULT_LIMITS.registrationsPerHour),
  ATTEMPTS_PER_HOUR: countSchema.default(DEFAULT_LIMITS.attemptsPerHour),
  WEB_SEARCHES_PER_DAY: countSchema.default(DEFAULT_LIMITS.webSearchesPerDay),
  FREE_PROVIDER_CALLS_PER_DAY: countSchema.default(DEFAULT_LIMITS.providerCallsPerDay.free),
  PAID_PROVIDER_CALLS_PER_DAY: countSchema.default(DEFAULT_LIMITS.providerCallsPerDay.paid),
  SANDBOX_PROVIDER_CALLS_PER_DAY: countSchema.default(DEFAULT_LIMITS.providerCallsPerDay.sandbox),
});

/** The error names every missing or invalid setting, and quotes no value. */
export function parseSettings(
  environment: NodeJS.ProcessEnv,
): { status: 'valid'; settings: Settings } | { status: 'invalid'; message: string } {
  const result = settingsSchema.validate({ ...environment }, { abortEarly: false, stripUnknown: true });
  if (!result.error) return { status: 'valid', settings: result.value };
  return { status: 'invalid', message: result.error.details.map(({ message }) => message).join('\n') };
}
