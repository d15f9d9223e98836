import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { getRecentSummary } from '../../src/database/ai-summaries';
import { appendMessage } from '../../src/database/ask-threads';
import type { Database } from '../../src/database/database';
import type { Language } from '../../src/domain/settings';
import { buildCannedAnswer } from '../fakes/canned-answers';
import { NOW } from './builders';

interface DemoThread {
  questions: string[];
  report?: ReportSummary;
  /** Leaves the questions without answers, as failed requests do. */
  isUnanswered?: boolean;
}

const THREAD_INTERVAL_MS = 1123 * 60_000;

/** Stores `threads`, the most recent first, with a canned answer to each question. */
export function seedThreads(database: Database, language: Language, threads: DemoThread[]): void {
  const summary = getRecentSummary(database, NOW);
  for (const [threadIndex, { questions, report, isUnanswered }] of threads.entries()) {
    const thread = { id: `thread-${threadIndex}`, attachedReport: report ?? null };
    const createdAt = NOW.getTime() - threadIndex * THREAD_INTERVAL_MS;
    for (const [questionIndex, text] of questions.entries()) {
      // A question's ID is also its request ID, which must be a UUID.
      const id = `${String(threadIndex).padStart(8, '0')}-0000-4000-9000-${String(questionIndex).padStart(12, '0')}`;
      const answer = buildCannedAnswer({ summary, report, language, messages: [{ role: 'user', text }] });
      appendMessage(database, thread, { id, role: 'user', text, sources: [], createdAt });
      if (isUnanswered) continue;
      appendMessage(database, thread, {
        id: `${id}-answer`,
        role: 'assistant',
        text: answer,
        sources: [],
        createdAt,
      });
    }
  }
}
