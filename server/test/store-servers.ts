import { expect, onTestFinished } from 'vitest';
import { fakeStores } from '../dev/fake-stores';
import type { Limits } from '../src/limits/limits';
import { NOTIFICATION_PATHS } from '../src/purchases/notification-routes';
import {
  createFakeAppStore,
  createOfflineAppStoreClient,
  type Notification,
  type Transaction,
} from './fake-app-store';
import { createLoopbackGooglePlayClient, startFakeGooglePlay } from './fake-google-play';
import {
  buildPlayProduct,
  buildPlayRequest,
  buildPlaySubscription,
  buildPubSubBody,
} from './google-play-builders';
import { startServerWithClient } from './test-server';

/** Starts a server whose real App Store adapter trusts a generated certificate chain. */
export async function startAppStoreServer(databaseUrl: string, limits?: Partial<Limits>) {
  const appStore = await createFakeAppStore();
  const stores = { ...fakeStores, appStore: createOfflineAppStoreClient(appStore.rootCertificate) };
  const { server, client } = await startServerWithClient(databaseUrl, { stores, limits });

  return {
    appStore,
    server,
    client,
    async submitTransaction(transaction: Transaction, sender = client) {
      return sender.submitPurchase(await appStore.signPurchase(transaction));
    },
    async sendNotifications(notifications: Notification[]) {
      for (const notification of notifications) {
        const body = await appStore.signNotification(notification);
        expect((await server.sendRequest(NOTIFICATION_PATHS.appStore.production, body)).status).toBe(204);
      }
    },
  };
}

/** Starts a server whose real Google Play adapter calls a loopback fake. */
export async function startGooglePlayServer(databaseUrl: string) {
  const googlePlay = await startFakeGooglePlay();
  onTestFinished(googlePlay.close);
  const getNow = (): number => server.getNow();
  const stores = { ...fakeStores, googlePlay: createLoopbackGooglePlayClient(googlePlay.url, getNow) };
  const { server, client } = await startServerWithClient(databaseUrl, { stores });

  return {
    googlePlay,
    server,
    client,
    buySubscription(subscription = buildPlaySubscription()) {
      googlePlay.purchasesByToken.set('subscription-token', subscription);
      return client.submitPurchase(buildPlayRequest('plus_monthly', 'subscription-token'));
    },
    buyPoints(product = buildPlayProduct()) {
      googlePlay.purchasesByToken.set('points-token', product);
      return client.submitPurchase(buildPlayRequest('points_50', 'points-token'));
    },
    async sendNotification(notification: object, idToken?: string) {
      const headers = { authorization: `Bearer ${idToken ?? (await googlePlay.signIdToken())}` };
      return server.sendRequest(NOTIFICATION_PATHS.googlePlay, buildPubSubBody(notification), { headers });
    },
  };
}
