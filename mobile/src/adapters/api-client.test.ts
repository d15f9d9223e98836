import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Joi from 'joi';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeInstallationStore } from '../../dev/fakes/fake-installation-store';
import { createApiClient } from './api-client';

type Reply = { status: number; body: string } | 'stall' | 'disconnect';

interface ClientOptions {
  token?: string | null;
  reply?: Reply;
  registrationReply?: Reply;
  requestTimeoutMs?: number;
}

const REQUEST = { path: '/v1/usage', responseSchema: Joi.object({ used: Joi.number().required() }) };
const UNAUTHORIZED_REPLY = { status: 401, body: '{"code":"unauthorized","message":"Unknown token"}' };
const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => server.removeAllListeners('request'));
afterAll(() => server.close().closeAllConnections());

/** The loopback server knows only the token "valid-token", and answers its requests with `reply`. */
function setUpClient({
  token = 'valid-token',
  reply = { status: 200, body: '{"used":2}' },
  registrationReply = { status: 201, body: '{"token":"valid-token"}' },
  requestTimeoutMs,
}: ClientOptions = {}) {
  const requests: { method?: string; url?: string; body: string }[] = [];
  server.on('request', async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, body: await text(request) });
    const routeReply = headers.authorization === 'Bearer valid-token' ? reply : UNAUTHORIZED_REPLY;
    const selectedReply = url === '/v1/installations' ? registrationReply : routeReply;
    if (selectedReply === 'disconnect') response.destroy();
    else if (selectedReply !== 'stall') response.writeHead(selectedReply.status).end(selectedReply.body);
  });
  const installationStore = createFakeInstallationStore(token);
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createApiClient({
    serverUrl,
    installationStore,
    device: createFakeDevice(),
    requestTimeoutMs,
  });
  return { client, installationStore, requests };
}

it('registers and stores the token before the first request', async () => {
  const { client, installationStore } = setUpClient({ token: null });

  expect(await client.sendRequest(REQUEST)).toEqual({ status: 'succeeded', value: { used: 2 } });
  expect(await installationStore.readToken()).toBe('valid-token');
});

it.each([null, 'unknown-token'])(
  'registers once for concurrent requests with the token %s',
  async (token) => {
    const { client, requests } = setUpClient({ token });

    await Promise.all([
      client.sendRequest(REQUEST),
      client.sendRequest(REQUEST),
      client.sendRequest(REQUEST),
    ]);

    expect(requests.filter(({ url }) => url === '/v1/installations')).toHaveLength(1);
  },
);

it('keeps a token that is restored while an unknown one is being rejected', async () => {
  const { client, installationStore, requests } = setUpClient({ token: 'unknown-token' });

  await Promise.all([client.sendRequest(REQUEST), installationStore.writeToken('valid-token')]);

  expect(requests.map(({ url }) => url)).toEqual(['/v1/usage', '/v1/usage']);
});

it('does not register again after a 401 from a proxy', async () => {
  const { client, requests } = setUpClient({ reply: { status: 401, body: '<h1>Sign in</h1>' } });

  expect(await client.sendRequest(REQUEST)).toEqual({
    status: 'failed',
    reason: 'rejected',
    httpStatus: 401,
    error: null,
  });
  expect(requests).toHaveLength(1);
});

it('returns the error of a refused registration', async () => {
  const registrationReply = {
    status: 429,
    body: '{"code":"too_many_registrations","message":"Limit reached"}',
  };
  const { client } = setUpClient({ token: null, registrationReply });

  expect(await client.sendRequest(REQUEST)).toMatchObject({
    httpStatus: 429,
    error: { code: 'too_many_registrations' },
  });
});

it('posts a body as UTF-8 JSON', async () => {
  const { client, requests } = setUpClient();

  await client.sendRequest({ ...REQUEST, body: { description: '牛丼' } });

  expect(requests).toMatchObject([{ method: 'POST', body: '{"description":"牛丼"}' }]);
});

it('ignores response fields that a later server adds', async () => {
  const { client } = setUpClient({ reply: { status: 200, body: '{"used":2,"bonus":1}' } });

  expect(await client.sendRequest(REQUEST)).toEqual({ status: 'succeeded', value: { used: 2 } });
});

it.each(['<html>', '', 'null', '{"used":"2"}'])('reports the body "%s" as invalidResponse', async (body) => {
  const { client } = setUpClient({ reply: { status: 200, body } });

  expect(await client.sendRequest(REQUEST)).toEqual({ status: 'failed', reason: 'invalidResponse' });
});

it('reports a stalled response as timeout', async () => {
  const { client } = setUpClient({ reply: 'stall', requestTimeoutMs: 100 });

  expect(await client.sendRequest(REQUEST)).toEqual({ status: 'failed', reason: 'timeout' });
});

it('reports a dropped connection as offline', async () => {
  const { client } = setUpClient({ reply: 'disconnect' });

  expect(await client.sendRequest(REQUEST)).toEqual({ status: 'failed', reason: 'offline' });
});

it('reports an aborted request as cancelled', async () => {
  const { client } = setUpClient({ reply: 'stall' });
  const controller = new AbortController();
  server.once('request', (request) => request.once('end', () => controller.abort()));

  expect(await client.sendRequest({ ...REQUEST, signal: controller.signal })).toEqual({
    status: 'failed',
    reason: 'cancelled',
  });
});
