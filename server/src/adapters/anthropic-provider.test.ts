import type Anthropic from '@anthropic-ai/sdk';
import { expect, it } from 'vitest';
import { buildAskRequest, buildProviderContext, buildReportRequest } from '../../test/builders';
import {
  BROKEN_RESPONSES,
  STALLED_RESPONSES,
  startFakeAiApi,
  type ScriptedResponse,
} from '../../test/fake-ai-api';
import { createLoopbackProviders } from '../../test/loopback-providers';
import { buildAnthropicMessage, buildTextBlock } from '../../test/provider-responses';

const ANSWER_MESSAGE = buildAnthropicMessage([buildTextBlock('A steady week.')]);
const SEARCH_BLOCKS: Anthropic.ContentBlock[] = [
  buildTextBlock('Let me search.'),
  {
    type: 'server_tool_use',
    id: 'tool_1',
    name: 'web_search',
    input: { query: 'gyudon' },
    caller: { type: 'direct' },
  },
  { type: 'web_search_tool_result', tool_use_id: 'tool_1', content: [], caller: { type: 'direct' } },
];
const PAUSED_MESSAGE = buildAnthropicMessage(SEARCH_BLOCKS, 'pause_turn');

async function setUpProvider(...responses: ScriptedResponse[]) {
  const { url, requestBodies } = await startFakeAiApi(responses);
  const { answerQuestion } = createLoopbackProviders(url).askProvider;
  return { answerQuestion, requestBodies };
}

it('returns the answer', async () => {
  const { answerQuestion } = await setUpProvider(ANSWER_MESSAGE);

  const result = await answerQuestion(buildAskRequest(), buildProviderContext());

  expect(result).toEqual({ output: { text: 'A steady week.', sources: [] }, hasSearchedWeb: false });
});

it('sends the thread to the configured model', async () => {
  const { answerQuestion, requestBodies } = await setUpProvider(ANSWER_MESSAGE);

  await answerQuestion(buildAskRequest(), buildProviderContext());

  expect(requestBodies).toMatchObject([
    { model: 'test-model', messages: [{ role: 'user', content: 'How was my week?' }] },
  ]);
});

it.each([
  ["the user's language", 'Answer in Japanese'],
  ['the daily totals', '"date":"2026-05-31","intakeKcal":1850,"balanceKcal":-70'],
  ['the weekday of each date', '"weekday":"Sun","date":"2026-05-31"'],
  ['the attached report', '"periodSize":"month"'],
  ['the safety rules', 'signs of disordered eating'],
])('includes %s in the system prompt', async (_description, expectedText) => {
  const { answerQuestion, requestBodies } = await setUpProvider(ANSWER_MESSAGE);

  await answerQuestion(
    buildAskRequest({ language: 'ja', report: buildReportRequest().report }),
    buildProviderContext(),
  );

  expect(requestBodies[0]?.system).toContain(expectedText);
});

it.each([
  [false, undefined],
  [true, [expect.objectContaining({ name: 'web_search', max_uses: 2 })]],
])('offers web search according to canSearchWeb = %s', async (canSearchWeb, expectedTools) => {
  const { answerQuestion, requestBodies } = await setUpProvider(ANSWER_MESSAGE);

  await answerQuestion(buildAskRequest(), buildProviderContext({ canSearchWeb }));

  expect(requestBodies[0]?.tools).toEqual(expectedTools);
});

it('returns the text after a web search with its cited sources', async () => {
  const source = { title: 'Menu', url: 'https://example.com/menu' };
  const citedBlock = buildTextBlock('635 kcal.', [
    { ...source, type: 'web_search_result_location', cited_text: '635', encrypted_index: 'a' },
  ]);
  const { answerQuestion } = await setUpProvider(
    buildAnthropicMessage([...SEARCH_BLOCKS, buildTextBlock('It has '), citedBlock]),
  );

  const result = await answerQuestion(buildAskRequest(), buildProviderContext({ canSearchWeb: true }));

  expect(result).toEqual({ output: { text: 'It has 635 kcal.', sources: [source] }, hasSearchedWeb: true });
});

it('sends the content of a paused turn back unchanged', async () => {
  const { answerQuestion, requestBodies } = await setUpProvider(PAUSED_MESSAGE, ANSWER_MESSAGE);

  await answerQuestion(buildAskRequest(), buildProviderContext({ canSearchWeb: true }));

  expect(requestBodies[1]).toHaveProperty('messages.1', { role: 'assistant', content: SEARCH_BLOCKS });
});

it('returns the answer that follows a paused turn', async () => {
  const { answerQuestion } = await setUpProvider(PAUSED_MESSAGE, ANSWER_MESSAGE);

  const result = await answerQuestion(buildAskRequest(), buildProviderContext({ canSearchWeb: true }));

  expect(result).toEqual({ output: { text: 'A steady week.', sources: [] }, hasSearchedWeb: true });
});

it.each([
  ['a refusal', 'answer_refused', buildAnthropicMessage([], 'refusal')],
  [
    'truncated output',
    'provider_unavailable',
    buildAnthropicMessage([buildTextBlock('A ste')], 'max_tokens'),
  ],
  ['empty output', 'provider_unavailable', buildAnthropicMessage([])],
  ['a turn that stays paused', 'provider_unavailable', PAUSED_MESSAGE],
])('reports %s as %s', async (_description, code, response) => {
  const { answerQuestion } = await setUpProvider(response);

  await expect(answerQuestion(buildAskRequest(), buildProviderContext())).rejects.toMatchObject({ code });
});

it.each(BROKEN_RESPONSES)('reports %s as provider_unavailable', async (_description, response) => {
  const { answerQuestion } = await setUpProvider(response);

  const result = answerQuestion(buildAskRequest(), buildProviderContext());

  await expect(result).rejects.toMatchObject({ code: 'provider_unavailable' });
});

it.each(STALLED_RESPONSES)('rejects on abort when the response stalls %s', async (_description, response) => {
  const { answerQuestion } = await setUpProvider(response);

  const result = answerQuestion(
    buildAskRequest(),
    buildProviderContext({ signal: AbortSignal.timeout(200) }),
  );

  await expect(result).rejects.toMatchObject({ code: 'provider_unavailable' });
});
