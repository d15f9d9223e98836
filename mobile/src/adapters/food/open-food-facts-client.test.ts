import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createOpenFoodFactsClient } from './open-food-facts-client';

const BARCODE = '2000000000015';
const PRODUCT_BODY = JSON.stringify({
  product: { product_name: 'Granola', nutriments: { 'energy-kcal_100g': 440 } },
});

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startFakeApi({ status = 200, body = PRODUCT_BODY, isStalled = false } = {}) {
  const requests: IncomingMessage[] = [];
  server = createServer((request, response) => {
    requests.push(request);
    if (!isStalled) response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const clock = createFakeClock(new Date('2027-01-14T12:00'));
  const client = createOpenFoodFactsClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    appVersion: '1.2.3',
    contactEmail: 'team@example.com',
    clock,
    requestTimeoutMs: isStalled ? 50 : undefined,
  });
  const lookUpProduct = () => client.lookUpProduct(BARCODE, 'ja');
  const lookUpRepeatedly = (length: number) => Promise.all(Array.from({ length }, lookUpProduct));
  return { requests, clock, lookUpProduct, lookUpRepeatedly };
}

it('returns the product', async () => {
  const { lookUpProduct } = await startFakeApi();

  expect(await lookUpProduct()).toMatchObject({
    status: 'found',
    product: { food: { name: 'Granola', kcal: 440 } },
  });
});

it('sends only the barcode and a fixed list of fields', async () => {
  const { requests, lookUpProduct } = await startFakeApi();

  await lookUpProduct();

  expect(requests[0]?.url).toBe(
    '/api/v3.4/product/2000000000015?fields=product_name,product_name_en,product_name_ja,brands,serving_quantity,product_quantity,nutriments',
  );
});

it('identifies the app and its contact address', async () => {
  const { requests, lookUpProduct } = await startFakeApi();

  await lookUpProduct();

  expect(requests[0]?.headers['user-agent']).toBe('CalorieBalance/1.2.3 (team@example.com)');
});

it.each([
  [404, '{}', { status: 'notFound' }],
  [429, '', { status: 'failed', reason: 'rateLimited' }],
  [503, '', { status: 'failed', reason: 'rateLimited' }],
  [500, '', { status: 'failed', reason: 'unavailable' }],
  [200, '<html>', { status: 'failed', reason: 'unavailable' }],
  [200, '{}', { status: 'failed', reason: 'unavailable' }],
])('maps HTTP %i with body "%s" to %j', async (status, body, expectedResult) => {
  const { lookUpProduct } = await startFakeApi({ status, body });

  expect(await lookUpProduct()).toEqual(expectedResult);
});

it('times out on a stalled response', async () => {
  const { lookUpProduct } = await startFakeApi({ isStalled: true });

  expect(await lookUpProduct()).toEqual({ status: 'failed', reason: 'timeout' });
});

it('reports a dropped connection as offline', async () => {
  const { lookUpProduct } = await startFakeApi();
  server.on('connection', (socket) => socket.resetAndDestroy());

  expect(await lookUpProduct()).toEqual({ status: 'failed', reason: 'offline' });
});

it('sends at most 15 requests in a minute', async () => {
  const { requests, lookUpRepeatedly } = await startFakeApi();

  const results = await lookUpRepeatedly(16);

  expect(requests).toHaveLength(15);
  expect(results[15]).toEqual({ status: 'failed', reason: 'rateLimited' });
});

it('sends requests again a minute after reaching the limit', async () => {
  const { clock, lookUpProduct, lookUpRepeatedly } = await startFakeApi();
  await lookUpRepeatedly(15);

  clock.setNow(new Date('2027-01-14T12:01'));

  expect(await lookUpProduct()).toMatchObject({ status: 'found' });
});
