import Anthropic from '@anthropic-ai/sdk';
import OpenAI from 'openai';
import { AI_SDK_OPTIONS } from '../src/adapters/ai-sdk-options';
import { createAnthropicProvider } from '../src/adapters/anthropic-provider';
import { createOpenAiProvider } from '../src/adapters/openai-provider';

/** The real adapters and SDKs, with both providers' endpoints replaced by `fakeUrl`. */
export function createLoopbackProviders(fakeUrl: string) {
  const clientOptions = { ...AI_SDK_OPTIONS, apiKey: 'test', baseURL: fakeUrl };
  return {
    estimateProvider: createOpenAiProvider(new OpenAI(clientOptions), 'test-model'),
    askProvider: createAnthropicProvider(new Anthropic({ ...clientOptions, authToken: null }), 'test-model'),
  };
}
