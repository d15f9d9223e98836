import { request } from 'undici';

/**
 * The part of `fetch` that the SDKs need for a JSON request without streaming. The global `fetch` takes
 * almost a third of an AI request's CPU time. Redirects are not followed.
 */
async function fetchBuffered(url: string | URL | Request, init: RequestInit = {}): Promise<Response> {
  const { method, headers, body, signal } = init;
  if (typeof url !== 'string' || typeof body !== 'string') {
    throw new TypeError(`url and init.body must be strings, received ${typeof url} and ${typeof body}`);
  }
  const response = await request(url, { method, headers: new Headers(headers), body, signal });
  return new Response(await response.body.arrayBuffer(), {
    status: response.statusCode,
    headers: { 'content-type': String(response.headers['content-type'] ?? '') },
  });
}

/** Client options for both the OpenAI and the Anthropic SDK. */
export const AI_SDK_OPTIONS = {
  fetch: fetchBuffered,
  maxRetries: 0,
  // At the debug level, which an environment variable can select, both SDKs log request bodies.
  logLevel: 'off',
} as const;
