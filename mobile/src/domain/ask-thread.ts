import type { Source } from '@calorie-balance/contracts/ai-request';
import { MAX_MESSAGE_COUNT, MAX_MESSAGE_LENGTH, type ChatMessage } from '@calorie-balance/contracts/answers';
import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { dropWhile } from 'es-toolkit/array';

export const FREE_THREAD_COUNT = 10;

export interface AskThread {
  id: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  attachedReport: ReportSummary | null;
}

export interface AskMessage extends ChatMessage {
  id: string;
  sources: Source[];
  createdAt: number;
}

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the end of a thread within the server's limits, starting with a question. */
export function buildChatHistory(messages: readonly ChatMessage[]): ChatMessage[] {
  const recentMessages = dropWhile(messages.slice(-MAX_MESSAGE_COUNT), ({ role }) => role !== 'user');
  return recentMessages.map(({ role, text }) => ({
    role,
    text: text.slice(0, MAX_MESSAGE_LENGTH).replace(TRAILING_HIGH_SURROGATE, ''),
  }));
}
