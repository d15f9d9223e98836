import type { FastifyReply } from 'fastify';
import { expect, it, vi } from 'vitest';
import { buildAskRequest, buildMealRequest, buildProviderContext, RAMEN_ESTIMATE } from '../../test/builders';
import { startFakeAiApi } from '../../test/fake-ai-api';
import { createLoopbackProviders } from '../../test/loopback-providers';
import { buildAnthropicMessage, buildOpenAiEstimate, buildTextBlock } from '../../test/provider-responses';

it("sends the OpenAI SDK's headers", async () => {
  const sendEstimate = vi.fn((reply: FastifyReply) => void reply.send(buildOpenAiEstimate(RAMEN_ESTIMATE)));
  const { estimateProvider } = createLoopbackProviders((await startFakeAiApi([sendEstimate])).url);

  await estimateProvider.estimateMeal(buildMealRequest(), buildProviderContext());

  expect(sendEstimate.mock.lastCall?.[0].request.headers).toMatchObject({ authorization: 'Bearer test' });
});

it("sends the Anthropic SDK's headers", async () => {
  const message = buildAnthropicMessage([buildTextBlock('A steady week.')]);
  const sendMessage = vi.fn((reply: FastifyReply) => void reply.send(message));
  const { askProvider } = createLoopbackProviders((await startFakeAiApi([sendMessage])).url);

  await askProvider.answerQuestion(buildAskRequest(), buildProviderContext());

  expect(sendMessage.mock.lastCall?.[0].request.headers).toMatchObject({
    authorization: 'Bearer test',
    'anthropic-version': expect.any(String),
  });
});

it("does not send the user's text to the target of a redirect", async () => {
  const redirectTarget = await startFakeAiApi([buildOpenAiEstimate(RAMEN_ESTIMATE)]);
  const { url } = await startFakeAiApi([(reply) => void reply.redirect(redirectTarget.url, 307)]);
  const { estimateProvider } = createLoopbackProviders(url);

  const result = estimateProvider.estimateMeal(buildMealRequest(), buildProviderContext());

  await expect(result).rejects.toMatchObject({ code: 'provider_unavailable' });
  expect(redirectTarget.requestBodies).toEqual([]);
});
