import type Anthropic from '@anthropic-ai/sdk';
import type { AskRequest } from '@calorie-balance/contracts/answers';
import type { Answer, AskProvider, ProviderContext, ProviderResult } from '../ai/providers';
import { selectSources } from '../ai/sources';
import { buildAskPrompt } from '../ask/ask-prompt';
import { ApiError } from '../http/api-error';

const MAX_OUTPUT_TOKENS = 3000;
const MAX_CONTINUATION_COUNT = 2;

const WEB_SEARCH_TOOL: Anthropic.ToolUnion = {
  type: 'web_search_20260318',
  name: 'web_search',
  allowed_callers: ['direct'],
  max_uses: 2,
  user_location: { type: 'approximate', country: 'JP' },
};

function parseAnswer(
  content: Anthropic.ContentBlock[],
  stopReason: Anthropic.StopReason | null,
): ProviderResult<Answer> {
  if (stopReason === 'refusal') throw new ApiError('answer_refused', 'The model refused the request');

  // Text before the last search result only announces the search.
  const lastSearchIndex = content.findLastIndex(({ type }) => type === 'web_search_tool_result');
  const textBlocks = content.slice(lastSearchIndex + 1).filter((block) => block.type === 'text');
  const text = textBlocks
    .map((block) => block.text)
    .join('')
    .trim();
  if (stopReason !== 'end_turn' || text === '') {
    throw new ApiError(
      'provider_unavailable',
      `The Anthropic response is incomplete: stop_reason ${stopReason}`,
    );
  }

  const citations = textBlocks
    .flatMap((block) => block.citations ?? [])
    .filter((citation) => citation.type === 'web_search_result_location');
  return { output: { text, sources: selectSources(citations) }, hasSearchedWeb: lastSearchIndex >= 0 };
}

export function createAnthropicProvider(client: Anthropic, model: string): AskProvider {
  function createMessage(
    request: AskRequest,
    pausedContent: Anthropic.ContentBlock[],
    { signal, canSearchWeb, accountHash }: ProviderContext,
  ): Promise<Anthropic.Message> {
    const messages: Anthropic.MessageParam[] = request.messages.map(({ role, text }) => ({
      role,
      content: text,
    }));
    if (pausedContent.length > 0) messages.push({ role: 'assistant', content: pausedContent });
    const body: Anthropic.MessageCreateParamsNonStreaming = {
      model,
      system: buildAskPrompt(request),
      messages,
      max_tokens: MAX_OUTPUT_TOKENS,
      output_config: { effort: 'low' },
      metadata: { user_id: accountHash },
      ...(canSearchWeb && { tools: [WEB_SEARCH_TOOL] }),
    };
    return client.messages.create(body, { signal }).catch((error: unknown) => {
      throw new ApiError('provider_unavailable', 'The Anthropic request failed', { cause: error });
    });
  }

  return {
    async answerQuestion(request, context) {
      const content: Anthropic.ContentBlock[] = [];
      // A long search pauses the turn. Sending its content back unchanged continues it.
      for (let continuationCount = 0; continuationCount <= MAX_CONTINUATION_COUNT; continuationCount++) {
        const message = await createMessage(request, content, context);
        if (!Array.isArray(message.content)) {
          throw new ApiError('provider_unavailable', 'The Anthropic response is not a message');
        }
        content.push(...message.content);
        if (message.stop_reason !== 'pause_turn') return parseAnswer(content, message.stop_reason);
      }
      throw new ApiError(
        'provider_unavailable',
        `The turn is still paused after ${MAX_CONTINUATION_COUNT} continuations`,
      );
    },
  };
}
