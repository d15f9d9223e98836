import type Anthropic from '@anthropic-ai/sdk';
import type {
  Response,
  ResponseOutputItem,
  ResponseOutputMessage,
} from 'openai/resources/responses/responses';

// These are typed with the SDKs' own response types, so the type check keeps them faithful.

export function buildOpenAiMessage(content: ResponseOutputMessage['content']): ResponseOutputMessage {
  return { id: 'msg_1', type: 'message', role: 'assistant', status: 'completed', content };
}

export function buildOpenAiResponse(text: string, precedingItems: ResponseOutputItem[] = []) {
  const message = buildOpenAiMessage([{ type: 'output_text', text, annotations: [] }]);
  return {
    object: 'response',
    status: 'completed',
    output: [...precedingItems, message],
  } satisfies Partial<Response>;
}

export function buildOpenAiEstimate(estimate: object | null, precedingItems: ResponseOutputItem[] = []) {
  return buildOpenAiResponse(JSON.stringify({ estimate }), precedingItems);
}

export function buildTextBlock(
  text: string,
  citations: Anthropic.TextCitation[] | null = null,
): Anthropic.TextBlock {
  return { type: 'text', text, citations };
}

export function buildAnthropicMessage(
  content: Anthropic.ContentBlock[],
  stopReason: Anthropic.StopReason = 'end_turn',
) {
  return {
    type: 'message',
    role: 'assistant',
    content,
    stop_reason: stopReason,
  } satisfies Partial<Anthropic.Message>;
}
