import type { FastifyInstance, FastifyReply } from 'fastify';
import Joi from 'joi';
import type { ServerDependencies } from '../dependencies';
import { parseBearerToken } from '../http/bearer-token';
import { acknowledgeEntry } from './acknowledgements';
import { findLedgerEntry, recordPurchase } from './ledger';
import type { Purchase } from './purchase';

export const NOTIFICATION_PATHS = {
  appStore: {
    production: '/v1/notifications/app-store/production',
    sandbox: '/v1/notifications/app-store/sandbox',
  },
  googlePlay: '/v1/notifications/google-play',
} as const;

const appStoreBodySchema = Joi.object({ signedPayload: Joi.string().required() }).unknown();
const pubSubBodySchema = Joi.object({
  message: Joi.object({ data: Joi.string().required() }).unknown().required(),
}).unknown();
const sharedSchema = { security: [], response: { 204: { type: 'null' } } };

export function registerNotificationRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, stores, getNow } = dependencies;

  /** Replies after the ledger write, because both stores resend a notification until it succeeds. */
  async function applyNotification(purchase: Purchase | null, reply: FastifyReply): Promise<void> {
    if (purchase) {
      const entry = await recordPurchase(database, { purchase, installationId: null, now: getNow() });
      await acknowledgeEntry(dependencies, entry, reply.log);
    }
    await reply.code(204).send();
  }

  for (const environment of ['production', 'sandbox'] as const) {
    server.post<{ Body: { signedPayload: string } }>(
      NOTIFICATION_PATHS.appStore[environment],
      { schema: { ...sharedSchema, body: appStoreBodySchema } },
      async ({ body: { signedPayload } }, reply) => {
        const purchase = await stores.appStore.verifyNotification({ signedPayload, environment });
        await applyNotification(purchase, reply);
      },
    );
  }

  server.post<{ Body: { message: { data: string } } }>(
    NOTIFICATION_PATHS.googlePlay,
    { schema: { ...sharedSchema, body: pubSubBodySchema } },
    async ({ body, headers }, reply) => {
      const purchase = await stores.googlePlay.verifyNotification({
        idToken: parseBearerToken(headers.authorization),
        dataBase64: body.message.data,
        findRecordedPurchase: (purchaseToken) => findLedgerEntry(database, 'googlePlay', purchaseToken),
      });
      await applyNotification(purchase, reply);
    },
  );
}
