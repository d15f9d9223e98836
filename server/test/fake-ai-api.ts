import Fastify, { type FastifyReply } from 'fastify';
import { onTestFinished } from 'vitest';

/** A JSON body to send with status 200, or a function that writes the reply itself. */
export type ScriptedResponse = Record<string, unknown> | ((reply: FastifyReply) => void);

export function buildErrorResponse(statusCode: number, message = 'Upstream failure'): ScriptedResponse {
  return (reply) => void reply.code(statusCode).send({ error: { type: 'api_error', message } });
}

export const BROKEN_RESPONSES: [string, ScriptedResponse][] = [
  ['status 429', buildErrorResponse(429)],
  ['status 500', buildErrorResponse(500)],
  ['status 529', buildErrorResponse(529)],
  ['a body that is invalid JSON', (reply) => void reply.type('application/json').send('{"id":')],
  ['an HTML body', (reply) => void reply.type('text/html').send('<h1>Gateway</h1>')],
  ['a closed connection', (reply) => void reply.raw.destroy()],
];

export const STALLED_RESPONSES: [string, ScriptedResponse][] = [
  ['before the headers', (reply) => void reply.hijack()],
  [
    'inside the body',
    (reply) => void reply.hijack().raw.writeHead(200, { 'content-type': 'application/json' }).write('{"id":'),
  ],
];

/** Starts a loopback server that answers with `responses` in order, and then repeats the last one. */
export async function startFakeAiApi(responses: ScriptedResponse[]) {
  const requestBodies: Record<string, unknown>[] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.post<{ Body: Record<string, unknown> }>('*', (request, reply) => {
    const response = responses[requestBodies.length] ?? responses.at(-1);
    requestBodies.push(request.body);
    if (typeof response === 'function') response(reply);
    else void reply.send(response);
  });
  onTestFinished(() => server.close());
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), requestBodies };
}
