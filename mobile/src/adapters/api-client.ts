import { AI_DEADLINE_MS } from '@calorie-balance/contracts/ai-request';
import { errorResponseSchema } from '@calorie-balance/contracts/errors';
import { registrationResponseSchema } from '@calorie-balance/contracts/installations';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { ObjectSchema } from 'joi';
import type { Device } from '../services/device';
import type { InstallationStore } from '../services/installation-store';
import type { ServerResult } from '../services/server-result';

interface ApiRequest<Value> {
  path: string;
  /** A request with a body is a POST, and one without is a GET. */
  body?: object;
  responseSchema: ObjectSchema<Value>;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Registers the installation first if it has no token. */
  sendRequest: <Value>(request: ApiRequest<Value>) => Promise<ServerResult<Value>>;
}

interface ApiClientOptions {
  serverUrl: string;
  installationStore: InstallationStore;
  device: Pick<Device, 'generateId' | 'getTimeZone'>;
  requestTimeoutMs?: number;
}

/** Slightly longer than the server's deadline, so that its verdict on the charge arrives first. */
const DEFAULT_REQUEST_TIMEOUT_MS = AI_DEADLINE_MS + 3000;

function parseBody<Value>(text: string, schema: ObjectSchema<Value>): Value | null {
  try {
    // A later server may add fields.
    const result = schema.required().validate(JSON.parse(text), { convert: false, stripUnknown: true });
    return result.error ? null : result.value;
  } catch {
    return null;
  }
}

export function createApiClient({
  serverUrl,
  installationStore,
  device,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  let pendingRegistration: Promise<ServerResult<{ token: string }>> | null = null;

  async function fetchResult<Value>(
    { path, body, responseSchema, signal }: ApiRequest<Value>,
    token?: string,
  ): Promise<ServerResult<Value>> {
    if (signal?.aborted) return { status: 'failed', reason: 'cancelled' };
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, requestTimeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(serverUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      const text = await response.text();
      if (!response.ok)
        return {
          status: 'failed',
          reason: 'rejected',
          httpStatus: response.status,
          error: parseBody(text, errorResponseSchema),
        };
      const value = parseBody(text, responseSchema);
      return value ? { status: 'succeeded', value } : { status: 'failed', reason: 'invalidResponse' };
    } catch {
      if (signal?.aborted) return { status: 'failed', reason: 'cancelled' };
      return { status: 'failed', reason: controller.signal.aborted ? 'timeout' : 'offline' };
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function obtainToken(rejectedToken: string | null): Promise<ServerResult<{ token: string }>> {
    // Another request or a restore may have stored a token since `rejectedToken` was read.
    const token = await installationStore.readToken();
    if (token !== null && token !== rejectedToken) return { status: 'succeeded', value: { token } };

    const body = { installationId: device.generateId(), timeZone: device.getTimeZone() };
    const result = await fetchResult({
      path: API_PATHS.installations,
      body,
      responseSchema: registrationResponseSchema,
    });
    if (result.status === 'succeeded') await installationStore.writeToken(result.value.token);
    return result;
  }

  return {
    async sendRequest(request) {
      const storedToken = await installationStore.readToken();
      if (storedToken !== null) {
        const result = await fetchResult(request, storedToken);
        const isTokenUnknown =
          result.status === 'failed' && result.reason === 'rejected' && result.error?.code === 'unauthorized';
        if (!isTokenUnknown) return result;
      }
      pendingRegistration ??= obtainToken(storedToken).finally(() => (pendingRegistration = null));
      const registration = await pendingRegistration;
      return registration.status === 'failed' ? registration : fetchResult(request, registration.value.token);
    },
  };
}
