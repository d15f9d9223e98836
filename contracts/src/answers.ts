import Joi from 'joi';
import { usageSchema, type Usage } from './account';
import { aiRequestKeys, sourcesSchema, type AiRequest, type Source } from './ai-request';
import {
  recordSummarySchema,
  reportSummarySchema,
  type RecordSummary,
  type ReportSummary,
} from './summaries';

export const MAX_MESSAGE_COUNT = 21;
export const MAX_MESSAGE_LENGTH = 4000;

export interface ChatMessage {
  role: 'user' | 'assistant';
  text: string;
}

export interface AskRequest extends AiRequest {
  summary: RecordSummary;
  report?: ReportSummary;
  /** The end of the thread, oldest first. The first and last messages are the user's. */
  messages: ChatMessage[];
}

export interface ReportRequest extends AiRequest {
  report: ReportSummary;
}

/** The response to an `AskRequest` or a `ReportRequest`. */
export interface AnswerResponse {
  /** Markdown, limited to paragraphs, lists, bold text and links. */
  text: string;
  sources: Source[];
  usage: Usage;
}

const chatMessageSchema = Joi.object<ChatMessage>({
  role: Joi.string().valid('user', 'assistant').required(),
  text: Joi.string().max(MAX_MESSAGE_LENGTH).required(),
});

export const askRequestSchema = Joi.object<AskRequest>({
  ...aiRequestKeys,
  summary: recordSummarySchema.required(),
  report: reportSummarySchema,
  messages: Joi.array().items(chatMessageSchema).min(1).max(MAX_MESSAGE_COUNT).required(),
});

export const reportRequestSchema = Joi.object<ReportRequest>({
  ...aiRequestKeys,
  report: reportSummarySchema.required(),
});

export const answerResponseSchema = Joi.object<AnswerResponse>({
  text: Joi.string().required(),
  sources: sourcesSchema.required(),
  usage: usageSchema.required(),
});
