import type { Source } from '@calorie-balance/contracts/ai-request';
import type { ErrorCode } from '@calorie-balance/contracts/errors';
import type { Response } from 'openai/resources/responses/responses';
import type { Answer, ProviderResult } from '../ai/providers';
import { selectSources } from '../ai/sources';
import { ApiError } from '../http/api-error';

export interface FailureCodes {
  refused: ErrorCode;
  incomplete: ErrorCode;
}

/** With structured output the text has no citations, so the sources come from the search calls. */
function extractSources({ output }: Response): Source[] {
  const pages = output
    .filter((item) => item.type === 'web_search_call')
    .filter(({ status }) => status === 'completed')
    .flatMap(({ action }) => (action.type === 'search' ? (action.sources ?? []) : []));
  return selectSources(pages);
}

export function parseOpenAiResponse(response: Response, failureCodes: FailureCodes): ProviderResult<Answer> {
  const { status, output, incomplete_details: incompleteDetails } = response;
  if (status !== 'completed' && status !== 'incomplete') {
    throw new ApiError('provider_unavailable', `The OpenAI response has status ${status}`);
  }

  // Earlier messages are commentary between tool calls.
  const content = output.findLast((item) => item.type === 'message')?.content ?? [];
  if (content.some(({ type }) => type === 'refusal') || incompleteDetails?.reason === 'content_filter') {
    throw new ApiError(failureCodes.refused, 'The model refused the request');
  }
  const text = content
    .map((part) => (part.type === 'output_text' ? part.text : ''))
    .join('')
    .trim();
  if (status === 'incomplete' || text === '') {
    const reason = incompleteDetails?.reason ?? 'no text';
    throw new ApiError(failureCodes.incomplete, `The OpenAI response is incomplete: ${reason}`);
  }
  return {
    output: { text, sources: extractSources(response) },
    hasSearchedWeb: output.some(({ type }) => type === 'web_search_call'),
  };
}
