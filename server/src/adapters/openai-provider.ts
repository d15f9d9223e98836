import type { MealEstimateRequest } from '@calorie-balance/contracts/estimates';
import type OpenAI from 'openai';
import type {
  ResponseCreateParamsNonStreaming,
  ResponseInputContent,
} from 'openai/resources/responses/responses';
import type { Answer, EstimateProvider, ProviderContext, ProviderResult } from '../ai/providers';
import { serializeSummary } from '../ai/serialize-summary';
import { buildMealPrompt, buildReportPrompt, EXERCISE_PROMPT } from '../estimates/estimate-prompts';
import {
  EXERCISE_JSON_SCHEMA,
  MEAL_JSON_SCHEMA,
  parseExerciseOutput,
  parseMealOutput,
} from '../estimates/model-output';
import { ApiError } from '../http/api-error';
import { parseOpenAiResponse, type FailureCodes } from './openai-response';

/** Includes reasoning tokens. */
const MAX_OUTPUT_TOKENS = 3000;

const ESTIMATE_FAILURE_CODES: FailureCodes = { refused: 'estimate_failed', incomplete: 'estimate_failed' };
const REPORT_FAILURE_CODES: FailureCodes = { refused: 'answer_refused', incomplete: 'provider_unavailable' };

const WEB_SEARCH_PARAMETERS: ResponseCreateParamsNonStreaming = {
  tools: [
    { type: 'web_search', search_context_size: 'low', user_location: { type: 'approximate', country: 'JP' } },
  ],
  max_tool_calls: 2,
  include: ['web_search_call.action.sources'],
};

function buildMealContent({
  description,
  comments,
  photoBase64,
}: MealEstimateRequest): ResponseInputContent[] {
  const textPart = { type: 'input_text', text: JSON.stringify({ description, comments }) } as const;
  if (!photoBase64) return [textPart];
  return [
    textPart,
    { type: 'input_image', detail: 'auto', image_url: `data:image/jpeg;base64,${photoBase64}` },
  ];
}

export function createOpenAiProvider(client: OpenAI, model: string): EstimateProvider {
  async function generateText(
    parameters: ResponseCreateParamsNonStreaming,
    { signal, accountHash }: ProviderContext,
    failureCodes: FailureCodes,
  ): Promise<ProviderResult<Answer>> {
    const body: ResponseCreateParamsNonStreaming = {
      ...parameters,
      model,
      store: false,
      reasoning: { effort: 'low' },
      max_output_tokens: MAX_OUTPUT_TOKENS,
      safety_identifier: accountHash,
    };
    const response = await client.responses.create(body, { signal }).catch((error: unknown) => {
      throw new ApiError('provider_unavailable', 'The OpenAI request failed', { cause: error });
    });
    return parseOpenAiResponse(response, failureCodes);
  }

  return {
    async estimateMeal(request, context) {
      const { output, hasSearchedWeb } = await generateText(
        {
          instructions: buildMealPrompt(request.language),
          input: [{ role: 'user', content: buildMealContent(request) }],
          text: { format: { type: 'json_schema', name: 'meal', strict: true, schema: MEAL_JSON_SCHEMA } },
          ...(context.canSearchWeb && WEB_SEARCH_PARAMETERS),
        },
        context,
        ESTIMATE_FAILURE_CODES,
      );
      return { output: { estimate: parseMealOutput(output.text), sources: output.sources }, hasSearchedWeb };
    },

    async estimateExercise(request, context) {
      const { name, durationMinutes, weightKg } = request;
      const { output, hasSearchedWeb } = await generateText(
        {
          instructions: EXERCISE_PROMPT,
          input: JSON.stringify({ name, durationMinutes, weightKg }),
          text: {
            format: { type: 'json_schema', name: 'exercise', strict: true, schema: EXERCISE_JSON_SCHEMA },
          },
        },
        context,
        ESTIMATE_FAILURE_CODES,
      );
      return { output: { estimate: parseExerciseOutput(output.text, request) }, hasSearchedWeb };
    },

    generateReport(request, context) {
      const parameters = {
        instructions: buildReportPrompt(request),
        input: serializeSummary(request.report),
      };
      return generateText(parameters, context, REPORT_FAILURE_CODES);
    },
  };
}
