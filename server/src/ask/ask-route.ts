import {
  answerResponseSchema,
  askRequestSchema,
  type AnswerResponse,
  type AskRequest,
  type ChatMessage,
} from '@calorie-balance/contracts/answers';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { FastifyInstance } from 'fastify';
import type { AiRequestRunner } from '../ai/ai-request-runner';
import type { AskProvider } from '../ai/providers';
import { ApiError } from '../http/api-error';
import { compileSummaryValidator } from '../http/summary-validator';
import { BODY_LIMIT_BYTES } from '../limits/limits';

function validateMessages(messages: ChatMessage[]): void {
  if (messages.at(0)?.role !== 'user' || messages.at(-1)?.role !== 'user') {
    throw new ApiError('invalid_request', 'body.messages must start and end with the role "user"');
  }
  if (messages.some(({ text }) => text.trim() === '')) {
    throw new ApiError('invalid_request', 'body.messages must not contain a blank text');
  }
}

export function registerAskRoute(
  server: FastifyInstance,
  provider: AskProvider,
  runAiRequest: AiRequestRunner,
): void {
  server.post<{ Body: AskRequest; Reply: AnswerResponse }>(
    API_PATHS.ask,
    {
      bodyLimit: BODY_LIMIT_BYTES.ask,
      validatorCompiler: compileSummaryValidator,
      schema: { body: askRequestSchema, response: { 200: answerResponseSchema } },
    },
    (request, reply) => {
      validateMessages(request.body.messages);
      return runAiRequest(request.body, reply, provider.answerQuestion, { supportsWebSearch: true });
    },
  );
}
