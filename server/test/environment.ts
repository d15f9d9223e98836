import { generateKeyPairSync } from 'node:crypto';
import { generateCertificateChain } from './certificate-chain';

/** Returns valid settings as environment variables. No service accepts its keys. */
export async function generateEnvironment(databaseUrl: string) {
  const { rootCertificate } = await generateCertificateChain();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    OPENAI_API_KEY: 'test',
    OPENAI_MODEL: 'test-model',
    ANTHROPIC_API_KEY: 'test',
    ANTHROPIC_MODEL: 'test-model',
    APP_STORE_BUNDLE_ID: 'app.example.tracker',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATE: rootCertificate.toString('base64'),
    GOOGLE_PLAY_PACKAGE_NAME: 'app.example.tracker',
    GOOGLE_PLAY_CLIENT_EMAIL: 'server@project.example',
    GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    GOOGLE_PUBSUB_AUDIENCE: 'https://server.example',
    GOOGLE_PUBSUB_SERVICE_ACCOUNT: 'push@project.example',
  };
}
