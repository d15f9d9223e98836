import { androidpublisher } from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { exportSPKI, generateKeyPair, SignJWT } from 'jose';
import { createGooglePlayClient } from '../src/adapters/google-play-client';
import { PACKAGE_NAME, type PlayProduct, type PlaySubscription } from './google-play-builders';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PUSH_AUDIENCE = 'https://server.example/v1/notifications/google-play';
const PUSH_SERVICE_ACCOUNT = 'push@project.example';

/** The real adapter, with every Google endpoint replaced by `fakeUrl`. */
export function createLoopbackGooglePlayClient(fakeUrl: string, getNow: () => number) {
  const auth = new OAuth2Client({
    credentials: { refresh_token: 'test-refresh-token' },
    endpoints: { oauth2TokenUrl: `${fakeUrl}/token`, oauth2FederatedSignonPemCertsUrl: `${fakeUrl}/certs` },
    transporterOptions: { noProxy: [fakeUrl] },
  });
  return createGooglePlayClient({
    publisher: androidpublisher({ version: 'v3', auth, rootUrl: fakeUrl }),
    packageName: PACKAGE_NAME,
    pushAuthentication: {
      idTokenClient: auth,
      audience: PUSH_AUDIENCE,
      serviceAccountEmail: PUSH_SERVICE_ACCOUNT,
    },
    getNow,
  });
}

/** Starts a loopback server with the Play Developer API's purchase routes and Google's OAuth routes. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const purchasesByToken = new Map<string, PlaySubscription | PlayProduct>();
  const acknowledgedTokens: string[] = [];
  const failingMethods = new Set<string>();
  let areCredentialsRevoked = false;
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-www-form-urlencoded', async () => null);

  server.addHook('onRequest', async (request, reply) => {
    if (failingMethods.has(request.method) && request.url.startsWith(PURCHASES_PATH)) {
      await reply.code(503).send({ error: { code: 503, message: `Unavailable: ${request.url}` } });
    }
  });
  server.post('/token', (_request, reply) =>
    areCredentialsRevoked
      ? reply.code(400).send({ error: 'invalid_grant' })
      : reply.send({ access_token: 'test-access-token', expires_in: 3600 }),
  );
  server.get('/certs', async (_request, reply) =>
    reply.header('cache-control', 'max-age=3600').send({ 'test-key': await exportSPKI(publicKey) }),
  );
  server.get<{ Params: { resource: string; token: string } }>(
    `${PURCHASES_PATH}/:resource/tokens/:token`,
    ({ params }, reply) => {
      const purchase = purchasesByToken.get(params.token);
      const resource = purchase && ('lineItems' in purchase ? 'subscriptionsv2' : 'productsv2');
      if (resource === params.resource) return reply.send(purchase);
      return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
    },
  );
  server.post<{ Params: { action: string } }>(
    `${PURCHASES_PATH}/:resource/:productId/tokens/:action`,
    ({ params }, reply) => {
      const [token = '', method] = params.action.split(':');
      const purchase = purchasesByToken.get(token);
      if (!purchase || method !== 'acknowledge') return reply.code(400).send();
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      acknowledgedTokens.push(token);
      return reply.code(204).send();
    },
  );

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    purchasesByToken,
    acknowledgedTokens,
    /** HTTP methods that the purchase routes answer with status 503. */
    failingMethods,
    revokeCredentials() {
      areCredentialsRevoked = true;
    },
    close: () => server.close(),
    signIdToken: (claims: object = {}, signingKey = privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_SERVICE_ACCOUNT,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'test-key' })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(signingKey),
  };
}
