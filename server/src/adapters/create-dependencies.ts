import Anthropic from '@anthropic-ai/sdk';
import { androidpublisher } from '@googleapis/androidpublisher';
import { JWT, OAuth2Client } from 'google-auth-library';
import OpenAI from 'openai';
import { openDatabase } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { DEFAULT_LIMITS } from '../limits/limits';
import type { Settings } from '../settings';
import { AI_SDK_OPTIONS } from './ai-sdk-options';
import { createAnthropicProvider } from './anthropic-provider';
import { createAppStoreClient } from './app-store-client';
import { createGooglePlayClient } from './google-play-client';
import { createOpenAiProvider } from './openai-provider';

const GOOGLE_REQUEST_TIMEOUT_MS = 10_000;

function createStores(settings: Settings): ServerDependencies['stores'] {
  // The transporter sends the Play API's requests, and also those for access tokens and signing keys.
  const transporterOptions = { timeout: GOOGLE_REQUEST_TIMEOUT_MS };
  const auth = new JWT({
    email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
    key: settings.GOOGLE_PLAY_PRIVATE_KEY,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions,
  });
  return {
    appStore: createAppStoreClient({
      rootCertificate: Buffer.from(settings.APP_STORE_ROOT_CERTIFICATE, 'base64'),
      enableOnlineChecks: true,
      bundleId: settings.APP_STORE_BUNDLE_ID,
      appAppleId: settings.APP_STORE_APP_ID,
    }),
    googlePlay: createGooglePlayClient({
      publisher: androidpublisher({ version: 'v3', auth }),
      packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
      pushAuthentication: {
        idTokenClient: new OAuth2Client({ transporterOptions }),
        audience: settings.GOOGLE_PUBSUB_AUDIENCE,
        serviceAccountEmail: settings.GOOGLE_PUBSUB_SERVICE_ACCOUNT,
      },
      getNow: Date.now,
    }),
  };
}

export function createDependencies(settings: Settings): ServerDependencies {
  const openAi = new OpenAI({ ...AI_SDK_OPTIONS, apiKey: settings.OPENAI_API_KEY });
  const anthropic = new Anthropic({ ...AI_SDK_OPTIONS, apiKey: settings.ANTHROPIC_API_KEY });
  return {
    database: openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    estimateProvider: createOpenAiProvider(openAi, settings.OPENAI_MODEL),
    askProvider: createAnthropicProvider(anthropic, settings.ANTHROPIC_MODEL),
    stores: createStores(settings),
    limits: {
      aiDeadlineMs: DEFAULT_LIMITS.aiDeadlineMs,
      registrationsPerHour: settings.REGISTRATIONS_PER_HOUR,
      attemptsPerHour: settings.ATTEMPTS_PER_HOUR,
      webSearchesPerDay: settings.WEB_SEARCHES_PER_DAY,
      providerCallsPerDay: {
        free: settings.FREE_PROVIDER_CALLS_PER_DAY,
        paid: settings.PAID_PROVIDER_CALLS_PER_DAY,
        sandbox: settings.SANDBOX_PROVIDER_CALLS_PER_DAY,
      },
    },
    getNow: Date.now,
  };
}
